import { memoize } from '@halfpast/contract/memoize'
import type { transit_realtime } from 'gtfs-realtime-bindings'
import { convert, type FormatCallback, type SelectorDefinition } from 'html-to-text'

import { instantIn, type EntityReader } from './message'

type Period = { startSec: number | null; endSec: number | null }

type Link = { text: string; url: string }

export type AlertReport = {
  header: string
  body: string
  links: Link[]
  routeIds: string[]
  stopIds: string[]
  periods: Period[]
}

export const BULLET = '• '
export const CELL_GAP = ' · '

const REMEMBERED_TEXTS = 1000
const LONGEST_HTML = 100_000
const DEEPEST_HTML = 100

const isWebAddress = (url: string) => /^https?:\/\//i.test(url) && URL.canParse(url)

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

// The same alerts come back with every poll.
const plainTextOf = memoize((html: string) => {
  const links: Link[] = []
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
    limits: { maxInputLength: LONGEST_HTML, maxDepth: DEEPEST_HTML },
    formatters: { link },
    selectors: SELECTORS,
  })
  return { text: tidy(text), links }
}, REMEMBERED_TEXTS)

const englishOf = (text: transit_realtime.ITranslatedString | null | undefined) => {
  const translations = text?.translation ?? []
  return (
    (translations.find(({ language }) => language?.startsWith('en')) ?? translations[0])?.text ?? ''
  )
}

/** The feed gives a start and its end as two entries. */
const pairPeriods = (ranges: readonly transit_realtime.ITimeRange[]) => {
  const periods: Period[] = []
  for (const range of ranges) {
    const [startSec, endSec] = [instantIn(range, 'start'), instantIn(range, 'end')]
    const open = periods.at(-1)
    if (startSec === null && open?.endSec === null) open.endSec = endSec
    else periods.push({ startSec, endSec })
  }
  return periods
}

export const readAlert: EntityReader<AlertReport> = ({ alert }) => {
  if (!alert) return null
  const header = plainTextOf(englishOf(alert.headerText)).text.replace(/[\s-]+$/, '')
  const { text: body, links } = plainTextOf(englishOf(alert.descriptionText))
  if (!header && !body) return null
  const informed = alert.informedEntity ?? []
  return {
    header,
    body,
    links: [...links, { text: '', url: englishOf(alert.url) }]
      .filter(
        ({ url }, index, all) =>
          isWebAddress(url) && all.findIndex((link) => link.url === url) === index,
      )
      .map(({ text, url }) => ({ text: text || new URL(url).hostname.replace(/^www\./, ''), url })),
    routeIds: [...new Set(informed.flatMap(({ routeId, trip }) => routeId || trip?.routeId || []))],
    stopIds: informed.flatMap(({ stopId }) => stopId || []),
    periods: pairPeriods(alert.activePeriod ?? []),
  }
}
