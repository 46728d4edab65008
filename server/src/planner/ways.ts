/** A way of going is a journey's stops for getting on and off, whatever the time and the route numbers. */
import { metersBetween } from '@halfpast/contract/geo'

import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import { type Stage, stageOn } from './journey'
import { modeBit, positionOfArrival } from './period/chains'
import type { Planning } from './planning'
import { departuresFrom } from './search/departures'

/** In the city, the routes of one corridor use stops up to this far apart. */
const SAME_PLACE_METERS = 400

export const routeOf = (timetable: Timetable, { rides }: Stage) =>
  routeOfTrip(timetable, rides[0]!.times.trip)

/** The same line or route, or another of its mode that links the same places. */
export const isSameStage = (timetable: Timetable, a: Stage, b: Stage) => {
  const [route, other] = [routeOf(timetable, a), routeOf(timetable, b)]
  const isNear = (stop: number, to: number) =>
    metersBetween(timetable.stops[stop]!, timetable.stops[to]!) <= SAME_PLACE_METERS
  return (
    route.mode === other.mode &&
    (route.name === other.name || (isNear(a.from, b.from) && isNear(a.to, b.to)))
  )
}

export const isSameWay = (timetable: Timetable, a: Stage[], b: Stage[]) =>
  a.length === b.length && a.every((stage, index) => isSameStage(timetable, stage, b[index]!))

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
  return found.filter(({ departSec, arriveSec }) => arriveSec - departSec <= slowestSec)
}
