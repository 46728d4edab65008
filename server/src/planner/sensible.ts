import { walkSeconds } from '@halfpast/contract/walk'

import { type Journey, journeyOf } from './journey'
import { facing, type Planning, searchOf, startSecOf } from './planning'
import { criteriaOf, dominates } from './search/criteria'
import type { Path } from './search/labels'
import { latestSensibleArrival, NEVER } from './search/rules'
import { searchWindow, type Window } from './search/window'

/** The slack of the first window, which holds the options that priorities compare. */
const WIDE_SEC = 45 * 60

/** The slack of later ones, which need only find the next departure and easier ones soon after it. */
const NARROW_SEC = 10 * 60

/** Each window moves past at least one departure, so this many find five on the thinnest service. */
const MAX_WINDOWS = 12

/** Nobody who can walk there waits out a gap in the service that costs them more than this. */
const WALKER_PATIENCE_SEC = 90 * 60

const walkLeavingAt = ({ directMeters }: Planning, departSec: number): Path | null =>
  directMeters === null
    ? null
    : {
        departSec,
        arriveSec: departSec + walkSeconds(directMeters),
        transfers: 0,
        meters: directMeters,
        stretches: [],
      }

/** The sensible journeys of one window. Null when there is no way. */
export const sensibleIn = (planning: Planning, window: Window) => {
  const found = searchWindow(searchOf(planning), window)
  if (!found) return null

  const isSensible = (path: Path) => {
    // A walk can start at any moment, so it stands beside each path as one that leaves with it.
    const walk = walkLeavingAt(planning, path.departSec)
    if (walk && dominates(criteriaOf(walk), criteriaOf(path))) return false
    const ride = found.fastest.find(({ departSec }) => departSec >= path.departSec)!
    const fastest = walk && walk.arriveSec < ride.arriveSec ? walk : ride
    return path.arriveSec <= latestSensibleArrival(fastest)
  }
  const { fastest } = found
  const done = fastest.findLast(
    ({ arriveSec }) =>
      arriveSec <= fastest[0]!.arriveSec + Math.max(0, window.slackSec - NARROW_SEC),
  )
  return {
    journeys: found.paths.filter(isSensible).map((path) => journeyOf(planning, path)),
    /** Where the next window starts. */
    nextSec: (done?.departSec ?? found.fromSec) + 1,
  }
}

const windowOf = (fromSec: number, untilSec: number, slackSec: number): Window => ({
  fromSec,
  untilSec,
  slackSec,
  lastArrival: latestSensibleArrival,
})

/** The first journey to arrive and easier ones soon after it, if it ends within some time of the query's. */
export const firstJourneys = (planning: Planning, withinSec: number) => {
  const fromSec = startSecOf(planning)
  const found = sensibleIn(planning, windowOf(fromSec, fromSec + withinSec, NARROW_SEC))
  return byArrival(planning, found?.journeys ?? [])
}

const byArrival = (planning: Planning, journeys: Journey[]) =>
  journeys.toSorted((a, b) => {
    const [first, second] = [facing(planning, a), facing(planning, b)]
    return first.arriveSec - second.arriveSec || second.departSec - first.departSec
  })

/**
 * Gives first the walk all the way and every sensible journey within 45 minutes of the first, and then,
 * each time that more are wanted, the next ones to arrive. A journey may be given twice.
 * The windows stay wide until the caller `hasKeptAny`.
 */
export function* sensibleJourneys(
  planning: Planning,
  hasKeptAny = () => true,
): Generator<Journey[]> {
  let fromSec = startSecOf(planning)
  const walk = walkLeavingAt(planning, fromSec)
  const untilSec = walk ? walk.arriveSec + WALKER_PATIENCE_SEC : NEVER
  let batch = walk ? [journeyOf(planning, walk)] : []
  let slackSec = WIDE_SEC

  for (let count = 0; count < MAX_WINDOWS; count++) {
    const found = sensibleIn(planning, windowOf(fromSec, untilSec, slackSec))
    if (!found) break
    fromSec = found.nextSec
    if (found.journeys.length === 0) continue
    yield [...batch, ...found.journeys]
    batch = []
    if (hasKeptAny()) slackSec = NARROW_SEC
  }
  if (batch.length > 0) yield batch
}
