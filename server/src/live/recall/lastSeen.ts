import { statusOf } from '@halfpast/contract/status'

import { nextCall } from '../runTimes'
import type { RunTimes } from '../snapshot'

/**
 * A run's times once some of its calls have no live data. Those go back to the timetable, except
 * that the run stays as late as it was last seen, so that no board drops it before it can have come.
 */
export const timesWithBlindCalls = (times: RunTimes, isBlind: (call: number) => boolean) => {
  const { scheduledArrivals, scheduledDepartures } = times
  const [arrivals, departures] = [[...times.arrivals], [...times.departures]]
  let lateSec = 0
  for (const call of arrivals.keys()) {
    if (!isBlind(call)) {
      lateSec = 0
      continue
    }
    const delaySec = departures[call]! - scheduledDepartures[call]!
    if (statusOf(delaySec) === 'late') lateSec = Math.max(lateSec, delaySec)
    arrivals[call] = Math.max(scheduledArrivals[call]! + lateSec, departures[call - 1] ?? 0)
    departures[call] = Math.max(scheduledDepartures[call]! + lateSec, arrivals[call])
  }
  for (let call = arrivals.length - 2; call >= 0; call--) {
    departures[call] = Math.min(departures[call]!, arrivals[call + 1]!)
    arrivals[call] = Math.min(arrivals[call]!, departures[call]!)
  }
  return { arrivals, departures }
}

/** A run whose live data ended before the run did. */
export const lostFromSight = (times: RunTimes, lastSeenSec: number): RunTimes => {
  const next = nextCall(times, lastSeenSec)
  return {
    ...times,
    ...timesWithBlindCalls(times, (call) => call >= next),
    estimate: null,
    waitingForIncoming: false,
  }
}
