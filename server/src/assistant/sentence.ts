import { termsOf } from '@halfpast/contract/words'

import { corrected, isPunctuation, mayBeName } from './vocabulary'

/** Joins the words of a name into one token, in which no other rule finds a word of its own. */
export const GLUE = '_'

const LONGEST_NAME_WORDS = 6
const NEVER_IN_A_NAME = new Set(['to', 'from'])
const NEVER_AT_AN_END = new Set(['the', 'of', 'and', 'at', 'in', 'on'])

const TOKEN = /[\p{L}\p{N}]+(?:(?:['/-]|(?<=\d)[:.](?=\d))[\p{L}\p{N}]+)*|[&@,.:;!?()–—-]/gu

/** Before these words, "2" is a number. */
const BEFORE_A_NUMBER = /^(?:from|to|at|by|in|for|before|after|around|about|stop|zone|with|than)$/

/** Rewords the phrases in which a question's word would be taken for part of a name, or the reverse. */
const withPlainWording = (text: string) =>
  text
    .replaceAll(/\b(to|from) the show\b(?! (?:at|in) (?:the )?[a-z])/g, '$1 the royal show')
    .replaceAll(/\b(?:port|power) (?:game|match)\b/g, 'footy')
    .replaceAll(/\bnon[ -]?stop\b/g, 'direct')
    .replaceAll(
      /\b((?:does|do|will|which) (?:\w+ ){0,2}(?:bus|train|tram)\w*) stops? at\b/g,
      '$1 go to',
    )
    .replaceAll(/(?<=(?:[,.]|\band|\bthen) )end\b/g, 'ending')
    .replaceAll(/\b(start|starting|ending) point\b/g, '$1')

const tokensOf = (text: string) =>
  withPlainWording(text.normalize('NFKC').toLowerCase().replaceAll(/\s+/g, ' '))
    .replaceAll(/[’‘`]/g, "'")
    .replaceAll(/\b(how \w+)'s\b/g, '$1 is')
    .replaceAll(/<\/?[a-z][^<>]*>/g, ' ')
    .replaceAll(/[-=]*>|[→➡]/g, ' to ')
    .replaceAll(/\b([ap])\.m\b\.?/g, '$1m')
    .replaceAll(/\b(st|mt|pt|from|to|origin|destination|start|ending) ?[.:]/g, '$1 ')
    .match(TOKEN) ?? []

/** Reads "2", "too" and a dash as "to", where a place follows and no other "to" leads to one. */
const withStandInsForTo = (tokens: string[]) => {
  const leadsToName = (i: number) =>
    mayBeName(tokens[tokens[i + 1] === 'the' ? i + 2 : i + 1] ?? '')
  if (tokens.some((token, i) => token === 'to' && leadsToName(i))) return tokens

  const standIn = tokens.findIndex((token, i) => {
    if (i === 0 || !leadsToName(i)) return false
    if (/^[–—-]$/.test(token)) return mayBeName(tokens[i - 1]!)
    return token === 'too' || (token === '2' && !BEFORE_A_NUMBER.test(tokens[i - 1]!))
  })
  return standIn < 0 ? tokens : tokens.with(standIn, 'to')
}

/** Keeps "One Tree Hill" and "May Street" from being read as a number of rides and a month. */
const withNamesGlued = (tokens: string[], isName: (terms: string[]) => boolean) => {
  const facts = tokens.map((token) => ({
    terms: NEVER_AT_AN_END.has(token) ? [] : termsOf(token),
    mayBeName: mayBeName(token),
    endsNames: isPunctuation(token) || NEVER_IN_A_NAME.has(token),
  }))
  const isWholeName = (words: typeof facts) =>
    words[0]!.terms.length > 0 &&
    words.at(-1)!.terms.length > 0 &&
    words.some((word) => word.mayBeName) &&
    !words.some((word) => word.endsNames) &&
    isName(words.flatMap((word) => word.terms))

  const glued: string[] = []
  for (let start = 0; start < tokens.length;) {
    const words = facts.slice(start, start + LONGEST_NAME_WORDS)
    while (words.length > 1 && !isWholeName(words)) words.pop()
    glued.push(tokens.slice(start, (start += words.length)).join(GLUE))
  }
  return glued
}

/** A question as the rules read it: lower-case tokens with one space between them. */
export const sentenceOf = (text: string, isName: (terms: string[]) => boolean): string =>
  withNamesGlued(withStandInsForTo(tokensOf(text).map(corrected)), isName)
    .join(' ')
    .replaceAll(
      /\b(bus|o-?bahn|train|tram|rail) (station|stn|stop|interchange|terminal)\b/g,
      `$1${GLUE}$2`,
    )
    .replaceAll(/\bone (\S+)/g, (both, next: string) =>
      mayBeName(next) ? `one${GLUE}${next}` : both,
    )
    .replaceAll(/(stop|zone) ([a-z]?\d+[a-z]?|[a-z])\b/g, `$1${GLUE}$2`)
