import { modeSchema } from '@halfpast/contract/network'
import type { ModeFilter } from '@halfpast/contract/plan'
import { filterAllows } from '@halfpast/contract/ranking'

import type { LiveView } from '../live/read'
import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'
import type { Ends } from './ends'
import { modeBit } from './period/chains'
import type { Period } from './period/period'
import type { PlanQuery } from './query'
import { mirrorSec, mirrorSpan } from './search/mirror'
import type { Span } from './search/rules'
import type { EndWalk, Search } from './search/schedule'
import type { TransitData } from './transitData'

/** A query, with all that it is planned on. */
export type Planning = PlanQuery & TransitData & LiveView & Ends & { period: Period }

const stopModesOf = derived(({ stops, routes }: Timetable) =>
  stops.map((stop) =>
    stop.routes.reduce((modes, route) => modes | modeBit(routes[route]!.mode), 0),
  ),
)

const modesOf = (modeFilter: ModeFilter) =>
  modeSchema.options
    .filter((mode) => filterAllows(modeFilter, mode))
    .reduce((modes, mode) => modes | modeBit(mode), 0)

/** The walks to stops at which something that the filter allows calls. */
export const usableWalks = ({ timetable, modeFilter }: Planning, walks: EndWalk[]) => {
  const [stopModes, modes] = [stopModesOf(timetable), modesOf(modeFilter)]
  return walks.filter(({ stop }) => stopModes[stop]! & modes)
}

export const searchOf = derived((planning: Planning): Search => {
  const { period, arriveBy, access, egress } = planning
  return {
    schedule: arriveBy ? period.mirrored : period.forward,
    access: usableWalks(planning, arriveBy ? egress : access),
    egress: usableWalks(planning, arriveBy ? access : egress),
    modes: modesOf(planning.modeFilter),
  }
})

/** The query's time as its search counts it. `| 0` keeps floats out of the search. */
export const startSecOf = ({ period, arriveBy, atSec }: Planning) => {
  const sec = (atSec - period.zeroSec) | 0
  return arriveBy ? mirrorSec(sec) : sec
}

/** A span as a depart-at query would see it, so that one rule serves arrive-by too. */
export const facing = ({ arriveBy }: Pick<PlanQuery, 'arriveBy'>, span: Span): Span =>
  arriveBy ? mirrorSpan(span) : span

/** How long after the query's time a journey leaves and arrives, as a depart-at query would see it. */
export const sinceAsked = (query: Pick<PlanQuery, 'arriveBy' | 'atSec'>, span: Span) =>
  facing(query, {
    departSec: span.departSec - query.atSec,
    arriveSec: span.arriveSec - query.atSec,
  })
