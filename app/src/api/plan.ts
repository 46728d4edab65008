import { planReplySchema, type PlanRequest } from '@halfpast/contract/plan'

import { request } from '@/api/client'
import type { Journey } from '@/utils/plan/journey'

export const fetchPlan = (
  { destination, modeFilter, origin, priority, when }: Journey,
  signal?: AbortSignal,
) => {
  const json: PlanRequest = { destination, modeFilter, origin, priority }
  if (when?.kind === 'depart') json.departAt = new Date(when.atMs).toISOString()
  if (when?.kind === 'arrive') json.arriveBy = new Date(when.atMs).toISOString()
  return request(planReplySchema, '/plan', { json, method: 'post', signal })
}
