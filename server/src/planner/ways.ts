import { filterAllows } from '@halfpast/contract/ranking'

import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import { type Journey, type Stage, stageOn } from './journey'
import { modeBit, positionOfArrival } from './period/chains'
import { isClosedStage } from './period/closures'
import type { Planning } from './planning'
import { departuresFrom } from './search/departures'

export const routeOf = (timetable: Timetable, { rides }: Stage) =>
  routeOfTrip(timetable, rides[0]!.times.trip)

/** A vehicle that takes this many times as long between two stops goes round some other way. */
const SLOWEST_LIKE = 1.5
const SLOWEST_EXTRA_SEC = 300

/** The vehicles of a stage's mode that leave its first stop between two times, and go on to its last. */
export const stagesLike = (planning: Planning, stage: Stage, fromSec: number, toSec: number) => {
  const { chains, forward, zeroSec } = planning.period
  const mode = modeBit(routeOf(planning.timetable, stage).mode)
  const slowestSec = (stage.arriveSec - stage.departSec) * SLOWEST_LIKE + SLOWEST_EXTRA_SEC
  const found: Stage[] = []
  const departures = departuresFrom(forward, stage.from, fromSec - zeroSec, toSec - zeroSec)
  for (const { chain, position } of departures) {
    const last = positionOfArrival(chains[chain]!, stage.to, position)
    if (last !== null && forward.chainMode[chain] === mode)
      found.push(stageOn(planning, { chain, first: position, last }))
  }
  return found.filter(
    (like) => like.arriveSec - like.departSec <= slowestSec && !isClosedStage(planning, like),
  )
}

/** A filter that allows all that a search found by any mode would find the same again. */
export const allowsAll = ({ timetable, modeFilter }: Planning, found: Journey[]) =>
  found.every(({ stages }) =>
    stages.every((stage) => filterAllows(modeFilter, routeOf(timetable, stage).mode)),
  )
