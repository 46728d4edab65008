import { Refusal } from '@halfpast/contract/errors'
import type { LatLon } from '@halfpast/contract/geo'
import type { FoundPlace } from '@halfpast/contract/places'
import { CITY_CENTRE, inRegion } from '@halfpast/contract/region'

import { stopsWithin } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { runOnce } from '../workers/pool'
import { countsOf, type Gazetteer } from './gazetteer'
import { type Hit, type Sources, tablesOf } from './hits'
import { outlineOf, type TimetableIndex, type TimetableOutline } from './indexTimetable'
import { placesNamed } from './match'
import { nameAt } from './nameAt'
import { routesMatching, routesNamedBy } from './routeSearch'
import { searchPlaces } from './search'
import { Fit } from './spelling'

const INDEX_TASK = new URL('./indexTimetable.task.ts', import.meta.url)
const SUBURB_STOP_METERS = 1000

/** An extract may name no suburbs, and a list must still tell one High Street from another. */
const withSuburb = (timetable: Timetable, place: FoundPlace): FoundPlace => {
  if (place.detail) return place
  const suburb = stopsWithin(timetable, place, SUBURB_STOP_METERS)
    .map(({ stop }) => timetable.stops[stop]!.suburb)
    .find(Boolean)
  return suburb ? { ...place, detail: `Near ${suburb}` } : place
}

type Indexed = Sources & TimetableIndex & { timetable: Timetable }

export const placesOf = (current: () => Indexed) => ({
  search: (text: string, near?: LatLon | null, maxEntries?: number) =>
    searchPlaces(current(), text, near && inRegion(near) ? near : CITY_CENTRE, maxEntries).map(
      (hit) => Object.assign(hit, { place: withSuburb(current().timetable, hit.place) }),
    ),
  routesNamedBy: (text: string) => routesNamedBy(current().catalogue, text),
  routesMatching: (text: string) => routesMatching(current().catalogue, text),
  /** Whether the terms are the whole name of a place. */
  isName: (terms: string[]) =>
    tablesOf(current()).some((table) => placesNamed(table, terms).length > 0),
  nameAt: (point: LatLon) => nameAt(current(), point),
})

export type PlaceSearch = ReturnType<typeof placesOf>

/** Beside a route, a loose match is only noise: Bus Exit Road for "190 bus", or Lines Court for "gawler line". */
export const placesAndRoutes = (places: PlaceSearch, text: string, near?: LatLon | null) => {
  const routes = places.routesNamedBy(text)
  const isLoose = ({ place, worstFit }: Hit) =>
    worstFit < Fit.exact || (place.kind === 'street' && /\d|\bline\b/i.test(text))
  const hits = places.search(text, near).filter((hit) => routes.length === 0 || !isLoose(hit))
  return { places: hits.map(({ place }) => place), routes }
}

type PlacesOptions = {
  timetable: { onSwap: (listener: (next: Timetable) => Promise<void>) => unknown }
  gazetteer: Gazetteer | null
}

/** Indexes each new timetable's stops on a thread, and answers from the last index meanwhile. */
export const createPlaces = ({ timetable: timetables, gazetteer }: PlacesOptions) => {
  let sources: Indexed | undefined
  timetables.onSwap(async (timetable) => {
    const index = await runOnce<TimetableOutline, TimetableIndex>(INDEX_TASK, outlineOf(timetable))
    sources = { ...index, timetable, gazetteer }
  })

  const current = () => {
    if (!sources)
      throw new Refusal('unavailable', 'no_timetable', 'The timetable is still loading.', 2)
    return sources
  }
  return { ...placesOf(current), counts: countsOf(gazetteer) }
}

export type Places = ReturnType<typeof createPlaces>
