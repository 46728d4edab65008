import { HOUR_SEC } from '@halfpast/contract/time'

import {
  ARRIVES,
  AT_POSITION,
  CONNECTION_LENGTH,
  FROM,
  type Hour,
  indexesBelow,
  LEAVES,
  OF_CHAIN,
  TO,
} from '../search/hour'
import { mirrorSec, mirrorSpan } from '../search/mirror'
import type { Span } from '../search/rules'
import { arrivalAt, type Chain, type ChainRun, departureAt, lastCallOf } from './chains'

/** The real times that an hour of a schedule covers. */
export const spanOfHour = (hour: number, mirrored: boolean): Span => {
  const span = { departSec: hour * HOUR_SEC, arriveSec: (hour + 1) * HOUR_SEC - 1 }
  return mirrored ? mirrorSpan(span) : span
}

export const overlap = (a: Span, b: Span) =>
  a.departSec <= b.arriveSec && b.departSec <= a.arriveSec

/** The connections of a run that leave its calls `first` up to `end`. `position` is that of the run in its chain. */
type Part = { run: ChainRun; chain: number; position: number; first: number; end: number }

/** The real time by which a connection is sorted. In the mirror, it leaves when it really arrives. */
const realSecOf = (run: ChainRun, call: number, mirrored: boolean) =>
  mirrored ? arrivalAt(run, call + 1) : departureAt(run, call)

const leaveSecOf = (run: ChainRun, call: number, mirrored: boolean) =>
  mirrored ? mirrorSec(arrivalAt(run, call + 1)) : departureAt(run, call)

const partsIn = (chains: Chain[], span: Span, mirrored: boolean) => {
  const firstCallAt = (sec: number, run: ChainRun, fromCall: number) => {
    let call = fromCall
    while (call < lastCallOf(run) && realSecOf(run, call, mirrored) < sec) call++
    return call
  }
  const parts: Part[] = []
  chains.forEach((each, chain) => {
    if (!overlap(each, span)) return
    let position = 0
    for (const run of each.runs) {
      const first = firstCallAt(span.departSec, run, 0)
      const end = firstCallAt(span.arriveSec + 1, run, first)
      if (first < end) parts.push({ run, chain, position, first, end })
      position += lastCallOf(run)
    }
  })
  return parts
}

/** An hour with room for its parts, in the smallest numbers that hold them. */
const emptyHour = (parts: Part[], stopCount: number, startSec: number, mirrored: boolean): Hour => {
  const lengths = new Int32Array(HOUR_SEC + 1)
  let largest = stopCount
  parts.forEach(({ run, chain, position, first, end }) => {
    const lastSecond = HOUR_SEC + arrivalAt(run, end) - departureAt(run, first)
    largest = Math.max(largest, chain, position + end, lastSecond)
    for (let call = first; call < end; call++)
      lengths[leaveSecOf(run, call, mirrored) - startSec + 1]! += CONNECTION_LENGTH
  })
  let total = 0
  const firstAt = lengths.map((length) => (total += length))
  // V8 does not count shared memory, and would let hundreds of old hours pile up between collections.
  const Rows = indexesBelow(largest + 1)
  return { stopCount, startSec, firstAt, rows: new Rows(total) }
}

/** A counting sort. Connections of one chain that leave in the same second stay in the order ridden. */
export const packHour = (chains: Chain[], stopCount: number, hour: number, mirrored: boolean) => {
  const parts = partsIn(chains, spanOfHour(hour, mirrored), mirrored)
  const packed = emptyHour(parts, stopCount, (hour * HOUR_SEC) | 0, mirrored)
  const { rows, startSec, firstAt } = packed
  // In the mirror, each second's places are filled from its last.
  const free = firstAt.slice(mirrored ? 1 : 0)
  parts.forEach(({ run, chain, position, first, end }) => {
    for (let call = first; call < end; call++) {
      const second = leaveSecOf(run, call, mirrored) - startSec
      const row = free[second]! - (mirrored ? CONNECTION_LENGTH : 0)
      free[second] = mirrored ? row : row + CONNECTION_LENGTH
      rows[row + LEAVES] = second
      rows[row + ARRIVES] = second + arrivalAt(run, call + 1) - departureAt(run, call)
      rows[row + (mirrored ? TO : FROM)] = run.boardStops[call]!
      rows[row + (mirrored ? FROM : TO)] = run.alightStops[call + 1]!
      rows[row + OF_CHAIN] = chain
      rows[row + AT_POSITION] = position + call
    }
  })
  return packed
}
