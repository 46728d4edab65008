import { addDays, adelaideDate, adelaideInstant, clockTime } from '@halfpast/contract/time'
import { t } from 'i18next'

import { dayText } from '@/utils/timeText'

/** "today", "tomorrow" or "on Tue 6 Oct". */
export const relativeDayText = (date: string, today: string) => {
  if (date === today) return t('trains:when.today')
  if (date === addDays(today, 1)) return t('trains:when.tomorrow')
  return t('trains:when.on', { day: dayText(adelaideInstant(date, '12:00')) })
}

/** "at 05:05", with the day unless it is today. */
export const whenText = (iso: string, today: string) => {
  const atMs = Date.parse(iso)
  const date = adelaideDate(atMs)
  const time = clockTime(atMs)
  return date === today
    ? t('trains:when.at', { time })
    : t('trains:when.atOn', { day: relativeDayText(date, today), time })
}
