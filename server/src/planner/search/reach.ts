import { ARRIVES, CONNECTION_LENGTH, FROM, LEAVES, OF_CHAIN, TO } from './hour'
import { least } from './links'
import { perNetwork } from './perNetwork'
import { NEVER, NO_STOP } from './rules'
import { type Range, rangesBetween, type Search, stopCountOf } from './schedule'

/** How early a rider can be anywhere, with any number of changes. What is out of reach has `NEVER`. */
export type Reach = {
  /** At the destination. */
  arriveSec: number
  /** Everything that leaves by this time was looked at. What leaves later may be within reach. */
  untilSec: number
  /** For each chain, when the rider can first be on it. */
  boardedSec: Int32Array
  /** For each stop, when the rider can first get off there. Only one who got off may walk on. */
  alightedSec: Int32Array
}

const forwardScanOf = perNetwork((changes, chainCount) => {
  const { first: firstChange, toStop: changeStop, seconds: changeSec } = changes
  const boardedSec = new Int32Array(chainCount)
  const alightedSec = new Int32Array(stopCountOf(changes))
  /** For each stop, when the rider can first get on there, after any walk and margin. */
  const readySec = new Int32Array(stopCountOf(changes))

  const scan = ({ rows, startSec, first, end }: Range, chainMode: Uint8Array, modes: number) => {
    for (let row = first; row < end; row += CONNECTION_LENGTH) {
      const chain = rows[row + OF_CHAIN]!
      if (boardedSec[chain] === NEVER) {
        const from = rows[row + FROM]!
        const departSec = startSec + rows[row + LEAVES]!
        if (from === NO_STOP || readySec[from]! > departSec) continue
        if (!(chainMode[chain]! & modes)) continue
        boardedSec[chain] = departSec
      }

      const to = rows[row + TO]!
      const sec = startSec + rows[row + ARRIVES]!
      if (to === NO_STOP || sec >= alightedSec[to]!) continue
      alightedSec[to] = sec
      for (let change = firstChange[to]!, last = firstChange[to + 1]!; change < last; change++) {
        const next = changeStop[change]!
        readySec[next] = least(readySec[next]!, sec + changeSec[change]!)
      }
    }
  }
  return { boardedSec, alightedSec, readySec, scan }
})

/** The scan is for a rider who may leave from `fromSec` on. It ends at `untilSec`, or `beyondSec` after the earliest arrival. */
type Limits = { fromSec: number; untilSec: number; beyondSec: number }

/**
 * The connection scan (Dibbelt, Pajor, Strasser and Wagner, 2013). It lends the reach to `read`,
 * whose arrays are not valid after that returns.
 */
export const withReach = <Result>(
  { schedule, access, egress, modes }: Search,
  { fromSec, untilSec, beyondSec }: Limits,
  read: (reach: Reach) => Result,
) => {
  const { boardedSec, alightedSec, readySec, scan } = forwardScanOf(schedule)
  boardedSec.fill(NEVER, 0, schedule.chainMode.length)
  alightedSec.fill(NEVER)
  readySec.fill(NEVER)
  for (const { stop, seconds } of access) readySec[stop] = fromSec + seconds

  const reach: Reach = {
    arriveSec: NEVER,
    untilSec: Math.min(untilSec, NEVER) | 0,
    boardedSec,
    alightedSec,
  }
  for (const range of rangesBetween(schedule, fromSec, untilSec)) {
    scan(range, schedule.chainMode, modes)
    for (const { stop, seconds } of egress)
      reach.arriveSec = Math.min(reach.arriveSec, alightedSec[stop]! + seconds)
    reach.untilSec = Math.min(reach.untilSec, reach.arriveSec + beyondSec)
    if (range.toSec >= reach.untilSec) break
  }
  return read(reach)
}

/** The earliest arrival at the destination and at each stop, by what leaves between two times. */
export const reachFrom = (search: Search, fromSec: number, { untilSec }: { untilSec: number }) =>
  withReach(search, { fromSec, untilSec, beyondSec: 0 }, ({ arriveSec, alightedSec }) => ({
    arriveSec,
    alightedSec: alightedSec.slice(),
  }))
