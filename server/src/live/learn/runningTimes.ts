import { locateAlong } from '../../timetable/shapes'
import { clamp } from '../../util/clamp'
import { remainingSec, scheduledHopSec } from '../estimate/hops'
import {
  HOP,
  HOP_SHARES,
  LATENESS_SEC,
  MODE,
  PATTERN,
  PERIODS_A_DAY,
  SPOT,
  STARTS_A_DAY,
} from './layout'
import { spotCount, spotRow, type Lessons, type Stage } from './lessons'
import { average, fit, meanAt, sumOf, visitBetween, weightAt, type Terms } from './weights'

/** Where a forecast sets out from. */
export type Start = {
  stage: Stage
  /** The hop, by the call at which it starts, and the share of it that has been run. */
  call: number
  fraction: number
  /** When the vehicle was there, or will leave. */
  sec: number
  /** For how long its position had not changed. */
  stoodSec: number
}

/** An arrival as the timetable would have it, and the terms that correct it. */
type Guess = [plainSec: number, terms: Terms]

/** How far a group is expected to differ from the broader ones, as a share of one hop's variance. */
const FREEDOM = { mode: 0.1, hop: 0.3, spot: 0.15, detail: 0.02, run: 0.003 }
/** Inputs in seconds are divided by this, to be near 1. */
const TYPICAL_HOP_SEC = 200
const TYPICAL_RETIMING_SEC = 30
const LONGEST_STOOD_SEC = 120
export const USUAL_UNREST_SEC = 30
const MOST_UNREST_SEC = 180
/** An error on a hop is ordinary up to this, or to this share of a long hop's time. */
const LEAST_ERROR_SEC = 40
const ERROR_SHARE = 0.2
const REMEMBERED_HOPS = 200
const LATEST_HOPS = 50
/** The mean loss on a hop at which the network counts as disrupted. */
const DISRUPTED_SEC = 22
const DISRUPTED_ONE_IN = 8

/**
 * A timetable that gives a hop more time does not slow the vehicle. So what is learnt is measured
 * from the time that the hop has usually been given, and how far a retiming tells is learnt too.
 */
const timingOf = ({ scheduled, ofHop }: Lessons, call: number) => {
  const dueSec = scheduledHopSec(scheduled, call + 1)
  const usualSec = meanAt(ofHop[call]!, HOP.usualSec, dueSec, 1)
  return {
    dueSec,
    usualSec,
    length: Math.min(3, usualSec / TYPICAL_HOP_SEC),
    retimed: clamp((dueSec - usualSec) / TYPICAL_RETIMING_SEC, -10, 10),
  }
}

/** When a vehicle that is ready to leave a call can be expected to. */
export const setsOutSec = ({ scheduled, habits }: Lessons, call: number, readySec: number) => {
  const dueSec = scheduled.departures[call]!
  const isHeld = habits.waitsForTime || dueSec > scheduled.arrivals[call]!
  return isHeld ? Math.max(readySec, dueSec) : readySec
}

/** From arriving at a call to arriving at the next. */
const wholeHop = (lessons: Lessons, call: number, arrivedSec: number): Guess => {
  const { scheduled, ofMode, ofPattern, ofHop, partOfWeek } = lessons
  const hop = ofHop[call]!
  const { usualSec, length, retimed } = timingOf(lessons, call)
  const lateness = locateAlong(LATENESS_SEC, arrivedSec - scheduled.departures[call]!)
  const period = partOfWeek(call, PERIODS_A_DAY)
  return [
    setsOutSec(lessons, call, arrivedSec) + usualSec,
    (visit) => {
      visit(ofMode, MODE.length, FREEDOM.mode, length)
      visit(ofMode, MODE.retimed, FREEDOM.mode, retimed)
      visit(ofMode, MODE.period + period, FREEDOM.run, length)
      visitBetween(visit, lateness, ofMode, MODE.lateness, FREEDOM.mode)
      visit(ofPattern, PATTERN.pace, FREEDOM.run, length)
      visit(ofPattern, PATTERN.start + partOfWeek(0, STARTS_A_DAY), FREEDOM.run, length)
      visit(hop, HOP.whole, FREEDOM.hop, 1)
      visit(hop, HOP.retimed, FREEDOM.detail, retimed)
      visit(hop, HOP.period + period, FREEDOM.detail, 1)
      visitBetween(visit, lateness, hop, HOP.lateness, FREEDOM.detail)
    },
  ]
}

/** From a place on a hop to arriving at its end. */
const restOfHop = (lessons: Lessons, { call, fraction, sec, stoodSec }: Start): Guess => {
  const { scheduled, habits, ofMode, ofHop } = lessons
  const hop = ofHop[call]!
  const { dueSec, usualSec, length, retimed } = timingOf(lessons, call)
  const lateSec = sec + remainingSec(dueSec, fraction, habits) - scheduled.arrivals[call + 1]!
  const along = fraction * (spotCount(hop) - 1)
  const segment = Math.min(Math.floor(along), spotCount(hop) - 2)
  const spot = { segment, fraction: along - segment }
  const left = 1 - fraction
  const standing = Math.sqrt(Math.min(stoodSec, LONGEST_STOOD_SEC) / 60)
  return [
    sec + remainingSec(usualSec, fraction, habits),
    (visit) => {
      visit(ofMode, MODE.restLength, FREEDOM.mode, left * length)
      visit(ofMode, MODE.restRetimed, FREEDOM.mode, left * retimed)
      visit(ofMode, MODE.restStanding, FREEDOM.mode, standing)
      const lateness = locateAlong(LATENESS_SEC, lateSec)
      visitBetween(visit, lateness, ofMode, MODE.restLateness, FREEDOM.mode, left)
      visitBetween(visit, locateAlong(HOP_SHARES, fraction), ofMode, MODE.restShare, FREEDOM.mode)
      visit(hop, HOP.rest, FREEDOM.hop, left)
      visitBetween(visit, spot, hop, spotRow(hop, SPOT.rest), FREEDOM.spot)
      visitBetween(visit, spot, hop, spotRow(hop, SPOT.restStanding), FREEDOM.detail, standing)
    },
  ]
}

const secOf = ([plainSec, terms]: Guess) => plainSec + sumOf(terms)

/** When vehicles have usually reached each call after a start, by call. */
export const usualArrivals = (lessons: Lessons, start: Start) => {
  const arrivals = Array<number>(lessons.ofHop.length + 1).fill(start.sec)
  arrivals[start.call + 1] = Math.max(start.sec, secOf(restOfHop(lessons, start)))
  for (let call = start.call + 1; call < lessons.ofHop.length; call++)
    arrivals[call + 1] = Math.max(arrivals[call]!, secOf(wholeHop(lessons, call, arrivals[call]!)))
  return arrivals
}

/** How far a hop's time is usually from what was expected. */
export const unrestSec = ({ ofHop }: Lessons, call: number) =>
  meanAt(ofHop[call]!, HOP.unrestSec, USUAL_UNREST_SEC, 10)

/** What the run's kind usually loses on a hop, and what the whole network has lost on each just now. */
export const paceOf = ({ ofMode, ofPattern, partOfWeek }: Lessons) => ({
  runSec: weightAt(ofPattern, PATTERN.start + partOfWeek(0, STARTS_A_DAY)),
  networkSec: meanAt(ofMode, MODE.lostLatelySec, 0, 10),
})

const usualErrorSec = (lessons: Lessons, call: number) =>
  Math.max(
    LEAST_ERROR_SEC,
    unrestSec(lessons, call),
    ERROR_SHARE * timingOf(lessons, call).usualSec,
  )

export const learnRestOfHop = (lessons: Lessons, start: Start, endSec: number) => {
  const guess = restOfHop(lessons, start)
  fit(guess[1], endSec - secOf(guess), usualErrorSec(lessons, start.call))
}

/**
 * Whether a run should teach what is usual. While the whole network is losing time only a few do:
 * too few for one bad day to leave a mark, and enough to follow a change that lasts.
 */
export const isExample = (lessons: Lessons) =>
  paceOf(lessons).networkSec < DISRUPTED_SEC || lessons.scheduled.trip % DISRUPTED_ONE_IN === 0

export const learnWholeHop = (lessons: Lessons, call: number, fromSec: number, endSec: number) => {
  const hop = lessons.ofHop[call]!
  const guess = wholeHop(lessons, call, fromSec)
  const errorSec = endSec - secOf(guess)
  const lostSec = clamp(errorSec, -MOST_UNREST_SEC, MOST_UNREST_SEC)
  average(lessons.ofMode, MODE.lostLatelySec, lostSec, LATEST_HOPS)
  if (!isExample(lessons)) return
  fit(guess[1], errorSec, usualErrorSec(lessons, call))
  average(hop, HOP.unrestSec, Math.abs(lostSec), REMEMBERED_HOPS)
  average(hop, HOP.usualSec, scheduledHopSec(lessons.scheduled, call + 1), Infinity)
}
