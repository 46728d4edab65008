import type { Outcome } from '@halfpast/contract/ranking'

import { runTimes } from '../live/read'
import type { Ride } from '../rides/ride'
import { stopAt } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { patternOfTrip } from '../timetable/trips'
import { lastCallOf } from './period/chains'
import { facing, type Planning } from './planning'
import type { Path, Stretch } from './search/labels'
import type { Span } from './search/rules'

/** The time spent in one vehicle, between two stops. It is several rides when the vehicle changes route. */
export type Stage = Span & { from: number; to: number; rides: Ride[] }

/** A journey as it is travelled, in epoch seconds, whichever way it was searched. One on foot has no stages. */
export type Journey = Outcome & { stages: Stage[] }

export const stopOfRide = (timetable: Timetable, { times }: Ride, call: number) =>
  stopAt(timetable, patternOfTrip(timetable, times.trip), call)

export const stageOf = (timetable: Timetable, rides: Ride[]): Stage => {
  const [first, last] = [rides[0]!, rides.at(-1)!]
  return {
    departSec: first.times.departures[first.board]!,
    arriveSec: last.times.arrivals[last.alight]!,
    from: stopOfRide(timetable, first, first.board),
    to: stopOfRide(timetable, last, last.alight),
    rides,
  }
}

export const ridesOf = ({ stages }: Journey) => stages.flatMap(({ rides }) => rides)

export const stageOn = (
  { timetable, snapshot, period }: Planning,
  { chain, first, last }: Stretch,
) => {
  const rides: Ride[] = []
  let start = 0
  for (const run of period.chains[chain]!.runs) {
    const board = Math.max(0, Math.min(first, last) - start)
    const alight = Math.min(lastCallOf(run), Math.max(first, last) + 1 - start)
    start += lastCallOf(run)
    if (board < alight) rides.push({ times: runTimes(timetable, snapshot, run), board, alight })
  }
  return stageOf(timetable, rides)
}

export const journeyOf = (planning: Planning, path: Path): Journey => {
  const { zeroSec } = planning.period
  const { departSec, arriveSec } = facing(planning, path)
  const stretches = planning.arriveBy ? path.stretches.toReversed() : path.stretches
  return {
    departSec: zeroSec + departSec,
    arriveSec: zeroSec + arriveSec,
    transfers: path.transfers,
    meters: path.meters,
    stages: stretches.map((stretch) => stageOn(planning, stretch)),
  }
}
