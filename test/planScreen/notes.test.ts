import '@/translations/i18n'
import { expect, test } from 'vitest'

import { distanceText } from '@/utils/distanceText'
import { journeyAfter, longWalkText, noteText, shownNotes } from '@/utils/plan/notes'

import { at, iso } from './option'

const metric = (meters) => distanceText(meters, 'metric')
const SALISBURY = { name: 'Salisbury Railway Station' }
const ASKED = { origin: { name: 'Home' }, destination: { name: 'Work' }, modeFilter: 'both' }
const noteOf = (fields) => ({
  modeFilter: 'both',
  ride: { route: { name: 'Gawler' }, fromName: 'Womma Railway Station', startAt: iso('23:45') },
  departAt: iso('23:41'),
  arriveAt: iso('00:18+'),
  ...fields,
})

test.each([
  [
    'The 23:41 arrives at 00:18',
    { kind: 'just_late', replan: { arriveBy: iso('00:18+') } },
    { when: { kind: 'arrive', atMs: at('00:18+') } },
  ],
  [
    'Tonight you can reach Salisbury station at 00:18, 2.3 km away',
    { kind: 'last_service', metersLeft: 2310, replan: { destination: SALISBURY } },
    { destination: SALISBURY },
  ],
  [
    'Plan from Salisbury station, 3.1 km away',
    { kind: 'nearest_station', meters: { origin: 3080 }, replan: { origin: SALISBURY } },
    { origin: SALISBURY },
  ],
  [
    'Try 07:00 tomorrow',
    { kind: 'next_morning', replan: { departAt: iso('07:00+') } },
    { when: { kind: 'depart', atMs: at('07:00+') } },
  ],
])('a tap on "%s" plans it', (words, fields, change) => {
  const note = noteOf(fields)
  expect(noteText(note, metric, at('23:30'))).toBe(words)
  expect(journeyAfter(note, ASKED)).toEqual({ ...ASKED, ...change })
})

test('a tap on the note of a closed line shows all modes', () => {
  const note = noteOf({ kind: 'other_modes', modeFilter: 'train', replan: { modeFilter: 'both' } })
  expect(noteText(note, metric, at('23:30'))).toBe(
    'No train trip within an hour. Other modes leave 23:41, arrive 00:18',
  )
  const morning = { ...note, departAt: iso('05:10+'), arriveAt: iso('06:00+') }
  expect(noteText(morning, metric, at('23:30'))).toContain('leave 05:10 tomorrow, arrive 06:00')
  const byTrain = { ...ASKED, modeFilter: 'train' }
  expect(shownNotes({ notes: [], otherModes: [note] }, byTrain, at('23:30'))).toEqual([note])
  expect(journeyAfter(note, byTrain)).toEqual(ASKED)
})

test.each([
  ['depart', 'Walking arrives sooner: 2.1 km, 27 min'],
  ['arrive', 'Walking lets you leave later: 2.1 km, 27 min'],
])('a long walk, which may take longer than a ride, says how it wins (%s)', (kind, words) => {
  expect(longWalkText(2100, { ...ASKED, when: { kind, atMs: at('23:30') } }, metric)).toBe(words)
})

test('a note shows only under its own mode, and until its ride has gone', () => {
  const notes = [noteOf({ kind: 'cancelled' }), noteOf({ kind: 'cancelled', modeFilter: 'train' })]
  expect(shownNotes({ notes, otherModes: [] }, ASKED, at('23:45'))).toEqual([notes[0]])
  expect(shownNotes({ notes, otherModes: [] }, ASKED, at('23:46'))).toEqual([])
})
