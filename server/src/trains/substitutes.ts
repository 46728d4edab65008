import { metersBetween } from '@halfpast/contract/geo'
import type { BetweenReply } from '@halfpast/contract/trains'

import { canAlight, canBoard, stopAt, stopsOfPattern } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { closuresOf, describeClosure, SUBSTITUTE_REACH_METERS } from './closures'
import { linksOfCalls, type RailLine } from './railLines'
import { comingRuns, describeRide, type Hop } from './rides'
import type { Moment } from './runs'

/** Two stations, and the trains from the first to the second. */
export type Pair = { from: number; to: number; hops: (Hop & { line: RailLine })[] }

const MOST_BUSES = 4

const stopFor = (timetable: Timetable, station: number, pattern: number, call: number) => {
  const stop = timetable.stops[stopAt(timetable, pattern, call)]!
  return {
    id: stop.id,
    name: stop.name,
    meters: Math.round(metersBetween(stop, timetable.stops[station]!)),
  }
}

const busHops = (timetable: Timetable, { from, to }: Pair, pattern: number): Hop[] => {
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

/** The first closure between two stations that starts by `untilSec`, and its next buses. */
export const substituteFor = (
  moment: Moment,
  pair: Pair,
  untilSec: number,
): BetweenReply['substitute'] => {
  const { timetable } = moment
  for (const line of new Set(pair.hops.map((hop) => hop.line))) {
    const { pattern, board, alight } = pair.hops.find((hop) => hop.line === line)!
    const needed = linksOfCalls(line.courses.get(pattern)!, board, alight)
    const closure = closuresOf(moment, line).find(
      ({ fromSec, links }) => fromSec <= untilSec && links.some((link) => needed.includes(link)),
    )
    if (!closure) continue

    const hops = closure.busPatterns.flatMap((bus) => busHops(timetable, pair, bus))
    const rides = comingRuns(moment, hops, closure.toSec)
      .slice(0, MOST_BUSES)
      .map((run) => ({
        ...describeRide(moment, run),
        board: stopFor(timetable, pair.from, run.pattern, run.board),
        alight: stopFor(timetable, pair.to, run.pattern, run.alight),
      }))
    return { ...describeClosure(timetable, line, closure), rides }
  }
  return null
}
