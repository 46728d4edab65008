import { locateAlong } from '../../timetable/shapes'
import { horizonOf } from '../score/benchmark'
import { DISTANT_EARLY_SEC } from '../score/cost'
import { MARGIN_AHEAD_SEC, STAGE } from './layout'
import type { Outlook } from './outlook'
import { nudge, sumOf, visitBetween, type Terms } from './weights'

/** A rider who is at the stop this long before the time shown should catch the service. */
export const GRACE_SEC = 30
/** The share that may leave sooner than that. It is under the limit of 5%, since days differ. */
const MISSED = 0.035
const FREEDOM = 0.7
/** In typical errors. */
const WIDEST = 4

const termsOf =
  ({ situation: { lessons, start, atSec }, usualSec }: Outlook): Terms =>
  (visit) => {
    const ahead = locateAlong(MARGIN_AHEAD_SEC, usualSec - atSec)
    visitBetween(visit, ahead, lessons.ofStage[start.stage].weights, STAGE.margin, FREEDOM)
  }

/** Negative where estimates are early enough as they are. */
const neededSec = (outlook: Outlook) => outlook.scaleSec * sumOf(termsOf(outlook))

/**
 * How much sooner than its best estimate a call is shown. Nobody boards at the last, and nobody
 * gains by a time before that for which the vehicle `waits`. Doubt alone does not get a distant
 * vehicle called early.
 */
export const marginSec = (outlook: Outlook, bestSec: number, waits: boolean) => {
  const { lessons, atSec } = outlook.situation
  const { departures } = lessons.scheduled
  if (outlook.call === departures.length - 1) return 0
  const mostEarlySec = horizonOf(Math.max(0, bestSec - atSec)) ? Infinity : DISTANT_EARLY_SEC
  const roomSec = bestSec - departures[outlook.call]! + (waits ? 0 : mostEarlySec)
  return Math.round(Math.max(0, Math.min(neededSec(outlook), WIDEST * outlook.scaleSec, roomSec)))
}

/** `earlySec` is how long before the estimate, without its margin, the vehicle left. */
export const learnMargin = (outlook: Outlook, earlySec: number) =>
  nudge(termsOf(outlook), Number(earlySec - GRACE_SEC > neededSec(outlook)) - MISSED)
