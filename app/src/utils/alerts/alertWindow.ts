import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  weekdayOf,
} from '@halfpast/contract/time'

import type { AlertTiming } from '@/utils/alerts/departureAlert'

/**
 * Whether an alert may fire at an instant, in Adelaide time. Both ends count, to the minute. A
 * window that crosses midnight belongs to the day on which it starts.
 */
export const isInWindow = ({ days, windowStart, windowEnd }: AlertTiming, ms: number) => {
  const time = clockTime(ms)
  const isChosen = (daysAgo: number) =>
    days.includes(weekdayOf(addDays(adelaideDate(ms), -daysAgo)))

  if (windowStart <= windowEnd) return time >= windowStart && time <= windowEnd && isChosen(0)
  return (time >= windowStart && isChosen(0)) || (time <= windowEnd && isChosen(1))
}

/** When an alert's window first opens on a day after `date`. */
export const openingAfter = ({ days, windowStart }: AlertTiming, date: string) => {
  const daysAhead = Math.min(...days.map((day) => ((day - weekdayOf(date) + 6) % 7) + 1))
  return adelaideInstant(addDays(date, daysAhead), windowStart)
}
