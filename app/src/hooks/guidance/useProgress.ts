import { withLiveTimes } from '@halfpast/contract/follow'
import type { LatLon } from '@halfpast/contract/geo'
import type { Itinerary } from '@halfpast/contract/plan'
import type { RideTimesReply } from '@halfpast/contract/rideTimes'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import { fetchWalk } from '@/api/walk'
import { SECOND_MS } from '@/constants/time'
import type { Fix } from '@/platform/fixes'
import { usePlatform } from '@/platform/platform'
import { fromPhoneTime } from '@/stores/clock'
import { advance } from '@/utils/guidance/advance'
import { beginJourney, needsReroute, stepOn, withNewWalk } from '@/utils/guidance/progress'

const RETRY_REROUTE_MS = 15 * SECOND_MS

/** Feeds the rider's positions to the state machine, and fetches a new walk when it asks for one. */
export const useProgress = (itinerary: Itinerary, times: RideTimesReply | undefined) => {
  const { watchFixes } = usePlatform()
  const [progress, setProgress] = useState(() => beginJourney(itinerary.legs))
  const [fix, setFix] = useState<Fix | null>(null)
  const { legIndex, legs, seen } = progress
  const lost = needsReroute(progress)

  const { isError, mutate } = useMutation({
    mutationFn: ({ from, to }: { from: LatLon; to: LatLon }) => fetchWalk(from, to),
    onSuccess: (walk, { to }) =>
      setProgress((now) =>
        now.legs[now.legIndex]?.to === to && needsReroute(now) ? withNewWalk(now, walk) : now,
      ),
  })
  const reroute = useEffectEvent(() => {
    const to = legs[legIndex]?.to
    if (seen && to) mutate({ from: seen, to })
  })

  const onFix = useEffectEvent((reported: Fix) => {
    const latest = { ...reported, atMs: fromPhoneTime(reported.atMs) }
    setFix(latest)
    setProgress((now) => {
      const live = withLiveTimes({ ...itinerary, legs: now.legs }, times)
      return advance({ ...now, legs: live.legs }, latest)
    })
  })
  useEffect(() => watchFixes((reported) => onFix(reported)), [watchFixes])

  useEffect(() => {
    if (!lost) return undefined
    reroute()
    const timer = setInterval(() => reroute(), RETRY_REROUTE_MS)
    return () => clearInterval(timer)
  }, [lost])

  return { fix, lost, progress, rerouteFailed: lost && isError, skip: () => setProgress(stepOn) }
}
