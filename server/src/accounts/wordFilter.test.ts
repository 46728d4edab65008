import { expect, test } from 'vitest'

import { refuseOffensiveName, refuseOffensivePost } from './wordFilter'

test.each([
  ['FUCK this bus', 'FUCK'],
  ['fuuuucking late', 'fuuuucking'],
  ['Fuking late', 'Fuking'],
  ['sh1t service', 'sh1t'],
  ['what bullshit!', 'bullshit'],
  ['the driver is a wanker', 'wanker'],
  ['the driver is a dick', 'dick'],
  ['WHAT A DICK', 'DICK'],
  ['Dickheads', 'Dickheads'],
  ['shitty', 'shitty'],
  ['Arsehole', 'Arsehole'],
  ['Stuck on Shit Street', 'Shit'],
  ['Dick Smith is a bitch', 'bitch'],
  ['Boonga on the bus', 'Boonga'],
  ['Late. The Boonga again', 'Boonga'],
])('the post "%s" is refused for "%s"', (text, word) =>
  expect(() => refuseOffensivePost(text)).toThrow(`“${word}”`),
)

test.each([
  'Tram stuck at Tarntanyangga',
  'Detour along Panalatinga Rd',
  'The 455 and the 455A are late',
  'The 717 never came',
  'Hancock Rd, Dickson St and Cumming St are closed',
  'Passengers need assistance at Cumberland Park',
  'Boonga Street is closed',
  'detour via boonga st',
  'CRASH ON DYKE ROAD',
  'Stopped outside LJ Hooker',
  'Thanks Bích Ngọc',
  'Dick says it left early',
  'Thanks to Ana Negro',
])('the post "%s" is let through', (text) => expect(() => refuseOffensivePost(text)).not.toThrow())

test.each([
  'Anusha',
  'Bich Ngoc',
  'bich ngoc',
  'DICK SMITH',
  'Dick',
  'Wei Fu',
  'Semen Petrov',
  'Kike García',
  'Abo Bakr',
  'Jo Cocks',
  'Tiit Annus',
  'Аво',
])('the name "%s" is let through', (name) => expect(() => refuseOffensiveName(name)).not.toThrow())

test.each(['Fuck Off', 'Dickhead', 'Big Wanker', 'Big Tits', 'Boonga', 'D1ck Smith', 'Ann Bitch'])(
  'the name "%s" is refused',
  (name) => expect(() => refuseOffensiveName(name)).toThrow('reword'),
)
