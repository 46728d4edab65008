import { MINUTE_MS } from '@halfpast/contract/time'

import { useOutdated } from '@/hooks/useFreshness'
import { useClock } from '@/hooks/useNow'
import { isStillListed, type Call } from '@/utils/calls/call'
import { isFarOff, presentCall, waitText } from '@/utils/calls/present'

/** A time and its status, as fresh as the nearest `<LiveScope>`. */
export const useCall = (call: Call) => presentCall(call, useOutdated())

export const useWait = (call: Call) => {
  const outdated = useOutdated()
  return useClock((now) => waitText(call, outdated, now))
}

/** The same, where the time of a call that is far off says more than its day. */
export const useCountdown = (call: Call) => {
  const outdated = useOutdated()
  return useClock((now) => (isFarOff(call, now) ? null : waitText(call, outdated, now)))
}

/** A filter for calls. The server drops what has left, but an outdated list must go by the clock. */
export const useIsListed = () => {
  const outdated = useOutdated()
  const now = useClock((nowMs) => (outdated ? nowMs - (nowMs % MINUTE_MS) : 0))
  return (call: Call) => !outdated || isStillListed(call, now)
}
