import { HOUR_SEC } from '@halfpast/contract/time'

import { noServiceAlert, type Moment, type RunTimes } from '../live/read'
import type { Coming } from '../rides/coming'
import { derived } from '../util/derived'
import { isTracked, trainsOfLine } from './lineTrains'
import type { RailLine } from './railLines'
import type { Pair } from './substitutes'

const trackedTrains = derived((moment: Moment) =>
  derived((line: RailLine) =>
    trainsOfLine(moment, line, moment.nowSec + HOUR_SEC).filter(isTracked),
  ),
)

/**
 * The alert that says that a train does not run between two stations. Its period can cover the
 * whole of some works, so any tracked train of the line that it takes in contradicts it.
 */
export const withdrawalOf = (
  moment: Moment,
  { from, to }: Pair,
  { line, times, departSec }: Coming<Pair['hops'][number]>,
) => {
  const alertOn = (run: RunTimes) =>
    noServiceAlert(moment, { stops: [from, to], run, atSec: departSec })
  const alert = times.estimate ? undefined : alertOn(times)
  return alert && !trackedTrains(moment)(line).some((train) => alertOn(train.times) === alert)
    ? alert
    : undefined
}
