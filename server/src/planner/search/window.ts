import { withBounds } from './bounds'
import type { Path } from './labels'
import { paretoSet } from './pareto'
import { type Reach, reachFrom } from './reach'
import { MAX_HEAD_START_SEC, MAX_JOURNEY_SEC, NEVER, type Span } from './rules'
import type { Search } from './schedule'
import { fastestAmong, startsFrom } from './starts'

/** The departures that one search covers. */
export type Window = {
  fromSec: number
  /** There is no window unless something arrives by this time. */
  untilSec: number
  /** It closes this long after the departure of the first journey to arrive. */
  lengthSec: number
  /** The last arrival of interest, given the fastest journey that leaves no earlier. */
  lastArrival: (fastest: Span) => number
}

type WindowResult = {
  paths: Path[]
  /** In order, the times of the journeys that arrive before any that leaves later. */
  fastest: Span[]
  /** No path of interest that leaves by this time is missing. */
  coveredSec: number
}

/** A window is not stretched across a gap in the service that is longer than this. */
const GAP_SEC = 3600

/** The times of the first journey to arrive, unless it is too long. */
const firstOf = (search: Search, reach: Reach, { fromSec, lengthSec }: Window) => {
  const { arriveSec } = reach
  const departSec = Math.max(fromSec, arriveSec - MAX_JOURNEY_SEC)
  // Where its departure would move neither end of the window, a scan is saved.
  if (lengthSec === 0 && arriveSec - fromSec <= MAX_HEAD_START_SEC) return { departSec, arriveSec }
  return withBounds(search, reach, { departSec, arriveSec }, (bounds) =>
    fastestAmong(startsFrom(bounds, departSec)).at(0),
  )
}

/** The last arrival of interest for anyone who leaves in the window. */
const deadlineOf = (search: Search, first: Span, { lengthSec, lastArrival }: Window) => {
  if (lengthSec === 0) return lastArrival(first)
  const departSec = first.departSec + lengthSec
  const untilSec = first.arriveSec + lengthSec + GAP_SEC
  const { arriveSec } = reachFrom(search, departSec, { untilSec })
  if (arriveSec > untilSec) return lastArrival(first) + lengthSec
  return Math.max(lastArrival(first), lastArrival({ departSec, arriveSec }))
}

/** Null when the destination cannot be reached. */
export const searchWindow = (search: Search, window: Window): WindowResult | null => {
  if (search.access.length === 0 || search.egress.length === 0) return null
  const reach = reachFrom(search, window.fromSec, {
    untilSec: window.untilSec,
    beyondSec: window.lengthSec >> 1,
  })
  if (reach.arriveSec === NEVER || reach.arriveSec > window.untilSec) return null

  const first = firstOf(search, reach, window)
  if (!first) return { paths: [], fastest: [], coveredSec: reach.arriveSec - MAX_JOURNEY_SEC }

  const fromSec = Math.max(window.fromSec, first.departSec - MAX_HEAD_START_SEC)
  const deadlineSec = deadlineOf(search, first, window)
  return withBounds(search, reach, { departSec: fromSec, arriveSec: deadlineSec }, (bounds) => {
    const starts = startsFrom(bounds, fromSec)
    const fastest = fastestAmong(starts)
    // A label may stand in for one that set out earlier, so no later limit is the tighter.
    let limitSec = -NEVER
    const limits = fastest.map((span): Span => {
      limitSec = Math.max(limitSec, window.lastArrival(span))
      return { departSec: span.departSec, arriveSec: limitSec }
    })
    const limitOf = (start: Span) => limits.find(({ departSec }) => departSec >= start.departSec)!
    return {
      paths: paretoSet(bounds, starts, (start) => Math.min(deadlineSec, limitOf(start).arriveSec)),
      fastest,
      coveredSec: limits.findLast(({ arriveSec }) => arriveSec <= deadlineSec)!.departSec,
    }
  })
}
