/** A way of going is a journey's stops for getting on and off, whatever the time and the route numbers. */
import { metersBetween } from '@halfpast/contract/geo'

import type { LiveView } from '../live/read'
import { comingRuns } from '../rides/coming'
import { canRide } from '../rides/ride'
import { boardingsAt } from '../timetable/calls'
import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import { type Stage, stageOf } from './journey'
import { publicStopsOf } from './period/chains'

/** In the city, the routes of one corridor use stops up to this far apart. */
const SAME_PLACE_METERS = 400

/** The same line or route, or another of its mode that links the same places. */
export const isSameStage = (timetable: Timetable, a: Stage, b: Stage) => {
  const routeOf = ({ rides }: Stage) => routeOfTrip(timetable, rides[0]!.times.trip)
  const isNear = (stop: number, other: number) =>
    metersBetween(timetable.stops[stop]!, timetable.stops[other]!) <= SAME_PLACE_METERS
  return (
    routeOf(a).mode === routeOf(b).mode &&
    (routeOf(a).name === routeOf(b).name || (isNear(a.from, b.from) && isNear(a.to, b.to)))
  )
}

export const isSameWay = (timetable: Timetable, a: Stage[], b: Stage[]) =>
  a.length === b.length && a.every((stage, index) => isSameStage(timetable, stage, b[index]!))

/** The runs of a stage's mode that anyone can ride between its two stops, and that leave between two times. */
export const stagesLike = (view: LiveView, stage: Stage, fromSec: number, toSec: number) => {
  const { timetable } = view
  const hops = boardingsAt(timetable, stage.from).flatMap(({ pattern, board }) => {
    const stops = publicStopsOf(timetable)[pattern]
    const alight = stops?.alightStops.indexOf(stage.to, board + 1) ?? -1
    return alight > board && stops!.boardStops[board] === stage.from
      ? { pattern, board, alight }
      : []
  })
  const { mode } = routeOfTrip(timetable, stage.rides[0]!.times.trip)
  return comingRuns(view, hops, fromSec, toSec)
    .filter((ride) => canRide(ride) && routeOfTrip(timetable, ride.times.trip).mode === mode)
    .map((ride) => stageOf(timetable, [ride]))
    .filter(({ departSec }) => departSec >= fromSec)
}
