import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Characters as a person counts them: a flag or a family emoji is one. Hermes has no segmenter. */
export const characterCount = (text: string) => countGraphemes(text)

// Control codes, halves of surrogate pairs, and the marks that reverse the text around them.
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u

/** Typed or pasted text in the one form that is counted and stored. Invisible text becomes ''. */
export const tidyText = (text: string) => {
  const tidy = text
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .replace(/\n\s*\n/g, '\n\n')
    .normalize('NFC')
    .trim()
  return VISIBLE.test(tidy) ? tidy : ''
}

export const tidyLine = (text: string) => tidyText(text).replace(/\s+/g, ' ')
