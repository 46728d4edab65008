import type { Fix } from '../match/tracks'
import type { Lessons } from './lessons'
import { paceOf, type Start } from './runningTimes'

/**
 * How a run has gone lately. A point that is older than its stamp makes the vehicle seem to have
 * lost time, so a slip that has only just appeared may well go again.
 */
export type Trend = {
  fix: Fix
  /** The usual arrivals from that fix. */
  arrivals: readonly number[]
  /** How much later they are than at their best, and than on average over the last few minutes and over the run. */
  sinceBestSec: number
  latelySec: number
  overallSec: number
  /** The share of recent points that repeated the one before. */
  repeats: number
  /** Of its last movement, and for how long it had stood before that. */
  metersPerSec: number
  stoodBeforeSec: number
}

/** A slip that lasts is real, so the best is given up at this rate. */
const BEST_FADES = 0.15
const LATELY_SEC = 180
const OVERALL_SEC = 1200
const REPEATS_SEC = 840
const TYPICAL_REPEATS = 0.25
const LONG_STAND_SEC = 150

/** Seconds as an input near 1, on which an incident cannot weigh too much. */
export const squashed = (sec: number) => Math.asinh(sec / 60)

export const trendAfter = (
  before: Trend | null,
  fix: Fix,
  arrivals: readonly number[],
  nextCall: number,
): Trend => {
  if (before?.fix === fix) return before
  if (!before) {
    const calm = { sinceBestSec: 0, latelySec: 0, overallSec: 0, stoodBeforeSec: 0 }
    return { fix, arrivals, ...calm, repeats: TYPICAL_REPEATS, metersPerSec: fix.metersPerSec ?? 0 }
  }
  const elapsedSec = Math.max(1, fix.atSec - before.fix.atSec)
  const kept = (memorySec: number) => Math.exp(-elapsedSec / memorySec)
  const slipSec = arrivals[nextCall]! - before.arrivals[nextCall]!
  const meters = fix.meters - before.fix.meters
  const repeat = Number(meters === 0)
  return {
    fix,
    arrivals,
    sinceBestSec: Math.max(0, before.sinceBestSec + slipSec - BEST_FADES * elapsedSec),
    latelySec: (before.latelySec + slipSec) * kept(LATELY_SEC),
    overallSec: (before.overallSec + slipSec) * kept(OVERALL_SEC),
    stoodBeforeSec: repeat ? before.stoodBeforeSec : before.fix.atSec - before.fix.sinceSec,
    repeats: repeat + (before.repeats - repeat) * kept(REPEATS_SEC),
    metersPerSec: fix.metersPerSec ?? (repeat ? before.metersPerSec : meters / elapsedSec),
  }
}

/** What may tell how a followed run will differ from the usual. What each is worth is learnt. */
export const signsOf = (
  lessons: Lessons,
  trend: Trend,
  { call, fraction, stoodSec }: Start,
  atStop: boolean,
) => {
  const standing = Number(stoodSec > 0)
  const pace = paceOf(lessons)
  return [
    squashed(8 * pace.runSec),
    squashed(6 * pace.networkSec),
    squashed(trend.sinceBestSec),
    squashed(trend.sinceBestSec) * standing,
    Math.min(5, trend.sinceBestSec / 60),
    squashed(trend.latelySec),
    squashed(trend.overallSec),
    standing,
    squashed(stoodSec),
    squashed(Math.max(0, stoodSec - LONG_STAND_SEC)),
    squashed(trend.stoodBeforeSec),
    (trend.repeats - TYPICAL_REPEATS) * 6,
    Math.min(1.5, Math.abs(trend.metersPerSec) / 20 - 1),
    Number(atStop),
    fraction * 2 - 1,
    squashed(trend.arrivals[call + 1]! - trend.fix.atSec) - 1,
  ]
}
