export const map = {
  ask: 'Ask',
  locate: 'Show where I am',
  location: {
    denied: 'Location is off, so the map starts at the city centre.',
    finding: 'Still finding where you are.',
    outside: 'You are outside Greater Adelaide, so the map starts at the city centre.',
    unavailable: 'Your phone can’t tell where you are just now.',
  },
  noStops: 'No stops near here. Move the map to find some.',
  panel: { lower: 'Show more of the map', raise: 'Show more of the list' },
  search: 'Where to?',
  settings: 'Settings',
} as const
