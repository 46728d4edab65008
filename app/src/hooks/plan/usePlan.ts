import { rankItineraries } from '@halfpast/contract/ranking'
import { useEffect, useEffectEvent } from 'react'

import { planQuery } from '@/api/plan'
import { useLivePlan } from '@/hooks/plan/useLivePlan'
import { useNow } from '@/hooks/useNow'
import { useShared } from '@/hooks/useShared'
import type { Journey } from '@/utils/plan/journey'
import { allOptions, comparedOptions } from '@/utils/plan/options'

/** A journey's list on live times: each option with what sets it apart, and the bare `options`. */
export const usePlan = (journey: Journey) => {
  const query = useLivePlan(planQuery(journey))
  const reply = query.data
  const nowMs = useNow()
  const list = useShared(reply ? comparedOptions(reply, journey, nowMs) : [])

  // A list whose last option has left does not wait for the next search.
  const hasRunOut =
    reply && list.length === 0 && rankItineraries(allOptions(reply), journey).length > 0
  const searchAgain = useEffectEvent(() => void query.refetch())
  useEffect(() => {
    if (hasRunOut) searchAgain()
  }, [hasRunOut])

  return { hasRunOut, list, options: list.map(({ option }) => option), query }
}

export type Plan = ReturnType<typeof usePlan>
