import { roundPoint } from '@halfpast/contract/geo'
import { inArea, type Area, type AreaStopsReply, type MarkersReply } from '@halfpast/contract/map'

import { markerOf } from '../boards/vehicles'
import { stampOf, type LiveView } from '../live/read'
import { riderStops } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import { derived } from '../util/derived'

/** iOS decodes a map's features on its main thread. With the rider's dot, these make at most 1,500. */
const MOST_IN_DISTRICT = { stops: 800, vehicles: 699 }
const MOST_BEYOND = { stops: 200, vehicles: 1299 }

const mostIn = ({ level }: Area) => (level === 0 ? MOST_IN_DISTRICT : MOST_BEYOND)

const stopsOf = derived((timetable: Timetable) => {
  const stations = riderStops(timetable).filter(({ mode }) => mode !== 'bus')
  return { stations, all: [...new Set([...stations, ...riderStops(timetable)])] }
})

export const stopsIn = (timetable: Timetable, area: Area): AreaStopsReply => {
  const { all, stations } = stopsOf(timetable)
  return {
    stops: (area.level === 0 ? all : stations)
      .filter((stop) => inArea(area, stop))
      .slice(0, mostIn(area).stops)
      .map((stop) => {
        const { lat, lon } = roundPoint(stop)
        return [stop.id, lat, lon]
      }),
  }
}

/** Where there are too many, trains and trams are the last to be left out. */
export const vehiclesIn = ({ timetable, snapshot }: LiveView, area: Area): MarkersReply => {
  const found = []
  for (const times of snapshot.runs.values()) {
    const { vehicle, trip } = times
    if (vehicle && inArea(area, vehicle))
      found.push({ times, vehicle, isBus: routeOfTrip(timetable, trip).mode === 'bus' })
  }
  return {
    ...stampOf(snapshot),
    vehicles: found
      .toSorted((a, b) => Number(a.isBus) - Number(b.isBus))
      .slice(0, mostIn(area).vehicles)
      .map(({ times, vehicle }) => markerOf(timetable, times, vehicle, snapshot.asOfSec)),
  }
}
