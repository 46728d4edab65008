import type { LatLon } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import { type FoundPlace, placeKindSchema } from '@halfpast/contract/places'
import { MINOR_WORDS, termsOf } from '@halfpast/contract/words'

import { startsOf } from '../timetable/gtfs/columns'
import { listIn } from '../util/listIn'
import { sharedCopy } from '../workers/shared'
import { type SharedStrings, shareStrings, stringAt } from '../workers/sharedStrings'

export type PlaceRecord = FoundPlace & {
  /** What it can be found by. Each is matched on its own. */
  names: readonly string[]
  /** What sort of place it is, such as "cafe" or "train station". */
  sort: string
  locality: string
  /** Points added to its score for being well known. */
  fame: number
}

/** What a term does for its entry. */
export const Role = { name: 0, minor: 1, sort: 2, locality: 3 } as const

/**
 * Places and their inverted index, as plain data in shared memory. An "entry" is one name of one
 * place, with the terms of that name followed by those of its sort and locality.
 */
export type PlaceTable = {
  name: SharedStrings
  detail: SharedStrings
  stopId: SharedStrings
  /** An index into the options of `placeKindSchema`. */
  kind: Uint8Array
  fame: Uint8Array
  lat: Float64Array
  lon: Float64Array
  entryPlace: Uint32Array
  /** Entry e has `entryTerm` and `entryRole` at `[entryFirst[e], entryFirst[e + 1])`. */
  entryFirst: Uint32Array
  entryTerm: Uint32Array
  entryRole: Uint8Array
  /** In alphabetical order. */
  terms: string[]
  /** The `lettersOf` each term. */
  termLetters: Int32Array
  /** The entries that have term t are `termEntry[termFirst[t] .. termFirst[t + 1])`. */
  termFirst: Int32Array
  termEntry: Uint32Array
  /** The `openingOf` each entry's name, in rising order, and the entry that has it. */
  opening: Float64Array
  openingEntry: Uint32Array
}

/** Matching marks an entry's terms in the bits of one number. */
const MAX_ENTRY_TERMS = 30

/** One bit for each letter that a word has, by which nearly every term is seen to be no typo of it. */
export const lettersOf = (word: string) => {
  let letters = 0
  for (let i = 0; i < word.length; i++) letters |= 1 << (word.charCodeAt(i) % 32)
  return letters
}

/** The first two terms of a name, as one number. */
export const openingOf = (first: number, second = -1) => first * 2 ** 24 + second

export const placeTableOf = (records: readonly PlaceRecord[]): PlaceTable => {
  const entriesByTerm = new Map<string, number[]>()
  const entryPlace: number[] = []
  const entryFirst = [0]
  const entryTerm: string[] = []
  const entryRole: number[] = []

  const contextTermsOf = memoize(termsOf, Infinity)
  const addTerm = (term: string, role: number) => {
    if (entryTerm.length - entryFirst.at(-1)! === MAX_ENTRY_TERMS) return
    const entries = listIn(entriesByTerm, term)
    if (entries.at(-1) !== entryPlace.length) entries.push(entryPlace.length)
    entryTerm.push(term)
    entryRole.push(role)
  }

  records.forEach(({ names, sort, locality }, place) => {
    for (const name of names) {
      for (const term of termsOf(name))
        addTerm(term, MINOR_WORDS.has(term) ? Role.minor : Role.name)
      for (const term of contextTermsOf(sort)) addTerm(term, Role.sort)
      for (const term of contextTermsOf(locality)) addTerm(term, Role.locality)
      entryPlace.push(place)
      entryFirst.push(entryTerm.length)
    }
  })

  const terms = [...entriesByTerm.keys()].toSorted()
  const termIds = new Map(terms.map((term, id) => [term, id]))
  const postings = terms.map((term) => entriesByTerm.get(term)!)
  const entryIds = entryTerm.map((term) => termIds.get(term)!)
  const openings = entryPlace.map((_, entry) => {
    const first = entryFirst[entry]!
    const hasSecond = first + 1 < entryFirst[entry + 1]! && entryRole[first + 1]! <= Role.minor
    return openingOf(entryIds[first] ?? 0, hasSecond ? entryIds[first + 1] : undefined)
  })
  const byOpening = [...openings.keys()].toSorted((a, b) => openings[a]! - openings[b]!)
  const kinds = records.map(({ kind }) => placeKindSchema.options.indexOf(kind))
  const column = <Key extends keyof PlaceRecord>(key: Key) => records.map((record) => record[key])
  return {
    name: shareStrings(column('name')),
    detail: shareStrings(column('detail')),
    stopId: shareStrings(records.map(({ stopId }) => stopId ?? '')),
    kind: sharedCopy(Uint8Array, kinds),
    fame: sharedCopy(Uint8Array, column('fame')),
    lat: sharedCopy(Float64Array, column('lat')),
    lon: sharedCopy(Float64Array, column('lon')),
    entryPlace: sharedCopy(Uint32Array, entryPlace),
    entryFirst: sharedCopy(Uint32Array, entryFirst),
    entryTerm: sharedCopy(Uint32Array, entryIds),
    entryRole: sharedCopy(Uint8Array, entryRole),
    terms,
    termLetters: sharedCopy(Int32Array, terms.map(lettersOf)),
    termFirst: startsOf(postings.map(({ length }) => length)),
    termEntry: sharedCopy(Uint32Array, postings.flat()),
    opening: sharedCopy(
      Float64Array,
      byOpening.map((entry) => openings[entry]!),
    ),
    openingEntry: sharedCopy(Uint32Array, byOpening),
  }
}

export const kindAt = (table: PlaceTable, place: number) =>
  placeKindSchema.options[table.kind[place]!]!

export const pointOf = (table: PlaceTable, place: number): LatLon => ({
  lat: table.lat[place]!,
  lon: table.lon[place]!,
})

export const placeAt = (table: PlaceTable, place: number): FoundPlace => ({
  name: stringAt(table.name, place),
  ...pointOf(table, place),
  stopId: stringAt(table.stopId, place) || null,
  kind: kindAt(table, place),
  detail: stringAt(table.detail, place),
})

export const detailOf = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ')
