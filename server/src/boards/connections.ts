import type { ConnectingStop } from '@halfpast/contract/live'

import { isReserved } from '../timetable/patterns'
import { describeStop, stopsWithin } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'

export const CONNECTION_METERS = 400
const MOST_CONNECTIONS = 6

/** The bus and tram stops near a railway station that anybody may ride from, nearest first. */
export const connectionsOf = (timetable: Timetable, stop: number): ConnectingStop[] => {
  const { stops, routes } = timetable
  const from = stops[stop]!
  if (from.mode !== 'train') return []
  const isConnection = (route: number) =>
    routes[route]!.mode !== 'train' && !isReserved(routes[route]!.kind)
  const metersByStation = new Map<number, number>()
  for (const near of stopsWithin(timetable, from, CONNECTION_METERS)) {
    const { station, routes: calling } = stops[near.stop]!
    if (station === from.station || metersByStation.has(station)) continue
    if (calling.some(isConnection)) metersByStation.set(station, Math.round(near.meters))
  }
  return [...metersByStation].slice(0, MOST_CONNECTIONS).map(([station, meters]) => {
    const { id, name, routes: badges } = describeStop(timetable, station)
    return { id, name, meters, routes: badges }
  })
}
