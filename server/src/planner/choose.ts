import { latestToLeave, type RankingChoice, rankItineraries } from '@halfpast/contract/ranking'

import { runKey } from '../live/read'
import type { Option } from './option'
import type { Journey, Ride } from './search/journey'
import { arrivalOf, departureOf } from './search/lanes'

/** What riders put up with, in seconds of their time. */
const TRANSFER_SEC = 300
const METER_SEC = 1

/** To be worth a card beside another option, one must gain this much, and a share of what it loses. */
const LEAST_GAIN_SEC = 60
const LEAST_GAIN_PER_TRANSFER_SEC = 120
const SHARE_OF_LOSS = 1 / 8

/** Any more, and ways of reaching one train crowd out the next. */
const OPTIONS_PER_MAIN_RIDE = 2

const boardings = ({ rides, transfers }: Journey) => (rides.length === 0 ? 0 : transfers + 1)

const effortSec = ({ journey }: Option) =>
  journey.arriveSec -
  journey.departSec +
  boardings(journey) * TRANSFER_SEC +
  (journey.meters * METER_SEC) / 2

/** How much better `a` is than `b`, counting only where it is better. */
const advantageSec = (a: Journey, b: Journey) =>
  Math.max(0, a.departSec - b.departSec) +
  Math.max(0, b.arriveSec - a.arriveSec) +
  Math.max(0, b.meters - a.meters) * METER_SEC +
  Math.max(0, b.transfers - a.transfers) * TRANSFER_SEC

const addsSomething = (journey: Journey, kept: Journey) => {
  // A walk can start at any moment, so it is judged as leaving with the other journey.
  const shiftSec = kept.rides.length === 0 ? journey.departSec - kept.departSec : 0
  const other = {
    ...kept,
    departSec: kept.departSec + shiftSec,
    arriveSec: kept.arriveSec + shiftSec,
  }
  const neededSec =
    LEAST_GAIN_SEC +
    Math.max(0, boardings(journey) - boardings(other)) * LEAST_GAIN_PER_TRANSFER_SEC +
    advantageSec(other, journey) * SHARE_OF_LOSS
  return advantageSec(journey, other) >= neededSec
}

const rideSec = ({ run, from, to }: Ride) => arrivalOf(run, to) - departureOf(run, from)

export const mainRunOf = ({ journey }: Option) =>
  journey.rides.toSorted((a, b) => rideSec(b) - rideSec(a))[0]?.run

const bestForEachPriority = (options: Option[], choice: Omit<RankingChoice, 'priority'>) => {
  const fastest = rankItineraries(options, { ...choice, priority: 'fastest' })
  return [
    choice.arriveBy ? latestToLeave(fastest) : fastest[0],
    rankItineraries(options, { ...choice, priority: 'less_walking' })[0],
    rankItineraries(options, { ...choice, priority: 'fewer_transfers' })[0],
  ].map((option) => option?.id)
}

/**
 * Keeps the best for each priority, and walking all the way. The rest are judged easiest first:
 * each must gain something on all that are kept, and ride other vehicles than any easier one.
 */
export const worthShowing = (options: Option[], choice: Omit<RankingChoice, 'priority'>) => {
  const bestIds = bestForEachPriority(options, choice)
  const kept = options.filter(({ id, legs }) => bestIds.includes(id) || legs.length === 0)
  const mainRuns = kept.map(mainRunOf)
  const easierRuns = new Set<string>()
  for (const option of options.toSorted((a, b) => effortSec(a) - effortSec(b))) {
    const runs = option.journey.rides.map(({ run }) => runKey(run)).join()
    if (!kept.includes(option)) {
      const mainRun = mainRunOf(option)
      if (easierRuns.has(runs)) continue
      if (mainRuns.filter((run) => run === mainRun).length >= OPTIONS_PER_MAIN_RIDE) continue
      if (!kept.every((other) => addsSomething(option.journey, other.journey))) continue
      kept.push(option)
      mainRuns.push(mainRun)
    }
    easierRuns.add(runs)
  }
  return kept
}
