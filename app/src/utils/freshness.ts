import type { LiveStamp } from '@halfpast/contract/live'
import { MINUTE_MS } from '@halfpast/contract/time'

/** The server drops older predictions. At night the feeds are sound, yet their last news is older. */
const LIVE_FOR_MS = 5 * MINUTE_MS

/** How far a reply can be trusted. `outdated` is `useLiveQuery`'s: the phone could not renew it. */
export const freshnessOf = (
  { asOf, dataAt, liveAvailable, timetableEnded }: LiveStamp,
  outdated: boolean,
) => {
  const hasLiveData =
    liveAvailable && dataAt !== null && Date.parse(asOf) - Date.parse(dataAt) <= LIVE_FOR_MS
  const outage = liveAvailable || outdated ? null : ('liveUnavailable' as const)

  return {
    /** When what it says was true. */
    atMs: Date.parse(hasLiveData ? dataAt : asOf),
    hasLiveData,
    notice: timetableEnded ? ('timetableEnded' as const) : outage,
  }
}

export type ReplyFreshness = ReturnType<typeof freshnessOf>
