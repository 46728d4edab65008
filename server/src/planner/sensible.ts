import { walkSeconds } from '@halfpast/contract/walk'

import { type Journey, journeyOf } from './journey'
import { facing, type Planning, searchOf, startSecOf } from './planning'
import { criteriaOf, dominates } from './search/criteria'
import type { Path } from './search/labels'
import { latestSensibleArrival, NEVER } from './search/rules'
import { searchWindow, type Window } from './search/window'

/** Less walking and Fewer transfers compare options that leave within this of the earliest to arrive. */
export const COMPARISON_WINDOW_SEC = 30 * 60

type WindowKind = Pick<Window, 'lengthSec' | 'lastArrival'>

/** Every sensible journey that could be compared with the first to arrive. */
export const WIDE: WindowKind = {
  lengthSec: COMPARISON_WINDOW_SEC,
  lastArrival: latestSensibleArrival,
}

/** The first journey to arrive, and easier ones soon after it. It takes a fifth of the time to search. */
const NARROW: WindowKind = { lengthSec: 0, lastArrival: ({ arriveSec }) => arriveSec + 10 * 60 }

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

/** The sensible journeys of one window, in the times of the search. Null when there is no way. */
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
  return {
    journeys: found.paths.filter(isSensible).map((path) => journeyOf(planning, path)),
    coveredSec: found.coveredSec,
  }
}

/** The first journey to arrive and easier ones soon after it, if it ends within some time of the query's. */
export const firstJourneys = (planning: Planning, withinSec: number) => {
  const fromSec = startSecOf(planning)
  const found = sensibleIn(planning, { ...NARROW, fromSec, untilSec: fromSec + withinSec })
  return byArrival(planning, found?.journeys ?? [])
}

const byArrival = (planning: Planning, journeys: Journey[]) =>
  journeys.toSorted((a, b) => {
    const [first, second] = [facing(planning, a), facing(planning, b)]
    return first.arriveSec - second.arriveSec || second.departSec - first.departSec
  })

/**
 * Gives first the walk all the way and every sensible journey of the comparison window, and then,
 * each time that more are wanted, the next ones to arrive. A journey may be given twice.
 */
export function* sensibleJourneys(planning: Planning): Generator<Journey[]> {
  let fromSec = startSecOf(planning)
  const walk = walkLeavingAt(planning, fromSec)
  const untilSec = walk ? walk.arriveSec + WALKER_PATIENCE_SEC : NEVER
  let batch = walk ? [journeyOf(planning, walk)] : []
  let kind = WIDE

  for (let count = 0; count < MAX_WINDOWS; count++) {
    const found = sensibleIn(planning, { ...kind, fromSec, untilSec })
    if (!found) break
    fromSec = found.coveredSec + 1
    if (found.journeys.length === 0) continue
    yield [...batch, ...found.journeys]
    batch = []
    kind = NARROW
  }
  if (batch.length > 0) yield batch
}
