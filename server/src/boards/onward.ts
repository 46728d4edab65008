import { Refusal } from '@halfpast/contract/errors'
import type { OnwardReply, OnwardService } from '@halfpast/contract/live'
import { walkSeconds } from '@halfpast/contract/walk'

import { stampOf, stopsAt, type LiveView } from '../live/read'
import { comingRuns } from '../rides/coming'
import { boardingOf, type Call } from '../rides/ride'
import type { StreetGraph } from '../streets/graph'
import { walkBetween } from '../streets/walk'
import { boardingsAt } from '../timetable/calls'
import { stopAt, stopsOfPattern } from '../timetable/patterns'
import { stopsWithin } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { patternOfTrip, routeOfTrip } from '../timetable/trips'
import { CONNECTION_METERS } from './connections'
import { departureOf } from './departure'

const LONGEST_WAIT_SEC = 3600
const MOST_STOPS = 16
const MOST_SERVICES = 8

const stationsOf = (timetable: Timetable, trip: number) =>
  stopsOfPattern(timetable, patternOfTrip(timetable, trip)).map(
    (stop) => timetable.stops[stop]!.station,
  )

/** A train or tram of the rider's own line counts only if it ends somewhere that theirs does not go. */
const goesElsewhere = (timetable: Timetable, trip: number, other: number) => {
  const { name, lineId } = routeOfTrip(timetable, trip)
  if (routeOfTrip(timetable, other).name !== name) return true
  return (
    lineId !== null && !stationsOf(timetable, trip).includes(stationsOf(timetable, other).at(-1)!)
  )
}

/** For each other route and destination near a call, the first service that a rider can reach. */
export const onwardFrom = (
  view: LiveView,
  streets: StreetGraph | null,
  { times, call }: Call,
  nowSec: number,
): OnwardReply => {
  const { timetable, snapshot } = view
  const arrivalSec = times.arrivals[call]
  if (arrivalSec === undefined)
    throw new Refusal('missing', 'not_found', 'This service has no such stop.')
  const from = timetable.stops[stopAt(timetable, patternOfTrip(timetable, times.trip), call)]!
  const nearby = stopsAt(times, call) ? stopsWithin(timetable, from, CONNECTION_METERS) : []

  // Nearer stops come first, so a route that calls at several is offered at the nearest.
  const services = new Map<string, { service: OnwardService; leavesSec: number }>()
  for (const { stop } of nearby.slice(0, MOST_STOPS)) {
    const to = timetable.stops[stop]!
    const walkMeters = walkBetween(streets, from, to).meters
    const readySec = Math.max(arrivalSec, nowSec) + walkSeconds(walkMeters)
    const boardings = boardingsAt(timetable, stop)
    for (const next of comingRuns(view, boardings, readySec, readySec + LONGEST_WAIT_SEC)) {
      const leavesSec = next.departSec
      const departure = departureOf(timetable, boardingOf(next))
      const key = `${departure.route.name} ${departure.headsign}`
      const isOpen = departure.status !== 'cancelled' && departure.restriction === null
      if (!isOpen || leavesSec < readySec || services.has(key)) continue
      if (!goesElsewhere(timetable, times.trip, next.times.trip)) continue
      const spareSec = leavesSec - readySec
      services.set(key, {
        service: { stopName: to.name, walkMeters, spareSec, ...departure },
        leavesSec,
      })
    }
  }
  return {
    services: [...services.values()]
      .toSorted((a, b) => a.leavesSec - b.leavesSec)
      .slice(0, MOST_SERVICES)
      .map(({ service }) => service),
    ...stampOf(snapshot),
  }
}
