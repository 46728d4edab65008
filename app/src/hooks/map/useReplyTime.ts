import type { LiveStamp } from '@halfpast/contract/live'

import { LIVE_POLL_MS } from '@/constants/time'
import { useClock } from '@/hooks/useNow'

const STEP_MS = 2 * LIVE_POLL_MS

/** The time by which a reply's positions age. It stands while replies keep coming, so each is drawn once. */
export const useReplyTime = (reply: LiveStamp | undefined) =>
  useClock((now) => {
    if (!reply) return 0
    return now - ((now - Date.parse(reply.asOf)) % STEP_MS)
  })
