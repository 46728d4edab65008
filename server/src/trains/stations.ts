import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { Station, StationsReply } from '@halfpast/contract/trains'

import { LANDMARKS } from '../places/landmarks'
import { patternsAt } from '../timetable/calls'
import { callCount, routeOfPattern } from '../timetable/patterns'
import type { Timetable } from '../timetable/timetable'
import { headsignOf } from '../timetable/trips'
import { derived } from '../util/derived'
import { linesAt, railLines, stationName } from './railLines'

const LANDMARK_METERS = 600
const nameOrder = new Intl.Collator('en-AU', { numeric: true })

export const describeStation = (timetable: Timetable, station: number): Station => {
  const { id, lat, lon } = timetable.stops[station]!
  return { id, name: stationName(timetable, station), lat, lon }
}

/** The signs of the trains that end at a station, such as "City" and "Glenelg". */
const headsignsTo = (timetable: Timetable, station: number) =>
  patternsAt(timetable, station)
    .filter(
      ({ pattern, position }) =>
        routeOfPattern(timetable, pattern).lineId !== null &&
        position === callCount(timetable, pattern) - 1,
    )
    .map(({ pattern }) => headsignOf(timetable, timetable.patterns.firstTrip[pattern]!))

/** The names of the landmarks that are a short walk from a station, and no nearer to another of its mode. */
const landmarksAt = ({ stops }: Timetable, station: number, all: number[]) => {
  const isServed = (point: LatLon) => {
    const meters = metersBetween(point, stops[station]!)
    const isNearer = (other: number) =>
      stops[other]!.mode === stops[station]!.mode && metersBetween(point, stops[other]!) < meters
    return meters <= LANDMARK_METERS && !all.some(isNearer)
  }
  return LANDMARKS.flatMap(([name, , lat, lon, ...others]) =>
    isServed({ lat, lon }) ? [name, ...others] : [],
  )
}

export const listStations = derived((timetable: Timetable): StationsReply => {
  const lines = railLines(timetable)
  const all = [...new Set(lines.flatMap(({ layout }) => layout.rows.map(({ station }) => station)))]
  const stations = all.map((station) => {
    const badges = linesAt(timetable, station).map(({ badge }) => badge)
    const described = describeStation(timetable, station)
    const names = [
      ...headsignsTo(timetable, station),
      ...landmarksAt(timetable, station, all),
      timetable.stops[station]!.suburb ?? described.name,
    ]
    return {
      ...described,
      mode: badges[0]!.mode,
      lineIds: badges.map(({ id }) => id),
      aliases: [...new Set(names)].filter((name) => name !== described.name),
    }
  })
  return {
    lines: lines.map(({ badge }) => badge),
    stations: stations.toSorted((a, b) => nameOrder.compare(a.name, b.name)),
  }
})
