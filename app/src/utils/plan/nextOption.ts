import type { Compared } from '@halfpast/contract/comparison'
import type { Itinerary } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'

import { arriveMs, wayKey } from '@/utils/plan/options'

/** A rider who chose a way of going will arrive this much later to keep it. */
const LOYALTY_MS = 10 * MINUTE_MS

/** What to take in place of a missed option: the same way again, unless the recommended one is much sooner. */
export const nextOption = (missed: Itinerary, list: Compared<Itinerary>[]) => {
  const others = list.filter(({ option }) => option.id !== missed.id)
  const best = (others.find(({ recommended }) => recommended) ?? others[0])?.option
  const same = others.find(({ option }) => wayKey(option) === wayKey(missed))?.option
  return best && same && arriveMs(same) <= arriveMs(best) + LOYALTY_MS ? same : best
}
