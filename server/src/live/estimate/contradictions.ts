import type { PredictedCall, Prediction } from '../match/predictions'
import type { Course } from './course'
import { shortestHopSec } from './hops'

/**
 * A predicted call, with its times less the shortest run there from the first. Between times that
 * a vehicle could keep, these never fall.
 */
type Levelled = { given: PredictedCall; inSec: number; outSec: number }

/** Times that agree, and how much the delay changes along them. */
type Chain = { last: Levelled; calls: PredictedCall[]; swingSec: number }

/** Times that are only a little too close are no contradiction. They are eased apart later. */
const LEEWAY_SEC = 45

const closestSec = (course: Course, toCall: number) => {
  const shortestSec = shortestHopSec(course, toCall)
  return Math.max(shortestSec / 2, shortestSec - LEEWAY_SEC)
}

const levelled = (course: Course, calls: readonly PredictedCall[]) => {
  const { arrivals, departures } = course.scheduled
  let reached = calls[0]!.call
  let shortestSec = 0
  return calls.map((given): Levelled => {
    const { call, arrival, departure } = given
    while (reached < call) shortestSec += closestSec(course, ++reached)
    const inSec = arrivals[call]! + arrival - shortestSec
    const outSec = departure === null ? inSec : departures[call]! + departure - shortestSec
    return { given, inSec: Math.min(inSec, outSec), outSec }
  })
}

/** The longer chain, then the steadier, and then the first, whose stops are nearer. */
const better = (a: Chain, b: Chain) =>
  (b.calls.length - a.calls.length || a.swingSec - b.swingSec) > 0 ? b : a

/** The most of a prediction's times that one vehicle could keep. Those that contradict them are dropped. */
export const withoutContradictions = (course: Course, { calls, atSec }: Prediction) => {
  const all = levelled(course, calls)
  if (all.every(({ inSec }, at) => at === 0 || inSec >= all[at - 1]!.outSec)) return calls

  // The first stop had not been left when the prediction was made, unless its own time says so.
  const soonestSec = Math.min(atSec, all[0]!.inSec)
  const chains: Chain[] = []
  for (const last of all.filter(({ inSec }) => inSec >= soonestSec)) {
    const { calls: before, swingSec } = chains
      .filter((chain) => chain.last.outSec <= last.inSec)
      .map((chain) => ({
        ...chain,
        swingSec: chain.swingSec + Math.abs(last.given.arrival - chain.last.given.arrival),
      }))
      .reduce(better, { last, calls: [], swingSec: 0 })
    chains.push({ last, calls: [...before, last.given], swingSec })
  }
  return chains.reduce(better).calls
}
