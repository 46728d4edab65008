/** The search gives any one of the journeys that tie on every count. This picks the one that a rider would. */
import { canRide, type Ride } from '../../rides/ride'
import { patternOfTrip } from '../../timetable/trips'
import { changeAfter } from '../changes'
import { type Journey, type Stage, stageOf, stopOfRide } from '../journey'
import { publicStopsOf } from '../period/chains'
import { isClosedStage } from '../period/closures'
import type { Planning } from '../planning'
import { criteriaOf } from '../search/criteria'
import { NO_STOP } from '../search/rules'
import { stagesLike } from '../ways'
import { doublesBack } from './doublesBack'

/** A rider walks this much further to change where two vehicles meet, rather than ride on and back. */
const STRAIGHTER_METERS = 300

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

/** Every call of a stage, both ends included, with the index of its ride. */
const callsOf = ({ timetable }: Planning, { rides }: Stage) => {
  const calls = []
  for (const [index, ride] of rides.entries())
    for (let call = ride.board; call <= ride.alight; call++)
      calls.push({ index, call, stop: stopOfRide(timetable, ride, call) })
  return calls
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
      const isOpen = !isClosedStage(planning, until) && !isClosedStage(planning, from)
      return isOpen && canChange(planning, until, from) ? { until, from } : []
    })
  })
}

/** Its weight without the waits, which grow by whatever riding a moved change saves. */
const weightUnderWay = (journey: Journey) =>
  journey.stages.reduce(
    (weight, stage) => weight + stage.arriveSec - stage.departSec,
    criteriaOf(journey).weight - (journey.arriveSec - journey.departSec),
  )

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
    .toSorted((a, b) => weightUnderWay(a) - weightUnderWay(b))
}

export const settle = (planning: Planning, found: Journey) => {
  const journey = onFirstVehicles(planning, found)
  const isStraight = (form: Journey) => !doublesBack(planning, form)
  const straight = isStraight(journey)
    ? journey
    : withOtherChanges(planning, journey).find(isStraight)
  return { journey: straight ?? journey, doublesBack: !straight }
}
