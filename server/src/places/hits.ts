import type { FoundPlace } from '@halfpast/contract/places'

import type { Gazetteer } from './gazetteer'
import { type Match, matchTable, nameKeyOf, type Query } from './match'
import { placeAt, type PlaceTable } from './table'

export type Sources = { network: PlaceTable; gazetteer: Gazetteer | null }

export const tablesOf = ({ network, gazetteer }: Sources) =>
  gazetteer ? [network, gazetteer.table] : [network]

export type Hit = Omit<Match, 'entry'> & {
  place: FoundPlace
  nameKey: string
  /** The `nameKey` of the street that it is or stands in, where that may be the street meant. */
  streetKey: string | null
  /** It lies around the area that some of the words name, and matches only the others. */
  isNextDoor?: boolean
}

export const MAX_HITS = 10

export const hitsIn = (table: PlaceTable, query: Query, points = 0): Hit[] =>
  matchTable(table, query)
    .slice(0, 3 * MAX_HITS)
    .map(({ entry, score, coverage, worstFit }) => {
      const place = placeAt(table, table.entryPlace[entry]!)
      const nameKey = nameKeyOf(table, entry)
      const streetKey = place.kind === 'street' || place.kind === 'landmark' ? nameKey : null
      return { score: score + points, coverage, worstFit, place, nameKey, streetKey }
    })
