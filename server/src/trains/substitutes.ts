import { metersBetween } from '@halfpast/contract/geo'
import { DAY_SEC, HOUR_SEC } from '@halfpast/contract/time'
import type { BetweenReply } from '@halfpast/contract/trains'

import type { Moment } from '../live/read'
import { comingRuns } from '../rides/coming'
import type { Hop } from '../timetable/calls'
import { canAlight, canBoard, stopAt, stopsOfPattern } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { closuresOf, describeClosure, SUBSTITUTE_REACH_METERS } from './closures'
import { linksOfCalls, stationName, type RailLine } from './railLines'
import { describeRide, WINDOW_SEC } from './rides'

/** Two stations, and the trains from the first to the second. */
type Pair = { from: number; to: number; hops: (Hop & { line: RailLine })[] }

const MOST_BUSES = 3

const stopFor = (timetable: Timetable, station: number, pattern: number, call: number) => {
  const stop = timetable.stops[stopAt(timetable, pattern, call)]!
  return {
    id: stop.id,
    name: stop.name,
    meters: Math.round(metersBetween(stop, timetable.stops[station]!)),
  }
}

const busHops = (
  timetable: Timetable,
  { from, to }: Omit<Pair, 'hops'>,
  pattern: number,
): Hop[] => {
  const nearestCall = (station: number, allows: typeof canBoard) => {
    const meters = Array.from(
      stopsOfPattern(timetable, pattern),
      (_, call) => stopFor(timetable, station, pattern, call).meters,
    )
    const call = meters.indexOf(Math.min(...meters))
    return meters[call]! <= SUBSTITUTE_REACH_METERS && allows(timetable, pattern, call)
      ? call
      : null
  }
  const board = nearestCall(from, canBoard)
  const alight = nearestCall(to, canAlight)
  return board !== null && alight !== null && board < alight ? [{ pattern, board, alight }] : []
}

/** Where a rider meets the buses, which need not reach both ends of the trip. */
const firstStopOnTheWay = (timetable: Timetable, { hops }: Pair, busPatterns: number[]) => {
  const { pattern, board, alight } = hops[0]!
  const stations = [...stopsOfPattern(timetable, pattern).subarray(board, alight + 1)]
  for (const [index, from] of stations.entries()) {
    for (const to of stations.slice(index + 1)) {
      const [hop] = busPatterns.flatMap((bus) => busHops(timetable, { from, to }, bus))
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
      const closure = closuresOf(moment, line).find(
        ({ fromSec, links }) => fromSec <= untilSec && links.some((link) => needed.includes(link)),
      )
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
  const hops = busPatterns.flatMap((pattern) => busHops(timetable, pair, pattern))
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
    stop: firstStopOnTheWay(timetable, pair, busPatterns),
    rides: runs.slice(0, MOST_BUSES).map((run) => ({
      ...describeRide(moment, run),
      board: stopFor(timetable, pair.from, run.pattern, run.board),
      alight: stopFor(timetable, pair.to, run.pattern, run.alight),
    })),
  }
}
