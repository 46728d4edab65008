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
import { createNarrower } from './search/narrowed'
import type { Span } from './search/rules'
import { createSearch, type EndWalk } from './search/schedule'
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

/** Trains make one connection in forty, so a search for them is spared the rest. */
const onlyTrains = createNarrower(modesOf('train'))

export const searchOf = (planning: Planning) => {
  const { forward, mirrored, served } = planning.period
  // A search for an end that has only a school bus would pack and scan the whole period in vain.
  const servedAmong = (walks: EndWalk[]) =>
    usableWalks(planning, walks).filter(({ stop }) => served[stop])
  const access = servedAmong(planning.access)
  const egress = servedAmong(planning.egress)
  const modes = modesOf(planning.modeFilter)
  const whole = planning.arriveBy ? mirrored : forward
  const schedule = planning.modeFilter === 'train' ? onlyTrains(whole) : whole
  return planning.arriveBy
    ? createSearch(schedule, egress, access, modes)
    : createSearch(schedule, access, egress, modes)
}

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
