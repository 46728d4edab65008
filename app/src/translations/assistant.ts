export const assistant = {
  chips: {
    destination: 'To {{place}}',
    here: 'here',
    origin: 'From {{place}}',
    understood: 'What I understood',
  },
  compare: {
    also: '; ',
    and: ' and ',
    arrive: 'arrive at {{time}}',
    best: {
      fastest: 'The fastest way is {{way}}: you {{outcome}}.',
      fewer_transfers: 'The fewest transfers are {{way}}: you {{outcome}}.',
      less_walking: 'The least walking is {{way}}: you {{outcome}}.',
    },
    by: 'by {{modes}}',
    leave: 'leave at {{time}}',
    oneMode: 'Going only {{way}}, you {{outcome}}.',
    onFoot: 'on foot',
    other: '{{way}} you {{outcome}}',
    others: 'Otherwise, {{others}}.',
    outcome: {
      fastest: '{{timing}}',
      fewer_transfers: '{{timing}} with {{transfers}}',
      less_walking: 'walk {{distance}} and {{timing}}',
    },
    walkIt: 'It is easiest to walk: {{distance}}, and you {{timing}}.',
  },
  distance:
    '{{destination}} is {{straight}} away in a straight line, and {{walk}} on foot ({{duration}}).',
  examples: {
    airport: 'Airport to Norwood by 9 tomorrow',
    distance: 'How far is Glenelg from the city?',
    market: 'Least walking option to the Central Market',
    train: 'Train from Elizabeth to Adelaide Oval',
  },
  modes: { both: 'Any mode', bus: 'Buses only', train: 'Trains only' },
  needs: {
    ambiguous: 'Which “{{said}}” do you mean?',
    other: 'Somewhere else',
    unknown: 'I could not find “{{said}}”.',
  },
  notATrip:
    'I could not find a trip in that. I can only plan trips and give distances, like these:',
  openInPlan: 'Open in Plan',
  question: {
    empty: 'Type where you want to go.',
    label: 'Your question',
    placeholder: 'Ask about a trip',
    send: 'Ask',
    tooLong: 'That is {{length, number}} characters. Keep it to {{limit}}.',
  },
  showAgain: 'Show this answer',
  title: 'Assistant',
  welcome: 'Where would you like to go?',
  welcomeHint:
    'Ask in your own words, and I will compare the buses, trains and trams. For example:',
} as const
