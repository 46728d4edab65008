import '@/translations/i18n'
import { expect, test } from 'vitest'

import { rideCue } from '@/utils/guidance/rideCue'
import { speakable } from '@/utils/guidance/speakable'
import { walkCue } from '@/utils/guidance/walkCue'

import { at, bus, busTrip, walkToStop, walkToWork } from './journey'

const spoken = (cue) => cue.speech.map(({ text }) => speakable(text))

test('the way to set off is shown as well as spoken, with the turn after it', () => {
  const start = walkCue(walkToStop, 0, at(0, 0), 'metric')
  expect(start).toMatchObject({
    detail: 'For 200 m',
    instruction: 'Head east on Grote St',
    next: 'Then turn left onto West Tce',
  })
  expect(spoken(start)).toEqual(['Head east on Grote Street'])
})

test('a turn is shown from afar and spoken shortly before it, in the rider’s units', () => {
  const far = walkCue(walkToStop, 50, at(50, 0), 'metric')
  expect(far).toMatchObject({
    detail: 'In 150 m',
    instruction: 'Turn left onto West Tce',
    remaining: '350 m to go',
  })
  expect(spoken(far)).toEqual([])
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
  expect(rideCue(bus, walkToWork, 1010, busTrip)).toMatchObject({
    detail: '2 stops left',
    remaining: 'Arrives 08:16',
    speech: [],
  })
  expect(spoken(rideCue(bus, walkToWork, 1100, busTrip))).toEqual([
    'Get off at the next stop, Stop C',
  ])
})

test('a bus that becomes another route is not got off', () => {
  const next = { ...bus, route: { name: 'H22' }, stayAboard: true }
  expect(rideCue(bus, next, 1900, busTrip).instruction).toBe(
    'Stay on board. This becomes the H22 bus',
  )
})

test.each([
  ['Turn left onto St Vincent St', 'Turn left onto Saint Vincent Street'],
  ['Stop 12 St Bernards Rd - East side', 'Stop 12 Saint Bernards Road, East side'],
  ['Head north on Hindley St West', 'Head north on Hindley Street West'],
])('%s is spoken in full', (text, expected) => {
  expect(speakable(text)).toBe(expected)
})
