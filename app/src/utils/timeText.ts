import { memoize } from '@halfpast/contract/memoize'
import { clockTime, MINUTE_MS, TIME_ZONE } from '@halfpast/contract/time'
import { t } from 'i18next'

import { SECOND_MS } from '@/constants/time'

export const isoOf = (ms: number) => new Date(ms).toISOString()

export const clockOf = (iso: string) => clockTime(Date.parse(iso))

export const durationText = (totalMinutes: number) => {
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 }
  if (parts.hours === 0) return t('time.minutes', parts)
  return parts.minutes === 0 ? t('time.hours', parts) : t('time.hoursMinutes', parts)
}

/** Every row on screen asks once a second. */
const minutesLeftText = memoize(
  (minutes: number) => (minutes < 1 ? t('time.now') : durationText(minutes)),
  200,
)

/** Rounds down, so that nobody is told they have more time than they do. */
export const countdownText = (atMs: number, nowMs: number) =>
  minutesLeftText(Math.floor((atMs - nowMs) / MINUTE_MS))

export const elapsedText = (atMs: number, nowMs: number) => {
  const ageMs = Math.max(0, nowMs - atMs)
  return ageMs < MINUTE_MS
    ? t('time.seconds', { seconds: Math.floor(ageMs / SECOND_MS) })
    : durationText(Math.floor(ageMs / MINUTE_MS))
}

export const ageText = (atMs: number, nowMs: number) =>
  t('time.ago', { age: elapsedText(atMs, nowMs) })

const dayFormat = new Intl.DateTimeFormat('en-AU', {
  day: 'numeric',
  month: 'short',
  timeZone: TIME_ZONE,
  weekday: 'short',
})

/** The Adelaide day of an instant, as in "Tue 2 Mar". */
export const dayText = (atMs: number) => dayFormat.format(atMs).replace(',', '')
