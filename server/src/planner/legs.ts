import { isTightChange } from '@halfpast/contract/change'
import type {
  JourneyEnd,
  Leg,
  LegEnd,
  RideLeg,
  TightChange,
  WalkLeg,
} from '@halfpast/contract/plan'
import { isoFromSec, secFromIso } from '@halfpast/contract/time'
import { type Walk, walkSeconds } from '@halfpast/contract/walk'

import type { LiveSnapshot } from '../live/read'
import { walkBetween } from '../streets/walk'
import { rideLegOf } from './rideLeg'
import type { Journey } from './search/journey'
import { type Ground, stopsOfPlace } from './walks'

type Setting = {
  ground: Ground
  snapshot: LiveSnapshot
  origin: JourneyEnd
  destination: JourneyEnd
  /** When a rider left behind by a ride reaches the destination, in epoch seconds. */
  arrivalIfMissed: (ride: RideLeg) => number | null
}

type Spot = { stopId: string | null; end: LegEnd }

const spotOfPlace = ({ name, lat, lon }: JourneyEnd, unnamed: string): Spot => ({
  stopId: null,
  end: { name: name?.trim() || unnamed, code: null, lat, lon },
})

/** Draws the legs of one reply's options. They share most of their walks, so each is traced once. */
export const createLegDrawer = ({
  ground,
  snapshot,
  origin,
  destination,
  arrivalIfMissed,
}: Setting) => {
  const { timetable, walkNetwork } = ground
  const start = spotOfPlace(origin, 'Start')
  const finish = spotOfPlace(destination, 'Destination')
  const idsOf = (place: JourneyEnd) =>
    stopsOfPlace(timetable, place).map((stop) => timetable.stops[stop]!.id)
  const startIds = idsOf(origin)
  const finishIds = idsOf(destination)
  const walks = new Map<string, Walk>()

  const walkLegs = (from: Spot, to: Spot, startAt: string): WalkLeg[] => {
    if (from.stopId !== null && from.stopId === to.stopId) return []
    const key = [from.end.lat, from.end.lon, to.end.lat, to.end.lon].join()
    const walk = walks.get(key) ?? walkBetween(walkNetwork.streets, from.end, to.end)
    walks.set(key, walk)
    if (walk.meters === 0) return []
    const endAt = isoFromSec(secFromIso(startAt) + walkSeconds(walk.meters))
    const ends = { fromStopId: from.stopId, toStopId: to.stopId, from: from.end, to: to.end }
    return [{ kind: 'walk', routeId: null, tripId: null, startAt, endAt, ...ends, ...walk }]
  }

  const tightChangeOf = (reachedAt: string, ride: RideLeg): TightChange | null => {
    const spareSec = secFromIso(ride.startAt) - secFromIso(reachedAt)
    if (!isTightChange(spareSec)) return null
    const arriveSec = arrivalIfMissed(ride)
    return { spareSec, arriveAtIfMissed: arriveSec === null ? null : isoFromSec(arriveSec) }
  }

  return ({ rides }: Journey, departAt: string): Leg[] => {
    const legs: Leg[] = []
    const now = () => legs.at(-1)?.endAt ?? departAt
    let spot = start
    rides.forEach((ride, index) => {
      const leg = rideLegOf(timetable, snapshot, ride)
      if (index > 0 || !startIds.includes(leg.fromStopId))
        legs.push(...walkLegs(spot, { stopId: leg.fromStopId, end: leg.from }, now()))
      if (index > 0 && !ride.stayAboard) leg.tightChange = tightChangeOf(now(), leg)
      if (rides[index + 1]?.stayAboard)
        leg.warnings = leg.warnings.filter(({ stopId }) => stopId !== leg.toStopId)
      legs.push(leg)
      spot = { stopId: leg.toStopId, end: leg.to }
    })
    if (!finishIds.some((id) => id === spot.stopId)) legs.push(...walkLegs(spot, finish, now()))
    return legs
  }
}
