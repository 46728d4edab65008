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

const withoutLowestBit = (bits: number) => bits & (bits - 1)

const hasMoreBits = (bits: number, most: 1 | 2) =>
  withoutLowestBit(most === 1 ? bits : withoutLowestBit(bits)) !== 0

/** The terms within one or two edits of a word, each with its `Fit`. */
const typosOf = ({ terms, termLetters }: PlaceTable, word: string, most: 1 | 2) => {
  const typed = lettersOf(word)
  const found: [id: number, fit: number][] = []
  for (let id = 0; id < termLetters.length; id++) {
    const letters = termLetters[id]!
    if (hasMoreBits(typed & ~letters, most) || hasMoreBits(letters & ~typed, most)) continue
    const term = terms[id]!
    if (Math.abs(term.length - word.length) > most) continue
    // A short word with another first letter is another word.
    if (word.length < RHYME_LENGTH && term.slice(1) === word.slice(1)) continue
    const edits = distance(word, term)
    if (edits <= most) found.push([id, edits === 2 ? Fit.twoTypos : Fit.oneTypo])
  }
  return found
}

/** The terms that a typed word may mean, each with its `Fit`. A number means only itself. */
export const meaningsOf = (table: PlaceTable, word: string, isLast: boolean) => {
  const { terms } = table
  const meanings = new Map<number, number>()
  const add = (id: number, fit: number) => {
    if (id >= 0 && fit > (meanings.get(id) ?? 0)) meanings.set(id, fit)
  }
  const addLonger = (start: string, fit: number) => {
    for (let id = countBelow(terms, start); terms[id]?.startsWith(start); id++) add(id, fit)
  }

  const term = termOf(word)
  add(indexInSorted(terms, term), Fit.exact)
  if (/\d/.test(word)) return meanings
  const isKnown = meanings.size > 0

  if (isLast || word.length > 2) addLonger(word, isLast ? Fit.unfinished : Fit.shortened)
  const syllable = PET_NAME.exec(word)?.[1]
  if (syllable) addLonger(syllable, Fit.petName)
  if (word.length >= ONE_TYPO_LENGTH) {
    for (const swap of swapsOf(word)) add(indexInSorted(terms, termOf(swap)), Fit.oneTypo)
    const most = word.length >= TWO_TYPOS_LENGTH && !isKnown ? 2 : 1
    for (const [id, fit] of typosOf(table, term, most)) add(id, fit)
  }
  return meanings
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
