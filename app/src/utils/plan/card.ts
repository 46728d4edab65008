import type { Compared } from '@halfpast/contract/comparison'
import type { Again, Itinerary } from '@halfpast/contract/plan'
import { adelaideDate, MINUTE_MS } from '@halfpast/contract/time'
import { shortStationName } from '@halfpast/contract/trains'
import { getFixedT } from 'i18next'

import { statusText } from '@/utils/calls/present'
import type { DistanceText } from '@/utils/distanceText'
import { askedTimeMs, isArriveBy, type Journey } from '@/utils/plan/journey'
import { leaveText, otherDayName, standingOf } from '@/utils/plan/leaving'
import { arriveMs, departMs, hasLeft, ridesOf, type Option } from '@/utils/plan/options'
import { tradeOffText } from '@/utils/plan/tradeOff'
import {
  briefStopName,
  factsText,
  missedArrivalText,
  otherWeekday,
  timeAndDay,
  timesText,
} from '@/utils/plan/wording'
import { clockOf, durationText } from '@/utils/timeText'

const t = getFixedT(null, 'plan')

export interface List {
  journey: Pick<Journey, 'when'>
  nowMs: number
  distanceText: DistanceText
  options: Itinerary[]
}

const warningsOf = (option: Itinerary) => [
  ...new Set(ridesOf(option).flatMap(({ warnings }) => warnings.map(({ header }) => header))),
]

/** What is wrong with every option of several, and so is no reason to choose between them. */
export const sharedWarnings = ([first, ...rest]: Itinerary[]) =>
  first && rest.length > 0
    ? warningsOf(first).filter((header) => rest.every((each) => warningsOf(each).includes(header)))
    : []

const tightChangesOf = (option: Itinerary) =>
  ridesOf(option).flatMap(({ from, tightChange }) => {
    if (!tightChange) return []
    const place = briefStopName(shortStationName(from.name)).replace(
      /^(?:(?:Stop|Zone) \w+ (?:\/ )?)+/,
      '',
    )
    const time = missedArrivalText(tightChange, option.arriveAt)
    return time ? t('card.tight', { place, time }) : t('card.tightAndLast', { place })
  })

/** A listed option follows its live times, while a repeat of its way stays as it was planned. */
const DRIFT_MS = 2 * MINUTE_MS

const isSameTrip = ({ arriveAt, departAt }: Again, option: Itinerary) =>
  Math.abs(Date.parse(departAt) - departMs(option)) <= DRIFT_MS &&
  Math.abs(Date.parse(arriveAt) - arriveMs(option)) <= DRIFT_MS

/** When the same way goes again, up to the first time that has a card of its own. */
const againText = (option: Option, { journey, nowMs, options }: List) => {
  // A trip with a change may go again sooner, but with a much worse connection.
  if (option.again.length === 0)
    return ridesOf(option).length === 1 && !isArriveBy(journey) ? t('card.notAgain') : null

  const listedAt = option.again.findIndex((trip) =>
    options.some((other) => other.id !== option.id && isSameTrip(trip, other)),
  )
  const times = option.again
    .slice(0, listedAt < 0 ? undefined : listedAt)
    .filter(({ departAt }) => Date.parse(departAt) > nowMs || hasLeft(option, nowMs))
    .map(({ boardAt }) => clockOf(boardAt))
  if (isArriveBy(journey)) times.reverse()
  return times.length > 0 ? t('card.again', { times: times.join(', ') }) : null
}

export const leaveByText = (option: Itinerary, nowMs: number) =>
  t('leaving.by', { time: timeAndDay(departMs(option), adelaideDate(nowMs)) })

const remarkOf = ({ option, recommended, tradeOff }: Compared<Option>, list: List) => {
  const { distanceText, journey, nowMs } = list
  const standing = standingOf(option, nowMs)
  if (standing === 'in_time' && !recommended) return tradeOffText(tradeOff, distanceText)
  if (standing === 'in_time' && isArriveBy(journey)) return leaveByText(option, nowMs)
  return leaveText(option, standing, nowMs)
}

/** Everything that an option's card says, to the eye and to a screen reader. */
export const cardOf = (compared: Compared<Option>, list: List) => {
  const { option } = compared
  const recommended = compared.recommended && !hasLeft(option, list.nowMs)
  const askedMs = askedTimeMs(list.journey, list.nowMs)
  const rides = ridesOf(option)
  const badges = [
    ...(recommended ? [t('badges.recommended')] : []),
    ...compared.badges.map((badge) => t(`badges.${badge}`)),
  ]
  const duration = durationText(option.durationMin)
  const facts = factsText(option, list.distanceText)
  const again = againText(option, list)
  const remark = remarkOf(compared, list)
  const saidAbove = sharedWarnings(list.options)
  const cautions = [
    ...tightChangesOf(option),
    ...warningsOf(option).filter((header) => !saidAbove.includes(header)),
  ]

  const spoken = [
    otherDayName(option, askedMs, list.nowMs),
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
    rides.length === 0 && t('card.walkAllTheWay'),
    facts,
    remark,
    ...cautions,
    again,
  ]
  return {
    again,
    badge: badges[0] ?? null,
    boarding: rides[0] && {
      from: t('card.from', { stop: briefStopName(rides[0].from.name) }),
      time: clockOf(rides[0].startAt),
    },
    cautions,
    duration,
    facts,
    recommended,
    // There is room for one badge beside the times, and "Recommended" takes it.
    remark: [remark, recommended && badges[1]].filter(Boolean).join(' · '),
    spoken: spoken.filter(Boolean).join('. '),
    times: timesText(option),
    weekday: otherWeekday(departMs(option), askedMs),
  }
}
