import { planQuery } from '@/api/plan'
import { useLivePlan } from '@/hooks/plan/useLivePlan'
import { useNow } from '@/hooks/useNow'
import type { Journey } from '@/utils/plan/journey'
import { shownOptions } from '@/utils/plan/options'

export const usePlan = (journey: Journey | null) => {
  const query = useLivePlan(planQuery(journey))
  const nowMs = useNow()

  return { options: journey && query.data ? shownOptions(query.data, journey, nowMs) : [], query }
}
