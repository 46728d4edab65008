import { memoize } from '@halfpast/contract/memoize'

import { derived } from '../../util/derived'
import type { Changes, PackedSchedule } from './schedule'

/** Far more than a period has, so that one size serves them all. Room that is not used takes no memory. */
const CHAIN_ROOM = 2 ** 18

/**
 * Makes a scan once for each network, of which a planning thread has one. V8 compiles the arrays of
 * a closure that is made only once as constants. Any other is checked again at each step of a loop,
 * which slows a search by about a seventh.
 */
export const perNetwork = <Scan>(create: (changes: Changes, chainCount: number) => Scan) => {
  const scansOf = derived((changes: Changes) =>
    memoize((rooms: number) => create(changes, rooms * CHAIN_ROOM), 2),
  )
  return ({ changes, chainMode }: PackedSchedule) =>
    scansOf(changes)(Math.ceil(chainMode.length / CHAIN_ROOM))
}
