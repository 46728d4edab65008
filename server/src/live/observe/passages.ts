import { clampFraction } from '@halfpast/contract/geo'

import type { Course } from '../estimate/course'
import { BESIDE_METERS, progressOf } from '../estimate/progress'
import type { Fix } from '../match/tracks'

/** A vehicle seen to reach a stop. */
export type Passage = {
  arrivedSec: number
  /** Whether the positions on either side fix that moment well enough to learn from. */
  isTimed: boolean
  /** Null until it is seen to leave, and if that moment is not known as well. */
  leftSec: number | null
}

/** One for each call reached so far, or null where the vehicle was not seen to reach it. */
export type Passages = readonly (Passage | null)[]

/** Two polls of a slow feed. */
const LONGEST_GAP_SEC = 130
/** Stamps are always a little out. A vehicle that seems faster than this had a stale point, or jumped. */
const CREDIBLE_METERS_PER_SEC = 60
/** How long a vehicle that has come beside its stop takes to halt. */
const HALT_SEC = 5
/** From closing its doors until it is no longer beside the stop. */
const PULL_OUT_SEC = 10
const LONGEST_BRAKING_SEC = 45

/** Adds what the step from one fix to the next shows. `before` is null for the first. */
export const passagesAfter = (
  course: Course,
  known: Passages,
  before: Fix | null,
  fix: Fix,
): Passages => {
  const { stops, habits } = course
  const { nextCall, atStop } = progressOf(course, fix)
  // Without a speed, a vehicle anywhere along the platform may already be standing.
  const [reachMeters, haltSec, pullOutSec] =
    fix.metersPerSec === null
      ? [habits.platformMeters, 0, 0]
      : [BESIDE_METERS, HALT_SEC, PULL_OUT_SEC]
  const gapSec = before ? fix.atSec - before.atSec : Infinity
  const meters = before ? fix.meters - before.meters : 0
  const isTimed = meters <= gapSec * CREDIBLE_METERS_PER_SEC
  const secAt = (markMeters: number) => {
    const sinceShare = (fix.meters - markMeters) / meters
    if (gapSec > LONGEST_GAP_SEC || !(sinceShare < 1)) return null
    return Math.round(fix.atSec - gapSec * clampFraction(sinceShare))
  }
  /** A vehicle at the far end of the platform leaves from there. */
  const leftSecAt = (call: number) => {
    const pastMeters = (before?.meters ?? 0) - stops[call]!
    const wasAtFarEnd = pastMeters >= reachMeters && pastMeters <= habits.platformMeters
    const clearSec = secAt(stops[call]! + reachMeters + (wasAtFarEnd ? pastMeters : 0))
    return clearSec && clearSec - pullOutSec
  }

  const passages = [...known]
  for (let call = known.length; call < nextCall + Number(atStop); call++) {
    const reachedSec = secAt(stops[call]! - reachMeters)
    const arrivedSec = reachedSec && Math.min(fix.atSec, reachedSec + haltSec)
    if (call === 0 || (arrivedSec === null && call < nextCall)) passages.push(null)
    else if (arrivedSec !== null) passages.push({ arrivedSec, isTimed, leftSec: null })
    else passages.push({ arrivedSec: fix.sinceSec, isTimed: false, leftSec: null })
  }
  for (let call = Math.max(0, known.length - 1); isTimed && call < nextCall; call++) {
    const passage = passages[call]
    if (passage?.leftSec === null) passages[call] = { ...passage, leftSec: leftSecAt(call) }
  }
  // One that rolled past the stop's point and then halted had not left.
  const here = atStop && passages[nextCall]
  if (here) passages[nextCall] = { ...here, leftSec: null }
  return passages
}

/** A vehicle often takes its next trip's name as it pulls in. If its `last` fix shows it doing so, this adds the arrival. */
export const passagesAtEnd = ({ stops, habits }: Course, known: Passages, last: Fix): Passages => {
  const meters = stops.at(-1)! - last.meters
  const brakingSec = (2 * meters) / (last.metersPerSec ?? 0)
  const isPullingIn =
    last.moving && meters <= habits.platformMeters && brakingSec <= LONGEST_BRAKING_SEC
  if (known.length !== stops.length - 1 || !isPullingIn) return known
  return [
    ...known,
    { arrivedSec: Math.round(last.atSec + brakingSec), isTimed: true, leftSec: null },
  ]
}
