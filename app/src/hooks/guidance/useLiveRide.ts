import type { RideLeg } from '@halfpast/contract/plan'

import { useTrip } from '@/hooks/trip/useTrip'
import { canFollow, liveRide } from '@/utils/guidance/liveRide'

export const useLiveRide = (leg: RideLeg | undefined) => {
  const { data, outdated } = useTrip(leg?.tripId, leg?.serviceDate)
  return leg && { ...liveRide(leg, data), outdated: outdated || !data || !canFollow(leg) }
}
