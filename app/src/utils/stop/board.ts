import type { Departure } from '@halfpast/contract/live'
import { t } from 'i18next'

import { runKey } from '@/utils/runs'

export const departureKey = (departure: Departure) => `${runKey(departure)} ${departure.call}`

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
