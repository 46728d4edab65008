import type { StopReport } from '../decode/updates'

type MatchedCall = { call: number; report: StopReport }

const matchFrom = (stopIds: readonly string[], reports: readonly StopReport[], start: number) => {
  const matches: MatchedCall[] = []
  let from = start
  for (const report of reports) {
    const call = stopIds.indexOf(report.stopId, from)
    if (call < 0) continue
    matches.push({ call, report })
    from = call + 1
  }
  return matches
}

/**
 * Pairs an update's stops with a trip's calls by stop id, in order, since the feed's sequence
 * numbers cannot be trusted. On a loop the first stop may mean either visit: the one that
 * matches more of the update wins, and then the one nearer in time.
 */
export const matchCalls = (
  stopIds: readonly string[],
  scheduledArrivals: readonly number[],
  reports: readonly StopReport[],
) => {
  const first = reports.find(({ stopId }) => stopIds.includes(stopId))
  if (!first) return []
  const misfitSec = (matches: MatchedCall[]) => {
    for (const { call, report } of matches) {
      const event = report.arrival ?? report.departure
      if (event && 'sec' in event) return Math.abs(event.sec - scheduledArrivals[call]!)
    }
    return 0
  }
  let best: MatchedCall[] = []
  let start = stopIds.indexOf(first.stopId)
  while (start >= 0) {
    const matches = matchFrom(stopIds, reports, start)
    const advantage = matches.length - best.length || misfitSec(best) - misfitSec(matches)
    if (advantage > 0) best = matches
    start = stopIds.indexOf(first.stopId, start + 1)
  }
  return best
}
