import type { PlanNote } from '@halfpast/contract/plan'

import { type LiveSnapshot, runTimes } from '../../live/read'
import { disruptionOf } from '../../rides/ride'
import { derived } from '../../util/derived'
import { type Option, optionOf } from '../choose/option'
import { firstToArrive } from '../choose/worthwhile'
import { type Journey, ridesOf } from '../journey'
import { periodFrom } from '../period/period'
import type { Planning } from '../planning'
import { MAX_JOURNEY_SEC } from '../search/rules'
import { firstJourneys } from '../sensible'
import { noteOf } from './note'

/** The runs that are cancelled or skip a stop, and the snapshot as it would be if they did not. */
const undisruptedOf = derived((snapshot: LiveSnapshot) => {
  const disrupted = [...snapshot.runs].filter(
    ([, times]) => (times.cancelled && !times.unlisted) || times.skippedCalls.length > 0,
  )
  const runs = new Map(snapshot.runs)
  for (const [key, times] of disrupted)
    runs.set(key, { ...times, cancelled: false, skippedCalls: [] })
  return { disrupted: disrupted.map(([, times]) => times), snapshot: { ...snapshot, runs } }
})

/** Tells of the cancelled ride of an option that would have been recommended, or the first to arrive. */
export const cancelledNote = (planning: Planning, offered: Option[]): PlanNote | undefined => {
  const { timetable, atSec, arriveBy } = planning
  const { disrupted, snapshot } = undisruptedOf(planning.snapshot)
  const [best] = offered
  const withinSec = Math.min(MAX_JOURNEY_SEC, best ? best.faced.arriveSec : Infinity)
  const fromSec = arriveBy ? atSec - withinSec : atSec
  const isAnyOut = disrupted.some(
    ({ departures }) => departures[0]! <= fromSec + withinSec && departures.at(-1)! >= fromSec,
  )
  if (!isAnyOut) return undefined

  const disruptionIn = (journey: Journey) =>
    ridesOf(journey).flatMap((ride) => {
      const disruption = disruptionOf({
        ...ride,
        times: runTimes(timetable, planning.snapshot, ride.times),
      })
      return disruption ? { ride, disruption } : []
    })[0]

  const period = periodFrom(planning, snapshot, planning.period.firstDate)
  const undisrupted = { ...planning, snapshot, period }
  const lost = firstJourneys(undisrupted, withinSec)
    .filter(disruptionIn)
    .map((journey) => optionOf(undisrupted, journey))
  const all = [...offered, ...lost].toSorted((a, b) => a.cost - b.cost)
  const missed = [all[0], firstToArrive(all)].find((option) => option && lost.includes(option))
  const cause = missed && disruptionIn(missed)
  return (
    cause && {
      kind: 'cancelled',
      ...noteOf(planning, missed, cause.ride),
      disruption: cause.disruption,
    }
  )
}
