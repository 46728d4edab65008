import { type Phrase, phrasesOf } from './phrases'
import { TIME } from './when'

export type PlaceTests = {
  /** Some place answers to the text. */
  isPlace: (text: string) => boolean
  /** The text is enough, with no other word, to be taken for a place. */
  isSurelyPlace: (text: string) => boolean
}

/** What the words before a phrase say of it. The first pattern that fits decides. */
const LEADS = {
  from: /\b(?:from|between|out of|origin(?: is)?|(?:leav|depart|start)\w*(?: at| in)?|get on at)$/,
  // "Need to" leads to a verb more often than to a place.
  maybeTo: /\b(?:(?:needs?|wants?|have|has|got|like|love|how|trying|hoping|prefer|ok) to|for)$/,
  to: /\b(?:to|into|towards?|reach|visit\w*|destination(?: is)?|(?:arrive|arriving|be|get off) (?:at|in)|(?:far|away|close|kms?|ks|kilomet\w+|walk) (?:is|are)|wheres|where is)$/,
  riderAt:
    /\b(?:im|i am|we are|were|landed|landing|land|arrived|staying|live|living|stuck|waiting|standing|currently)(?: \w+)? (?:at|in|on|near|by)$/,
  at: /\b(?:at|in|on|near)$/,
  via: /\b(?:via|through|avoid\w*|not)$/,
}

type Lead = keyof typeof LEADS | 'none'

const TRAVEL =
  /\b(?:get|getting|go|going) there\b|\b(?:from|bus|buses|trains?|trams?|route|way|directions|far|fastest|quickest|walking|transfers)\b/

/** What may stand between the two places of "Norwood to Glenelg". */
const ONWARD = new RegExp(
  `^(?:(?:,|at|by|on|the|${TIME}|bus|train|tram|direct|down|up|over|out|back|across|through|going|heading) )*(?:to|into|towards)\\b`,
)

const leadOf = ({ before }: Phrase): Lead => {
  const words = before.replace(/(?: (?:the|nearest|closest))+$/, '')
  const [lead] = Object.entries(LEADS).find(([, cue]) => cue.test(words)) ?? ['none']
  return lead as Lead
}

/**
 * The origin and destination of a sentence, each '' when unsaid. Grammar finds them, so an unknown
 * place is still reported. Place search only settles what grammar leaves open.
 */
export const endsOf = (sentence: string, { isPlace, isSurelyPlace }: PlaceTests) => {
  const phrases = phrasesOf(sentence, isPlace)
  const ledBy = (...leads: Lead[]) => phrases.filter((phrase) => leads.includes(leadOf(phrase)))
  const likeliest = (some: Phrase[]) =>
    some.length > 1
      ? (some.find(({ text }) => isSurelyPlace(text)) ??
        some.find(({ text }) => isPlace(text)) ??
        some.at(-1))
      : some[0]
  const known = (some: Phrase[]) => some.find(({ text }) => isSurelyPlace(text))

  /** In "the footy at Adelaide Oval", the place is the oval. */
  const venueOf = (phrase: Phrase) => {
    const next = phrases[phrases.indexOf(phrase) + 1]
    return next && /^(?:at|in|on)(?: the)?$/.test(next.before) ? next : undefined
  }
  const located = (phrase: Phrase) => {
    const venue = venueOf(phrase)
    return venue && isPlace(venue.text) && !isSurelyPlace(phrase.text) ? venue : phrase
  }

  const marked = ledBy('from', 'to')
  const venues = new Set(marked.map(venueOf))
  const whereabouts = ledBy('at').filter((phrase) => !venues.has(phrase))
  const aim = likeliest(ledBy('to'))
  const beforeAim = aim && phrases[phrases.indexOf(aim) - 1]
  const opener = beforeAim && ONWARD.test(beforeAim.after) ? beforeAim : undefined
  const fromHere = /\b(?:from (?:here|my|where|current|me)|(?:here|location) to)\b/.test(sentence)

  let origin = likeliest(ledBy('from').map(located)) ?? likeliest(ledBy('riderAt').map(located))
  if (opener && (/^(?:to|into)\b/.test(opener.after) || isSurelyPlace(opener.text)))
    origin ??= opener

  let destination =
    (aim && located(aim)) ?? (TRAVEL.test(sentence) ? known(ledBy('maybeTo')) : undefined)
  if (destination) {
    if (!fromHere) origin ??= known(whereabouts.filter((phrase) => phrase !== destination))
  } else if (origin || TRAVEL.test(sentence)) {
    const others = ledBy('at', 'none').filter((phrase) => phrase !== origin && !venues.has(phrase))
    destination =
      known(others) ?? others.find(({ before, after }) => before === '' && after.startsWith('from'))
  } else if (phrases.length === 1) {
    destination = known(ledBy('none'))
  }
  return { origin: origin?.text ?? '', destination: destination?.text ?? '' }
}
