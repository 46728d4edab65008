import { metersBetween } from '@halfpast/contract/geo'
import { isRide, type Itinerary, type PlanReply, type RideLeg } from '@halfpast/contract/plan'
import { rankItineraries } from '@halfpast/contract/ranking'
import { secFromIso } from '@halfpast/contract/time'
import { runTimes, stopsAt } from '@halfpast/server/live/runTimes'
import type { LiveView } from '@halfpast/server/live/snapshot'
import type { PlanQuery } from '@halfpast/server/planner/query'
import {
  canAlight,
  canBoard,
  restrictionAt,
  stopsOfPattern,
} from '@halfpast/server/timetable/patterns'
import { runsOn, serviceDay } from '@halfpast/server/timetable/serviceDays'
import { nextTripInBlock, patternOfTrip } from '@halfpast/server/timetable/trips'

const canBeRidden = ({ timetable, snapshot }: LiveView, leg: RideLeg, staysOn: boolean) => {
  const trip = timetable.tripIndexById.get(leg.tripId)!
  const pattern = patternOfTrip(timetable, trip)
  const times = runTimes(timetable, snapshot, { trip, serviceDate: leg.serviceDate })
  const stopIds = Array.from(
    stopsOfPattern(timetable, pattern),
    (stop) => timetable.stops[stop]!.id,
  )
  const isOpen = (call: number) => stopsAt(times, call) && !restrictionAt(timetable, pattern, call)
  const on = stopIds.findIndex(
    (id, call) =>
      id === leg.fromStopId &&
      times.departures[call] === secFromIso(leg.startAt) &&
      (leg.stayAboard ? call === 0 : isOpen(call) && canBoard(timetable, pattern, call)),
  )
  const off = stopIds.findLastIndex(
    (id, call) =>
      id === leg.toStopId &&
      times.arrivals[call] === secFromIso(leg.endAt) &&
      (staysOn ? call === stopIds.length - 1 : isOpen(call) && canAlight(timetable, pattern, call)),
  )
  return (
    runsOn(timetable, trip, serviceDay(timetable, leg.serviceDate)) &&
    !times.cancelled &&
    on >= 0 &&
    off > on
  )
}

const isSameVehicle = ({ timetable }: LiveView, before: RideLeg, after: RideLeg) =>
  nextTripInBlock(
    timetable,
    timetable.tripIndexById.get(before.tripId)!,
    serviceDay(timetable, before.serviceDate),
  ) === timetable.tripIndexById.get(after.tripId)

const faultsOf = (view: LiveView, query: PlanQuery, itinerary: Itinerary) => {
  const { legs, departAt, arriveAt } = itinerary
  const faults: string[] = []
  const check = (holds: boolean, fault: string) => holds || faults.push(fault)

  legs.forEach((leg, index) => {
    const before = legs[index - 1]
    const after = legs[index + 1]
    const waitSec = before ? secFromIso(leg.startAt) - secFromIso(before.endAt) : 0
    check(!before || before.toStopId === leg.fromStopId, 'its legs do not join')
    check(waitSec >= 0 && waitSec <= 3600, `it waits ${waitSec} s`)
    if (!isRide(leg)) {
      check(before?.kind !== 'walk', 'two walks follow one another')
      check(leg.meters <= 1500, 'a walk is over 1,500 m')
      check(
        secFromIso(leg.endAt) - secFromIso(leg.startAt) >= leg.meters / 1.3,
        'a walk is too quick',
      )
      return
    }
    check(
      canBeRidden(view, leg, after !== undefined && isRide(after) && after.stayAboard),
      `${leg.tripId} cannot be ridden`,
    )
    check(
      itinerary.offeredUnder.every((filter) => filter === 'both' || filter === leg.kind),
      'it breaks its filter',
    )
    if (leg.stayAboard)
      check(
        before !== undefined && isRide(before) && isSameVehicle(view, before, leg),
        'it stays aboard another vehicle',
      )
    else if (legs.slice(0, index).some(isRide)) check(waitSec >= 120, 'a change has no margin')
  })

  const [first, last] = [legs[0]!, legs.at(-1)!]
  const boardings = legs.filter((leg) => isRide(leg) && !leg.stayAboard).length
  const walked = legs.reduce((sum, leg) => sum + (isRide(leg) ? 0 : leg.meters), 0)
  check(
    first.startAt === departAt && last.endAt === arriveAt,
    'its times are not those of its legs',
  )
  check(itinerary.walkMeters === walked, `it says ${itinerary.walkMeters} m and walks ${walked}`)
  check(
    itinerary.transfers === Math.max(0, boardings - 1) && boardings <= 5,
    'its transfers are wrong',
  )
  check(
    metersBetween(first.from, query.origin) <= (query.origin.stopId ? 300 : 1),
    'it starts elsewhere',
  )
  check(
    metersBetween(last.to, query.destination) <= (query.destination.stopId ? 300 : 1),
    'it ends elsewhere',
  )
  check(
    query.arriveBy ? secFromIso(arriveAt) <= query.atSec : secFromIso(departAt) >= query.atSec,
    'it is at the wrong time',
  )
  return faults.map(
    (fault) => `The ${departAt} from ${query.origin.name} to ${query.destination.name}: ${fault}`,
  )
}

/** What is wrong with a reply, judged against the timetable and live times alone. */
export const faultsOfReply = (
  view: LiveView,
  query: PlanQuery,
  { itineraries, alternatives }: PlanReply,
) => {
  const all = [...itineraries, ...alternatives]
  const idsOf = (list: Itinerary[]) => list.map(({ id }) => id).join()
  return [
    ...all.flatMap((itinerary) => faultsOf(view, query, itinerary)),
    ...(new Set(all.map(({ id }) => id)).size === all.length ? [] : ['An option comes twice']),
    ...(idsOf(rankItineraries(all, query)) === idsOf(itineraries)
      ? []
      : ['A phone would rank otherwise']),
  ]
}
