import { locateAlong } from '../../timetable/shapes'
import { AHEAD_SEC } from './layout'
import type { Lessons } from './lessons'
import { unrestSec, USUAL_UNREST_SEC, type Start } from './runningTimes'
import { squashed } from './signs'
import { visitBetween, type Between, type Visit } from './weights'

/** What a forecast knows of its run. `signs` is empty unless the run is followed. */
export type Situation = {
  lessons: Lessons
  start: Start
  /** The stamp of the evidence. */
  atSec: number
  signs: readonly number[]
}

/** What a forecast knows of one call ahead. */
export type Outlook = {
  situation: Situation
  call: number
  /** When vehicles have usually got there. */
  usualSec: number
  ahead: Between
  /** The size of a typical error that far ahead. */
  scaleSec: number
  traits: readonly number[]
}

const FREEDOM = 0.04
const LEAST_UNREST_SEC = 5

/** Errors add up as a random walk does. */
const scaleAt = (aheadSec: number) => 15 + 1.8 * Math.sqrt(aheadSec)

/** One for each call after the start, given the `usual` arrivals. */
export const outlooksOf = (situation: Situation, usual: readonly number[]) => {
  const { lessons, start, atSec } = situation
  const outlooks: Outlook[] = []
  let variance = 0
  for (let call = start.call + 1; call < usual.length; call++) {
    const usualSec = usual[call]!
    const aheadSec = Math.max(0, usualSec - atSec)
    const scaleSec = scaleAt(aheadSec)
    const hopVariance = LEAST_UNREST_SEC ** 2 + unrestSec(lessons, call - 1) ** 2
    variance += hopVariance
    const traits = [
      1,
      squashed(usualSec - lessons.scheduled.arrivals[call]!) - 1,
      Math.log(variance / scaleSec ** 2),
      Math.log(hopVariance / USUAL_UNREST_SEC ** 2),
      Number(call === start.call + 1),
      Number(call === usual.length - 1),
    ]
    const ahead = locateAlong(AHEAD_SEC, aheadSec)
    outlooks.push({ situation, call, usualSec, ahead, scaleSec, traits })
  }
  return outlooks
}

/** The terms for an outlook's signs and traits, from one of the blocks in `STAGE`. */
export const visitOutlook = (
  visit: Visit,
  { situation: { lessons, start, signs }, ahead, traits }: Outlook,
  block: { signs: number; traits: number },
) => {
  const { weights } = lessons.ofStage[start.stage]
  visitBetween(visit, ahead, weights, block.signs, FREEDOM, 1, signs)
  visitBetween(visit, ahead, weights, block.traits, FREEDOM, 1, traits)
}
