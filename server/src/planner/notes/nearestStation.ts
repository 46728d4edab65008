import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { PlanNote } from '@halfpast/contract/plan'
import { filterAllows } from '@halfpast/contract/ranking'
import { HOUR_SEC } from '@halfpast/contract/time'

import { comingRuns } from '../../rides/coming'
import { boardingsAt } from '../../timetable/calls'
import { riderStops, stopsWithin } from '../../timetable/stops'
import type { Timetable } from '../../timetable/timetable'
import { derived } from '../../util/derived'
import { walksAtStation } from '../ends'
import type { Journey } from '../journey'
import { type Planning, sinceAsked, usableWalks } from '../planning'
import { firstOpenJourneys, noteOf, placeOfStop } from './note'

type End = 'origin' | 'destination'
const WALKS_OF = { origin: 'access', destination: 'egress' } as const

/** A rider with no trip in this time might ask for a lift, to one that is over within it. */
const SOON_SEC = 3 * HOUR_SEC

/** A lift must be under two thirds of the trip, and a longer one than this under half. */
const SHORT_LIFT_METERS = 5000

/** Railway stations, and bus interchanges. */
const stationsOf = derived((timetable: Timetable) =>
  riderStops(timetable).filter(
    ({ mode, members }) => mode === 'train' || (mode === 'bus' && members.length > 1),
  ),
)

/** In open country, the station nearest in a straight line may be across water. One near a stop is not. */
const roadNear = (planning: Planning, end: End): LatLon => {
  const place = planning[end]
  if (planning[WALKS_OF[end]].length > 0) return place
  const [nearest] = stopsWithin(planning.timetable, place, 2 * SHORT_LIFT_METERS)
  return nearest ? planning.timetable.stops[nearest.stop]! : place
}

/** The nearest that the filter allows and that has departures around the query's time, as a closed line's have not. */
const stationNear = (planning: Planning, end: End) => {
  const { timetable, atSec, arriveBy } = planning
  const fromSec = arriveBy ? atSec - SOON_SEC : atSec
  const road = roadNear(planning, end)
  return stationsOf(timetable)
    .filter(({ mode }) => filterAllows(planning.modeFilter, mode))
    .map((stop) => ({
      end,
      station: stop.station,
      meters: Math.round(metersBetween(stop, planning[end])),
      roadMeters: metersBetween(stop, road),
    }))
    .toSorted((a, b) => a.roadMeters - b.roadMeters)
    .find(
      ({ station }) =>
        comingRuns(planning, boardingsAt(timetable, station), fromSec, fromSec + SOON_SEC, 1)
          .length > 0,
    )
}

const drivenAt = (planning: Planning, ends: End[]): PlanNote | undefined => {
  const { timetable, origin, destination } = planning
  const drives = ends.flatMap((end) => stationNear(planning, end) ?? [])
  const drivenMeters = drives.reduce((sum, { meters }) => sum + meters, 0)
  const tripMeters = metersBetween(origin, destination)
  const mostMeters = Math.min(
    (tripMeters * 2) / 3,
    Math.max(SHORT_LIFT_METERS * ends.length, tripMeters / 2),
  )
  if (drives.length < ends.length || drivenMeters >= mostMeters) return undefined

  const driven = { ...planning, directMeters: null }
  for (const { end, station } of drives) driven[WALKS_OF[end]] = walksAtStation(timetable, station)
  const [first] = firstOpenJourneys(driven, SOON_SEC)
  return (
    first && {
      kind: 'nearest_station',
      ...noteOf(planning, first),
      meters: Object.fromEntries(drives.map(({ end, meters }) => [end, meters])),
      replan: Object.fromEntries(
        drives.map(({ end, station }) => [end, placeOfStop(timetable, station)]),
      ),
    }
  )
}

/** Tries a lift at the ends that have no stop within a walk, and else at one end and then the other. */
export const nearestStationNote = (planning: Planning, found: Journey[]) => {
  if (found.some((journey) => sinceAsked(planning, journey).departSec <= SOON_SEC)) return undefined
  const stopless = (['origin', 'destination'] as const).filter(
    (end) => usableWalks(planning, planning[WALKS_OF[end]]).length === 0,
  )
  return stopless.length > 0
    ? drivenAt(planning, stopless)
    : (drivenAt(planning, ['origin']) ?? drivenAt(planning, ['destination']))
}
