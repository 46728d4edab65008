import { isTightChange, MAX_CHANGE_WAIT_SEC } from '@halfpast/contract/change'
import { walkSeconds } from '@halfpast/contract/walk'

import { likelyRange } from '../live/read'
import type { Ride } from '../rides/ride'
import type { Journey, Stage } from './journey'
import type { Planning } from './planning'
import type { Changes } from './search/schedule'
import { stagesLike } from './ways'

/** The walk from the end of a stage to a stop: when the rider gets there, and when they may get on. */
export const changeAfter = (
  { first, toStop, meters, seconds }: Changes,
  stage: Stage,
  stop: number,
) => {
  const change = toStop.indexOf(stop, first[stage.to])
  const reachedSec = stage.arriveSec + walkSeconds(meters[change]!)
  return {
    meters: meters[change]!,
    reachedSec,
    readySec: stage.arriveSec + seconds[change]!,
    lastSec: reachedSec + MAX_CHANGE_WAIT_SEC,
  }
}

/** How far the likely range of a ride's arrival runs past its expected time. Null without live data. */
export const likelyLaterSec = ({ times, alight }: Ride, nowSec: number) => {
  const range = likelyRange(times, alight, nowSec)
  return range && Math.round(range.toSec - times.arrivals[alight]!)
}

/** The seconds to spare in the change between two stages, or null when it is not tight. */
export const spareIfTight = ({ changes, snapshot }: Planning, before: Stage, after: Stage) => {
  const spareSec = after.departSec - changeAfter(changes, before, after.from).reachedSec
  const laterSec = likelyLaterSec(before.rides.at(-1)!, snapshot.asOfSec)
  return isTightChange(spareSec, laterSec) ? spareSec : null
}

/**
 * When riders arrive who take each of some runs in place of one of a journey's stages, and go on
 * the same way. It is Infinity for one who is stranded.
 */
export const arrivalsTheSameWay = (
  planning: Planning,
  { stages, arriveSec }: Journey,
  index: number,
  instead: Stage[],
) => {
  let taken: (Stage | undefined)[] = instead
  for (const stage of stages.slice(index + 1)) {
    const changes = taken.map(
      (before) => before && changeAfter(planning.changes, before, stage.from),
    )
    const made = changes.filter((change) => change !== undefined)
    if (made.length === 0) break
    const fromSec = Math.min(...made.map(({ readySec }) => readySec))
    const onward = stagesLike(planning, stage, fromSec, made.at(-1)!.lastSec)
    taken = changes.map((change) =>
      onward.find(
        ({ departSec }) => change && departSec >= change.readySec && departSec <= change.lastSec,
      ),
    )
  }
  const egressSec = arriveSec - stages.at(-1)!.arriveSec
  return taken.map((last) => (last?.arriveSec ?? Infinity) + egressSec)
}
