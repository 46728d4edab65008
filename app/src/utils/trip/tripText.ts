import type { TripReply, TripStop } from '@halfpast/contract/live'
import { isExpress, shortStationName } from '@halfpast/contract/trains'
import { t } from 'i18next'

import { presentCall } from '@/utils/calls/present'
import { ageText, clockOf } from '@/utils/timeText'
import type { RideEnds } from '@/utils/trip/ride'

/** A bus stop keeps its whole name, side and zone included. */
export const stopName = ({ route }: TripReply, { name }: TripStop) =>
  route.lineId ? shortStationName(name) : name

/** A service goes by its time at the rider's stop: the timetable's, or the live one while that is on time. */
export const tripTitle = (trip: TripReply, { board }: RideEnds) => {
  const [first, last] = [trip.stops[board ?? 0], trip.stops.at(-1)]
  if (!first || !last) return trip.headsign
  const { time, was } = presentCall(first, false)
  return t('trip:title', {
    destination: trip.route.mode === 'train' ? stopName(trip, last) : trip.headsign,
    time: was ?? time,
  })
}

export const tripSubtitle = ({ headsign, route: { mode, name } }: TripReply) => {
  if (mode === 'tram') return name
  if (mode !== 'train') return `${t(`modes.${mode}`)} ${name}`
  return [
    t('trains:lineName', { name }),
    ...(isExpress(headsign) ? [t('trains:ride.express')] : []),
  ].join(' · ')
}

export const likelyText = ({ likely }: TripStop) => {
  if (!likely) return null
  const range = { from: clockOf(likely.from), to: clockOf(likely.to) }
  return range.from === range.to ? t('trip:likelyExact') : t('trip:likely', range)
}

export const sourceText = ({ estimate, route: { mode } }: TripReply, nowMs: number) =>
  estimate
    ? t(`trip:source.${estimate.source}`, {
        age: ageText(Date.parse(estimate.updatedAt), nowMs),
        mode,
      })
    : t('trip:source.timetable', { mode })
