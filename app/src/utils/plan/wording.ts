import type { Itinerary, RideLeg, TightChange } from '@halfpast/contract/plan'
import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  MINUTE_MS,
} from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import type { DistanceText } from '@/utils/distanceText'
import { NOTABLE_WALK_METERS } from '@/utils/plan/badges'
import type { When } from '@/utils/plan/journey'
import { ridesOf } from '@/utils/plan/options'
import { dayText, durationText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

/** As a rider would count them between two times on screen. */
export const minutesBetween = (from: string, to: string) =>
  Math.floor(Date.parse(to) / MINUTE_MS) - Math.floor(Date.parse(from) / MINUTE_MS)

export const spanText = (from: string, to: string) =>
  durationText(Math.max(1, minutesBetween(from, to)))

export const dayName = (date: string, today: string) => {
  if (date === today) return t('days.today')
  return date === addDays(today, 1) ? t('days.tomorrow') : dayText(adelaideInstant(date, '12:00'))
}

/** "08:30", and on any day but today "08:30 tomorrow" or "08:30 Fri 5 Mar". */
export const timeAndDay = (atMs: number, today: string) => {
  const time = clockTime(atMs)
  const date = adelaideDate(atMs)
  if (date === today) return time
  return date === addDays(today, 1)
    ? t('days.tomorrowAt', { time })
    : t('days.at', { day: dayText(atMs), time })
}

export const whenText = (when: When, today: string) =>
  when.kind === 'now'
    ? t('when.now')
    : t(`when.${when.kind}`, { time: timeAndDay(when.atMs, today) })

export const walkDistanceText = (
  meters: number,
  approximate: boolean,
  distanceText: DistanceText,
) => (approximate ? t('card.about', { distance: distanceText(meters) }) : distanceText(meters))

/** "540 m walk · 1 transfer" */
export const factsText = (option: Itinerary, distanceText: DistanceText) => {
  const approximate = option.legs.some(
    (leg) => leg.kind === 'walk' && leg.approximate && leg.meters >= NOTABLE_WALK_METERS,
  )
  const distance = walkDistanceText(option.walkMeters, approximate, distanceText)
  if (ridesOf(option).length === 0) return `${t('card.walkAllTheWay')} · ${distance}`
  const transfers =
    option.transfers === 0 ? t('card.direct') : t('card.transfers', { count: option.transfers })
  const walk = t(approximate ? 'card.walkAbout' : 'card.walk', {
    distance: distanceText(option.walkMeters),
  })
  return `${option.walkMeters === 0 ? t('card.noWalk') : walk} · ${transfers}`
}

const wayOf = (option: Itinerary) =>
  ridesOf(option)
    .map(({ from, route, to }) => `${route.name} ${from.name} ${to.name}`)
    .join()

/** How an option differs from the first of its list, in one line: "2 min later, 810 m less walking". */
export const tradeOffText = (option: Itinerary, first: Itinerary, distanceText: DistanceText) => {
  const minutes = minutesBetween(first.arriveAt, option.arriveAt)
  const meters = option.walkMeters - first.walkMeters
  const transfers = option.transfers - first.transfers

  const difference = t(minutes > 0 ? 'tradeOff.later' : 'tradeOff.earlier', {
    duration: durationText(Math.abs(minutes)),
  })
  if (minutes !== 0 && wayOf(option) === wayOf(first)) return t('tradeOff.sameWay', { difference })

  const parts: string[] = [minutes === 0 ? t('tradeOff.sameArrival') : difference]
  if (Math.abs(meters) >= NOTABLE_WALK_METERS) {
    parts.push(
      t(meters > 0 ? 'tradeOff.moreWalking' : 'tradeOff.lessWalking', {
        distance: distanceText(Math.abs(meters)),
      }),
    )
  } else if (transfers !== 0) {
    parts.push(
      t(transfers > 0 ? 'tradeOff.moreTransfers' : 'tradeOff.fewerTransfers', {
        count: Math.abs(transfers),
      }),
    )
  }
  return parts.join(', ')
}

/** `arriveAt` is when the rider arrives if the change is made. */
export const tightChangeText = ({ arriveAtIfMissed }: TightChange, arriveAt: string) =>
  arriveAtIfMissed
    ? t('card.tight', {
        time: timeAndDay(Date.parse(arriveAtIfMissed), adelaideDate(Date.parse(arriveAt))),
      })
    : t('card.tightAndLast')

/** What could go wrong with a ride of an option: a tight change on to it, or a closed or moved stop. */
export const cautionsOf = ({ tightChange, warnings }: RideLeg, { arriveAt }: Itinerary) => [
  ...(tightChange ? [tightChangeText(tightChange, arriveAt)] : []),
  ...new Set(warnings.map(({ header }) => header)),
]
