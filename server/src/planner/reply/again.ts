import type { Again } from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'

import { arrivalsTheSameWay } from '../changes'
import type { Journey } from '../journey'
import type { Planning } from '../planning'
import { stagesLike } from '../ways'

const MOST_REPEATS = 2

/** Far enough for the next hourly service. */
const LOOK_SEC = 70 * 60

/** A repeat whose connections are so poor that it takes this much longer is not the same trip. */
const MOST_EXTRA_SEC = 15 * 60

/** When the same way goes next, or for arrive-by last went. */
export const againOf = (planning: Planning, journey: Journey): Again[] => {
  const [first] = journey.stages
  if (!first) return []
  const { arriveBy } = planning
  const fromSec = first.departSec + (arriveBy ? -LOOK_SEC - 60 : 60)
  const others = stagesLike(planning, first, fromSec, fromSec + LOOK_SEC)
  const arrivals = arrivalsTheSameWay(planning, journey, 0, others)
  const trips = others.map(({ departSec }, index) => ({
    boardSec: departSec,
    arriveSec: arrivals[index]!,
  }))

  const own = { boardSec: first.departSec, arriveSec: journey.arriveSec }
  const repeats = trips.filter(
    ({ boardSec, arriveSec }) =>
      arriveSec - boardSec <= own.arriveSec - own.boardSec + MOST_EXTRA_SEC &&
      ![own, ...trips].some((later) => later.boardSec > boardSec && later.arriveSec <= arriveSec),
  )
  return (arriveBy ? repeats.toReversed() : repeats)
    .slice(0, MOST_REPEATS)
    .map(({ boardSec, arriveSec }) => ({
      departAt: isoFromSec(boardSec - (first.departSec - journey.departSec)),
      boardAt: isoFromSec(boardSec),
      arriveAt: isoFromSec(arriveSec),
    }))
}
