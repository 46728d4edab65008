import { ALIGHT, BOARD } from './lanes'
import { MAX_RIDES, NEVER } from './rules'
import { firstRunFrom, NO_RUN, type Schedule } from './schedule'
import type { Corridor } from './survey'

/** The fewest metres still to walk from each stop, for a rider with 1 to k rides left: `[k][stop]`. */
export type WalkBounds = { ready: Int32Array[]; alighted: Int32Array[] }

/** The lanes onto which a rider on this one can stay aboard within the corridor. */
const onwardLanes = (schedule: Schedule, { fromSec, deadlineSec }: Corridor, lane: number) => {
  const { laneFirstRun, runLane, runNext, runEndSec } = schedule
  const lanes: number[] = []
  const end = laneFirstRun[lane + 1]!
  let first = firstRunFrom(runEndSec, 0, laneFirstRun[lane]!, end, fromSec)
  for (; first < end && runEndSec[first]! <= deadlineSec; first++) {
    for (
      let run = first;
      runNext[run] !== NO_RUN && runEndSec[run]! <= deadlineSec;
      run = runNext[run]!
    )
      lanes.push(runLane[runNext[run]!]!)
  }
  return lanes
}

/** Ignores the clock, but keeps to the lanes and stops of the corridor. */
export const walkBoundsOf = (corridor: Corridor): WalkBounds => {
  const { schedule, egress } = corridor.question
  const { laneFirstCall, callStop, callRules, stopCount } = schedule
  const { first, toStop, meters } = schedule.changes
  const { laneRides } = corridor.backward.vehicles
  const boarded = corridor.backward.alighted.times
  const lanes: { lane: number; onward: number[] }[] = []
  for (let lane = 0; lane < laneRides.length; lane++)
    if (laneRides[lane]! <= MAX_RIDES)
      lanes.push({ lane, onward: onwardLanes(schedule, corridor, lane) })

  const ready = new Int32Array(stopCount).fill(NEVER)
  const alighted = ready.slice()
  const onFoot = ready.slice()
  for (const approach of egress) onFoot[approach.stop] = approach.meters
  const leastOnLane = new Int32Array(laneRides.length).fill(NEVER)

  const scanBackwards = (lane: number, leastAtEnd: number, rides: number) => {
    let least = leastAtEnd
    for (let call = laneFirstCall[lane + 1]! - 1, end = laneFirstCall[lane]!; call >= end; call--) {
      const stop = callStop[call]!
      if (least < ready[stop]! && callRules[call]! & BOARD && boarded.at(stop, rides) < NEVER)
        ready[stop] = least
      if (callRules[call]! & ALIGHT) least = Math.min(least, onFoot[stop]!, alighted[stop]!)
    }
    return least
  }

  const bounds: WalkBounds = { ready: [ready.slice()], alighted: [ready.slice()] }
  for (let rides = 1; rides <= MAX_RIDES; rides++) {
    const usable = lanes.filter(({ lane }) => laneRides[lane]! <= rides)
    for (const { lane } of usable) leastOnLane[lane] = scanBackwards(lane, NEVER, rides)
    for (const { lane, onward } of usable) {
      const least = onward.reduce((fewest, next) => Math.min(fewest, leastOnLane[next]!), NEVER)
      if (least < NEVER) scanBackwards(lane, least, rides)
    }
    const readyBefore = bounds.ready[rides - 1]!
    for (let stop = 0; stop < stopCount && rides < MAX_RIDES; stop++) {
      if (ready[stop] === readyBefore[stop]) continue
      for (let change = first[stop]!; change < first[stop + 1]!; change++) {
        const from = toStop[change]!
        alighted[from] = Math.min(alighted[from]!, ready[stop]! + meters[change]!)
      }
    }
    bounds.ready.push(ready.slice())
    bounds.alighted.push(alighted.slice())
  }
  return bounds
}
