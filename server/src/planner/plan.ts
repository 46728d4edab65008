import { modeSchema } from '@halfpast/contract/network'
import {
  type EmptyReason,
  type JourneyEnd,
  type ModeFilter,
  modeFilterSchema,
  type PlanReply,
  type Priority,
  prioritySchema,
  type RideLeg,
} from '@halfpast/contract/plan'
import { filterAllows, MAX_ITINERARIES, rankItineraries } from '@halfpast/contract/ranking'
import { addDays, adelaideDate, isoFromSec, secFromIso } from '@halfpast/contract/time'

import type { LiveSnapshot } from '../live/snapshot'
import { type Option, optionOf, worthShowing } from './choose'
import { createLegDrawer } from './legs'
import { arrivalAfterMissing } from './missed'
import { type Period, PERIOD_DAYS, periodFrom } from './period'
import { modeBit } from './runs'
import type { Journey } from './search/journey'
import { type Errand, findOptions } from './search/options'
import { mirrorOf, type Question } from './search/question'
import { approachesTo, type Ground, walkAllTheWay } from './walks'

export type PlanQuery = {
  origin: JourneyEnd
  destination: JourneyEnd
  /** Epoch seconds: the departure, or with `arriveBy` the arrival. */
  atSec: number
  arriveBy: boolean
  modeFilter: ModeFilter
  priority: Priority
}

type Ends = Pick<Question, 'access' | 'egress'> & Pick<Errand, 'onFoot'>

export const modesOf = (modeFilter: ModeFilter) =>
  modeSchema.options
    .filter((mode) => filterAllows(modeFilter, mode))
    .reduce((modes, mode) => modes + modeBit(mode), 0)

const questionOf = (
  period: Period,
  { access, egress }: Ends,
  modeFilter: ModeFilter,
): Question => ({
  schedule: period.forward,
  mirror: period.backward,
  access,
  egress,
  modes: modesOf(modeFilter),
})

/** Searches under each filter, since filtering afterwards would lose the best train trip. */
const optionsIn = (
  { timetable }: Ground,
  period: Period,
  ends: Ends,
  { atSec, arriveBy }: PlanQuery,
) => {
  const options = new Map<string, Option>()
  const startSec = (arriveBy ? period.zeroSec - atSec : atSec - period.zeroSec) | 0
  for (const modeFilter of modeFilterSchema.options) {
    const question = questionOf(period, ends, modeFilter)
    const choose = (journeys: Journey[]) =>
      worthShowing(
        journeys.map((journey) => optionOf(timetable, period.zeroSec, journey, modeFilter)),
        modeFilter,
        arriveBy,
      )
    const isEnough = (journeys: Journey[]) => choose(journeys).length >= MAX_ITINERARIES
    const journeys = findOptions(arriveBy ? mirrorOf(question) : question, {
      startSec,
      onFoot: ends.onFoot,
      isEnough,
    })
    for (const option of choose(journeys)) {
      const known = options.get(option.id)
      if (known) known.offeredUnder.push(modeFilter)
      else options.set(option.id, option)
    }
  }
  return [...options.values()]
}

/** Looks at two days, and if they have nothing, at two more, which bridges a long weekend. */
const search = (ground: Ground, snapshot: LiveSnapshot, ends: Ends, query: PlanQuery) => {
  const date = addDays(adelaideDate(query.atSec * 1000), query.arriveBy ? 1 - PERIOD_DAYS : 0)
  const near = periodFrom(ground, snapshot, date)
  const options = optionsIn(ground, near, ends, query)
  if (options.length > 0 || ends.access.length === 0 || ends.egress.length === 0)
    return { period: near, options }
  const far = periodFrom(
    ground,
    snapshot,
    addDays(date, query.arriveBy ? -PERIOD_DAYS : PERIOD_DAYS),
  )
  return { period: far, options: optionsIn(ground, far, ends, query) }
}

const emptyReasonOf = ({ access, egress }: Ends, options: Option[]): EmptyReason => {
  if (options.length > 0) return 'other_modes_only'
  if (access.length === 0) return 'no_stop_near_origin'
  return egress.length === 0 ? 'no_stop_near_destination' : 'no_service'
}

export const plan = (ground: Ground, snapshot: LiveSnapshot, query: PlanQuery): PlanReply => {
  const { origin, destination, arriveBy } = query
  const ends: Ends = {
    access: approachesTo(ground, origin),
    egress: approachesTo(ground, destination),
    onFoot: walkAllTheWay(ground, origin, destination),
  }
  const { period, options } = search(ground, snapshot, ends, query)

  const listed = rankItineraries(options, query)
  const others = modeFilterSchema.options
    .flatMap((modeFilter) =>
      prioritySchema.options.flatMap((priority) =>
        rankItineraries(options, { priority, modeFilter, arriveBy }),
      ),
    )
    .filter((option) => !listed.includes(option))

  const missed = new Map<string, number | null>()
  const arrivalIfMissed = ({ fromStopId, startAt }: RideLeg) => {
    const key = `${fromStopId} ${startAt}`
    if (!missed.has(key)) {
      const stop = ground.timetable.stopIndexById.get(fromStopId)!
      const sec = arrivalAfterMissing(
        questionOf(period, ends, 'both'),
        stop,
        (secFromIso(startAt) - period.zeroSec) | 0,
      )
      missed.set(key, sec === null ? null : period.zeroSec + sec)
    }
    return missed.get(key) ?? null
  }
  const legsOf = createLegDrawer({ ground, snapshot, origin, destination, arrivalIfMissed })
  const itineraryOf = (option: Option) => {
    const { journey: _journey, ...summary } = option
    return { ...summary, legs: legsOf(option) }
  }
  return {
    asOf: isoFromSec(snapshot.asOfSec),
    liveAvailable: snapshot.liveAvailable,
    emptyReason: listed.length > 0 ? null : emptyReasonOf(ends, options),
    itineraries: listed.map(itineraryOf),
    alternatives: [...new Set(others)].map(itineraryOf),
  }
}
