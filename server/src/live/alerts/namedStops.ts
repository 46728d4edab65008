import type { ServiceAlert } from '@halfpast/contract/live'
import { memoize } from '@halfpast/contract/memoize'
import { termOf } from '@halfpast/contract/words'

import type { Timetable, TimetableStop } from '../../timetable/timetable'
import { derived } from '../../util/derived'
import { BULLET, CELL_GAP } from '../decode/alertText'

/** Search terms between single spaces, with a space at each end, so `includes` finds whole words. */
const wordsOf = (text: string) => {
  const words =
    text
      .toLowerCase()
      .replaceAll(/['’.]/g, '')
      .match(/[a-z\d]+/g) ?? []
  return ` ${words.map(termOf).join(' ')} `
}

const SIDE = / ((?:north |south )?(?:north|south|east|west)) side /
/** "14E", "U1" or "D", but not the start of "Mt Barker Rd" or "St Bernards Rd". */
const NUMBER = String.raw`[a-z]{0,2}\d+[a-z]{0,2}|[a-z]`
const NUMBERED_NAME = new RegExp(`^ stop (${NUMBER})( .+? )(?:${SIDE.source.trimStart()}.*)?$`)
/** "Stop 2 Stop 2A and Stop 3 South Rd West side", up to the next stop that the title names. */
const NUMBERED_MENTION = new RegExp(
  ` stop((?:(?: and)?(?: stop)? (?:${NUMBER})(?= ))+)(.*?)(?= stop | $)`,
  'g',
)

const parseName = memoize((name: string) => {
  const words = wordsOf(name)
  const [, number, street = '', side] = NUMBERED_NAME.exec(words) ?? []
  return { words, number, street, side }
}, 20_000)

const stopsByRoute = derived(({ stops, routes }: Timetable) => {
  const byRoute = routes.map((): TimetableStop[] => [])
  for (const stop of stops) for (const route of stop.routes) byRoute[route]!.push(stop)
  return byRoute
})

/** Those that pass a test, unless none does. */
const preferring = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.some(test) ? items.filter(test) : items

const numberedStopsIn = (title: string, candidates: readonly TimetableStop[]) =>
  [...title.matchAll(NUMBERED_MENTION)].flatMap(([, numbers, rest]) => {
    const place = `${rest} `
    const side = SIDE.exec(place)?.[1]
    const named = candidates.filter(({ name }) => {
      const stop = parseName(name)
      // The title's "North side" may be the timetable's "North East side".
      const isOnSide = !side || !stop.side || stop.side.includes(side) || side.includes(stop.side)
      return `${numbers} `.includes(` ${stop.number} `) && place.startsWith(stop.street) && isOnSide
    })
    // A long road has the same number more than once, and then the title adds the suburb.
    return preferring(
      preferring(named, ({ name }) => side !== undefined && parseName(name).side === side),
      ({ suburb }) => suburb !== null && place.includes(wordsOf(suburb)),
    )
  })

/** "Lift closed at Mawson Lakes" names a station, and "Belair Rail Line" or "to Belair" does not. */
const namesPlace = (title: string, { name, mode }: TimetableStop) => {
  const { words, number } = parseName(name)
  // A stop with two numbers, such as "Stop 16/21D Jetty Rd", is matched only by its whole name.
  if (number !== undefined) return name.includes('/') && title.includes(words)
  const bare = words.replace(/ (?:railway station|station|interchange) $/, ' ')
  if (bare === words && mode !== 'train') return words.startsWith(' stop ') && title.includes(words)
  return new RegExp(
    `${bare}(?:railway |train )?(?:station|interchange) | at${bare}(?!north |south |east |west |central |garden |oval |beach |meadow )`,
  ).test(title)
}

/** What follows these words is where to go instead, not what is closed. */
const ALTERNATIVE = /\b(?:use|go to|alternative|temporary)\b.*/i

const CLOSURE = /\b(?:closed|closures?|relocated|not be (?:serviced|served))\b/i

/** The sentences that close stops, and the lists and the first columns of the tables that they introduce. */
const closuresIn = (body: string) => {
  let isClosure = false
  return body.split(/\n+|\. /).flatMap((line) => {
    const [firstCell = '', ...otherCells] = line.split(CELL_GAP)
    const text = firstCell.replace(ALTERNATIVE, '')
    const isItem = text.startsWith(BULLET) || otherCells.length > 0
    isClosure = CLOSURE.test(text) || (isItem && isClosure)
    return isClosure ? wordsOf(text) : []
  })
}

/**
 * The feed says which routes an alert is about, and leaves its stops to the title. A title such as
 * "Detour and Stop closure - Port Rd" leaves them to the text.
 */
export const stopsNamedIn = (
  timetable: Timetable,
  { header, body, routeIds }: Pick<ServiceAlert, 'header' | 'body' | 'routeIds'>,
) => {
  const title = wordsOf(header)
  const routes = routeIds.flatMap((id) => timetable.routeIndexById.get(id) ?? [])
  const candidates = [...new Set(routes.flatMap((route) => stopsByRoute(timetable)[route]!))]
  const texts = title.startsWith(' detour ') ? [title, ...closuresIn(body)] : [title]
  const named = [
    ...texts.flatMap((text) => numberedStopsIn(text, candidates)),
    ...candidates.filter((stop) => namesPlace(title, stop)),
  ]
  return named.flatMap(({ id, members }) => [
    id,
    ...members.map((stop) => timetable.stops[stop]!.id),
  ])
}
