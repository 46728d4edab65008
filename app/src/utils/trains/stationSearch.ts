import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import type { ListedStation, StationsReply } from '@halfpast/contract/trains'
import { plainWords, termOf } from '@halfpast/contract/words'

type OnLines = Pick<ListedStation, 'lineIds'>

/** After a name, these say nothing more. */
const FILLER = ['railway', 'station', 'train', 'line', 'stop']
const REMEMBERED_NAMES = 1024

const wordsOf = memoize(
  (text: string) =>
    plainWords(text).filter((word, index) => index === 0 || !FILLER.includes(termOf(word))),
  REMEMBERED_NAMES,
)

export const sharedLineIds = (a: OnLines, b: OnLines) =>
  a.lineIds.filter((id) => b.lineIds.includes(id))

export const linesAt = ({ lines }: StationsReply, { lineIds }: OnLines) =>
  lines.filter(({ id }) => lineIds.includes(id))

export const nearestStation = (stations: ListedStation[], position: LatLon) =>
  stations
    .map((station) => ({ meters: metersBetween(station, position), station }))
    .sort((a, b) => a.meters - b.meters)[0]

const begins = (word: string, start: string) =>
  word.startsWith(start) || termOf(word).startsWith(start) || termOf(word) === termOf(start)

/** How well a station fits what was typed, from 0 for its exact name, and by which alias. -1 is no fit. */
const fitOf = (list: StationsReply, station: ListedStation, typed: string[]) => {
  const isWhole = (name: string) => wordsOf(name).map(termOf).join() === typed.map(termOf).join()
  const holds = (name: string) =>
    typed.every((start, index) =>
      [...wordsOf(name), ...(index > 0 ? FILLER : [])].some((word) => begins(word, start)),
    )
  const { aliases, name } = station
  const alias = aliases.find(isWhole) ?? aliases.find(holds)
  const fit = [
    isWhole(name),
    alias !== undefined && isWhole(alias),
    holds(name) && begins(wordsOf(name)[0] ?? '', typed[0] ?? ''),
    holds(name),
    alias !== undefined,
    linesAt(list, station).some((line) => holds(`${name} ${line.name}`)),
  ].indexOf(true)
  return { alias: holds(name) ? undefined : alias, fit }
}

/** The stations that some text may mean, the best fit first. Among equals, the `likely` ones lead. */
export const searchStations = (
  list: StationsReply,
  text: string,
  likely: (station: ListedStation) => boolean,
) => {
  const typed = wordsOf(text)
  const aliasOrder = ({ alias = '', station }: { alias?: string; station: ListedStation }) =>
    station.aliases.indexOf(alias)

  return list.stations
    .map((station) => ({ ...fitOf(list, station, typed), station }))
    .filter(({ fit }) => fit >= 0)
    .sort(
      (a, b) =>
        a.fit - b.fit ||
        Number(likely(b.station)) - Number(likely(a.station)) ||
        Number(b.station.mode === 'train') - Number(a.station.mode === 'train') ||
        aliasOrder(a) - aliasOrder(b),
    )
}
