import type { Itinerary } from '@halfpast/contract/plan'
import { addDays, adelaideDate, clockTime, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import { departMs, ridesOf } from '@/utils/plan/options'
import type { DirectedRoute, SavedRoute } from '@/utils/saved/savedRoute'
import { clockOf, countdownText, dayText } from '@/utils/timeText'

const t = getFixedT(null, 'saved')

/** A trip that leaves more than this after another is no alternative to it. */
const ALTERNATIVE_WITHIN_MS = 3 * HOUR_MS

export const routeTitle = ({ isReturn, label }: Pick<DirectedRoute, 'isReturn' | 'label'>) =>
  isReturn ? t('routes.returnOf', { label }) : label

export const deletionText = ({ alerts, route }: { alerts: unknown[]; route: SavedRoute }) =>
  t('routes.deleted', { count: alerts.length, label: route.label })

const leaveWords = (atMs: number, nowMs: number) => {
  if (atMs - nowMs < HOUR_MS) {
    const leaveLabel = t(atMs - nowMs < MINUTE_MS ? 'trip.leave' : 'trip.leaveIn')
    return { leave: countdownText(atMs, nowMs), leaveLabel }
  }
  const [date, today] = [adelaideDate(atMs), adelaideDate(nowMs)]
  const day = date === addDays(today, 1) ? t('trip.tomorrow') : dayText(atMs)
  const leaveLabel = date === today ? t('trip.leaveAt') : t('trip.leaveOn', { day })
  return { leave: clockTime(atMs), leaveLabel }
}

export const tripWords = (trip: Itinerary, later: Itinerary[], nowMs: number) => {
  const rides = ridesOf(trip)
  const [first, second] = later
    .filter((other) => departMs(other) - departMs(trip) < ALTERNATIVE_WITHIN_MS)
    .map(({ departAt }) => clockOf(departAt))

  return {
    ...leaveWords(departMs(trip), nowMs),
    arrive: clockOf(trip.arriveAt),
    later: first && (second ? t('trip.laterTwo', { first, second }) : t('trip.later', { first })),
    rides: rides.map(({ route }) => route.name).join(t('trip.between')) || t('routes.onFoot'),
    warning: rides.flatMap(({ warnings }) => warnings)[0]?.header,
  }
}
