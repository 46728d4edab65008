import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { PlaceKind } from '@halfpast/contract/places'
import { plainWords, termsOf } from '@halfpast/contract/words'

import { addressHits, splitAddress } from './addresses'
import { withNextDoor } from './areas'
import { cornerHits } from './corners'
import { type Hit, hitsIn, MAX_HITS, type Sources, tablesOf } from './hits'
import type { Query } from './match'
import { respacingsOf } from './spelling'
import { liftLocalStreets } from './streetOrder'

/** No name is longer, and each word costs a look-up. */
const MAX_WORDS = 12
const MAX_RESPACINGS = 2
const RESPACED_POINTS = -8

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

const nameHits = (sources: Sources, query: Query) => {
  // One letter starts thousands of streets and shops, and none of them would make the list.
  const tables = query.words.join('').length > 1 ? tablesOf(sources) : [sources.network]
  const respacings = respacingsOf(tables, query.words).slice(0, MAX_RESPACINGS)
  return tables.flatMap((table) => [
    ...hitsIn(table, query),
    ...respacings.flatMap((words) => hitsIn(table, { ...query, words }, RESPACED_POINTS)),
  ])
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
export const searchPlaces = (
  sources: Sources,
  typed: string,
  near: LatLon,
  maxEntries?: number,
): Hit[] => {
  const text = typed.replace(STATE_AND_POSTCODE, '')
  const words = plainWords(text)
  if (words.length > MAX_WORDS) return []

  const whole = { words, near, maxEntries }
  const hits = withNextDoor(sources, whole, (query) => nameHits(sources, query))
  const address = splitAddress(text)
  if (address) {
    const street = { ...whole, words: plainWords(address.street) }
    hits.push(
      ...withNextDoor(sources, street, (query) => addressHits(sources, query, address.number)),
    )
  }
  if (sources.gazetteer) hits.push(...cornerHits(sources.gazetteer.corners, text, whole))

  liftLocalStreets(hits, near)
  hits.sort((a, b) => b.score - a.score)
  const kept: Hit[] = []
  for (const [i, hit] of hits.entries()) {
    if (kept.length === MAX_HITS) break
    if (!hits.slice(0, i).some((better) => repeats(hit, better))) kept.push(hit)
  }
  return kept
}
