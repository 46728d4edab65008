export const settings = {
  title: 'Settings',
  voice: 'Voice guidance',
  voiceHint: 'Speaks each step while you walk',
  units: 'Units',
  metric: 'Metric',
  metricHint: 'm, km',
  imperial: 'Imperial',
  imperialHint: 'ft, mi',
  data: 'On this phone',
  clear: 'Clear local data',
  clearHint: 'Saved routes, alerts, favourites and settings are kept only on this phone.',
  clearQuestion: 'Clear local data?',
  clearWarning:
    'This deletes your saved routes, alerts, favourites, recent searches and settings, and cancels every coming reminder. It cannot be undone. Your account and groups stay.',
  clearConfirm: 'Clear everything',
  clearFailed: 'Not everything could be cleared. Try again.',
  cleared: 'Local data cleared.',
  credits: {
    title: 'Data credits',
    transit: 'Timetables and live data',
    transitSource:
      'Adelaide Metro - Department for Infrastructure and Transport, South Australia. CC BY 4.0.',
    streets: 'Streets, places and maps',
    streetsSource: '© OpenStreetMap contributors (ODbL), ©\u00a0OpenMapTiles, ©\u00a0Mapbox.',
    addresses: 'Addresses and suburbs',
    addressesSource:
      'G-NAF and Administrative Boundaries © Geoscape Australia, licensed by the Commonwealth of Australia.',
  },
  about: 'Halfpast {{version}} is independent of Adelaide Metro.',
} as const
