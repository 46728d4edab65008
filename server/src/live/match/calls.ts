import { DAY_SEC } from '@halfpast/contract/time'

import { stopsOfPattern } from '../../timetable/patterns'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip, sequenceAt } from '../../timetable/trips'
import type { StopReport } from '../decode/updates'
import type { RunTimes } from '../snapshot'

export type MatchedCall = { call: number; report: StopReport }

/** The last match of a chain, with the worth of the whole chain. */
type Chain = MatchedCall & { worth: number; before: Chain | null }

/** Each counts for more than any number of the next, and the last for more than nearness in time. */
const WORTH = { match: 1e12, sameStop: 1e10, sameSequence: 1e8 }

const misfitSec = ({ arrival, departure }: StopReport, dueSec: number) => {
  const event = arrival ?? departure
  return event && 'sec' in event ? Math.min(DAY_SEC, Math.abs(event.sec - dueSec)) : 0
}

const bestBefore = (chains: readonly Chain[], call: number) => {
  let best: Chain | null = null
  for (const chain of chains)
    if (chain.call < call && chain.worth > (best?.worth ?? 0)) best = chain
  return best
}

/**
 * Pairs an update's stops with a run's calls, in order. A stop id stands for any stop of its
 * station. The sequence decides only where there is no id, since Adelaide's are often wrong. Of the
 * pairings that a loop allows, the fullest wins, then the most exact, then the nearest in time.
 */
export const matchCalls = (
  timetable: Timetable,
  { trip, arrivals }: RunTimes,
  reports: readonly StopReport[],
) => {
  const stops = stopsOfPattern(timetable, patternOfTrip(timetable, trip))
  const stations = stops.map((stop) => timetable.stops[stop]!.station)
  const chains: Chain[] = []
  for (const report of reports) {
    const stop = timetable.stopIndexById.get(report.stopId)
    const station = stop === undefined ? null : timetable.stops[stop]!.station
    const longer: Chain[] = []
    for (let call = 0; call < stops.length; call++) {
      const isSameSequence = sequenceAt(timetable, trip, call) === report.sequence
      if (report.stopId === '' ? !isSameSequence : stations[call] !== station) continue
      const before = bestBefore(chains, call)
      const worth =
        (before?.worth ?? 0) +
        WORTH.match +
        (stops[call] === stop ? WORTH.sameStop : 0) +
        (isSameSequence ? WORTH.sameSequence : 0) -
        misfitSec(report, arrivals[call]!)
      longer.push({ call, report, worth, before })
    }
    chains.push(...longer)
  }
  const matches: MatchedCall[] = []
  for (let chain = bestBefore(chains, Infinity); chain; chain = chain.before) matches.push(chain)
  return matches.toReversed()
}
