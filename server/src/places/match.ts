import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { PlaceKind } from '@halfpast/contract/places'
import { inCity } from '@halfpast/contract/region'

import { countBelow, indexInSorted } from '../util/sorted'
import { Fit, listTypos, type Meanings, meaningsOf, typoFit } from './spelling'
import { kindAt, openingOf, type PlaceTable, pointOf, Role } from './table'

/** An entry in which every typed word found a term of its own. */
export type Match = {
  entry: number
  score: number
  /** The share of the name that was typed, from 0 to 1. */
  coverage: number
  /** The `Fit` of the word that fits worst. */
  worstFit: number
}

export type Query = {
  words: string[]
  near: LatLon
  kind?: PlaceKind
  /** Finds nothing in a table where each word is in more names than this, as "st" and "road" are. */
  maxEntries?: number
}

/** How much of a name a term makes up, by its `Role`. */
const ROLE_WEIGHT = [1, 0.3, 0, 0]

// A score is the words' mean fit, plus the place's fame, plus or minus these.
const COVERAGE_POINTS = 40
const FIRST_WORD_POINTS = 6
const OUT_OF_ORDER_POINTS = 8
/** "George St" is not St Georges. */
const ENDING_AS_START_POINTS = 25
const POINTS_PER_DOUBLED_DISTANCE = 3

const MAX_MATCHES = 60

/** A street this near the rider comes before the city's, and the city's before any other. */
export const LOCAL_METERS = 3000

/** A word's `Meanings`, with the listed ones laid out by term. */
type WordFits = Pick<Meanings, 'typos'> & { listed: Uint8Array }

const matchEntry = (table: PlaceTable, entry: number, fits: WordFits[]): Match | null => {
  const { entryTerm, entryRole } = table
  const first = table.entryFirst[entry]!
  const end = table.entryFirst[entry + 1]!
  let taken = 0
  let previous = -1
  let score = 0
  let typedWeight = 0
  let worstFit: number = Fit.exact
  let onlyLocality = true

  for (const { listed, typos } of fits) {
    let best = -1
    let bestFit = 0
    for (let at = first; at < end; at++) {
      const fit = listed[entryTerm[at]!] || (typos ? typoFit(table, typos, entryTerm[at]!) : 0)
      if (fit > bestFit && !(taken & (1 << (at - first)))) {
        best = at
        bestFit = fit
      }
    }
    if (best < 0) return null

    const weight = ROLE_WEIGHT[entryRole[best]!]!
    if (taken === 0 && best === first) score += FIRST_WORD_POINTS
    if (weight > 0 && best < previous) score -= OUT_OF_ORDER_POINTS
    if (entryRole[best] !== Role.sort) previous = best
    if (entryRole[best] !== Role.locality) onlyLocality = false
    taken |= 1 << (best - first)
    score += bestFit / fits.length
    typedWeight += weight
    worstFit = Math.min(worstFit, bestFit)
  }
  if (onlyLocality) return null
  if (previous === first && entryRole[first] === Role.minor && typedWeight > 1)
    score -= ENDING_AS_START_POINTS

  let wholeWeight = 0
  for (let at = first; at < end; at++) wholeWeight += ROLE_WEIGHT[entryRole[at]!]!
  const coverage = Math.round((100 * typedWeight) / (wholeWeight || 1)) / 100
  return { entry, score: score + COVERAGE_POINTS * coverage, coverage, worstFit }
}

const entryCountOf = ({ termFirst }: PlaceTable, { fitByTerm }: Meanings) => {
  let count = 0
  for (const term of fitByTerm.keys()) count += termFirst[term + 1]! - termFirst[term]!
  return count
}

const metersTo = (table: PlaceTable, place: number, near: LatLon) => {
  const point = pointOf(table, place)
  const meters = metersBetween(near, point)
  return meters > LOCAL_METERS && inCity(point) && kindAt(table, place) === 'street'
    ? LOCAL_METERS
    : meters
}

/** The best matches in one table, best first. */
export const matchTable = (
  table: PlaceTable,
  { words, near, kind, maxEntries = Infinity }: Query,
): Match[] => {
  const meanings = words.map((word, i) => meaningsOf(table, word, i === words.length - 1))
  // Every word must match, so only the entries of the rarest need a look.
  const counts = meanings.map((each) => entryCountOf(table, each))
  const rarest = meanings[counts.indexOf(Math.min(...counts))]
  if (!rarest) return []
  listTypos(table, rarest)
  if (rarest.fitByTerm.size === 0 || entryCountOf(table, rarest) > maxEntries) return []

  const fits = meanings.map(({ fitByTerm, typos }) => {
    const listed = new Uint8Array(table.terms.length)
    for (const [term, fit] of fitByTerm) listed[term] = fit
    return { listed, typos }
  })
  const best: Match[] = []
  for (const term of rarest.fitByTerm.keys()) {
    for (let i = table.termFirst[term]!; i < table.termFirst[term + 1]!; i++) {
      const entry = table.termEntry[i]!
      const place = table.entryPlace[entry]!
      const match = (!kind || kindAt(table, place) === kind) && matchEntry(table, entry, fits)
      if (!match) continue

      const toBeat = best[MAX_MATCHES - 1]?.score ?? -Infinity
      match.score += table.fame[place]!
      if (match.score <= toBeat) continue
      const kilometers = metersTo(table, place, near) / 1000
      match.score -= POINTS_PER_DOUBLED_DISTANCE * Math.log2(1 + kilometers)
      if (match.score <= toBeat) continue
      best.splice(best.findLastIndex(({ score }) => score >= match.score) + 1, 0, match)
      best.splice(MAX_MATCHES)
    }
  }
  return best
}

/** The terms of an entry's name, which are the same for two spellings of one name. */
export const nameKeyOf = (table: PlaceTable, entry: number): string => {
  const terms: string[] = []
  for (let at = table.entryFirst[entry]!; at < table.entryFirst[entry + 1]!; at++) {
    if (table.entryRole[at]! <= Role.minor) terms.push(table.terms[table.entryTerm[at]!]!)
  }
  return terms.join(' ')
}

/** The places of which the terms are a whole name. It is far quicker than a search. */
export const placesNamed = (table: PlaceTable, terms: string[]): number[] => {
  const { entryFirst, entryPlace, entryRole, entryTerm, opening, openingEntry } = table
  const ids: number[] = []
  for (const term of terms) {
    ids.push(indexInSorted(table.terms, term))
    if (ids.at(-1)! < 0) return []
  }

  const isNamed = (entry: number) => {
    const first = entryFirst[entry]!
    const inName = (at: number) => at < entryFirst[entry + 1]! && entryRole[at]! <= Role.minor
    return (
      !inName(first + ids.length) &&
      ids.every((id, i) => inName(first + i) && entryTerm[first + i] === id)
    )
  }
  const wanted = openingOf(ids[0] ?? -1, ids[1])
  const places: number[] = []
  for (let at = countBelow(opening, wanted); opening[at] === wanted; at++) {
    if (isNamed(openingEntry[at]!)) places.push(entryPlace[openingEntry[at]!]!)
  }
  return places
}
