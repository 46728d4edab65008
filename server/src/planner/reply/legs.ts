import type { JourneyEnd, Leg, LegEnd, WalkLeg } from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'
import { type Walk, walkSeconds } from '@halfpast/contract/walk'

import { walkBetween } from '../../streets/walk'
import type { Option } from '../choose/option'
import { stopsOfPlace } from '../ends'
import type { Planning } from '../planning'
import { createChangeWarner } from './missed'
import { rideLegOf } from './rideLeg'

type Spot = { stopId: string | null; end: LegEnd }

const spotOfPlace = ({ name, lat, lon }: JourneyEnd, unnamed: string): Spot => ({
  stopId: null,
  end: { name: name?.trim() || unnamed, code: null, lat, lon },
})

/** Draws the legs of one reply's options. They share most of their walks, so each is traced once. */
export const createLegDrawer = (planning: Planning) => {
  const { timetable, walkNetwork, origin, destination } = planning
  const tightChangeOf = createChangeWarner(planning)
  const start = spotOfPlace(origin, 'Start')
  const finish = spotOfPlace(destination, 'Destination')
  const idsOf = (place: JourneyEnd) =>
    stopsOfPlace(timetable, place).map((stop) => timetable.stops[stop]!.id)
  const startIds = idsOf(origin)
  const finishIds = idsOf(destination)
  const walks = new Map<string, Walk>()

  const walkLegs = (from: Spot, to: Spot, startSec: number): WalkLeg[] => {
    if (from.stopId !== null && from.stopId === to.stopId) return []
    const key = [from.end.lat, from.end.lon, to.end.lat, to.end.lon].join()
    const walk = walks.get(key) ?? walkBetween(walkNetwork.streets, from.end, to.end)
    walks.set(key, walk)
    if (walk.meters === 0) return []
    const [startAt, endAt] = [isoFromSec(startSec), isoFromSec(startSec + walkSeconds(walk.meters))]
    const ends = { fromStopId: from.stopId, toStopId: to.stopId, from: from.end, to: to.end }
    return [{ kind: 'walk', routeId: null, tripId: null, startAt, endAt, ...ends, ...walk }]
  }

  return (option: Option): Leg[] => {
    const legs: Leg[] = []
    let [spot, sec] = [start, option.departSec]
    option.stages.forEach((stage, index) => {
      const rides = stage.rides.map((ride) => rideLegOf(planning, ride, stage))
      const [first, last] = [rides[0]!, rides.at(-1)!]
      if (index > 0 || !startIds.includes(first.fromStopId))
        legs.push(...walkLegs(spot, { stopId: first.fromStopId, end: first.from }, sec))
      first.tightChange = tightChangeOf(option, index)
      legs.push(...rides)
      spot = { stopId: last.toStopId, end: last.to }
      sec = stage.arriveSec
    })
    if (!finishIds.some((id) => id === spot.stopId)) legs.push(...walkLegs(spot, finish, sec))
    return legs
  }
}
