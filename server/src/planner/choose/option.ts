import { hash } from 'node:crypto'

import { COSTLY_MISS_SEC } from '@halfpast/contract/change'
import { metersBetween } from '@halfpast/contract/geo'

import { runKey } from '../../live/read'
import type { Ride } from '../../rides/ride'
import { arrivalsTheSameWay, spareIfTight } from '../changes'
import { isCrawl } from '../crawl'
import { type Journey, ridesOf, type Stage } from '../journey'
import { isClosed } from '../period/closures'
import { type Planning, sinceAsked } from '../planning'
import { criteriaOf } from '../search/criteria'
import type { Span } from '../search/rules'
import { routeOf, stagesLike } from '../ways'
import { settle } from './settle'

/** A journey, with all that the choice asks about it. */
export type Option = Journey & {
  id: string
  /** Its times since the query's, as a depart-at query sees them. */
  faced: Span
  doublesBack: boolean
  /** From end to end by way of its changes, in straight lines. */
  courseMeters: number
  /** The agency says that one of its rides has no service. */
  closed: boolean
  /** The runs that it rides, that of its longest ride first. */
  runs: string[]
  /** The stage of that ride. */
  mainStage: Stage | undefined
  /** By stage, the seconds to spare in a tight change to it that going on the same way would not make good. */
  tightSpareSec: (number | null)[]
  /** What it costs a rider who hates walking, in seconds. */
  weight: number
  /** What the travelling costs most people, in seconds on a bus. */
  effort: number
  /** The effort, and the wait before it. The least is recommended. */
  cost: number
}

export const runningIn = (options: Option[]) => options.filter(({ closed }) => !closed)

const BOARDING_COST = 300
const METER_COST = 0.6
/** Trains and trams are smoother, and keep better time. */
const RAIL_SEC_SAVING = 0.12
const TIGHT_CHANGE_COST = 180
/** Waiting at home, or at the far end, is easier than travelling, unless it is for a crawl. */
const IDLE_SEC_COST = 0.75
/** More than separates any two options that run. */
const CLOSED_COST = 1e6

const idOf = ({ timetable }: Planning, journey: Journey) => {
  const parts = ridesOf(journey).map(({ times, board, alight }) => [
    timetable.trips.ids[times.trip],
    times.serviceDate,
    board,
    alight,
  ])
  return parts.length === 0 ? 'walk' : hash('sha1', parts.join()).slice(0, 12)
}

const mainOf = (journey: Journey) => {
  const secOf = ({ times, board, alight }: Ride) =>
    times.arrivals[alight]! - times.departures[board]!
  const rides = ridesOf(journey).toSorted((a, b) => secOf(b) - secOf(a))
  return {
    runs: rides.map(({ times }) => runKey(times)),
    mainStage: journey.stages.find((stage) => stage.rides.includes(rides[0]!)),
  }
}

const courseMetersOf = ({ timetable, origin, destination }: Planning, { stages }: Journey) => {
  const points = [...stages.slice(1).map(({ from }) => timetable.stops[from]!), destination]
  return points.reduce(
    (sum, point, index) => sum + metersBetween(points[index - 1] ?? origin, point),
    0,
  )
}

const railSecOf = ({ timetable }: Planning, { stages }: Journey) =>
  stages
    .filter((stage) => routeOf(timetable, stage).lineId !== null)
    .reduce((sec, stage) => sec + stage.arriveSec - stage.departSec, 0)

const tightSpareOf = (planning: Planning, journey: Journey) =>
  journey.stages.map((stage, index) => {
    const spareSec = index === 0 ? null : spareIfTight(planning, journey.stages[index - 1]!, stage)
    if (spareSec === null) return null
    const next = stagesLike(
      planning,
      stage,
      stage.departSec + 1,
      stage.departSec + 2 * COSTLY_MISS_SEC,
    )
    const arriveSec = Math.min(...arrivalsTheSameWay(planning, journey, index, next))
    return arriveSec - journey.arriveSec >= COSTLY_MISS_SEC ? spareSec : null
  })

export const optionOf = (planning: Planning, found: Journey): Option => {
  const { journey, doublesBack } = settle(planning, found)
  const faced = sinceAsked(planning, journey)
  const closed = isClosed(planning, journey)
  const tightSpareSec = tightSpareOf(planning, journey)
  const effort =
    faced.arriveSec -
    faced.departSec -
    railSecOf(planning, journey) * RAIL_SEC_SAVING +
    journey.stages.length * BOARDING_COST +
    journey.meters * METER_COST +
    tightSpareSec.filter((sec) => sec !== null).length * TIGHT_CHANGE_COST +
    (closed ? CLOSED_COST : 0)
  return {
    id: idOf(planning, journey),
    ...journey,
    faced,
    doublesBack,
    courseMeters: courseMetersOf(planning, journey),
    closed,
    ...mainOf(journey),
    tightSpareSec,
    weight: criteriaOf(journey).weight,
    effort,
    cost: effort + faced.departSec * (isCrawl(planning, journey) ? 1 : IDLE_SEC_COST),
  }
}
