import { isRide } from '@halfpast/contract/plan'
import { rideKey } from '@halfpast/contract/rideTimes'
import { MINUTE_MS } from '@halfpast/contract/time'
import { t } from 'i18next'

import { GUIDANCE_SLOTS, type Notifier, type PendingMessage } from '@/platform/notifier'
import type { Outlook } from '@/utils/guidance/outlook'
import { staysAboard } from '@/utils/guidance/progress'
import { rideName } from '@/utils/guidance/rideCue'
import { oneAtATime } from '@/utils/oneAtATime'
import { clockOf } from '@/utils/timeText'

const ID_PREFIX = 'guidance '
/** Time to reach the door, even if the vehicle gains a little after the phone is locked. */
const LEAD_MS = 3 * MINUTE_MS

/** One for each stop where the rider is yet to get off, since the phone may be locked before boarding. */
export const stopNoticesOf = ({ legs, trouble }: Outlook): PendingMessage[] => {
  const isLost = trouble && trouble.kind !== 'too_late' && trouble.kind !== 'missed_change'
  return legs
    .slice(0, isLost ? legs.indexOf(trouble.ride) : undefined)
    .filter((_, index) => !staysAboard(legs[index + 1]))
    .filter(isRide)
    .slice(0, GUIDANCE_SLOTS)
    .map((ride) => ({
      body: t('guidance:notice.body', { ride: rideName(ride), time: clockOf(ride.endAt) }),
      fireAt: Math.max(
        Date.parse(ride.endAt) - LEAD_MS,
        ride.stayAboard ? 0 : Date.parse(ride.startAt),
      ),
      id: ID_PREFIX + rideKey(ride),
      path: '/guidance',
      title: t('guidance:notice.title', { stop: ride.to.name }),
    }))
}

/**
 * Gives a function that makes Guidance's pending notifications match some notices, by the phone's
 * clock. One that has been shown is set again only if its ride has since lost minutes.
 */
export const createNoticeKeeper = (notifier: Notifier) => {
  const setFor = new Map<string, number>()

  return oneAtATime(async (notices: PendingMessage[], nowMs: number) => {
    for (const { id } of await notifier.pending()) {
      if (!id.startsWith(ID_PREFIX) || notices.some((notice) => notice.id === id)) continue
      await notifier.cancel(id)
      setFor.delete(id)
    }
    for (const { fireAt, ...message } of notices) {
      const isOver = fireAt + LEAD_MS < nowMs
      if (isOver && !setFor.has(message.id)) continue
      const wasFor = setFor.get(message.id) ?? Infinity
      if (fireAt === wasFor || (wasFor <= nowMs && fireAt < nowMs + LEAD_MS)) continue
      await notifier.schedule(message, fireAt)
      setFor.set(message.id, fireAt)
    }
  })
}
