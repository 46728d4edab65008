import { plainWords } from '@halfpast/contract/words'

import { type Hit, hitsIn } from './hits'
import type { Query } from './match'
import type { PlaceTable } from './table'

const CORNER_WORDS = new Set(['cnr', 'crn', 'corner', 'intersection'])
const JOINS_TWO_STREETS = /\p{L}\.?(?:\s+(?:and|at)\s+|\s*[&/@+]\s*)\p{L}/iu

/** No street has so many corners. */
const MAX_ENTRIES = 3000

const SAID_CORNER_POINTS = 30
/** Both names, with or without their "Street" and "Road". */
const BOTH_NAMES = 0.75

/** The corners that "cnr Pulteney and Rundle" or "Pulteney St / Rundle St" may mean. */
export const cornerHits = (
  corners: PlaceTable,
  text: string,
  { near, maxEntries = MAX_ENTRIES }: Query,
): Hit[] => {
  const typed = plainWords(text)
  const saysCorner = CORNER_WORDS.has(typed[0] ?? '')
  if (!saysCorner && !JOINS_TWO_STREETS.test(text)) return []

  // Only at an end, since there is a Waterloo Corner Road.
  const words = saysCorner
    ? typed.slice(1)
    : typed.slice(0, CORNER_WORDS.has(typed.at(-1)!) ? -1 : undefined)
  return hitsIn(corners, { words, near, maxEntries }, saysCorner ? SAID_CORNER_POINTS : 0).flatMap(
    (hit) => {
      const namesBoth = hit.coverage >= BOTH_NAMES
      if (!namesBoth && !saysCorner) return []
      return { ...hit, coverage: namesBoth ? 1 : hit.coverage, streetKey: null }
    },
  )
}
