import type { Departure } from '@halfpast/contract/live'
import { clockTime } from '@halfpast/contract/time'
import { t } from 'i18next'

import { isYetToLeave, runKey } from '@/utils/runs'
import { statusText } from '@/utils/statusText'

export const leavesAtMs = ({ expectedAt, scheduledAt }: Departure) =>
  Date.parse(expectedAt ?? scheduledAt)

export const departureKey = (departure: Departure) => `${runKey(departure)} ${departure.call}`

export const stillToLeave = (departures: Departure[], nowMs: number) =>
  departures.filter((departure) => isYetToLeave(leavesAtMs(departure), nowMs))

/** In alphabetical order, so that a refresh never swaps two directions. */
export const byDirection = (departures: Departure[]) =>
  [...new Set(departures.map(({ direction }) => direction))]
    .sort((a, b) => (a ?? '').localeCompare(b ?? ''))
    .map((direction) => ({
      departures: departures.filter((departure) => departure.direction === direction),
      direction,
    }))

export const departureNotes = ({ restriction, route, waitingForIncoming, zone }: Departure) =>
  [
    zone,
    restriction && t(`stop:restriction.${restriction}`),
    waitingForIncoming ? t('stop:waiting', { mode: route.mode }) : null,
  ].filter((note) => note !== null)

/** A whole row as one sentence for a screen reader, with a cancellation first. */
export const departureLabel = (departure: Departure, outdated: boolean) => {
  const status = statusText(departure)
  const ride = [
    t('stop:ride', { headsign: departure.headsign, route: departure.route.name }),
    t('stop:leaves', { time: clockTime(leavesAtMs(departure)) }),
    ...departureNotes(departure),
  ]
  if (departure.status === 'cancelled') return [status, ...ride].join(', ')
  return [...ride, status, ...(departure.realtime && !outdated ? [t('stop:live')] : [])].join(', ')
}
