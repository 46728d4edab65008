export const map = {
  ask: 'Ask',
  locate: 'Show where I am',
  location: {
    approximate:
      'Your location is only approximate. Turn on precise location for Halfpast to use it.',
    approximateOnMap:
      'Your location is only approximate, so these stops may not be near you. Move the map to where you are, or turn on precise location.',
    denied: 'Location is off, so the map starts at the city centre.',
    finding: 'Still finding where you are.',
    outside: 'You are outside Greater Adelaide, so the map starts at the city centre.',
    unavailable: 'Your phone can’t tell where you are just now.',
  },
  noStops: 'No stops near here. Move the map to find some.',
  onlyReserved: 'No public services in the next 2 hours.',
  panel: { lower: 'Show more of the map', raise: 'Show more of the list' },
  settings: 'Settings',
} as const
