import { arrivalDelay, hasPassed, stopsAt } from '../runTimes'
import type { RunTimes } from '../snapshot'

/** Two messages of updates. A stop that the feed drops when the run was this near has been reached. */
const ABOUT_DUE_SEC = 120

const wasAboutDue = (times: RunTimes, call: number) =>
  arrivalDelay(times, call) !== null &&
  times.arrivals[call]! <= times.estimate!.updatedSec + ABOUT_DUE_SEC

/** The last call that a run makes, which is not its trip's last if it is cut short. */
const lastStop = (times: RunTimes) =>
  times.arrivals.findLastIndex((_, call) => stopsAt(times, call))

export const wasSeenToEnd = (times: RunTimes) => Boolean(times.arrived[lastStop(times)])

/**
 * A run as it ended, or null without evidence that it did. `leftFeedSec` is when working feeds
 * stopped listing it, if they did.
 */
export const asEnded = (times: RunTimes, leftFeedSec: number | null): RunTimes | null => {
  const last = lastStop(times)
  let endSec = times.arrived[last]
  if (!endSec && last > 0 && wasAboutDue(times, last)) {
    const expectedSec = times.arrivals[last]!
    if (expectedSec < times.estimate!.updatedSec) endSec = expectedSec
    else if (leftFeedSec !== null) endSec = Math.min(expectedSec, leftFeedSec)
  }
  if (!endSec || endSec < times.scheduledDepartures[0]!) return null
  const upToEnd = (sec: number, call: number) =>
    call === last ? endSec : (call < last ? Math.min : Math.max)(sec, endSec)
  return {
    ...times,
    arrivals: times.arrivals.map(upToEnd),
    departures: times.departures.map(upToEnd),
    arrived: times.arrivals.map((_, call) =>
      call === last ? endSec : (times.arrived[call] ?? null),
    ),
  }
}

/**
 * A live run's arrivals, with those known from `old`, the same run a moment or a gap ago. Without
 * positions, the evidence is that the agency dropped a stop when the run was about due there.
 */
export const arrivalsSoFar = (live: RunTimes, old: RunTimes) => {
  const { source, updatedSec } = live.estimate!
  const reachedSec = (call: number) =>
    source === 'prediction' &&
    call > 0 &&
    wasAboutDue(old, call) &&
    !hasPassed(old, call, old.estimate!.updatedSec)
      ? Math.min(old.arrivals[call]!, updatedSec)
      : null
  const arrived = [...live.arrived]
  for (let call = 0; call < live.arrivals.length && hasPassed(live, call, updatedSec); call++)
    arrived[call] ??= old.arrived[call] ?? reachedSec(call)
  return arrived
}
