/** The search gives any one of the journeys that tie on every count. This picks the one that a rider would. */
import { walkSeconds } from '@halfpast/contract/walk'

import { canRide, type Ride } from '../../rides/ride'
import { patternOfTrip } from '../../timetable/trips'
import { changeAfter } from '../changes'
import { type Journey, type Stage, stageOf } from '../journey'
import { publicStopsOf } from '../period/chains'
import type { Planning } from '../planning'
import { NO_STOP } from '../search/rules'
import { stagesLike } from '../ways'
import { callsOf, doublesBack } from './doublesBack'

/** A rider walks this much further to change where two vehicles meet, rather than ride on and back. */
const STRAIGHTER_METERS = 300

/** Riding on and back, as into an interchange, is just part of changing for up to this long. */
const SHORT_SPUR_SEC = 4 * 60

const canChange = ({ changes }: Planning, before: Stage, after: Stage) => {
  const { readySec, lastSec } = changeAfter(changes, before, after.from)
  return readySec <= after.departSec && after.departSec <= lastSec
}

/** Between two rarer rides, a rider takes the first vehicle that comes. */
const onFirstVehicles = (planning: Planning, journey: Journey): Journey => {
  const stages = [...journey.stages]
  for (let index = 1; index < stages.length - 1; index++) {
    const stage = stages[index]!
    const { readySec } = changeAfter(planning.changes, stages[index - 1]!, stage.from)
    stages[index] =
      stagesLike(planning, stage, readySec, stage.departSec - 1).find(
        (sooner) =>
          sooner.arriveSec < stage.arriveSec && canChange(planning, sooner, stages[index + 1]!),
      ) ?? stage
  }
  return { ...journey, stages }
}

/** Every place at which a rider can change between the vehicles of two stages without going further. */
const otherChanges = (planning: Planning, before: Stage, after: Stage) => {
  const { timetable, changes } = planning
  const stopsOf = ({ times }: Ride) =>
    publicStopsOf(timetable)[patternOfTrip(timetable, times.trip)]!
  const boardings = callsOf(planning, after)
  return callsOf(planning, before).flatMap((off) => {
    const near = changes.toStop.subarray(changes.first[off.stop], changes.first[off.stop + 1])
    return boardings.flatMap((on) => {
      if (!near.includes(on.stop)) return []
      const last = { ...before.rides[off.index]!, alight: off.call }
      const first = { ...after.rides[on.index]!, board: on.call }
      if ([last, first].some((ride) => ride.board === ride.alight || !canRide(ride))) return []
      if (
        [stopsOf(last).alightStops[off.call], stopsOf(first).boardStops[on.call]].includes(NO_STOP)
      )
        return []
      const until = stageOf(timetable, [...before.rides.slice(0, off.index), last])
      const from = stageOf(timetable, [first, ...after.rides.slice(on.index + 1)])
      return canChange(planning, until, from) ? { until, from } : []
    })
  })
}

/** The same vehicles, with a change moved to each other place that is not much more of a walk. */
const withOtherChanges = (planning: Planning, journey: Journey) => {
  const { stages } = journey
  const metersOf = (before: Stage, after: Stage) =>
    changeAfter(planning.changes, before, after.from).meters
  const others = stages.slice(1).flatMap((after, index) =>
    otherChanges(planning, stages[index]!, after).map(({ until, from }): Journey => ({
      ...journey,
      meters: journey.meters - metersOf(stages[index]!, after) + metersOf(until, from),
      stages: stages.toSpliced(index, 2, until, from),
    })),
  )
  return others
    .filter(({ meters }) => meters <= journey.meters + STRAIGHTER_METERS)
    .toSorted((a, b) => a.meters - b.meters)
}

const aboardSec = ({ stages }: Journey) =>
  stages.reduce((sec, stage) => sec + stage.arriveSec - stage.departSec, 0)

export const settle = (planning: Planning, found: Journey) => {
  const journey = onFirstVehicles(planning, found)
  if (!doublesBack(planning, journey)) return { ...journey, doublesBack: false }

  const others = withOtherChanges(planning, journey)
  const straight = others.find((other) => !doublesBack(planning, other))
  const isLong = others.some(
    (other) =>
      aboardSec(other) <
      aboardSec(journey) - SHORT_SPUR_SEC - walkSeconds(other.meters - journey.meters),
  )
  return { ...(straight && isLong ? straight : journey), doublesBack: !straight }
}
