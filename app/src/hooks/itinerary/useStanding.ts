import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useClock } from '@/hooks/useNow'
import { standingOf } from '@/utils/plan/leaving'
import type { Option } from '@/utils/plan/options'

export const useStanding = (option: Option) => {
  const { position } = useRiderLocation()
  return useClock((now) => standingOf(option, now, position))
}
