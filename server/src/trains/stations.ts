import type { Station, StationsReply } from '@halfpast/contract/trains'

import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'
import { railLines, stationName } from './railLines'

export const describeStation = (timetable: Timetable, station: number): Station => {
  const { id, lat, lon } = timetable.stops[station]!
  return { id, name: stationName(timetable, station), lat, lon }
}

export const listStations = derived((timetable: Timetable): StationsReply => {
  const lines = railLines(timetable)
  const stations = [
    ...new Set(lines.flatMap(({ layout }) => layout.rows.map(({ station }) => station))),
  ].map((station) => {
    const badges = lines
      .filter(({ layout }) => layout.rows.some((row) => row.station === station))
      .map(({ badge }) => badge)
    return {
      ...describeStation(timetable, station),
      mode: badges[0]!.mode,
      lineIds: badges.map(({ id }) => id),
    }
  })
  return {
    lines: lines.map(({ badge }) => badge),
    stations: stations.toSorted((a, b) => a.name.localeCompare(b.name, 'en-AU', { numeric: true })),
  }
})
