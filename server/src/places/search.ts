import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { FoundPlace, PlaceKind } from '@halfpast/contract/places'
import { plainWords, termsOf } from '@halfpast/contract/words'

import { addressIn, splitAddress } from './addresses'
import type { Gazetteer } from './gazetteer'
import { type Match, matchTable, nameKeyOf, type Query } from './match'
import { Fit, respacingsOf } from './spelling'
import { placeAt, type PlaceTable } from './table'

export type Sources = { network: PlaceTable; gazetteer: Gazetteer | null }

export type Hit = Omit<Match, 'entry'> & { place: FoundPlace; nameKey: string }

const MAX_HITS = 10
/** No name is longer, and each word costs a look-up. */
const MAX_WORDS = 12
const MAX_RESPACINGS = 2
const RESPACED_POINTS = -8
/** For a landmark such as Rundle Mall that is typed after a house number. */
const NUMBERED_LANDMARK_POINTS = -14

/** Two hits of one name are one place when the second lies within this many metres of the first. */
const EXTENT_METERS: Partial<Record<PlaceKind, number>> = {
  suburb: 15_000,
  landmark: 1500,
  station: 300,
  stop: 300,
  venue: 200,
}

/** The end of an address as it is pasted from a web page. */
const STATE_AND_POSTCODE =
  /(?<=\p{L}{2})(?<!stop|code|\bof)(?:[\s,]+(?:sa|south australia|australia|5\d{3}))+[\s.]*$/iu

export const tablesOf = ({ network, gazetteer }: Sources) =>
  gazetteer ? [network, gazetteer.table] : [network]

const hitsIn = (table: PlaceTable, query: Query, points = 0): Hit[] =>
  matchTable(table, query)
    .slice(0, 3 * MAX_HITS)
    .map(({ entry, score, coverage, worstFit }) => ({
      score: score + points,
      coverage,
      worstFit,
      place: placeAt(table, table.entryPlace[entry]!),
      nameKey: nameKeyOf(table, entry),
    }))

const addressHits = ({ network, gazetteer }: Sources, text: string, near: LatLon): Hit[] => {
  const address = splitAddress(text)
  if (!address) return []
  const words = plainWords(address.street)
  const landmarks = hitsIn(network, { words, near, kind: 'landmark' }, NUMBERED_LANDMARK_POINTS)
  const wellKnownStreets = landmarks.filter(
    ({ coverage, worstFit }) => coverage === 1 && worstFit === Fit.exact,
  )
  if (!gazetteer) return wellKnownStreets

  const { table } = gazetteer
  const houses = matchTable(table, { words, near, kind: 'street' }).map(({ entry, ...match }) => {
    const { place, points } = addressIn(gazetteer, table.entryPlace[entry]!, address.number)
    const nameKey = place.kind === 'street' ? nameKeyOf(table, entry) : place.name
    return Object.assign(match, { score: match.score + points, place, nameKey })
  })
  return [...wellKnownStreets, ...houses]
}

const repeats = ({ place, nameKey }: Hit, better: Hit) => {
  if (place.stopId) return place.stopId === better.place.stopId
  if (better.place.kind === 'suburb' && place.kind !== 'suburb') return false
  if (metersBetween(place, better.place) > (EXTENT_METERS[better.place.kind] ?? 0)) return false
  return (
    place.name === better.place.name ||
    [better.nameKey, termsOf(better.place.name).join(' ')].includes(nameKey)
  )
}

/** The places that a text may mean, best first, and each once. */
export const searchPlaces = (sources: Sources, typed: string, near: LatLon): Hit[] => {
  const text = typed.replace(STATE_AND_POSTCODE, '')
  const words = plainWords(text)
  if (words.length > MAX_WORDS) return []

  // One letter starts thousands of streets and shops, and none of them would make the list.
  const tables = words.join('').length > 1 ? tablesOf(sources) : [sources.network]
  const respacings = respacingsOf(tables, words).slice(0, MAX_RESPACINGS)
  const hits = tables.flatMap((table) => [
    ...hitsIn(table, { words, near }),
    ...respacings.flatMap((other) => hitsIn(table, { words: other, near }, RESPACED_POINTS)),
  ])
  hits.push(...addressHits(sources, text, near))

  hits.sort((a, b) => b.score - a.score)
  const kept: Hit[] = []
  for (const [i, hit] of hits.entries()) {
    if (kept.length === MAX_HITS) break
    if (!hits.slice(0, i).some((better) => repeats(hit, better))) kept.push(hit)
  }
  return kept
}
