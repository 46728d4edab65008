import { NOTABLE_WALK_METERS } from '@halfpast/contract/comparison'
import type { Itinerary, TightChange } from '@halfpast/contract/plan'
import { addDays, adelaideDate, adelaideInstant, clockTime, HOUR_MS } from '@halfpast/contract/time'
import { shownMeters, walkSeconds } from '@halfpast/contract/walk'
import { getFixedT } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import type { When } from '@/utils/plan/journey'
import { ridesOf } from '@/utils/plan/options'
import { clockOf, dayText, durationText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

/** Before this, a time belongs to the night before. */
const NIGHT_ENDS = '04:00'
const SAME_OUTING_MS = 3 * HOUR_MS

export const timesText = ({ arriveAt, departAt }: Itinerary) =>
  `${clockOf(departAt)} – ${clockOf(arriveAt)}`

export const dayName = (date: string, today: string) => {
  if (date === today) return t('days.today')
  return date === addDays(today, 1) ? t('days.tomorrow') : dayText(adelaideInstant(date, '12:00'))
}

/** "08:30", and on any day but today "00:15 tonight", "08:30 tomorrow" or "08:30 Fri 5 Mar". */
export const timeAndDay = (atMs: number, today: string) => {
  const time = clockTime(atMs)
  const date = adelaideDate(atMs)
  if (date === today) return time
  return date === addDays(today, 1)
    ? t(time < NIGHT_ENDS ? 'days.tonightAt' : 'days.tomorrowAt', { time })
    : t('days.at', { day: dayText(atMs), time })
}

/** "Thu", for a time that a rider would otherwise take for one on the day that they asked about. */
export const otherWeekday = (atMs: number, askedMs: number) =>
  adelaideDate(atMs) === adelaideDate(askedMs) || Math.abs(atMs - askedMs) < SAME_OUTING_MS
    ? null
    : dayText(atMs).replace(/ .*/, '')

export const whenText = (when: When, today: string) =>
  when.kind === 'now'
    ? t('when.now')
    : t(`when.${when.kind}`, { time: timeAndDay(when.atMs, today) })

/** A stop's name for choosing between options. Finding the stop also takes its side of the road. */
export const briefStopName = (name: string) =>
  name.replace(/ - [a-z ]+ side$| Tram Stop$/i, '').replace(' Railway Station', ' station')

export const walkDistanceText = (
  meters: number,
  approximate: boolean,
  distanceText: DistanceText,
) => (approximate ? t('card.about', { distance: distanceText(meters) }) : distanceText(meters))

export const walkTimeText = (meters: number) => durationText(Math.ceil(walkSeconds(meters) / 60))

/** "540 m walk, steps · 1 transfer" */
export const factsText = (option: Itinerary, distanceText: DistanceText) => {
  const walks = option.legs.filter((leg) => leg.kind === 'walk')
  const isRough = walks.some(
    ({ approximate, meters }) => approximate && meters >= NOTABLE_WALK_METERS,
  )
  const meters = shownMeters(option.walkMeters)
  const walk =
    meters === 0
      ? t('card.noWalk')
      : t(isRough ? 'card.walkAbout' : 'card.walk', { distance: distanceText(meters) })
  const walking = walks.some(({ hasStairs }) => hasStairs) ? t('card.withSteps', { walk }) : walk
  const [rides, count] = [ridesOf(option).length, option.transfers]
  if (rides === 0) return walking
  return `${walking} · ${rides > 1 && count === 0 ? t('card.stayAboard') : t('card.transfers', { count })}`
}

/** When a rider who misses a tight change arrives. `arriveAt` is when one who makes it does. */
export const missedArrivalText = ({ arriveAtIfMissed }: TightChange, arriveAt: string) => {
  if (!arriveAtIfMissed) return null
  const weekday = otherWeekday(Date.parse(arriveAtIfMissed), Date.parse(arriveAt))
  return [weekday, clockOf(arriveAtIfMissed)].filter(Boolean).join(' ')
}
