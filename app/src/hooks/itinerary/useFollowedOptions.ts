import type { Itinerary, PlanReply } from '@halfpast/contract/plan'
import { useState } from 'react'

import { tripsQuery } from '@/api/trip'
import { useLiveQuery, type LiveQuery } from '@/hooks/useLiveQuery'
import { canFollow } from '@/utils/guidance/liveRide'
import { follow } from '@/utils/plan/follow'
import { allOptions, ridesOf } from '@/utils/plan/options'

/**
 * Keeps the opened options in their order, on live times. The plan renews those that it still offers.
 * One that it has dropped, as when the rider is already aboard, is followed through its own trips.
 */
export const useFollowedOptions = (
  opened: Itinerary[],
  shownAt: number,
  plan: Pick<LiveQuery<PlanReply>, 'data' | 'outdated'>,
) => {
  const [known, setKnown] = useState<{ options: Itinerary[]; reply?: PlanReply }>({
    options: opened,
  })
  const offered = new Map(
    plan.data ? allOptions(plan.data).map((option) => [option.id, option]) : [],
  )
  const options = known.options.map((option) => offered.get(option.id) ?? option)
  if (known.reply !== plan.data) setKnown({ options, reply: plan.data })

  const shown = options[shownAt]
  const dropped =
    shown && plan.data && !offered.has(shown.id) && ridesOf(shown).every(canFollow)
      ? shown
      : undefined
  const trips = useLiveQuery({
    ...tripsQuery(dropped ? ridesOf(dropped) : []),
    enabled: dropped !== undefined,
  })

  return options.map((option) =>
    option === dropped && trips.data
      ? { ...follow(option, trips.data), outdated: trips.outdated }
      : { option, outdated: plan.outdated || !offered.has(option.id), problem: null },
  )
}

export type FollowedOption = ReturnType<typeof useFollowedOptions>[number]
