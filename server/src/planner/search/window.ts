import { type Bounds, withBounds } from './bounds'
import type { Path } from './labels'
import { paretoSet } from './pareto'
import { withReach } from './reach'
import { NEVER, type Span } from './rules'
import type { Search } from './schedule'
import { fastestAmong, startsIn } from './starts'

/** The journeys that one search covers, around the first to arrive of those that leave from `fromSec` on. */
export type Window = {
  fromSec: number
  /** There is no window unless something arrives by this time. */
  untilSec: number
  /** Journeys may arrive this long after the first, and leave this long before it. */
  slackSec: number
  /** The last arrival of interest, given the fastest journey that leaves no earlier. */
  lastArrival: (fastest: Span) => number
}

type WindowResult = {
  paths: Path[]
  /** In order, the times of the journeys that arrive before any that leaves later. */
  fastest: Span[]
  /** Earlier departures were not looked at. With no `fastest`, they take too long. */
  fromSec: number
}

/** For each departure, the last arrival of interest. */
const limitsOf = (fastest: Span[], { lastArrival }: Window) => {
  // A label may stand in for one that set out earlier, so no later limit is the tighter.
  let limitSec = -NEVER
  const limits = fastest.map((span) => (limitSec = Math.max(limitSec, lastArrival(span))))
  return (sec: number) => limits[fastest.findIndex(({ departSec }) => departSec >= sec)]!
}

const resultOf = (bounds: Bounds, window: Window): WindowResult => {
  const starts = startsIn(bounds)
  const fastest = fastestAmong(starts)
  const limitOf = limitsOf(fastest, window)
  const deadlineOf = ({ departSec }: Span) => Math.min(bounds.deadlineSec, limitOf(departSec))
  return { paths: paretoSet(bounds, starts, deadlineOf), fastest, fromSec: bounds.fromSec }
}

/** Null when the destination cannot be reached. */
export const searchWindow = (search: Search, window: Window) => {
  const { fromSec, untilSec, slackSec } = window
  if (search.access.length === 0 || search.egress.length === 0) return null

  return withReach(search, { fromSec, untilSec, beyondSec: slackSec >> 2 }, (reach) =>
    reach.arriveSec === NEVER || reach.arriveSec > untilSec
      ? null
      : withBounds(search, reach, window, (bounds) => resultOf(bounds, window)),
  )
}
