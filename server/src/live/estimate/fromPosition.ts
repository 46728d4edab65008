import { clamp } from '../../util/clamp'
import type { RunProgress } from '../snapshot'
import type { Course } from './course'
import { departureAfter } from './fromAgency'
import type { Habits } from './habits'
import { remainingSec, type Draft } from './hops'

/** How far a position's verdict can be out. Timetables pad some hops, so it is more on the early side. */
const DOUBT_SEC = 10
const MOST_PADDING_SHARE = 0.3
const LATEST_SHARE = 1.05
/** How far ahead of the timetable a vehicle runs before the driver waits, wherever it is. */
const MOST_AHEAD_SEC = 300
/** A predicted stay that is longer than this is a hold, which an earlier arrival does not shorten. */
const LONGEST_DWELL_SEC = 60

/**
 * When a moving vehicle reaches its next stop. The agency knows things that one position does
 * not, such as slow track, so a predicted time stands while the position bears it out. Otherwise
 * it moves to the nearest time that the position allows. A prediction made after the position may
 * know of time lost since.
 */
export const nextArrival = (
  { arrivals, departures }: Draft,
  { nextCall, fraction, atSec }: RunProgress,
  habits: Habits,
  predictedAtSec: number | undefined,
) => {
  const leftSec = remainingSec(arrivals[nextCall]! - departures[nextCall - 1]!, fraction, habits)
  if (predictedAtSec === undefined) return Math.round(atSec + leftSec)
  // Just out of a stop, the whole hop still lies ahead, padding and all.
  const soonestSec =
    atSec + Math.max(0, leftSec * (1 - MOST_PADDING_SHARE * Math.sqrt(fraction)) - DOUBT_SEC)
  const latestSec = Math.max(atSec, predictedAtSec) + leftSec * LATEST_SHARE + DOUBT_SEC
  return Math.round(clamp(arrivals[nextCall]!, soonestSec, latestSec))
}

/** When a vehicle leaves a call that it reaches at another time than the draft had. */
export const departureOnArriving = (
  { scheduled, waitsAt }: Course,
  draft: Draft,
  call: number,
  arrivalSec: number,
) => {
  if (call === draft.arrivals.length - 1) return arrivalSec
  const draftSec = draft.departures[call]!
  const isHeldByAgency =
    draftSec > departureAfter(scheduled, call, draft.arrivals[call]!) + LONGEST_DWELL_SEC
  const notBeforeSec = isHeldByAgency
    ? draftSec
    : Math.min(draftSec, scheduled.departures[call]! - (waitsAt(call) ? 0 : MOST_AHEAD_SEC))
  return Math.max(notBeforeSec, departureAfter(scheduled, call, arrivalSec))
}

/** Moves one arrival, and the departure that follows from it. */
export const arriveAt = (course: Course, draft: Draft, call: number, arrivalSec: number) => {
  if (arrivalSec === draft.arrivals[call]) return
  draft.departures[call] = departureOnArriving(course, draft, call, arrivalSec)
  draft.arrivals[call] = arrivalSec
}

/** Sets one departure, and carries the change down the line at the running times the draft had. */
export const runOnFrom = (course: Course, draft: Draft, fromCall: number, departureSec: number) => {
  const { arrivals, departures } = draft
  let shiftSec = departureSec - departures[fromCall]!
  departures[fromCall] = departureSec
  for (let call = fromCall + 1; call < arrivals.length && shiftSec !== 0; call++) {
    const draftSec = departures[call]!
    arriveAt(course, draft, call, arrivals[call]! + shiftSec)
    shiftSec = departures[call]! - draftSec
  }
}
