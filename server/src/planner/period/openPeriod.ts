import { type LiveView, noServiceAlert } from '../../live/read'
import { departureAt } from './chains'
import type { Period } from './period'

const openPeriods = new WeakMap<Period, Period>()

/** A period in which no search rides a chain that the agency says has no service. */
export const openPeriodOf = (view: LiveView, period: Period) => {
  const known = openPeriods.get(period)
  if (known) return known
  const chainMode = Uint8Array.from(period.chains, ({ runs, mode }) =>
    runs.some((run) =>
      noServiceAlert(view, { run, stops: [], atSec: period.zeroSec + departureAt(run, 0) }),
    )
      ? 0
      : mode,
  )
  const open = {
    ...period,
    forward: { ...period.forward, chainMode },
    mirrored: { ...period.mirrored, chainMode },
  }
  openPeriods.set(period, open)
  return open
}
