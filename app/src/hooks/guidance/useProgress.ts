import { isRide, type Leg } from '@halfpast/contract/plan'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import { fetchWalk } from '@/api/walk'
import { SECOND_MS } from '@/constants/time'
import type { Fix } from '@/platform/fixes'
import { usePlatform } from '@/platform/platform'
import { fromPhoneTime } from '@/stores/clock'
import {
  advance,
  beginJourney,
  needsReroute,
  toNextLeg,
  withNewWalk,
} from '@/utils/guidance/progress'

const RETRY_REROUTE_MS = 15 * SECOND_MS

/** Feeds the rider's positions to the state machine, and fetches a new walk when it asks for one. */
export const useProgress = (legs: Leg[]) => {
  const { watchFixes } = usePlatform()
  const [progress, setProgress] = useState(() => beginJourney(legs))
  const [fix, setFix] = useState<Fix | null>(null)
  const leg = progress.legs[progress.legIndex]
  const lost = needsReroute(progress)

  const { isError, mutate } = useMutation({
    mutationFn: ({ from, replacing }: { from: Fix; replacing: Leg }) =>
      fetchWalk(from, replacing.to),
    onSuccess: (walk, { replacing }) =>
      setProgress((now) =>
        now.legs[now.legIndex] === replacing && needsReroute(now) ? withNewWalk(now, walk) : now,
      ),
  })
  const reroute = useEffectEvent(() => {
    if (fix && leg) mutate({ from: fix, replacing: leg })
  })

  useEffect(
    () =>
      watchFixes((reported) => {
        const latest = { ...reported, atMs: fromPhoneTime(reported.atMs) }
        setFix(latest)
        setProgress((now) => advance(now, latest))
      }),
    [watchFixes],
  )

  useEffect(() => {
    if (!lost) return undefined
    reroute()
    const timer = setInterval(() => reroute(), RETRY_REROUTE_MS)
    return () => clearInterval(timer)
  }, [lost])

  const waiting = leg !== undefined && isRide(leg) && !progress.aboard
  /** Moves on by hand, where the phone has no position. */
  const skip = () => setProgress(waiting ? { ...progress, aboard: true } : toNextLeg(progress))

  return { fix, leg, lost, progress, rerouteFailed: lost && isError, skip }
}
