import { clampFraction } from '@halfpast/contract/geo'
import { GLIDE_SEC, type Whereabouts } from '@halfpast/contract/trains'

import { nextCall, type RunTimes } from '../live/read'
import type { Course } from './railLines'

/** A train this close to a station it calls at has just left it, or is approaching it. */
const CLOSE_METERS = 800
const STANDING_METERS_PER_SEC = 0.5

const isStanding = ({ progress, vehicle }: RunTimes) =>
  progress?.held || (vehicle?.metersPerSec ?? Infinity) < STANDING_METERS_PER_SEC

/** How far along its course a train is, when it has done a share of the way to its next call. */
const metersAlong = ({ meters, stepOfCall }: Course, next: number, share: number) => {
  const from = meters[stepOfCall[Math.max(next - 1, 0)]!]!
  const to = meters[stepOfCall[next]!]!
  return { from, to, at: from + (to - from) * clampFraction(share) }
}

export const whereaboutsOf = (
  course: Course,
  times: RunTimes,
  nowSec: number,
): Whereabouts | null => {
  const near = (kind: Whereabouts['kind'], step: number) => ({ kind, station: course.names[step]! })
  const { progress } = times
  if (times.cancelled) return null
  if (times.waitingForIncoming) return near('awaiting_incoming', 0)
  if (!progress) return times.estimate && times.departures[0]! > nowSec ? near('starts', 0) : null

  const next = Math.min(progress.nextCall, course.stepOfCall.length - 1)
  if (progress.atStop || next === 0)
    return near(progress.held ? 'held_at' : 'at', course.stepOfCall[next]!)

  const { from, to, at } = metersAlong(course, next, progress.fraction)
  const gaps = course.meters.map((meters) => Math.abs(meters - at))
  const nearest = gaps.indexOf(Math.min(...gaps))
  if (isStanding(times)) return near('stopped_near', nearest)
  if (Math.min(at - from, to - at) > CLOSE_METERS) return near('near', nearest)
  return progress.fraction < 0.5
    ? near('just_left', course.stepOfCall[next - 1]!)
    : near('approaching', course.stepOfCall[next]!)
}

const stepsAlong = ({ meters }: Course, at: number) => {
  const step = Math.max(
    0,
    meters.findLastIndex((stepMeters) => stepMeters <= at),
  )
  const [from, to] = meters.slice(step, step + 2) as [number, number?]
  return to === undefined ? step : step + (at - from) / (to - from)
}

/** Drawing needs no more, and longer fractions would swell every reply. */
export const toHundredths = (value: number) => Math.round(value * 100) / 100

/**
 * Where to draw a train, in steps along its course: by its position if it has a fresh one,
 * otherwise by its times. It never glides past its next stop, and not at all while it stands.
 */
export const placeOnCourse = (course: Course, times: RunTimes, nowSec: number) => {
  const next = nextCall(times, nowSec)
  const progress = times.progress?.nextCall === next ? times.progress : null
  const { arrivals, departures, scheduledArrivals, scheduledDepartures } = times
  const previous = Math.max(next - 1, 0)
  const byTime =
    (nowSec - departures[previous]!) / Math.max(1, arrivals[next]! - departures[previous]!)
  const share = progress?.atStop ? 1 : (progress?.fraction ?? byTime)
  const pace =
    progress && isStanding(times)
      ? 0
      : 1 / Math.max(1, scheduledArrivals[next]! - scheduledDepartures[previous]!)
  const pointOf = (done: number) => stepsAlong(course, metersAlong(course, next, done).at)
  return { at: pointOf(share), soon: pointOf(share + pace * GLIDE_SEC) }
}
