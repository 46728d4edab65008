import { departureAfter, type Draft } from './fromPrediction'
import type { Habits } from './habits'
import type { RunProgress, RunTimes } from './snapshot'

/** What is left of a hop that takes `hopSec`, for a vehicle that speeds up, cruises and brakes. */
export const remainingSec = (hopSec: number, fraction: number, habits: Habits) => {
  const rampSec = Math.min(habits.rampSec, hopSec / 2)
  // Distance is measured in seconds at cruising speed.
  const length = hopSec - rampSec
  const [done, left] = [fraction * length, (1 - fraction) * length]
  if (left < rampSec / 2) return Math.sqrt(2 * left * rampSec)
  if (done < rampSec / 2) return hopSec - Math.sqrt(2 * done * rampSec)
  return left + rampSec / 2
}

/**
 * When a moving vehicle reaches its next stop. The agency knows things that a position does not,
 * such as slow track, so its time stands as long as the position bears it out. Otherwise it moves
 * to the nearest time that the position allows. A prediction made after the position may know of
 * time lost since.
 */
export const nextArrival = (
  draft: Draft,
  { nextCall, fraction, atSec }: RunProgress,
  habits: Habits,
  predictedAtSec: number | null,
) => {
  const predictedSec = draft.arrivals[nextCall]!
  const leftSec = remainingSec(predictedSec - draft.departures[nextCall - 1]!, fraction, habits)
  if (predictedAtSec === null) return Math.round(atSec + leftSec)
  const soonestSec = atSec + Math.max(0, leftSec * 0.9 - 15)
  const latestSec = Math.max(atSec, predictedAtSec) + leftSec + 15
  return Math.round(Math.min(latestSec, Math.max(soonestSec, predictedSec)))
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
