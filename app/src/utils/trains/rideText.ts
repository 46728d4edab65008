import type { Mode } from '@halfpast/contract/network'
import type { BetweenReply, PairRide, Whereabouts } from '@halfpast/contract/trains'
import { t } from 'i18next'

import { whenText } from '@/utils/trains/whenText'

const joined = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ')

export const whereText = ({ kind, station }: Whereabouts, mode: Mode) =>
  t(`trains:where.${kind}`, { mode, station })

/** The line under a train's times. A cancelled one names the next that runs. */
export const rideDetail = (
  ride: PairRide,
  pair: BetweenReply,
  outdated: boolean,
  today: string,
) => {
  const { express, route, skips, status, stopsBetween, whereabouts } = ride

  if (status === 'cancelled') {
    const next =
      pair.trains.slice(pair.trains.indexOf(ride)).find((other) => other.status !== 'cancelled') ??
      pair.later
    return joined([
      skips && t('trains:ride.skips', { station: pair[skips].name }),
      next &&
        t('trains:ride.nextLeaves', { mode: route.mode, when: whenText(next.departAt, today) }),
    ])
  }

  const where = whereabouts
    ? whereText(whereabouts, route.mode)
    : status === 'scheduled' && t('trains:ride.untracked')
  return joined([
    pair.lines.length > 1 && route.name,
    express && t('trains:ride.express'),
    stopsBetween === 0 ? t('trains:ride.nonStop') : t('trains:ride.stops', { count: stopsBetween }),
    !outdated && ride !== pair.later && where,
  ])
}
