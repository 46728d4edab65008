import { DAY_SEC, HOUR_SEC } from '@halfpast/contract/time'
import type { BetweenReply } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import { comingRuns } from '../rides/coming'
import type { Hop } from '../timetable/calls'
import { canAlight, canBoard, stopsOfPattern } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { closureAcross, describeClosure } from './closures'
import { linksOfCalls, stationName, type RailLine } from './railLines'
import { describeRide, WINDOW_SEC } from './rides'
import { callNear, setDownOnly, stopFor } from './substituteStops'

/** Two stations, and the trains from the first to the second. */
export type Pair = { from: number; to: number; hops: (Hop & { line: RailLine })[] }

const MOST_BUSES = 3

/** The buses that pass near one station and then set down near another, whether or not they pick up. */
const passingBuses = (
  timetable: Timetable,
  { from, to }: Omit<Pair, 'hops'>,
  patterns: number[],
): Hop[] =>
  patterns.flatMap((pattern) => {
    const board = callNear(timetable, from, pattern)
    const alight = callNear(timetable, to, pattern)
    if (board === null || alight === null || board >= alight) return []
    return canAlight(timetable, pattern, alight) ? { pattern, board, alight } : []
  })

const busHops: typeof passingBuses = (timetable, ends, patterns) =>
  passingBuses(timetable, ends, patterns).filter(({ pattern, board }) =>
    canBoard(timetable, pattern, board),
  )

/** Where a rider meets the buses, which need not reach both ends of the trip. */
const firstStopOnTheWay = (timetable: Timetable, { hops }: Pair, busPatterns: number[]) => {
  const { pattern, board, alight } = hops[0]!
  const stations = [...stopsOfPattern(timetable, pattern).subarray(board, alight + 1)]
  for (const [index, from] of stations.entries()) {
    for (const to of stations.slice(index + 1)) {
      const [hop] = busHops(timetable, { from, to }, busPatterns)
      if (hop)
        return {
          ...stopFor(timetable, from, hop.pattern, hop.board),
          near: stationName(timetable, from),
        }
    }
  }
  return null
}

/** For each line between two stations, its first closure on the way that starts by `untilSec`. */
const closuresBetween = (moment: Moment, { hops }: Pair, untilSec: number) =>
  [...new Map(hops.map((hop) => [hop.line, hop]))]
    .flatMap(([line, { pattern, board, alight }]) => {
      const needed = linksOfCalls(line.courses.get(pattern)!, board, alight)
      const closure = closureAcross(moment, line, needed, untilSec)
      return closure ? { line, closure } : []
    })
    .toSorted((a, b) => a.closure.fromSec - b.closure.fromSec)

/** The buses of a closure that starts soon, or before the pair's next train. */
export const substituteFor = (
  moment: Moment,
  pair: Pair,
  nextTrainSec: number,
): BetweenReply['substitute'] => {
  const { timetable } = moment
  const closures = closuresBetween(moment, pair, Math.max(moment.nowSec + WINDOW_SEC, nextTrainSec))
  const [first] = closures
  if (!first) return null

  const busPatterns = [...new Set(closures.flatMap(({ closure }) => closure.busPatterns))]
  const hops = busHops(timetable, pair, busPatterns)
  const runs = comingRuns(
    moment,
    hops,
    moment.nowSec,
    Math.max(first.closure.fromSec, moment.nowSec) + DAY_SEC,
  )
  const lastBusHasLeft = hops.length > 0 && runs.length === 0
  const anotherLineIsOpen = closures.length < new Set(pair.hops.map(({ line }) => line)).size
  const trainIsAsSoon = nextTrainSec < (runs[0]?.departSec ?? Infinity) + HOUR_SEC
  if (lastBusHasLeft || (anotherLineIsOpen && trainIsAsSoon)) return null

  return {
    ...describeClosure(timetable, first.line, { ...first.closure, busPatterns }),
    lines: closures.map(({ line }) => line.badge.name),
    setDownOnly: setDownOnly(timetable, passingBuses(timetable, pair, busPatterns)),
    stop: firstStopOnTheWay(timetable, pair, busPatterns),
    rides: runs.slice(0, MOST_BUSES).map((run) => ({
      ...describeRide(moment, run),
      board: stopFor(timetable, pair.from, run.pattern, run.board),
      alight: stopFor(timetable, pair.to, run.pattern, run.alight),
    })),
  }
}
