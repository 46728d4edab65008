import type { Mode } from '@halfpast/contract/network'
import type { BetweenReply, PairRide, Whereabouts } from '@halfpast/contract/trains'
import { t } from 'i18next'

import { clockOf } from '@/utils/timeText'
import { limitedText, stoppingText } from '@/utils/trains/stoppingText'
import { whenText } from '@/utils/trains/whenText'

/** Some phrases as one line, which starts with a capital. */
export const joined = (parts: (string | null | undefined)[]) =>
  parts
    .filter(Boolean)
    .join(' · ')
    .replace(/^./, (first) => first.toUpperCase())

export const whereText = ({ kind, station }: Whereabouts, mode: Mode) =>
  t(`trains:where.${kind}`, { mode, station })

/** Whether a drawing of the train says all that its whereabouts do. */
export const isDrawn = ({ whereabouts }: PairRide) =>
  ['at', 'just_left', 'near', 'approaching'].includes(whereabouts?.kind ?? '')

export const timesText = ({ arriveAt, departAt }: PairRide) =>
  `${clockOf(departAt)} – ${clockOf(arriveAt)}`

/** The phrases that describe a train between two stations. Each is null when there is nothing to say. */
export const rideWords = (ride: PairRide, { from }: BetweenReply, outdated: boolean) => {
  const { express, last, route, stopping, towards, whereabouts } = ride
  const startsHere = whereabouts?.kind === 'starts' && whereabouts.station === from.name
  const pattern = [
    express ? t('trains:ride.express') : limitedText(stopping),
    stopping && stoppingText(stopping, route.mode),
  ]
  return {
    last: last ? t('trains:ride.last', { mode: route.mode }) : null,
    stopping: pattern.filter(Boolean).join(', ') || null,
    times: timesText(ride),
    towards: towards && t('trains:ride.towards', { headsign: towards }),
    where: whereabouts && !outdated && !startsHere ? whereText(whereabouts, route.mode) : null,
  }
}

/** Why a train cannot be ridden, and when the next that runs leaves. */
export const cancelledText = (ride: PairRide, pair: BetweenReply, today: string) => {
  const next =
    pair.trains.slice(pair.trains.indexOf(ride)).find((other) => other.status !== 'cancelled') ??
    pair.later
  return joined([
    ride.skips && t('trains:ride.skips', { station: pair[ride.skips].name }),
    next && t('trains:ride.nextLeaves', { when: whenText(next.departAt, today) }),
  ])
}
