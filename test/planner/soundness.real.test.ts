import { join } from 'node:path'

import { isRide } from '@halfpast/contract/plan'
import { secFromIso } from '@halfpast/contract/time'
import { answersTo } from '@halfpast/server/planner/answers'
import { plan } from '@halfpast/server/planner/plan'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import { loadStreetGraph } from '@halfpast/server/streets/load'
import { beforeAll, describe, expect, test } from 'vitest'

import { secOf } from '../support/realtime'
import { realTimetable } from '../support/realTimetable'
import { RECORDED_SEC, recordedLive } from '../support/recording'
import { LOCALITIES, LOCALITY_PAIRS } from './localities'
import { doorQueriesOf } from './realQueries'
import { searchedWithin, textOf } from './sensible'
import { faultsOfReply } from './soundness'

const dataDir = process.env.REAL_DATA_DIR

describe.skipIf(!dataDir)('plans on the real timetable and streets (needs REAL_DATA_DIR)', () => {
  let view
  let transit
  beforeAll(async () => {
    view = await recordedLive(await realTimetable(dataDir), dataDir)
    transit = transitDataOf(view.timetable, await loadStreetGraph(join(dataDir, 'streets.osm.pbf')))
  })

  const soundPlan = (asked) => {
    const query = { arriveBy: false, modeFilter: 'both', priority: 'fastest', ...asked }
    const reply = plan(transit, view.snapshot, query)
    expect(faultsOfReply(view, query, reply)).toEqual([])
    return reply.itineraries
  }

  test.each([
    [300, 'with the recorded live data', RECORDED_SEC, RECORDED_SEC + 1800],
    [300, 'through a Wednesday', secOf('2026-10-21 00:00'), secOf('2026-10-21 23:59')],
    [
      150,
      'as clocks go forward, with the Gawler line closed',
      secOf('2026-10-04 00:00'),
      secOf('2026-10-04 23:59'),
    ],
    [150, 'as clocks go back', secOf('2027-04-04 00:00'), secOf('2027-04-04 23:59')],
    [100, 'on a public holiday', secOf('2027-01-26 06:00'), secOf('2027-01-26 23:59')],
  ])(
    'every leg of %i plans can be ridden %s',
    (count, seed, fromSec, toSec) => {
      const answered = doorQueriesOf(view.timetable, seed, count, fromSec, toSec).filter(
        (query) => soundPlan(query).length > 0,
      )
      expect(answered.length).toBeGreaterThan(0.95 * count)
    },
    600_000,
  )

  test('searching from either end gives the same Pareto set', () => {
    let journeys = 0
    const queries = doorQueriesOf(
      view.timetable,
      'either end',
      80,
      RECORDED_SEC,
      RECORDED_SEC + 1800,
    )
    for (const query of queries) {
      const [{ planning }] = answersTo(transit, view.snapshot, { ...query, modeFilter: 'both' })
      const [fromSec, toSec] = [query.atSec, query.atSec + 3 * 3600]
      const [forward, backward] = [false, true].map((arriveBy) =>
        searchedWithin(
          { ...planning, arriveBy, atSec: arriveBy ? toSec : fromSec },
          toSec - fromSec,
        ),
      )
      // What is sensible is judged by arrival one way and by departure the other.
      const isSensibleBothWays = ({ departSec, arriveSec }) =>
        departSec >= fromSec &&
        arriveSec <= toSec &&
        planning.directMeters === null &&
        forward
          .filter((other) => other.departSec >= departSec && other.arriveSec <= arriveSec)
          .every(
            (other) => other.departSec <= departSec + 1800 && other.arriveSec >= arriveSec - 1800,
          )
      const setOf = (found) => new Set(found.filter(isSensibleBothWays).map(textOf))
      expect(setOf(backward)).toEqual(setOf(forward))
      journeys += setOf(forward).size
    }
    expect(journeys).toBeGreaterThan(1000)
  })

  test.each(['2026-10-21 08:00', '2026-10-25 11:00'])(
    'at %s the eight localities have five ways to each other, and soon',
    (at) => {
      for (const pair of LOCALITY_PAIRS) {
        const itineraries = soundPlan({ ...pair, atSec: secOf(at) })
        expect(itineraries).toHaveLength(5)
        expect(secFromIso(itineraries[0].arriveAt) - secOf(at)).toBeLessThan(2.5 * 3600)
      }
    },
  )

  test.each([
    ['Glenelg', 'City', '2026-10-21 08:00', /^Tram$/],
    ['Port Adelaide', 'Elizabeth', '2026-10-21 08:00', /^Outer Harbor,Gawler/],
    ['Airport', 'City', '2026-10-21 23:15', /^J[12]\w?$/],
    ['Elizabeth', 'City', '2026-10-04 11:00', /^(?!.*Gawler)/],
  ])('%s to %s at %s rides %s', (from, to, at, names) => {
    const [origin, destination] = [from, to].map((wanted) =>
      LOCALITIES.find(({ name }) => name === wanted),
    )
    const [fastest] = soundPlan({ origin, destination, atSec: secOf(at) })
    expect(
      fastest.legs
        .filter(isRide)
        .map(({ route }) => route.name)
        .join(),
    ).toMatch(names)
  })
})
