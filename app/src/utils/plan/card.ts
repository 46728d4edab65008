import type { Itinerary } from '@halfpast/contract/plan'
import { adelaideDate, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { getFixedT } from 'i18next'

import { statusText } from '@/utils/calls/present'
import { badgesOf } from '@/utils/plan/badges'
import { askedTimeMs, type Journey } from '@/utils/plan/journey'
import { departMs, hasLeft, ridesOf } from '@/utils/plan/options'
import { cautionsOf, dayName, factsText, spanText, tradeOffText } from '@/utils/plan/wording'
import { clockOf, countdownText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

export const timesText = ({ arriveAt, departAt }: Itinerary) =>
  `${clockOf(departAt)} – ${clockOf(arriveAt)}`

/** "Leave in 4 min", for an option that leaves within the hour. */
export const leaveText = (option: Itinerary, nowMs: number) => {
  if (hasLeft(option, nowMs)) return t('card.left')
  const waitMs = departMs(option) - nowMs
  if (waitMs > HOUR_MS || ridesOf(option).length === 0) return null
  return waitMs < MINUTE_MS
    ? t('card.leaveNow')
    : t('card.leaveIn', { wait: countdownText(departMs(option), nowMs) })
}

interface List {
  journey: Pick<Journey, 'priority' | 'when'>
  options: Itinerary[]
  nowMs: number
  distanceText: (meters: number) => string
}

/** Everything that an option's card says, to the eye and to a screen reader. */
export const cardOf = (option: Itinerary, { distanceText, journey, nowMs, options }: List) => {
  const [first = option] = options
  const rides = ridesOf(option)
  const date = adelaideDate(departMs(option))
  const day =
    date === adelaideDate(askedTimeMs(journey, nowMs)) ? null : dayName(date, adelaideDate(nowMs))
  const badges = badgesOf(option, options, journey).map((badge) => t(`badges.${badge}`))
  const duration = spanText(option.departAt, option.arriveAt)
  const facts = factsText(option, distanceText)
  const remark =
    option === first || hasLeft(option, nowMs)
      ? leaveText(option, nowMs)
      : tradeOffText(option, first, distanceText)
  const cautions = [...new Set(rides.flatMap((ride) => cautionsOf(ride, option)))]

  const spoken = [
    day,
    t('card.spokenTimes', {
      arrive: clockOf(option.arriveAt),
      depart: clockOf(option.departAt),
      duration,
    }),
    ...badges,
    ...rides.map(({ departure, from, route, startAt }) =>
      t('card.rideFrom', {
        route: route.name,
        status: statusText(departure),
        stop: from.name,
        time: clockOf(startAt),
      }),
    ),
    facts,
    remark,
    ...cautions,
  ]
  return {
    badge: badges[0] ?? null,
    cautions,
    day,
    duration,
    facts,
    remark,
    spoken: spoken.filter(Boolean).join('. '),
    times: timesText(option),
  }
}

export type CardText = ReturnType<typeof cardOf>
