import { outcomeOf, rankItineraries } from '@halfpast/contract/ranking'
import { answersTo } from '@halfpast/server/planner/answers'
import { plan } from '@halfpast/server/planner/plan'
import { sensibleJourneys } from '@halfpast/server/planner/sensible'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { expect, test } from 'vitest'

import { TUESDAY } from '../support/realtime'
import { randomCase } from './randomCase'
import { everyJourney, sensibleAmong } from './reference'
import { searchedWithin, textOf } from './sensible'
import { faultsOfReply } from './soundness'

const SEEDS = Array.from({ length: Number(process.env.PLANNER_SEEDS ?? 250) }, (_, seed) => seed)

const textsOf = (outcomes) => outcomes.map(textOf).toSorted()

/** The best time that Fastest could show, and the fewest transfers within half an hour of it. */
const bestAmong = (outcomes, arriveBy) => {
  const lateness = (outcome) => (arriveBy ? -outcome.departSec : outcome.arriveSec)
  const leaving = (outcome) => (arriveBy ? -outcome.arriveSec : outcome.departSec)
  const time = Math.min(...outcomes.map(lateness))
  const opens = Math.min(...outcomes.filter((each) => lateness(each) <= time + 60).map(leaving))
  const compared = outcomes.filter(
    (outcome) =>
      leaving(outcome) <= opens + 1800 &&
      leaving(outcome) >= opens - 1800 &&
      lateness(outcome) <= time + 1800,
  )
  return { time, transfers: Math.min(...compared.map(({ transfers }) => transfers)) }
}

test('the search agrees with the reference on random networks with random delays', () => {
  const seen = { compared: 0, options: 0, mirrored: 0, stayingAboard: 0, twoTransfers: 0, led: 0 }
  for (const seed of SEEDS) {
    const { view, queries } = randomCase(seed)
    const transit = transitDataOf(view.timetable, null)
    for (const [index, query] of queries.entries()) {
      const where = `seed ${seed}, query ${index}`
      const reply = plan(transit, view.snapshot, query)
      expect(faultsOfReply(view, query, reply), where).toEqual([])

      const all = everyJourney(view, TUESDAY, query)
      const expected = sensibleAmong(
        all.filter(({ longestWaitSec }) => longestWaitSec <= 3600),
        query,
      )
      // The search never dawdles to get under the limit on waiting, and the reference would.
      if (String(textsOf(expected)) !== String(textsOf(sensibleAmong(all, query)))) continue

      const { planning, options, rejections } = answersTo(transit, view.snapshot, query).find(
        (answer) => answer.planning.modeFilter === query.modeFilter,
      )
      const offered = [...sensibleJourneys(planning)].flat()
      const found = [
        ...offered.filter(({ stages }) => stages.length === 0),
        ...searchedWithin(planning, 6 * 3600),
      ]
      expect(textsOf(found), where).toEqual(textsOf(expected))
      expect(textsOf(expected), where).toEqual(expect.arrayContaining(textsOf(offered)))

      const isSilly = ({ rule }) => rule === 'doubles_back' || rule === 'easier_to_walk'
      if (options.length > 0 && !rejections.some(isSilly)) {
        const best = bestAmong(expected, query.arriveBy)
        const shown = (priority) =>
          rankItineraries([...reply.itineraries, ...reply.alternatives], {
            ...query,
            priority,
          }).map(outcomeOf)
        expect(bestAmong(shown('fastest'), query.arriveBy).time, where).toBeLessThanOrEqual(
          best.time + 60,
        )
        expect(shown('fewer_transfers')[0].transfers, where).toBeLessThanOrEqual(best.transfers)
        seen.led++
      }

      seen.compared++
      seen.options += found.length
      seen.mirrored += query.arriveBy ? found.length : 0
      seen.stayingAboard += found.filter(({ stages }) =>
        stages.some(({ rides }) => rides.length > 1),
      ).length
      seen.twoTransfers += found.filter(({ transfers }) => transfers >= 2).length
    }
  }
  expect(seen.compared).toBeGreaterThan(0.95 * 6 * SEEDS.length)
  expect(seen.options).toBeGreaterThan(2 * seen.compared)
  expect(seen.mirrored).toBeGreaterThan(seen.options / 3)
  expect(seen.led).toBeGreaterThan(SEEDS.length)
  expect(Math.min(seen.stayingAboard, seen.twoTransfers)).toBeGreaterThan(SEEDS.length / 3)
}, 600_000)
