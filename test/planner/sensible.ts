import type { Planning } from '@halfpast/server/planner/planning'
import { startSecOf } from '@halfpast/server/planner/planning'
import { NEVER } from '@halfpast/server/planner/search/rules'
import { sensibleIn, WIDE } from '@halfpast/server/planner/sensible'

import type { Outcome } from './reference'

export const textOf = ({ departSec, arriveSec, transfers, meters }: Outcome) =>
  `${departSec} ${arriveSec} x${transfers} ${meters} m`

/** Every sensible journey with a ride that the search finds, window by window, until it has covered some time. */
export const searchedWithin = (planning: Planning, withinSec = Infinity) => {
  const found = []
  const startSec = startSecOf(planning)
  for (let fromSec = startSec; fromSec <= startSec + withinSec;) {
    const window = sensibleIn(planning, { ...WIDE, fromSec, untilSec: NEVER })
    if (!window) break
    found.push(...window.journeys)
    fromSec = window.coveredSec + 1
  }
  return [...new Map(found.map((journey) => [textOf(journey), journey])).values()]
}
