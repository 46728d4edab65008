import { memoize } from './memoize'
import type { Itinerary, Leg, ModeFilter, Priority } from './plan'

export const MAX_ITINERARIES = 5

/** Less walking and Fewer transfers compare options that leave within this of the earliest to arrive. */
export const COMPARISON_WINDOW_SEC = 30 * 60

/** As much of an itinerary as ranking reads. */
export type Rankable = Omit<Itinerary, 'legs'> & { legs: readonly Pick<Leg, 'kind'>[] }

export type RankingChoice = { priority: Priority; modeFilter: ModeFilter; arriveBy: boolean }

type Measure = (option: Rankable) => number

const msOf = memoize(Date.parse, 1024)

const arrival: Measure = (option) => msOf(option.arriveAt)
const lateDeparture: Measure = (option) => -msOf(option.departAt)
const duration: Measure = (option) => option.durationMin
const walking: Measure = (option) => option.walkMeters
const transfers: Measure = (option) => option.transfers

/** Falls back on the id, so that the order never depends on the order given. */
const leastOf =
  (...measures: Measure[]) =>
  (a: Rankable, b: Rankable) => {
    for (const measure of measures) {
      const difference = measure(a) - measure(b)
      if (difference !== 0) return difference
    }
    return Number(a.id > b.id) - Number(a.id < b.id)
  }

const TIE_BREAKS = [arrival, transfers, walking, lateDeparture]

const ORDER = {
  fastest: leastOf(...TIE_BREAKS),
  less_walking: leastOf(walking, duration, ...TIE_BREAKS),
  fewer_transfers: leastOf(transfers, duration, ...TIE_BREAKS),
} satisfies Record<Priority, unknown>

const latestFirst = leastOf(lateDeparture, ...TIE_BREAKS)

export const filterAllows = (modeFilter: ModeFilter, kind: Leg['kind']) =>
  modeFilter === 'both' || kind === 'walk' || kind === modeFilter

/** The options that a mode filter leaves. */
const optionsUnder = <T extends Rankable>(options: readonly T[], modeFilter: ModeFilter) =>
  options.filter(
    ({ offeredUnder, legs }) =>
      offeredUnder.includes(modeFilter) && legs.every(({ kind }) => filterAllows(modeFilter, kind)),
  )

/** The option that an arrive-by list marks as leaving latest. */
export const latestToLeave = <T extends Rankable>(options: readonly T[]): T | undefined =>
  [...options].sort(latestFirst)[0]

/**
 * The list that a rider sees. Given a reply's `itineraries` and `alternatives` together, it gives
 * for any priority and filter what the server would have answered.
 */
export const rankItineraries = <T extends Rankable>(
  options: readonly T[],
  { priority, modeFilter, arriveBy }: RankingChoice,
): T[] => {
  const byTime = optionsUnder(options, modeFilter).sort(arriveBy ? latestFirst : ORDER.fastest)
  const [best] = byTime
  if (!best) return []
  if (priority === 'fastest') return byTime.slice(0, MAX_ITINERARIES).sort(ORDER.fastest)

  // Without a window, tomorrow's direct bus could outrank tonight's last train.
  const earliness = arriveBy ? arrival : lateDeparture
  return byTime
    .filter((option) => earliness(best) - earliness(option) <= COMPARISON_WINDOW_SEC * 1000)
    .sort(ORDER[priority])
    .slice(0, MAX_ITINERARIES)
}
