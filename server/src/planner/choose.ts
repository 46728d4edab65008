import { createHash } from 'node:crypto'

import { type ModeFilter, prioritySchema } from '@halfpast/contract/plan'
import { type Rankable, rankItineraries, latestToLeave } from '@halfpast/contract/ranking'
import { isoFromSec } from '@halfpast/contract/time'

import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import type { Journey } from './search/journey'

/** A journey with as much of an itinerary as ranking needs. Only those shown get their legs drawn. */
export type Option = Rankable & { journey: Journey }

/** What riders put up with, in seconds of their time. */
const TRANSFER_SEC = 300
const METER_SEC = 1

/** To be worth a card beside another option, one must gain this much, and a share of what it loses. */
const LEAST_GAIN_SEC = 60
const LEAST_GAIN_PER_TRANSFER_SEC = 120
const SHARE_OF_LOSS = 1 / 8

const runsOf = ({ rides }: Journey) =>
  rides.map(({ run }) => `${run.trip}@${run.serviceDate}`).join()

export const optionOf = (
  timetable: Timetable,
  zeroSec: number,
  journey: Journey,
  modeFilter: ModeFilter,
): Option => {
  const { departSec, arriveSec, meters, transfers, rides } = journey
  const key = rides.map(
    ({ run, from, to }) => `${timetable.trips.ids[run.trip]} ${run.serviceDate} ${from} ${to}`,
  )
  return {
    id:
      rides.length === 0
        ? 'walk'
        : createHash('sha1').update(key.join()).digest('hex').slice(0, 12),
    departAt: isoFromSec(zeroSec + departSec),
    arriveAt: isoFromSec(zeroSec + arriveSec),
    durationMin: Math.max(1, Math.round((arriveSec - departSec) / 60)),
    walkMeters: meters,
    transfers,
    offeredUnder: [modeFilter],
    legs: rides.map(({ run }) => ({ kind: routeOfTrip(timetable, run.trip).mode })),
    journey,
  }
}

/** How much better `a` is than `b`, counting only where it is better. */
const advantageSec = (a: Journey, b: Journey) =>
  Math.max(0, a.departSec - b.departSec) +
  Math.max(0, b.arriveSec - a.arriveSec) +
  Math.max(0, b.meters - a.meters) * METER_SEC +
  Math.max(0, b.transfers - a.transfers) * TRANSFER_SEC

/** A walk can start at any moment, so it is judged as leaving with the other journey. */
const alongside = (other: Journey, journey: Journey): Journey =>
  other.rides.length > 0
    ? other
    : {
        ...other,
        departSec: journey.departSec,
        arriveSec: journey.departSec + other.arriveSec - other.departSec,
      }

const boardings = ({ rides, transfers }: Journey) => (rides.length === 0 ? 0 : transfers + 1)

const addsSomething = (journey: Journey, kept: Journey) => {
  const other = alongside(kept, journey)
  const extraBoardings = Math.max(0, boardings(journey) - boardings(other))
  const neededSec =
    LEAST_GAIN_SEC +
    extraBoardings * LEAST_GAIN_PER_TRANSFER_SEC +
    advantageSec(other, journey) * SHARE_OF_LOSS
  return advantageSec(journey, other) >= neededSec
}

const effortSec = ({ journey }: Option) =>
  journey.arriveSec -
  journey.departSec +
  boardings(journey) * TRANSFER_SEC +
  (journey.meters * METER_SEC) / 2

/**
 * Drops what no person would choose: an option that gains next to nothing on an easier one, and
 * one that rides the same vehicles. The best for each priority always stays, and so does walking.
 */
export const worthShowing = (options: Option[], modeFilter: ModeFilter, arriveBy: boolean) => {
  const best = prioritySchema.options.map((priority) => {
    const ranked = rankItineraries(options, { priority, modeFilter, arriveBy })
    return arriveBy && priority === 'fastest' ? latestToLeave(ranked) : ranked[0]
  })
  const kept: Option[] = []
  const keptRuns = new Set<string>()
  for (const option of options.toSorted((a, b) => effortSec(a) - effortSec(b))) {
    const { journey } = option
    const isNew = () =>
      !keptRuns.has(runsOf(journey)) && kept.every((other) => addsSomething(journey, other.journey))
    if (!best.includes(option) && journey.rides.length > 0 && !isNew()) continue
    kept.push(option)
    keptRuns.add(runsOf(journey))
  }
  return kept
}
