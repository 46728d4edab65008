import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Characters as a person counts them: a flag or a family emoji is one. Hermes has no segmenter. */
export const characterCount = (text: string) => countGraphemes(text)

// Control codes, halves of surrogate pairs, and the marks that reverse the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/
// U+2800 is the blank Braille cell.
const VISIBLE = /[^\s\u2800\p{Default_Ignorable_Code_Point}]/u
const MAX_LINES = 8

/**
 * Typed or pasted text in the one form that is counted and stored. Invisible text becomes '', blank
 * lines never follow one another, and lines beyond the last allowed run on in it.
 */
export const tidyText = (text: string) => {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => line.replace(/\t/g, ' ').replace(UNPRINTABLE, '').normalize('NFC').trim())
    .map((line) => (VISIBLE.test(line) ? line : ''))
    .filter((line, index, all) => line || all[index - 1])
  const rest = lines.splice(MAX_LINES - 1).filter(Boolean)
  return [...lines, rest.join(' ')].join('\n').trim()
}

export const tidyLine = (text: string) => tidyText(text).replace(/\s+/g, ' ')
