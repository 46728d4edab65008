import { compareOptions } from '@halfpast/contract/comparison'
import { isRide, modeFilterSchema, prioritySchema } from '@halfpast/contract/plan'
import { isoFromSec, secFromIso } from '@halfpast/contract/time'
import { likelyRange, runTimes } from '@halfpast/server/live/read'
import { plan } from '@halfpast/server/planner/plan'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { expect, test } from 'vitest'

import { TUESDAY } from '../support/realtime'
import { randomCase } from './randomCase'
import { everyJourney, metersOf, secondsOf } from './reference'

const replies = Array.from({ length: 120 }, (_, seed) => randomCase(1000 + seed)).flatMap(
  ({ view, queries }) => {
    const transit = transitDataOf(view.timetable, null)
    return queries.map((query) => {
      const { itineraries, alternatives } = plan(transit, view.snapshot, query)
      return { view, query, all: [...itineraries, ...alternatives] }
    })
  },
)

const lists = replies
  .flatMap(({ query: { arriveBy }, all }) =>
    modeFilterSchema.options.flatMap((modeFilter) =>
      prioritySchema.options.map((priority) => ({
        all,
        arriveBy,
        cards: compareOptions(all, { priority, modeFilter, arriveBy }),
      })),
    ),
  )
  .filter(({ cards }) => cards.length > 0)

const minuteOf = (iso) => Math.floor(secFromIso(iso) / 60)

test('no option of the whole reply beats one at what its badge claims', () => {
  const measures = {
    fastest: ({ arriveAt }) => secFromIso(arriveAt),
    leaves_latest: ({ departAt }) => -secFromIso(departAt),
    least_walking: ({ walkMeters }) => walkMeters,
    fewest_transfers: ({ transfers }) => transfers,
  }
  const claims = lists.flatMap(({ all, cards }) =>
    cards.flatMap(({ option, badges }) =>
      badges.map((badge) => ({
        badge,
        beatenBy: measures[badge](option) - Math.min(...all.map(measures[badge])),
      })),
    ),
  )
  expect(claims.filter(({ beatenBy }) => beatenBy !== 0)).toEqual([])
  for (const kind of Object.keys(measures))
    expect(claims.filter(({ badge }) => badge === kind).length).toBeGreaterThan(100)
})

test('a list has one recommended option, and each trade-off is the difference from it', () => {
  const measures = {
    arrival: ({ arriveAt }) => minuteOf(arriveAt),
    departure: ({ departAt }) => minuteOf(departAt),
    transfers: ({ transfers }) => transfers,
    duration: ({ durationMin }) => durationMin,
    walking: ({ walkMeters }) => 10 * Math.round(walkMeters / 10),
  }
  for (const { cards, arriveBy } of lists) {
    const [recommended, ...others] = cards.filter((card) => card.recommended)
    expect(others).toEqual([])
    const notable = {
      [arriveBy ? 'departure' : 'arrival']: 1,
      transfers: 1,
      duration: 5,
      walking: 50,
    }
    expect(cards.map(({ tradeOff }) => tradeOff)).toEqual(
      cards.map(({ option }) =>
        Object.keys(notable)
          .map((kind) => ({
            kind,
            amount: measures[kind](option) - measures[kind](recommended.option),
          }))
          .filter(({ kind, amount }) => Math.abs(amount) >= notable[kind]),
      ),
    )
  }
  expect(lists.length).toBeGreaterThan(2000)
})

test('a change is warned of just when it is tight, and missing it costs ten minutes', () => {
  const seen = { warned: 0, cheapToMiss: 0 }
  for (const { view, query, all } of replies) {
    for (const { legs, arriveAt } of all) {
      legs.forEach((leg, index) => {
        if (!isRide(leg)) return
        const before = legs.slice(0, index).findLast(isRide)
        if (!before || leg.stayAboard) return expect(leg.tightChange).toBeNull()

        const leftSec = secFromIso(leg.startAt)
        const spareSec = leftSec - secFromIso(legs[index - 1].endAt)
        const run = { trip: view.timetable.tripIndexById.get(before.tripId), serviceDate: TUESDAY }
        const likely = likelyRange(
          runTimes(view.timetable, view.snapshot, run),
          before.toCall,
          view.snapshot.asOfSec,
        )
        const isTight = likely
          ? spareSec < likely.toSec - secFromIso(before.endAt) + 60
          : spareSec <= 180
        if (!isTight) return expect(leg.tightChange).toBeNull()

        const leftBehind = {
          ...query,
          origin: leg.from,
          atSec: leftSec + 1,
          arriveBy: false,
          modeFilter: 'both',
        }
        const meters = metersOf(leg.from, query.destination)
        const missedSec = Math.min(
          meters <= 1500 ? leftSec + secondsOf(meters) : Infinity,
          ...everyJourney(view, TUESDAY, leftBehind, 700).map(({ arriveSec }) => arriveSec),
        )
        const isCostly = missedSec - secFromIso(arriveAt) >= 600
        seen[isCostly ? 'warned' : 'cheapToMiss']++
        expect(leg.tightChange).toEqual(
          isCostly
            ? { spareSec, arriveAtIfMissed: missedSec < Infinity ? isoFromSec(missedSec) : null }
            : null,
        )
      })
    }
  }
  expect(Math.min(seen.warned, seen.cheapToMiss)).toBeGreaterThan(20)
})
