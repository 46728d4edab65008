import {
  type EmptyReason,
  type ModeFilter,
  modeFilterSchema,
  type PlanReply,
  prioritySchema,
} from '@halfpast/contract/plan'
import { filterAllows, MAX_ITINERARIES, rankItineraries } from '@halfpast/contract/ranking'
import { addDays, adelaideDate, clockTime } from '@halfpast/contract/time'

import { stampOf, type LiveSnapshot } from '../live/read'
import { routeOfTrip } from '../timetable/trips'
import { derived } from '../util/derived'
import { type Ends, endsOf, journeysIn } from './ask'
import { mainRunOf, worthShowing } from './choose'
import { createLegDrawer } from './legs'
import { arrivalsIfMissed } from './missed'
import { type Option, optionOf } from './option'
import { type Period, PERIOD_DAYS, periodFrom } from './period'
import type { PlanQuery } from './query'
import type { Journey } from './search/journey'
import type { Ground } from './walks'

/** Searches under each filter, since filtering afterwards would lose the best train trip. */
const optionsIn = ({ timetable }: Ground, period: Period, ends: Ends, query: PlanQuery) => {
  const options = new Map<string, Option>()

  const offerUnder = (modeFilter: ModeFilter, found?: Journey[]) => {
    const choose = derived((journeys: Journey[]) => {
      const candidates = journeys.map((journey) =>
        optionOf(timetable, period.zeroSec, journey, modeFilter),
      )
      return worthShowing(candidates, { modeFilter, arriveBy: query.arriveBy })
    })
    const isEnough = (journeys: Journey[]) => choose(journeys).length >= MAX_ITINERARIES
    const journeys = found ?? journeysIn(period, ends, { ...query, modeFilter }, isEnough)
    for (const option of choose(journeys)) {
      const known = options.get(option.id)
      if (known) known.offeredUnder.push(modeFilter)
      else options.set(option.id, option)
    }
    return journeys
  }

  const byAnyMode = offerUnder('both')
  const modesUsed = byAnyMode.flatMap(({ rides }) =>
    rides.map(({ run }) => routeOfTrip(timetable, run.trip).mode),
  )
  for (const modeFilter of ['train', 'bus'] as const) {
    // A filter that forbids nothing that was found would find the same again.
    offerUnder(
      modeFilter,
      modesUsed.every((mode) => filterAllows(modeFilter, mode)) ? byAnyMode : undefined,
    )
  }
  return [...options.values()]
}

/** A rider who must arrive before this may well set out the evening before. */
const END_OF_NIGHT = '05:00'

/** Enough to bridge a long weekend in either direction. */
const PERIODS_AHEAD = [1]
const PERIODS_BACK = [-1, -2]

/** Looks further than the day's own period only if that has nothing. */
const search = (ground: Ground, snapshot: LiveSnapshot, ends: Ends, query: PlanQuery) => {
  const atMs = query.atSec * 1000
  const isOvernight = query.arriveBy && clockTime(atMs) < END_OF_NIGHT
  const date = addDays(adelaideDate(atMs), isOvernight ? -1 : 0)
  const searchPeriod = (offset: number) => {
    const period = periodFrom(ground, snapshot, addDays(date, offset * PERIOD_DAYS))
    return { period, options: optionsIn(ground, period, ends, query) }
  }

  let found = searchPeriod(0)
  if (ends.access.length === 0 || ends.egress.length === 0) return found
  for (const offset of query.arriveBy ? PERIODS_BACK : PERIODS_AHEAD)
    if (found.options.length === 0) found = searchPeriod(offset)
  return found
}

const emptyReasonOf = ({ access, egress }: Ends, options: Option[]): EmptyReason => {
  if (options.length > 0) return 'other_modes_only'
  if (access.length === 0) return 'no_stop_near_origin'
  return egress.length === 0 ? 'no_stop_near_destination' : 'no_service'
}

export const plan = (ground: Ground, snapshot: LiveSnapshot, query: PlanQuery): PlanReply => {
  const { origin, destination, arriveBy } = query
  const ends = endsOf(ground, query)
  const { period, options } = search(ground, snapshot, ends, query)

  const listed = rankItineraries(options, query)
  const everShown = modeFilterSchema.options.flatMap((modeFilter) =>
    prioritySchema.options.flatMap((priority) =>
      rankItineraries(options, { priority, modeFilter, arriveBy }),
    ),
  )
  // Trips are numbered by pattern, so this puts like rides within reach of gzip's window.
  const alternatives = [...new Set(everShown)]
    .filter((option) => !listed.includes(option))
    .toSorted((a, b) => (mainRunOf(a)?.trip ?? 0) - (mainRunOf(b)?.trip ?? 0))

  const arrivalIfMissed = arrivalsIfMissed(ground.timetable, period, ends)
  const legsOf = createLegDrawer({ ground, snapshot, origin, destination, arrivalIfMissed })
  const itineraryOf = ({ journey, ...summary }: Option) => ({
    ...summary,
    legs: legsOf(journey, summary.departAt),
  })
  return {
    ...stampOf(snapshot),
    emptyReason: listed.length > 0 ? null : emptyReasonOf(ends, options),
    itineraries: listed.map(itineraryOf),
    alternatives: alternatives.map(itineraryOf),
  }
}
