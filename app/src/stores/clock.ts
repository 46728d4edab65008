import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'
import { offsetAfter, type TimedReply } from '@/utils/clockOffset'

/** Kept, so that an offline start and the background check go by the server's clock too. */
export const useClockOffset = createPersistedStore({
  name: 'clock',
  schema: z.object({ offsetMs: z.number().default(0) }),
})

export const fromPhoneTime = (phoneMs: number) => phoneMs + useClockOffset.getState().offsetMs

export const toPhoneTime = (trueMs: number) => trueMs - useClockOffset.getState().offsetMs

/** Epoch milliseconds by the server's clock, however the phone's is set. */
export const trueNow = () => fromPhoneTime(Date.now())

/** The time since a reading of the phone's clock. One from before the clock was put back is old too. */
export const sincePhoneTime = (phoneMs: number) => Math.abs(Date.now() - phoneMs)

export const setClockBy = (reply: TimedReply) => {
  const known = useClockOffset.getState().offsetMs
  const offsetMs = offsetAfter(known, reply)
  if (offsetMs !== known) useClockOffset.change((clock) => Object.assign(clock, { offsetMs }))
}
