import { LINES } from '@halfpast/contract/lines'
import type { Departure, DeparturesReply, SubstituteDeparture } from '@halfpast/contract/live'
import type { RouteBadge } from '@halfpast/contract/network'
import { t } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import { runKey } from '@/utils/runs'
import { substituteStopText } from '@/utils/trains/closureText'

/** With nothing chosen, a board has the next 10 departures of every route. */
export interface BoardChoice {
  route?: RouteBadge
  atMs?: number
  limit?: number
}

export type ListedDeparture = Departure | SubstituteDeparture

/** What an ordinary board already knows of a choice, if anything. */
export const narrowed = (board: DeparturesReply | undefined, { atMs, route }: BoardChoice) => {
  if (!board || atMs !== undefined) return undefined
  if (!route) return board
  const departures = board.departures.filter((each) => each.route.name === route.name)
  const isClosed = board.substitute?.closures.some(({ lines }) => lines.includes(route.name))
  const substitute = isClosed ? board.substitute : null
  return departures.length > 0 || isClosed ? { ...board, departures, substitute } : undefined
}

/** For a short list: a station's own departures, or while it is closed the buses that stand in. */
export const trainsOrBuses = ({
  departures,
  substitute,
}: Pick<DeparturesReply, 'departures' | 'substitute'>): ListedDeparture[] =>
  departures.length > 0 ? departures : (substitute?.departures ?? [])

/** Lines in their usual order, then the other routes. */
export const linesFirst = (routes: RouteBadge[]) => [
  ...LINES.flatMap(({ id }) => routes.filter(({ lineId }) => lineId === id)),
  ...routes.filter(({ lineId }) => !LINES.some(({ id }) => id === lineId)),
]

export const departureKey = (departure: Departure) => `${runKey(departure)} ${departure.call}`

/** "To" comes before "From", in an order that no refresh changes. */
export const byDirection = (departures: Departure[]) =>
  [...new Set(departures.map(({ direction }) => direction))]
    .sort((a, b) => (b ?? '').localeCompare(a ?? ''))
    .map((direction) => ({
      departures: departures.filter((departure) => departure.direction === direction),
      direction,
    }))

export const departureNotes = (departure: ListedDeparture, distanceText: DistanceText) => {
  const { restriction, route, waitingForIncoming, zone } = departure
  return [
    'stop' in departure ? substituteStopText(departure.stop, distanceText) : zone,
    restriction && t(`stop:restriction.${restriction}`),
    waitingForIncoming ? t('stop:waiting', { mode: route.mode }) : null,
  ].filter((note) => note !== null)
}
