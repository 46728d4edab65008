import { termOf } from '@halfpast/contract/words'
import SearchableMap from 'minisearch/SearchableMap'

import { derived } from '../util/derived'
import type { PlaceTable } from './table'

/** How well a typed word fits a term, in percent. */
export const Fit = { exact: 100, unfinished: 80, shortened: 66, oneTypo: 64, twoTypos: 50 } as const

const ONE_TYPO_LENGTH = 4
const TWO_TYPOS_LENGTH = 7

export const vocabularyOf = derived((table: PlaceTable): SearchableMap<number> =>
  SearchableMap.from(table.terms.map((term, id): [string, number] => [term, id])),
)

const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, i) => `${word.slice(0, i)}${word[i + 1]}${word[i]}${word.slice(i + 2)}`,
  )

/** The terms that a typed word may mean, each with its `Fit`. A number means only itself. */
export const meaningsOf = (table: PlaceTable, word: string, isLast: boolean) => {
  const vocabulary = vocabularyOf(table)
  const meanings = new Map<number, number>()
  const add = (id: number | undefined, fit: number) => {
    if (id !== undefined && fit > (meanings.get(id) ?? 0)) meanings.set(id, fit)
  }

  const term = termOf(word)
  add(vocabulary.get(term), Fit.exact)
  if (/\d/.test(word)) return meanings

  if (isLast || word.length > 2) {
    const fit = isLast ? Fit.unfinished : Fit.shortened
    for (const id of vocabulary.atPrefix(word).values()) add(id, fit)
  }
  if (word.length >= ONE_TYPO_LENGTH) {
    for (const swap of swapsOf(word)) add(vocabulary.get(termOf(swap)), Fit.oneTypo)
    const typos = word.length >= TWO_TYPOS_LENGTH && !vocabulary.has(term) ? 2 : 1
    for (const [id, edits] of vocabulary.fuzzyGet(term, typos).values()) {
      add(id, edits === 1 ? Fit.oneTypo : Fit.twoTypos)
    }
  }
  return meanings
}

/** The same words with a space taken out ("mc laren") or put in ("teatree"), where that makes known words. */
export const respacingsOf = (tables: readonly PlaceTable[], words: string[]): string[][] => {
  const isKnown = (word: string) => tables.some((table) => vocabularyOf(table).has(termOf(word)))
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
