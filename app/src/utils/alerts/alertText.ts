import type { WatchedRide } from '@halfpast/contract/schedule'
import { adelaideDate, clockTime } from '@halfpast/contract/time'
import { t } from 'i18next'

import { type AlertTiming, dayPresetOf } from '@/utils/alerts/departureAlert'
import { dayText } from '@/utils/timeText'

const ns = 'saved'

/** "08:20" on the day of `from`, and "Tue 2 Mar 08:20" on any other. */
export const whenText = (ms: number, from: number) =>
  adelaideDate(ms) === adelaideDate(from) ? clockTime(ms) : `${dayText(ms)} ${clockTime(ms)}`

export const rideText = ({ route, stopName, towards }: WatchedRide) =>
  t(towards ? 'alerts.ride' : 'alerts.rideFrom', { ns, route: route.name, stop: stopName, towards })

const daysText = (days: number[]) => {
  const preset = dayPresetOf(days)
  if (preset) return t(`days.${preset}`, { ns })
  const names = t('days.short', { ns, returnObjects: true })
  return days.map((day) => names[day]).join(', ')
}

export const timingText = ({ days, leadMin, serviceTime, windowEnd, windowStart }: AlertTiming) => {
  const when = serviceTime
    ? t('alerts.service', { ns, time: serviceTime })
    : `${windowStart}–${windowEnd}`
  return t('alerts.summary', { ns, days: daysText(days), leadMin, when })
}

export const perDayText = ({ fewest, most }: Record<'fewest' | 'most', number>) => {
  if (fewest === most) return t('editor.perDay', { ns, count: most })
  return fewest === 0
    ? t('editor.perDayAtMost', { ns, count: most })
    : t('editor.perDayRange', { ns, fewest, most })
}
