import { termOf } from '@halfpast/contract/words'
import { distance } from 'fastest-levenshtein'

import { countBelow, indexInSorted } from '../util/sorted'
import { lettersOf, type PlaceTable } from './table'

/** How well a typed word fits a term, in percent. */
export const Fit = {
  exact: 100,
  unfinished: 80,
  shortened: 66,
  petName: 65,
  oneTypo: 64,
  twoTypos: 50,
} as const

const ONE_TYPO_LENGTH = 4
const RHYME_LENGTH = 6
const TWO_TYPOS_LENGTH = 7

/** Australians keep a name's first syllable and add an ending: "Bunnos", "Goody", "Semmy". */
const PET_NAME = /^(\p{L}{2,4}?([^aeiou]))\2?(?:ie|y|o)s?$/u

/** The word with each two neighbouring letters swapped in turn. */
export const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, i) => `${word.slice(0, i)}${word[i + 1]}${word[i]}${word.slice(i + 2)}`,
  )

const countBits = (bits: number) => {
  const pairs = bits - ((bits >>> 1) & 0x55555555)
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24
}

/** What a typed word may mean in one table. */
export type Meanings = {
  /** The terms that a look-up finds, each with its `Fit`. */
  fitByTerm: Map<number, number>
  /** Null for a word that must be spelt right. */
  typos: Typos | null
}

/** A word, its `lettersOf`, and the most edits that are forgiven in it. */
type Typos = { word: string; letters: number; most: number }

/** The `Fit` of a term as a typo, or 0. */
export const typoFit = (
  { terms, termLetters }: PlaceTable,
  { word, letters, most }: Typos,
  id: number,
) => {
  // An edit takes away at most one letter, and brings at most one.
  const others = termLetters[id]!
  if (countBits(letters & ~others) > most || countBits(others & ~letters) > most) return 0
  const term = terms[id]!
  if (Math.abs(term.length - word.length) > most) return 0
  // A short word with another first letter is another word.
  if (word.length < RHYME_LENGTH && term.slice(1) === word.slice(1)) return 0
  const edits = distance(word, term)
  if (edits > most) return 0
  return edits === 2 ? Fit.twoTypos : Fit.oneTypo
}

/** A number means only itself. */
export const meaningsOf = (table: PlaceTable, word: string, isLast: boolean): Meanings => {
  const { terms } = table
  const fitByTerm = new Map<number, number>()
  const add = (id: number, fit: number) => {
    if (id >= 0 && fit > (fitByTerm.get(id) ?? 0)) fitByTerm.set(id, fit)
  }
  const addLonger = (start: string, fit: number) => {
    for (let id = countBelow(terms, start); terms[id]?.startsWith(start); id++) add(id, fit)
  }

  const term = termOf(word)
  add(indexInSorted(terms, term), Fit.exact)
  if (/\d/.test(word)) return { fitByTerm, typos: null }
  const isKnown = fitByTerm.size > 0

  if (isLast || word.length > 2) addLonger(word, isLast ? Fit.unfinished : Fit.shortened)
  const syllable = PET_NAME.exec(word)?.[1]
  if (syllable) addLonger(syllable, Fit.petName)
  if (word.length < ONE_TYPO_LENGTH) return { fitByTerm, typos: null }

  for (const swap of swapsOf(word)) add(indexInSorted(terms, termOf(swap)), Fit.oneTypo)
  const most = word.length >= TWO_TYPOS_LENGTH && !isKnown ? 2 : 1
  return { fitByTerm, typos: { word: term, letters: lettersOf(term), most } }
}

/** Adds every typo to `fitByTerm`. It reads all the terms, so a search does it for one of its words only. */
export const listTypos = (table: PlaceTable, { fitByTerm, typos }: Meanings) => {
  if (!typos) return
  const { termLetters } = table
  const { letters, most } = typos
  for (let id = countBelow(table.terms, 'a'), end = termLetters.length; id < end; id++) {
    if (countBits(letters ^ termLetters[id]!) > 2 * most) continue
    const fit = typoFit(table, typos, id)
    if (fit > 0 && !fitByTerm.has(id)) fitByTerm.set(id, fit)
  }
}

/** The same words with a space taken out ("mc laren") or put in ("teatree"), where that makes known words. */
export const respacingsOf = (tables: readonly PlaceTable[], words: string[]): string[][] => {
  const isKnown = (word: string) =>
    tables.some(({ terms }) => indexInSorted(terms, termOf(word)) >= 0)
  return words.flatMap((word, i) => {
    if (/\d/.test(word)) return []
    const next = words[i + 1]
    if (next && isKnown(word + next)) return [words.toSpliced(i, 2, word + next)]
    for (let cut = word.length - 3; cut >= 2; cut--) {
      const halves = [word.slice(0, cut), word.slice(cut)]
      if (halves.every(isKnown)) return [words.toSpliced(i, 1, ...halves)]
    }
    return []
  })
}
