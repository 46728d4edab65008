import '@/translations/i18n'
import { expect, test } from 'vitest'

import { liveRide, troubleAhead } from '@/utils/guidance/liveRide'
import { beginJourney } from '@/utils/guidance/progress'
import { rideCue } from '@/utils/guidance/rideCue'
import { speakable } from '@/utils/guidance/speakable'
import { walkCue } from '@/utils/guidance/walkCue'

import { at, bus, busTrip, time, walkToStop, walkToWork } from './journey'

const spoken = (cue) => cue.speech.map(({ text }) => speakable(text))
const riding = (alongMeters, legs = [bus, walkToWork]) => ({
  ...beginJourney(legs),
  aboard: true,
  alongMeters,
})

test('a turn is shown from afar and spoken shortly before it, in the rider’s units', () => {
  const far = walkCue(walkToStop, 50, at(50, 0), 'metric')
  expect(far).toMatchObject({
    detail: 'In 150 m',
    instruction: 'Turn left onto West Tce',
    remaining: '350 m to go',
  })
  expect(spoken(far)).toEqual(['Head east on Grote Street'])
  expect(spoken(walkCue(walkToStop, 170, at(170, 0), 'imperial'))).toContain(
    'In 100 feet, Turn left onto West Terrace',
  )
})

test('with no streets a walk gives direction and distance', () => {
  expect(walkCue({ ...walkToStop, approximate: true }, 0, at(0, 0), 'metric')).toMatchObject({
    instruction: 'Head north-east to Stop A',
    remaining: 'About 280 m to go',
  })
})

test('"get off" waits until the bus has left the stop before', () => {
  const ride = liveRide(bus, busTrip)
  expect(rideCue(ride, riding(1010))).toMatchObject({
    detail: '2 stops left',
    remaining: 'Arrives 08:16',
    speech: [],
  })
  expect(spoken(rideCue(ride, riding(1100)))).toEqual(['Get off at the next stop, Stop C'])
})

test('a bus that becomes another route is not got off', () => {
  const legs = [bus, { ...bus, route: { name: 'H22' }, stayAboard: true }]
  expect(rideCue(liveRide(bus, busTrip), riding(1900, legs)).instruction).toBe(
    'Stay on board. This becomes the H22 bus',
  )
})

test('a cancelled, departed or unreachable ride is trouble', () => {
  const waiting = beginJourney([bus])
  const kind = (progress, rides, clock) =>
    troubleAhead(progress, rides, Date.parse(time(clock)))?.kind
  const ride = liveRide(bus, busTrip)
  const leaving = (clock) => ({ ...ride, leavesAtMs: Date.parse(time(clock)) })

  expect(kind(waiting, { catching: liveRide(bus, { ...busTrip, cancelled: true }) }, '08:00')).toBe(
    'cancelled',
  )
  expect(kind(waiting, { catching: ride }, '08:12')).toBeUndefined()
  expect(kind(waiting, { catching: ride }, '08:14')).toBe('missed')
  expect(kind(riding(500), { catching: leaving('08:18'), riding: ride }, '08:10')).toBe('willMiss')
  expect(kind(riding(500), { catching: leaving('08:19'), riding: ride }, '08:10')).toBeUndefined()
})

test.each([
  ['Turn left onto St Vincent St', 'Turn left onto Saint Vincent Street'],
  ['Stop 12 St Bernards Rd - East side', 'Stop 12 Saint Bernards Road, East side'],
  ['Head north on Hindley St West', 'Head north on Hindley Street West'],
])('%s is spoken in full', (text, expected) => {
  expect(speakable(text)).toBe(expected)
})
