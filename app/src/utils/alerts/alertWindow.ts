import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  weekdayOf,
} from '@halfpast/contract/time'

import type { AlertTiming } from '@/utils/alerts/departureAlert'

/**
 * The date of the window in which an instant lies, in Adelaide time, or null. Both ends count, to the
 * minute. A window that crosses midnight belongs to the day on which it starts.
 */
export const windowDateOf = ({ windowStart, windowEnd }: AlertTiming, ms: number) => {
  const [date, time] = [adelaideDate(ms), clockTime(ms)]
  if (windowStart <= windowEnd) return time >= windowStart && time <= windowEnd ? date : null
  if (time >= windowStart) return date
  return time <= windowEnd ? addDays(date, -1) : null
}

/** Whether an alert may fire at an instant. */
export const isInWindow = (timing: AlertTiming, ms: number) => {
  const date = windowDateOf(timing, ms)
  return date !== null && timing.days.includes(weekdayOf(date))
}

/** An alert's first window on a day after `date`. */
export const windowAfter = ({ days, windowEnd, windowStart }: AlertTiming, date: string) => {
  const daysAhead = Math.min(...days.map((day) => ((day - weekdayOf(date) + 6) % 7) + 1))
  const day = addDays(date, daysAhead)
  return {
    opensAt: adelaideInstant(day, windowStart),
    closesAt: adelaideInstant(addDays(day, windowEnd < windowStart ? 1 : 0), windowEnd),
  }
}
