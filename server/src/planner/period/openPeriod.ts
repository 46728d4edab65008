import type { LiveView } from '../../live/read'
import type { Planning } from '../planning'
import { NO_STOP } from '../search/rules'
import { type Chain, type ChainRun, joined } from './chains'
import { closuresOf, hasClosures } from './closures'
import { amendedPeriod, type Period } from './period'

/** A run without the calls that are closed, after a break if nobody may stay aboard for it. */
const openRunOf = (view: LiveView, run: ChainRun) => {
  const closed = closuresOf(view, run)
  if (!closed) return [run]
  const open = {
    ...run,
    boardStops: run.boardStops.map((stop, call) => (closed.gettingOn(call) ? NO_STOP : stop)),
    alightStops: run.alightStops.map((stop, call) => (closed.gettingOff(call) ? NO_STOP : stop)),
  }
  return closed.stayingAboard ? [null, open] : [open]
}

const openPeriodOf = (planning: Planning) => {
  const { period } = planning
  const replaced = new Map<number, Chain[]>()
  period.chains.forEach(({ mode, runs }, index) => {
    const open = runs.flatMap((run) => openRunOf(planning, run))
    if (open.some((run, place) => run !== runs[place])) replaced.set(index, joined(mode, open))
  })
  return amendedPeriod(planning, period, replaced)
}

const openPeriods = new WeakMap<Period, Period>()

/** The same planning, in a period where no search finds a ride that the agency says has no service. */
export const withoutClosed = (planning: Planning): Planning => {
  if (!hasClosures(planning.snapshot)) return planning
  const period = openPeriods.get(planning.period) ?? openPeriodOf(planning)
  openPeriods.set(planning.period, period)
  return { ...planning, period }
}
