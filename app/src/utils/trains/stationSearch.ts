import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { ListedStation, StationsReply } from '@halfpast/contract/trains'

type OnLines = Pick<ListedStation, 'lineIds'>

const FILLER = ['railway', 'station', 'line', 'stop']

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace('harbour', 'harbor')
    .split(/[\s,./'’-]+/)
    .filter(Boolean)

export const sharedLineIds = (a: OnLines, b: OnLines) =>
  a.lineIds.filter((id) => b.lineIds.includes(id))

export const linesAt = ({ lines }: StationsReply, { lineIds }: OnLines) =>
  lines.filter(({ id }) => lineIds.includes(id))

export const nearestStation = (stations: ListedStation[], position: LatLon) =>
  stations
    .filter(({ mode }) => mode === 'train')
    .map((station) => ({ meters: metersBetween(station, position), station }))
    .sort((a, b) => a.meters - b.meters)[0]

/** Stations whose name matches come first, then those whose line does. Among equals, the `likely` ones lead. */
export const searchStations = (
  list: StationsReply,
  text: string,
  likely: (station: ListedStation) => boolean,
) => {
  const typed = wordsOf(text)
  const matches = (words: string[]) =>
    typed.every((start, index) =>
      [...words, ...(index > 0 ? FILLER : [])].some((word) => word.startsWith(start)),
    )

  return list.stations
    .flatMap((station) => {
      const name = wordsOf(station.name)
      const lineNames = linesAt(list, station).flatMap((line) => wordsOf(line.name))
      if (!matches([...name, ...lineNames])) return []
      return {
        rank:
          (matches(name) ? 0 : 4) + (likely(station) ? 0 : 2) + (station.mode === 'train' ? 0 : 1),
        station,
      }
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ station }) => station)
}
