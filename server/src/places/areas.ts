import { metersBetween } from '@halfpast/contract/geo'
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
const NEXT_DOOR_POINTS = -12

/** A well-known street is an area with or without its "Street". */
const areaNamed = (sources: Sources, terms: string[]) =>
  tablesOf(sources).flatMap((table) =>
    [...placesNamed(table, terms), ...placesNamed(table, [...terms, 'street'])]
      .filter((place) => AREA_KINDS.has(kindAt(table, place)))
      .map((place) => pointOf(table, place)),
  )[0]

/** Parts the words into the longest name of an area at either end, and the rest. */
const queryInArea = (sources: Sources, words: string[]): Query | null => {
  const terms = words.map(termOf)
  for (let count = Math.min(LONGEST_AREA_WORDS, words.length); count > 0; count--) {
    const last = areaNamed(sources, terms.slice(-count))
    const near = last ?? areaNamed(sources, terms.slice(0, count))
    if (!near) continue
    const rest = (last ? words.slice(0, -count) : words.slice(count)).filter(
      (word) => !NEAR_WORDS.has(word),
    )
    const restTerms = rest.map(termOf)
    const namesAThing =
      restTerms.some((term) => !MINOR_WORDS.has(term)) && !areaNamed(sources, restTerms)
    return namesAThing ? { words: rest, near } : null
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
  const inArea = !isFound && queryInArea(sources, query.words)
  if (!inArea) return hits

  const nextDoor = search(inArea).filter(
    ({ place, worstFit }) =>
      worstFit >= Fit.petName &&
      KINDS_IN_AN_AREA.has(place.kind) &&
      metersBetween(place, inArea.near) <= AREA_METERS,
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
