import type { ServiceAlert } from '@halfpast/contract/live'
import { memoize } from '@halfpast/contract/memoize'
import { convert, type FormatCallback, type SelectorDefinition } from 'html-to-text'

export const BULLET = '• '
export const CELL_GAP = ' · '

const REMEMBERED_TEXTS = 1000
const LONGEST_HTML = 100_000
const DEEPEST_HTML = 100

const TAG = /<\/?[a-z][^>]*>/i

const tidy = (text: string) =>
  text
    .replaceAll(/[^\S\n]+/g, ' ')
    .replaceAll(/ ?\n ?/g, '\n')
    .replaceAll(/^· /gm, '')
    .replaceAll(/\n{3,}/g, '\n\n')
    .trim()

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6']

const SELECTORS: SelectorDefinition[] = [
  { selector: 'a', format: 'link' },
  { selector: 'img', format: 'skip' },
  { selector: 'ul', options: { itemPrefix: BULLET } },
  { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
  ...['td', 'th'].map((selector) => ({
    selector,
    format: 'inlineSurround',
    options: { prefix: CELL_GAP },
  })),
  ...HEADINGS.map((selector) => ({ selector, format: 'paragraph' })),
]

/** The standard has plain text, and Adelaide sends HTML. The same alerts come back with every poll. */
export const plainTextOf = memoize((html: string) => {
  const links: ServiceAlert['links'] = []
  const link: FormatCallback = (element, walk, builder) => {
    const words: string[] = []
    builder.pushWordTransform((word) => {
      words.push(word)
      return word
    })
    walk(element.children, builder)
    builder.popWordTransform()
    links.push({ text: tidy(words.join(' ')), url: element.attribs?.href ?? '' })
  }
  const text = convert(html, {
    wordwrap: false,
    preserveNewlines: !TAG.test(html),
    limits: { maxInputLength: LONGEST_HTML, maxDepth: DEEPEST_HTML },
    formatters: { link },
    selectors: SELECTORS,
  })
  return { text: tidy(text), links }
}, REMEMBERED_TEXTS)
