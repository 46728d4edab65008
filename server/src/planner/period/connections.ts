import { HOUR_SEC } from '@halfpast/contract/time'

import { mirrorSec, mirrorSpan } from '../search/mirror'
import type { Span } from '../search/rules'
import { type Connections, indexesBelow } from '../search/schedule'
import { arrivalAt, type Chain, departureAt, lastCallOf } from './chains'

/** The real times that an hour of a schedule covers. */
export const spanOfHour = (hour: number, mirrored: boolean): Span => {
  const span = { departSec: hour * HOUR_SEC, arriveSec: (hour + 1) * HOUR_SEC - 1 }
  return mirrored ? mirrorSpan(span) : span
}

export const overlap = (a: Span, b: Span) =>
  a.departSec <= b.arriveSec && b.departSec <= a.arriveSec

type Visit = (
  departSec: number,
  arriveSec: number,
  fromStop: number,
  toStop: number,
  chain: number,
  position: number,
) => void

/** Visits the connections of an hour chain by chain, each chain's in the order that they really run. */
const forEachConnection = (chains: Chain[], hour: number, mirrored: boolean, visit: Visit) => {
  const span = spanOfHour(hour, mirrored)
  chains.forEach((chain, index) => {
    if (!overlap(chain, span)) return
    let position = 0
    for (const run of chain.runs) {
      const last = lastCallOf(run)
      if (arrivalAt(run, last) < span.departSec) {
        position += last
        continue
      }
      for (let call = 0; call < last; call++, position++) {
        const leaveSec = departureAt(run, call)
        const reachSec = arrivalAt(run, call + 1)
        const sec = mirrored ? reachSec : leaveSec
        if (sec > span.arriveSec) return
        if (sec < span.departSec) continue
        const from = run.boardStops[call]!
        const to = run.alightStops[call + 1]!
        if (mirrored) visit(mirrorSec(reachSec), mirrorSec(leaveSec), to, from, index, position)
        else visit(leaveSec, reachSec, from, to, index, position)
      }
    }
  })
}

/** A counting sort. Connections of one chain that leave in the same second stay in the order ridden. */
export const packHour = (
  chains: Chain[],
  stopCount: number,
  hour: number,
  mirrored: boolean,
): Connections => {
  const startSec = hour * HOUR_SEC
  const firstAt = new Int32Array(HOUR_SEC + 1)
  forEachConnection(chains, hour, mirrored, (departSec) => firstAt[departSec - startSec + 1]!++)
  for (let second = 0; second < HOUR_SEC; second++) firstAt[second + 1]! += firstAt[second]!

  const count = firstAt[HOUR_SEC]!
  const IndexArray = indexesBelow(Math.max(stopCount, chains.length))
  const packed: Connections = {
    firstAt,
    departSec: new Int32Array(count),
    arriveSec: new Int32Array(count),
    fromStop: new IndexArray(count),
    toStop: new IndexArray(count),
    chain: new IndexArray(count),
    position: new Uint16Array(count),
  }
  // In the mirror, each second's places are filled from its last.
  const free = firstAt.slice(mirrored ? 1 : 0)
  forEachConnection(chains, hour, mirrored, (departSec, arriveSec, from, to, chain, position) => {
    const index = mirrored ? --free[departSec - startSec]! : free[departSec - startSec]!++
    packed.departSec[index] = departSec
    packed.arriveSec[index] = arriveSec
    packed.fromStop[index] = from
    packed.toStop[index] = to
    packed.chain[index] = chain
    packed.position[index] = position
  })
  return packed
}
