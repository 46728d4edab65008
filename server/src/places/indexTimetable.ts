import { riderStops } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { networkPlacesOf } from './networkPlaces'
import { catalogueOf } from './routeCatalogue'

/** No more of a timetable than the index needs, since a thread is sent a copy of it. */
export const outlineOf = (timetable: Timetable) => {
  const { stops, routes, patterns } = timetable
  return { stops, routes, patterns, shownStops: riderStops(timetable) }
}

export type TimetableOutline = ReturnType<typeof outlineOf>

export const indexTimetable = (outline: TimetableOutline) => ({
  network: networkPlacesOf(outline.stops, outline.shownStops),
  catalogue: catalogueOf(outline),
})

export type TimetableIndex = ReturnType<typeof indexTimetable>
