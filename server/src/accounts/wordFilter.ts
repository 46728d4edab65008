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
const LOCAL_NAME = /^(cumm?ing?s?|hooker|dykes?|dickers|faggotter|semmens)$/i

/**
 * The list also matches inside words and reads digits as letters, which would bar Tarntanyangga,
 * Dickson Road and route 455. So a match must be a whole word, give or take an ending.
 */
const isOffensive = (text: string) =>
  matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const match = text.slice(startIndex, endIndex + 1)
    const before =
      text
        .slice(0, startIndex)
        .split(/[^a-z]/i)
        .at(-1) ?? ''
    const [after = ''] = text.slice(endIndex + 1).split(/[^a-z]/i, 1)
    const isNumber = match.replaceAll(/\d/g, '').length < 2
    return (
      !isNumber &&
      PREFIX.test(before) &&
      SUFFIX.test(after) &&
      !LOCAL_NAME.test(before + match + after)
    )
  })

/** For whatever other riders will read: names and posts. */
export const refuseOffensive = (text: string) => {
  if (isOffensive(text)) {
    throw new Refusal(
      'impossible',
      'offensive',
      "That includes a word that isn't allowed here. Please reword it.",
    )
  }
}
