import { GLUE } from './sentence'
import { isNamingWord, mayBeName } from './vocabulary'

/** A run of words that may name a place, with the words on each side of it, as far as the next run. */
export type Phrase = { text: string; before: string; after: string }

const JOINERS = /^(?:(?:of|and|at|in|on|,|-)(?: the)?|the)$/

/** As "hotel" is, in "our hotel on North Terrace". */
export const isBareSort = (text: string) => /^\p{L}+$/u.test(text) && isNamingWord(text)

export const phrasesOf = (sentence: string, isPlace: (text: string) => boolean): Phrase[] => {
  const runs: { words: string[]; before: string[] }[] = [{ words: [], before: [] }]
  for (const token of sentence.split(' ').filter(Boolean)) {
    const run = runs.at(-1)!
    if (mayBeName(token)) run.words.push(...token.split(GLUE).filter(Boolean))
    else if (run.words.length > 0) runs.push({ words: [], before: [token] })
    else run.before.push(token)
  }

  const phrases: Phrase[] = []
  for (const [i, run] of runs.entries()) {
    if (run.words.length === 0) continue
    const text = run.words.join(' ')
    const before = run.before.join(' ')
    const after = runs[i + 1]?.before.join(' ') ?? ''

    // "Jetty Road in Glenelg" is one place, but "between Norwood and Glenelg" is two.
    const last = phrases.at(-1)
    const joined = `${last?.text} ${before} ${text}`.replace(' ,', ',')
    const joins =
      last &&
      JOINERS.test(before) &&
      !(before.startsWith('and') && /\b(?:between|apart)\b/.test(last.before)) &&
      (before.startsWith('of') || (!isBareSort(last.text) && isPlace(joined)))
    if (joins) Object.assign(last, { text: joined, after })
    else phrases.push({ text, before, after })
  }
  return phrases
}
