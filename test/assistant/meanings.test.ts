import { clockTime } from '@halfpast/contract/time'
import { parseQuestion } from '@halfpast/server/assistant/parse'
import { expect, test } from 'vitest'

import { samplePlaces } from '../places/support'

const places = await samplePlaces()
const NIGHT_MS = Date.parse('2027-03-02T03:00:00+10:30')
const parse = (text, answering?) => parseQuestion(places, { text, answering }, NIGHT_MS)
const endsOf = ({ candidates }) =>
  [candidates.origin, candidates.destination]
    .map((some) => some.map(({ name }) => name).join('|'))
    .join(' > ')
    .trim()

test.each([
  ['to the airport for a 6am flight', '> Adelaide Airport', 'by 04:30 +90'],
  ['from glenelg for a 6am flight', 'Glenelg > Adelaide Airport', 'by 04:30 +90'],
  [
    'my flight to Sydney leaves at 9:15, how do I get to the airport',
    '> Adelaide Airport',
    'by 07:45 +90',
  ],
  ['to the RAH for a 10.15 appt', '> Royal Adelaide Hospital', 'by 10:05 +10'],
  ["got a 2pm doctor's appointment at the RAH", '> Royal Adelaide Hospital', 'by 13:50 +10'],
  ['to the RAH at 11 for an interview', '> Royal Adelaide Hospital', 'by 10:50 +10'],
  ["to flinders uni for a 9 o'clock lecture", '> Flinders University', 'by 08:50 +10'],
  ['need to get to work at Mawson Lakes at 8:30', '> Mawson Lakes', 'by 08:20 +10'],
  ['my shift at TTP starts at 7am', '> Tea Tree Plaza', 'by 06:50 +10'],
  ['to the footy, game starts 7:10pm', '> Adelaide Oval', 'by 19:00 +10'],
  ['to the footy at norwood oval at 2pm', '> Norwood Oval', 'by 13:50 +10'],
  ['need to get to glenelg at 8:30', '> Glenelg', 'by 08:30 +0'],
  ['be at the airport by 5am for a 7am flight', '> Adelaide Airport', 'by 05:00 +0'],
  ['to the airport for a 7am flight, leaving at 5am', '> Adelaide Airport', '05:00 +0'],
  ['leaving at 7 for a 9am class at flinders uni', '> Flinders University', '07:00 +0'],
  ['my flight lands at 6pm, airport to glenelg', 'Adelaide Airport > Glenelg', '18:00 +0'],
  ['class ends at 3, flinders uni to glenelg', 'Flinders University > Glenelg', '15:00 +0'],
  ['to glenelg after my 3pm class', '> Glenelg', '15:00 +0'],
  ['from work to glenelg at 5', '> Glenelg', '17:00 +0'],
  ['I have an exam, need a bus to the city at 8', '> Adelaide city centre', '08:00 +0'],
  ['flight at 10:30pm from glenelg', 'Glenelg > Adelaide Airport', 'by 21:00 +90'],
  ['finish at the zoo at 5, get me home', 'Adelaide Zoo >', '17:00 +0'],
  ['to the airport for a 4am flight', '> Adelaide Airport', 'now'],
])('"%s" goes %s, %s', (text, ends, when) => {
  const { time, ...reply } = parse(text)
  expect(endsOf(reply)).toBe(ends)
  expect(
    time
      ? `${time.arriveBy ? 'by ' : ''}${clockTime(Date.parse(time.at))} +${time.marginMin}`
      : 'now',
  ).toBe(when)
})

test.each([
  ['how long to walk from the casino to the zoo', true],
  ['how long would it take me to walk to the zoo', true],
  ['can I walk to the zoo?', true],
  ['casino to the zoo on foot', true],
  ['how long to the zoo walking', true],
  ['how long to the zoo', false],
  ['how far is the zoo', false],
  ['how long to the zoo with the least walking', false],
  ['should I walk or take the bus to the zoo', false],
])('"%s" is all on foot: %s', (text, onFoot) => {
  expect(parse(text)).toMatchObject({ onFoot, parsed: { destination: 'zoo' } })
})

test.each([
  ['any delays on the gawler line', 'Gawler', ''],
  ['Outer Harbour line status?', 'Outer Harbor', ''],
  ['is the port dock train on time', 'Port Dock', ''],
  ['next 174 bus', '174', ''],
  ["where's the j1", 'J1', ''],
  ["where's my 174", '174', ''],
  ['is the 174 cancelled', '174', ''],
  ['when is the next tram', 'Tram', ''],
  ['does the 174 go to the city', '174', 'city'],
  ['next gawler train', '', 'gawler'],
  ['to 174 hutt street', '', '174 hutt street'],
  ['running late, tram to glenelg', '', 'glenelg'],
  ['can I take my bike on the train', '', ''],
])('"%s" asks about the route "%s" and goes to "%s"', (text, route, destination) => {
  const { routes, parsed } = parse(text)
  expect([routes.map(({ name }) => name).join(), parsed.destination]).toEqual([route, destination])
})

test('a question about the trains gets every line', () => {
  expect(parse('are the trains running today').routes).toHaveLength(7)
})

test.each([
  ['work', null, 'work'],
  ['take me home', null, 'home'],
  ['next bus to work', null, 'work'],
  ['how do I get home from work', 'work', 'home'],
  ['home to the zoo', 'home', null],
  ["I'm at work, how do I get to the zoo", 'work', null],
  ['heading home to Seaford', null, null],
  ['to work at Mawson Lakes', null, null],
  ['how do transfers work', null, null],
])('"%s" is from %s to %s', (text, origin, destination) => {
  expect(parse(text).ownPlaces).toEqual({ origin, destination })
})

test.each([
  ['Norwood', { end: 'origin' }, 'Norwood >'],
  ['at the zoo', { end: 'origin' }, 'Adelaide Zoo >'],
  ['to Glenelg', { end: 'origin' }, '> Glenelg'],
  ['Norwood to Glenelg', { end: 'destination' }, 'Norwood > Glenelg'],
  ['Marion', { end: 'destination', choosing: 'westfield' }, '> Westfield Marion'],
  ['the one at west lakes', { end: 'origin', choosing: 'westfield' }, 'Westfield West Lakes >'],
  ['Westfield Marion', { end: 'destination', choosing: 'westfield' }, '> Westfield Marion'],
  ['modbury', { end: 'destination', choosing: 'hospital' }, '> Modbury Hospital'],
  ['no, the zoo', { end: 'destination', choosing: 'westfield' }, '> Adelaide Zoo'],
])('"%s" in answer to %j is %s', (text, answering, ends) => {
  expect(endsOf(parse(text, answering))).toBe(ends)
})

test.each([
  ['to the zoo', { priority: null, modeFilter: null }],
  ['fastest please', { priority: 'fastest', modeFilter: null }],
  ['what about by train, with no changes', { priority: 'fewer_transfers', modeFilter: 'train' }],
  ['how do I change my password', null],
])('"%s" wishes for %j', (text, wishes) => {
  expect(parse(text).wishes).toEqual(wishes)
})
