import type { Itinerary, Leg, ModeFilter, Priority } from './plan'
import { clockMinutesBetween, secFromIso } from './time'

export const MAX_ITINERARIES = 5
/**
 * Less walking and Fewer transfers compare the options that leave up to this long after the first to
 * arrive. Without a window, tomorrow's direct bus could outrank tonight's last train.
 */
export const COMPARISON_WINDOW_SEC = 30 * 60

/** What a whole journey comes to. */
export type Outcome = { departSec: number; arriveSec: number; transfers: number; meters: number }

export type RankingChoice = { priority: Priority; modeFilter: ModeFilter; arriveBy: boolean }

export const outcomeOf = ({ departAt, arriveAt, transfers, walkMeters }: Itinerary): Outcome => ({
  departSec: secFromIso(departAt),
  arriveSec: secFromIso(arriveAt),
  transfers,
  meters: walkMeters,
})

export const durationMinOf = ({ departSec, arriveSec }: Pick<Outcome, 'departSec' | 'arriveSec'>) =>
  Math.max(1, clockMinutesBetween(departSec, arriveSec))

type Order = (a: Outcome, b: Outcome) => number

const byArrival: Order = (a, b) =>
  a.arriveSec - b.arriveSec ||
  a.transfers - b.transfers ||
  a.meters - b.meters ||
  b.departSec - a.departSec

const byDuration: Order = (a, b) => durationMinOf(a) - durationMinOf(b) || byArrival(a, b)

/** The order of each priority's list. */
export const ORDER: Record<Priority, Order> = {
  fastest: byArrival,
  less_walking: (a, b) => a.meters - b.meters || byDuration(a, b),
  fewer_transfers: (a, b) => a.transfers - b.transfers || byDuration(a, b),
}

export const filterAllows = (modeFilter: ModeFilter, kind: Leg['kind']) =>
  modeFilter === 'both' || kind === 'walk' || kind === modeFilter

/**
 * The list that a rider sees. Given a reply's `itineraries` and `alternatives` together, it gives
 * for any priority and filter what the server would have answered.
 */
export const rankItineraries = <T extends Itinerary>(
  options: readonly T[],
  { priority, modeFilter }: Omit<RankingChoice, 'arriveBy'>,
): T[] =>
  options
    .filter(
      ({ listedUnder, offeredUnder }) =>
        listedUnder?.[modeFilter].includes(priority) ?? offeredUnder.includes(modeFilter),
    )
    .sort((a, b) => ORDER[priority](outcomeOf(a), outcomeOf(b)) || a.preference - b.preference)
    .slice(0, MAX_ITINERARIES)
