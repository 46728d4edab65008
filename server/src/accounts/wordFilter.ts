import { Refusal } from '@halfpast/contract/errors'
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity'

const words = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .addPhrase((phrase) => phrase.addPattern(pattern`bullshit`))
const matcher = new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers })

const PREFIX = /^(mother|bull|dumb|jack|dip|cluster)?$/i
const SUFFIX = /^(\w?(ed|er|ing?|y)|e|head|hole|face|wit|sucker|show)?s?$/i
const LOOKALIKES = /[\d\p{Script=Cyrillic}\p{Script=Greek}]/gu
const NOT_A_LETTER = /[^\p{L}\p{M}]/u

/** Listed words from which the names of people and places are often made. */
const NAMESAKE =
  /^(arse|ass|bich|cock|cumm?in|dick|felch|f[aeo]ck|fuk?|hooker|semen)(\w?(er|y)|[eg])?s?$/
/** Listed words that are names less often than abuse, so they count only as part of a longer name. */
const RARE_NAMESAKE =
  /^(abo|abeed|anal|anus|boonga|chink|dykes?|fagg|faggotter|kike|negro|porn|pussy|tit|wanke?)$/
/** The rest of a place's name. A short word before its type, as in "on road", is no part of one. */
const PLACE_TYPE =
  /^(['’]s)?( [a-z]{5,})? (street|st|road|rd|avenue|ave?|terrace|tce|drive|dr|court|ct|crescent|cr|cres|lane|ln|place|pl|parade|pde|highway|hwy|boulevard|blvd|way|close|circuit|grove|track|park|reserve|creek|hill|gully|bridge)\b/i

type Listed = { word: string; before: string; after: string }

/**
 * The list also matches inside words, and reads digits and other alphabets as English letters, which
 * would bar Tarntanyangga, Dickson Road and route 455. So a match must be a whole English word, give
 * or take an ending.
 */
const listedWords = (text: string) =>
  matcher.getAllMatches(text, true).flatMap(({ startIndex, endIndex }): Listed[] => {
    const match = text.slice(startIndex, endIndex + 1)
    const prefix = text.slice(0, startIndex).split(NOT_A_LETTER).at(-1) ?? ''
    const [suffix = ''] = text.slice(endIndex + 1).split(NOT_A_LETTER, 1)
    const isLookalike = match.replaceAll(LOOKALIKES, '').length < 2
    if (isLookalike || !PREFIX.test(prefix) || !SUFFIX.test(suffix)) return []
    const before = text.slice(0, startIndex - prefix.length)
    const after = text.slice(endIndex + 1 + suffix.length)
    return [{ word: prefix + match + suffix, before, after }]
  })

/** `isPart`: it stands in a longer name, as in "Boonga Street". */
const canBeName = (word: string, isPart: boolean) => {
  const plain = word.normalize('NFD').replaceAll(/\p{M}/gu, '').toLowerCase()
  // The list reads a doubled letter as one, and so finds "tit" in Tiit.
  return [plain, plain.replaceAll(/(.)\1/g, '$1')].some(
    (spelling) => NAMESAKE.test(spelling) || (isPart && RARE_NAMESAKE.test(spelling)),
  )
}

const readsAsName = ({ word, before, after }: Listed) => {
  if (PLACE_TYPE.test(after)) return canBeName(word, true)
  const isCapitalised = /^\p{Lu}\p{Ll}+$/u.test(word)
  // The first word of a sentence has its capital anyway.
  const followsName = /[^.!?\s] \p{Lu}\p{Ll}+[ -]$/u.test(before)
  return isCapitalised && canBeName(word, followsName || /^[ -]\p{Lu}\p{Ll}/u.test(after))
}

const refuse = (listed: Listed | undefined) => {
  if (!listed) return
  const message = `The word “${listed.word}” isn't allowed here. Please reword it.`
  throw new Refusal('impossible', 'offensive', message)
}

export const refuseOffensivePost = (text: string) =>
  refuse(listedWords(text).find((listed) => !readsAsName(listed)))

export const refuseOffensiveName = (name: string) =>
  refuse(listedWords(name).find(({ word }) => !canBeName(word, word !== name)))
