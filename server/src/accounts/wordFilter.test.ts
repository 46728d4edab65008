import { expect, test } from 'vitest'

import { refuseOffensive } from './wordFilter'

test.each([
  'FUCK this bus',
  'fuuuucking late',
  'sh1t service',
  'what bullshit!',
  'the driver is a wanker',
  'dickheads',
  'shitty',
  'arsehole',
])('refuses "%s"', (text) => expect(() => refuseOffensive(text)).toThrow('reword'))

test.each([
  'Tram stuck at Tarntanyangga',
  'Detour along Panalatinga Rd',
  'The 455 and the 455A are late',
  'The 717 never came',
  'Hancock Rd, Dickson St and Cumming St are closed',
  'Passengers need assistance at Cumberland Park',
  'Anusha',
])('lets "%s" through', (text) => expect(() => refuseOffensive(text)).not.toThrow())
