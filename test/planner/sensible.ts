import { type Planning, startSecOf } from '@halfpast/server/planner/planning'
import { latestSensibleArrival, NEVER } from '@halfpast/server/planner/search/rules'
import { sensibleIn } from '@halfpast/server/planner/sensible'

import type { Outcome } from './reference'

export const textOf = ({ departSec, arriveSec, transfers, meters }: Outcome) =>
  `${departSec} ${arriveSec} x${transfers} ${meters} m`

/** Every sensible journey with a ride that the search finds within some time of the first. */
export const searchedWithin = (planning: Planning, slackSec: number) =>
  sensibleIn(planning, {
    fromSec: startSecOf(planning),
    untilSec: NEVER,
    slackSec,
    lastArrival: latestSensibleArrival,
  })?.journeys ?? []
