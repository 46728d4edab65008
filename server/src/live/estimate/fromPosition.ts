import type { RunProgress, RunTimes } from '../snapshot'
import { departureAfter, type Draft } from './fromAgency'
import type { Habits } from './habits'

/** What is left of a hop that takes `hopSec`, for a vehicle that speeds up, cruises and brakes. */
const remainingSec = (hopSec: number, fraction: number, habits: Habits) => {
  const rampSec = Math.min(habits.rampSec, hopSec / 2)
  // Distance is measured in seconds at cruising speed.
  const length = hopSec - rampSec
  const [done, left] = [fraction * length, (1 - fraction) * length]
  if (left < rampSec / 2) return Math.sqrt(2 * left * rampSec)
  if (done < rampSec / 2) return hopSec - Math.sqrt(2 * done * rampSec)
  return left + rampSec / 2
}

/** How far a position's verdict can be out. Timetables pad some hops, so it is more on the early side. */
const DOUBT_SEC = 10
const MOST_PADDING_SHARE = 0.3
const LATEST_SHARE = 1.05

/**
 * When a moving vehicle reaches its next stop. The agency knows things that one position does
 * not, such as slow track, so the time already `believed` stands while the position bears it out.
 * Otherwise it moves to the nearest time that the position allows. A prediction made after the
 * position may know of time lost since.
 */
export const nextArrival = (
  { arrivals, departures }: Draft,
  { nextCall, fraction, atSec }: RunProgress,
  habits: Habits,
  believedSec: number | undefined,
  predictedAtSec = atSec,
) => {
  const leftSec = remainingSec(arrivals[nextCall]! - departures[nextCall - 1]!, fraction, habits)
  // Just out of a stop, the whole hop still lies ahead, padding and all.
  const soonestSec =
    atSec + Math.max(0, leftSec * (1 - MOST_PADDING_SHARE * Math.sqrt(fraction)) - DOUBT_SEC)
  const latestSec = Math.max(atSec, predictedAtSec) + leftSec * LATEST_SHARE + DOUBT_SEC
  return Math.round(Math.min(latestSec, Math.max(soonestSec, believedSec ?? atSec + leftSec)))
}

/** Sets one departure, and carries the change down the line at the running times the draft had. */
export const runOnFrom = (
  scheduled: RunTimes,
  { arrivals, departures }: Draft,
  fromCall: number,
  departureSec: number,
  habits: Habits,
) => {
  let shiftSec = departureSec - departures[fromCall]!
  departures[fromCall] = departureSec
  for (let call = fromCall + 1; call < arrivals.length && shiftSec !== 0; call++) {
    const arrivalSec = arrivals[call]! + shiftSec
    const leavesSec = departureOnArriving(
      scheduled,
      { arrivals, departures },
      call,
      arrivalSec,
      habits,
    )
    shiftSec = leavesSec - departures[call]!
    arrivals[call] = arrivalSec
    departures[call] = leavesSec
  }
}

/** When a vehicle leaves a call that it reaches at another time than the draft had. */
export const departureOnArriving = (
  scheduled: RunTimes,
  draft: Draft,
  call: number,
  arrivalSec: number,
  habits: Habits,
) => {
  if (call === draft.arrivals.length - 1) return arrivalSec
  const draftSec = draft.departures[call]!
  const isHeldByAgency = draftSec > departureAfter(scheduled, call, draft.arrivals[call]!)
  const notBeforeSec = isHeldByAgency
    ? draftSec
    : Math.min(draftSec, scheduled.departures[call]! - habits.mostAheadSec)
  return Math.max(notBeforeSec, departureAfter(scheduled, call, arrivalSec))
}
