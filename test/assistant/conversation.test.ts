import { clockTime } from '@halfpast/contract/time'
import { parseQuestion } from '@halfpast/server/assistant/parse'
import { expect, test } from 'vitest'

import { questionOf, readingAfter } from '@/utils/assistant/reading'

import { samplePlaces } from '../places/support'

const places = await samplePlaces()
const NOW_MS = Date.parse('2027-03-02T08:00:00+10:30')

const saved = (label, from, to, priority = 'fastest') => ({
  label,
  origin: { name: from },
  destination: { name: to },
  modeFilter: 'both',
  priority,
})
const savedRoutes = [
  saved('Work 💼', 'Flat', 'Office'),
  saved("Mum's", 'Office', 'Cottage', 'less_walking'),
]

/** The trip after each of some messages, parted by slashes, has been read in turn. */
const tripAfter = (messages, canLocate) => {
  let last = null
  let reading = null
  for (const text of messages.split(' / ')) {
    const reply = parseQuestion(places, { text, answering: questionOf(last, canLocate) }, NOW_MS)
    reading = readingAfter(last, { reply, canLocate, savedRoutes })
    last = reading ?? last
  }
  if (!reading) return 'no trip'
  const { origin, destination, when, priority, modeFilter, onFoot } = reading
  return [
    [origin, destination].map((end) => end?.name ?? end ?? '?').join(' > '),
    when.kind !== 'now' && `${when.kind} ${clockTime(when.atMs)}`,
    priority !== 'fastest' && priority,
    modeFilter !== 'both' && modeFilter,
    onFoot && 'on foot',
  ]
    .filter(Boolean)
    .join(', ')
}

test.each([
  ['from Elizabeth / to Glenelg', 'Elizabeth > Glenelg'],
  [
    'from the airport / Glenelg by 5pm, least walking',
    'Adelaide Airport > Glenelg, arrive 17:00, less_walking',
  ],
  ['bus from the airport at 9 / the zoo', 'Adelaide Airport > Adelaide Zoo, depart 09:00, bus'],
  ['to Westfield / Marion', 'here > Westfield Marion'],
  ['westfield to the zoo / west lakes', 'Westfield West Lakes > Adelaide Zoo'],
  ['to qwertyville by 5pm / Norwood', 'here > Norwood, arrive 17:00'],
  ['from Elizabeth / any delays on the gawler line / Glenelg', 'Elizabeth > Glenelg'],
  ['to the zoo / from Elizabeth', 'Elizabeth > Adelaide Zoo'],
  ['to the zoo by 5pm / from Elizabeth / to Glenelg', 'Elizabeth > Glenelg'],
  ['least walking to the zoo / at 6pm / fastest, by bus', 'here > Adelaide Zoo, depart 18:00, bus'],
  ['to the zoo / how long to walk', 'here > Adelaide Zoo, on foot'],
  ['how long to walk to the zoo / and by bus?', 'here > Adelaide Zoo, bus'],
  ['Norwood to the zoo by 5pm / to Glenelg', 'here > Glenelg'],
  ['Norwood to the zoo by 5pm / from the airport', 'Adelaide Airport > ?'],
  ['from Elizabeth by train / Norwood to Glenelg', 'Norwood > Glenelg'],
  ['to the zoo / how do I change my password', 'no trip'],
  ['to the zoo / next 174 bus', 'no trip'],
  ['by 5pm', 'no trip'],
  ['work', 'Flat > Office'],
  ['get me to work by 9', 'here > Office, arrive 09:00'],
  ["from work to mum's", 'Office > Cottage, less_walking'],
  ['from Elizabeth / work', 'Elizabeth > Office'],
  ['take me home', 'here > ?'],
])('"%s" is %s', (messages, trip) => {
  expect(tripAfter(messages, true)).toBe(trip)
})

test.each([
  ['train to the zoo / Elizabeth', 'Elizabeth > Adelaide Zoo, train'],
  ['to the zoo / work', 'Office > Adelaide Zoo'],
  ['to work', 'Flat > Office'],
])('with no location, "%s" is %s', (messages, trip) => {
  expect(tripAfter(messages, false)).toBe(trip)
})
