import { least } from './links'
import { NEVER, NO_STOP } from './rules'
import { egressAt, type Range, rangesBetween, type Search } from './schedule'

/** How early a rider can be anywhere, with any number of changes. What is out of reach has `NEVER`. */
export type Reach = {
  /** At the destination. */
  arriveSec: number
  /** Everything that leaves by this time was looked at. */
  untilSec: number
  /** For each chain, a time before which the rider cannot be on it. */
  boardedSec: Int32Array
  /** For each stop, when the rider can first get off there. Only one who got off may walk on. */
  alightedSec: Int32Array
  /** For each stop, when the rider can first get on there, after any walk and margin. */
  readySec: Int32Array
}

const scan = (
  search: Search,
  { connections, first, end }: Range,
  reach: Reach,
  beyondSec: number,
) => {
  const { chainMode, changes } = search.schedule
  const { boardedSec, alightedSec, readySec } = reach
  const { departSec, arriveSec, fromStop, toStop, chain: chains } = connections
  const { first: firstChange, toStop: changeStop, seconds: changeSec } = changes
  for (let index = first; index < end; index++) {
    const chain = chains[index]!
    if (boardedSec[chain] === NEVER) {
      const from = fromStop[index]!
      if (from === NO_STOP || readySec[from]! > departSec[index]!) continue
      if (!(chainMode[chain]! & search.modes)) continue
      boardedSec[chain] = departSec[index]!
    }

    const stop = toStop[index]!
    const sec = arriveSec[index]!
    if (stop === NO_STOP || sec >= alightedSec[stop]!) continue
    alightedSec[stop] = sec

    const walk = egressAt(search, stop)
    if (walk && sec + walk.seconds < reach.arriveSec) {
      reach.arriveSec = sec + walk.seconds
      reach.untilSec = Math.min(reach.untilSec, reach.arriveSec + beyondSec)
    }
    for (let change = firstChange[stop]!, last = firstChange[stop + 1]!; change < last; change++) {
      const next = changeStop[change]!
      readySec[next] = least(readySec[next]!, sec + changeSec[change]!)
    }
  }
}

/**
 * The connection scan (Dibbelt, Pajor, Strasser and Wagner, 2013), for a rider who may leave at
 * `startSec` or later. It ends at `untilSec`, or `beyondSec` after the earliest arrival.
 */
export const reachFrom = (
  search: Search,
  startSec: number,
  { untilSec = NEVER, beyondSec = 0 } = {},
) => {
  const { stopCount, chainMode } = search.schedule
  const never = (length: number) => new Int32Array(length).fill(NEVER)
  const reach: Reach = {
    arriveSec: NEVER,
    untilSec,
    boardedSec: never(chainMode.length),
    alightedSec: never(stopCount),
    readySec: never(stopCount),
  }
  for (const { stop, seconds } of search.access) reach.readySec[stop] = startSec + seconds

  for (const range of rangesBetween(search.schedule, startSec, untilSec)) {
    scan(search, range, reach, beyondSec)
    if (range.toSec >= reach.untilSec) break
  }
  // What leaves later may be within reach, for all that the scan knows.
  const { boardedSec } = reach
  for (let chain = 0; chain < chainMode.length; chain++)
    if (boardedSec[chain] === NEVER && chainMode[chain]! & search.modes)
      boardedSec[chain] = reach.untilSec + 1
  return reach
}
