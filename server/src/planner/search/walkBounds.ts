import { ALIGHT, BOARD } from './lanes'
import type { Question } from './question'
import { MAX_RIDES, NEVER } from './rules'

/** The fewest metres still to walk from each stop, for a rider with 1 to k rides left: `[k][stop]`. */
export type WalkBounds = { ready: Int32Array[]; alighted: Int32Array[] }

/** Ignores the clock, and uses only the lanes marked in `usable`. */
export const walkBoundsOf = ({ schedule, egress }: Question, usable: Uint8Array): WalkBounds => {
  const { laneFirstCall, callStop, callRules, stopCount } = schedule
  const { first, toStop, meters } = schedule.changes
  const unreached = new Int32Array(stopCount).fill(NEVER)
  const onFoot = unreached.slice()
  for (const approach of egress) onFoot[approach.stop] = approach.meters

  const bounds: WalkBounds = { ready: [unreached], alighted: [unreached] }
  for (let rides = 1; rides <= MAX_RIDES; rides++) {
    const readyBefore = bounds.ready[rides - 1]!
    const ready = readyBefore.slice()
    const alighted = bounds.alighted[rides - 1]!.slice()
    for (let lane = 0; lane < usable.length; lane++) {
      if (usable[lane] === 0) continue
      let least = NEVER
      for (let call = laneFirstCall[lane + 1]! - 1; call >= laneFirstCall[lane]!; call--) {
        const stop = callStop[call]!
        if (least < ready[stop]! && callRules[call]! & BOARD) ready[stop] = least
        if (callRules[call]! & ALIGHT) least = Math.min(least, onFoot[stop]!, alighted[stop]!)
      }
    }
    for (let stop = 0; stop < stopCount; stop++) {
      if (ready[stop] === readyBefore[stop]) continue
      for (let change = first[stop]!; change < first[stop + 1]!; change++) {
        const from = toStop[change]!
        alighted[from] = Math.min(alighted[from]!, ready[stop]! + meters[change]!)
      }
    }
    bounds.ready.push(ready)
    bounds.alighted.push(alighted)
  }
  return bounds
}
