import { rankItineraries } from '@halfpast/contract/ranking'
import { secFromIso } from '@halfpast/contract/time'
import { endsOf, journeysIn } from '@halfpast/server/planner/ask'
import { periodFrom } from '@halfpast/server/planner/period'
import { plan } from '@halfpast/server/planner/plan'
import { groundOf } from '@halfpast/server/planner/walks'
import { expect, test } from 'vitest'

import { TUESDAY } from '../support/realtime'
import { randomCase } from './randomCase'
import { everyJourney, sensibleAmong } from './reference'
import { faultsOfReply } from './soundness'

const SEEDS = Array.from({ length: Number(process.env.PLANNER_SEEDS ?? 250) }, (_, seed) => seed)

const textsOf = (outcomes) =>
  outcomes
    .map(
      ({ departSec, arriveSec, transfers, meters }) =>
        `${departSec} ${arriveSec} x${transfers} ${meters} m`,
    )
    .toSorted()

/** What each priority should put first, by the measure that it is about. */
const bestAmong = (outcomes, arriveBy) => {
  const lateness = (outcome) => (arriveBy ? -outcome.departSec : outcome.arriveSec)
  const leaving = (outcome) => (arriveBy ? -outcome.arriveSec : outcome.departSec)
  const [first] = outcomes.toSorted(
    (a, b) =>
      lateness(a) - lateness(b) ||
      a.arriveSec - b.arriveSec ||
      a.transfers - b.transfers ||
      a.meters - b.meters,
  )
  const compared = outcomes.filter((outcome) => leaving(outcome) <= leaving(first) + 1800)
  const least = (measure) => Math.min(...compared.map(measure))
  return {
    time: least(lateness),
    meters: least(({ meters }) => meters),
    transfers: least(({ transfers }) => transfers),
  }
}

const bestShown = (reply, query) => {
  const list = (priority) =>
    rankItineraries([...reply.itineraries, ...reply.alternatives], { ...query, priority })
  return {
    time: Math.min(
      ...list('fastest').map((shown) =>
        query.arriveBy ? -secFromIso(shown.departAt) : secFromIso(shown.arriveAt),
      ),
    ),
    meters: list('less_walking')[0]?.walkMeters ?? Infinity,
    transfers: list('fewer_transfers')[0]?.transfers ?? Infinity,
  }
}

test('the search agrees with the reference on random networks with random delays', () => {
  const seen = { compared: 0, options: 0, stayingAboard: 0, twoTransfers: 0 }
  for (const seed of SEEDS) {
    const { view, queries } = randomCase(seed)
    const ground = groundOf(view.timetable, null)
    const period = periodFrom(ground, view.snapshot, TUESDAY)
    for (const [index, query] of queries.entries()) {
      const where = `seed ${seed}, query ${index}`
      const reply = plan(ground, view.snapshot, query)
      expect(faultsOfReply(view, query, reply), where).toEqual([])

      const all = everyJourney(view, TUESDAY, query)
      const expected = sensibleAmong(
        all.filter(({ longestWaitSec }) => longestWaitSec <= 3600),
        query,
      )
      // The search never dawdles to get under the limit on waiting, and the reference would.
      if (String(textsOf(expected)) !== String(textsOf(sensibleAmong(all, query)))) continue

      const found = journeysIn(period, endsOf(ground, query), query, () => false).map(
        (journey) => ({
          ...journey,
          departSec: period.zeroSec + journey.departSec,
          arriveSec: period.zeroSec + journey.arriveSec,
        }),
      )
      // A rider who can walk is not offered what lies beyond a long gap.
      const canWalk = found.some(({ rides }) => rides.length === 0)
      const counts = ({ departSec, arriveSec }) =>
        !canWalk || (query.arriveBy ? query.atSec - arriveSec : departSec - query.atSec) <= 3600
      expect(textsOf(found.filter(counts)), where).toEqual(textsOf(expected.filter(counts)))
      expect(bestShown(reply, query), where).toEqual(bestAmong(expected, query.arriveBy))

      seen.compared++
      seen.options += found.length
      seen.stayingAboard += found.filter(({ rides }) =>
        rides.some(({ stayAboard }) => stayAboard),
      ).length
      seen.twoTransfers += found.filter(({ transfers }) => transfers >= 2).length
    }
  }
  expect(seen.compared).toBeGreaterThan(0.95 * 6 * SEEDS.length)
  expect(seen.options).toBeGreaterThan(2 * seen.compared)
  expect(Math.min(seen.stayingAboard, seen.twoTransfers)).toBeGreaterThan(SEEDS.length / 3)
}, 600_000)
