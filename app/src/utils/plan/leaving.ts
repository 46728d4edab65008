import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { Itinerary } from '@halfpast/contract/plan'
import { adelaideDate, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import { departMs, HURRY_MS, ridesOf, vehicleHasLeft, type Option } from '@/utils/plan/options'
import { dayName, otherWeekday } from '@/utils/plan/wording'
import { countdownText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

/** A rider with less than this share of the first walk still to go has set out. */
const SET_OUT_SHARE = 0.7

/** Where a rider stands with an option's first vehicle. */
type Standing = 'in_time' | 'on_the_way' | 'too_late' | 'left'

/** Without a `position`, or with one further from the stop, the rider is taken to be at the origin. */
export const standingOf = (option: Option, nowMs: number, position?: LatLon | null): Standing => {
  const [[first], [ride]] = [option.legs, ridesOf(option)]
  if (!first || !ride) return 'in_time'
  if (vehicleHasLeft(option, nowMs)) return 'left'
  if (nowMs <= departMs(option)) return 'in_time'

  const wholeMeters = metersBetween(first.from, ride.from)
  const metersLeft = position ? metersBetween(position, ride.from) : wholeMeters
  const share = metersLeft < wholeMeters ? metersLeft / wholeMeters : 1
  const boardMs = Date.parse(ride.startAt)
  const walkLeftMs = share * (boardMs - departMs(option))
  if (walkLeftMs - HURRY_MS > Math.max(0, boardMs - nowMs)) return 'too_late'
  return share < SET_OUT_SHARE || nowMs > boardMs ? 'on_the_way' : 'in_time'
}

/** "411 leaves in 3 min" */
const boardingText = (option: Itinerary, nowMs: number) => {
  const [ride] = ridesOf(option)
  if (!ride) return null
  const atMs = Date.parse(ride.startAt)
  return t(atMs - nowMs < MINUTE_MS ? 'leaving.due' : 'leaving.leavesIn', {
    route: ride.route.name,
    wait: countdownText(atMs, nowMs),
  })
}

/** "Leave in 4 min" within the hour, and after that how the rider stands. */
export const leaveText = (option: Itinerary, standing: Standing, nowMs: number) => {
  if (standing === 'on_the_way') return boardingText(option, nowMs)
  if (standing !== 'in_time') return t(`leaving.${standing}`)
  const waitMs = departMs(option) - nowMs
  if (waitMs > HOUR_MS || ridesOf(option).length === 0) return null
  return waitMs < MINUTE_MS
    ? t('leaving.now')
    : t('leaving.in', { wait: countdownText(departMs(option), nowMs) })
}

/** "Tomorrow", for an option on another day than that of `askedMs`. */
export const otherDayName = (option: Itinerary, askedMs: number, nowMs: number) =>
  otherWeekday(departMs(option), askedMs) &&
  dayName(adelaideDate(departMs(option)), adelaideDate(nowMs))
