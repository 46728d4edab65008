import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { PlaceKind } from '@halfpast/contract/places'
import { MINOR_WORDS, termOf } from '@halfpast/contract/words'

import { type Hit, type Sources, tablesOf } from './hits'
import { placesNamed, type Query } from './match'
import { Fit } from './spelling'
import { kindAt, pointOf } from './table'

const AREA_KINDS = new Set<PlaceKind>(['suburb', 'landmark', 'station'])
const KINDS_IN_AN_AREA = new Set<PlaceKind>(['venue', 'street', 'address'])
const LONGEST_AREA_WORDS = 3
const NEAR_WORDS = new Set(['near', 'by', 'around', 'opposite'])

const AREA_METERS = 3000
const STREET_METERS = 800
const NEXT_DOOR_POINTS = -12

/** A well-known street is an area with or without its "Street". */
const areaNamed = (sources: Sources, terms: string[]) =>
  tablesOf(sources).flatMap((table) =>
    [...placesNamed(table, terms), ...placesNamed(table, [...terms, 'street'])]
      .filter((place) => AREA_KINDS.has(kindAt(table, place)))
      .map((place) => pointOf(table, place)),
  )[0]

const streetNamed = ({ gazetteer }: Sources, terms: string[], rider: LatLon) =>
  gazetteer &&
  placesNamed(gazetteer.table, terms)
    .filter((place) => kindAt(gazetteer.table, place) === 'street')
    .map((place) => pointOf(gazetteer.table, place))
    .toSorted((a, b) => metersBetween(rider, a) - metersBetween(rider, b))[0]

/** Parts the words into the longest name of an area at either end, or of a street at the end, and the rest. */
const splitOffArea = (sources: Sources, { words, near: rider }: Query) => {
  const terms = words.map(termOf)
  for (let count = Math.min(LONGEST_AREA_WORDS, words.length); count > 0; count--) {
    const last = areaNamed(sources, terms.slice(-count))
    if (last) return { near: last, meters: AREA_METERS, rest: words.slice(0, -count) }
    const street = streetNamed(sources, terms.slice(-count), rider)
    if (street) return { near: street, meters: STREET_METERS, rest: words.slice(0, -count) }
    const first = areaNamed(sources, terms.slice(0, count))
    if (first) return { near: first, meters: AREA_METERS, rest: words.slice(count) }
  }
  return null
}

/**
 * Searches, and when that finds nothing as typed, searches around the area that the words name.
 * People say "Woolies Norwood" of a shop in the next suburb, and "Kmart TTP" of one in a mall.
 */
export const withNextDoor = (
  sources: Sources,
  query: Query,
  search: (query: Query) => Hit[],
): Hit[] => {
  const hits = search(query)
  const isFound = hits.some(
    ({ place, worstFit }) => worstFit >= Fit.unfinished && place.kind !== 'stop',
  )
  const area = !isFound && splitOffArea(sources, query)
  if (!area) return hits
  const words = area.rest.filter((word) => !NEAR_WORDS.has(word))
  const terms = words.map(termOf)
  if (terms.every((term) => MINOR_WORDS.has(term)) || areaNamed(sources, terms)) return hits

  const nextDoor = search({ ...query, words, near: area.near }).filter(
    ({ place, worstFit }) =>
      worstFit >= Fit.petName &&
      KINDS_IN_AN_AREA.has(place.kind) &&
      metersBetween(place, area.near) <= area.meters,
  )
  return [
    ...hits,
    ...nextDoor.map((hit) => ({
      ...hit,
      score: hit.score + NEXT_DOOR_POINTS,
      streetKey: null,
      isNextDoor: true,
    })),
  ]
}
