import { addDays, adelaideDate, adelaideInstant, HOUR_MS } from '@halfpast/contract/time'

/** A rider may well ask about a time that passed this long ago. */
const JUST_GONE_MS = HOUR_MS

/** The day that a rider means by a time alone: today, or tomorrow once that time is well past. */
export const comingDate = (time: string, nowMs: number) => {
  const today = adelaideDate(nowMs)
  return adelaideInstant(today, time) < nowMs - JUST_GONE_MS ? addDays(today, 1) : today
}
