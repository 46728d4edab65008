import { Refusal } from '@halfpast/contract/errors'
import { metersBetween } from '@halfpast/contract/geo'
import type { Walk, WalkRequest } from '@halfpast/contract/walk'

import { createPool, type Pool } from '../workers/pool'
import type { StreetGraph } from './graph'
import { walkBetween } from './walk'

const TASK = new URL('./longWalk.task.ts', import.meta.url)

/** Every reroute is shorter than this in a straight line, and is found sooner than a thread could be asked. */
const SHORT_METERS = 2000
const MAX_WALKS_IN_HAND = 20

/** Finds a walk across town on a thread of its own, where it holds up no board and no reroute. */
export const createWalker = (streets: StreetGraph | null) => {
  let pool: Pool<WalkRequest, Walk> | undefined
  let inHand = 0

  const walk = async ({ from, to }: WalkRequest): Promise<Walk> => {
    if (!streets || metersBetween(from, to) < SHORT_METERS) return walkBetween(streets, from, to)
    if (inHand >= MAX_WALKS_IN_HAND) {
      throw new Refusal(
        'unavailable',
        'walks_busy',
        'The server is busy. Try again in a moment.',
        2,
      )
    }
    pool ??= createPool(TASK, { workerData: streets })
    inHand++
    return pool.run({ from, to }).finally(() => inHand--)
  }

  return { walk, close: async () => pool?.close() }
}
