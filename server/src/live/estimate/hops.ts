import type { RunTimes } from '../snapshot'
import type { Course } from './course'
import type { Habits } from './habits'

/** A run's times while they are being worked out: epoch seconds, one for each call. */
export type Draft = { arrivals: number[]; departures: number[] }

/** Any hop can be run in this share of its timetabled time, however fast that seems. */
const ALWAYS_POSSIBLE_SHARE = 0.75

export const scheduledHopSec = ({ arrivals, departures }: RunTimes, toCall: number) =>
  arrivals[toCall]! - departures[toCall - 1]!

/** The least time in which a vehicle can run the hop that ends at a call. */
export const shortestHopSec = ({ scheduled, stops, habits }: Course, toCall: number) =>
  Math.ceil(
    Math.min(
      (stops[toCall]! - stops[toCall - 1]!) / habits.topMetersPerSec,
      scheduledHopSec(scheduled, toCall) * ALWAYS_POSSIBLE_SHARE,
    ),
  )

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

/** Brings the calls before one forward, until they are left by `limitSec` and in time to reach it. */
export const pullEarlier = (
  course: Course,
  { arrivals, departures }: Draft,
  beforeCall: number,
  limitSec = Infinity,
) => {
  for (let call = beforeCall - 1; call >= 0; call--) {
    const latestSec = arrivals[call + 1]! - shortestHopSec(course, call + 1)
    departures[call] = Math.min(departures[call]!, limitSec, latestSec)
    arrivals[call] = Math.min(arrivals[call]!, departures[call]!)
  }
}

/** Makes a call's departure no earlier than `limitSec`, and each hop after it no shorter than `hopSec` says. */
export const pushLater = (
  { arrivals, departures }: Draft,
  fromCall: number,
  limitSec: number,
  hopSec: (toCall: number) => number,
) => {
  departures[fromCall] = Math.max(departures[fromCall]!, arrivals[fromCall]!, limitSec)
  for (let call = fromCall + 1; call < arrivals.length; call++) {
    arrivals[call] = Math.max(arrivals[call]!, departures[call - 1]! + hopSec(call))
    departures[call] = Math.max(departures[call]!, arrivals[call]!)
  }
}
