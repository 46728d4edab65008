/** The source of a pattern for any one of some comma-separated words or phrases. */
export const anyOf = (words: string) =>
  `\\b(?:${words
    .trim()
    .split(/\s*,\s*/)
    .join('|')})\\b`

/** Up to `count` words, within one clause. */
export const gap = (count: number) => `(?: (?!but\\b)[\\w']+){0,${count}}? `

export const cue = (...alternatives: string[]) => new RegExp(alternatives.join('|'), 'g')

export const says = (sentence: string, pattern: RegExp) => sentence.search(pattern) >= 0
