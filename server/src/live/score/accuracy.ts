import type { AccuracyReply } from '@halfpast/contract/accuracy'
import { modeSchema, type Mode } from '@halfpast/contract/network'

import { HORIZONS, type Horizon } from './benchmark'
import { scoredDates, tallyKey, type Source, type Tallies } from './tally'

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0)

const ratio = (total: number, count: number, decimals: number) =>
  count > 0 ? Number((total / count).toFixed(decimals)) : null

const modeAccuracy = (tallies: Tallies, mode: Mode, dates: readonly string[]) => {
  const recordOf = (source: Source, ...over: readonly Horizon[]) => {
    const found = dates
      .flatMap((date) => over.map((horizon) => tallyKey(date, mode, horizon, source)))
      .map((key) => tallies.get(key))
      .filter((tally) => tally !== undefined)
    const count = sum(found.map(([checked]) => checked))
    return {
      count,
      accurate: ratio(sum(found.map(([, right]) => right)), count, 4),
      meanErrorSec: ratio(sum(found.map(([, , totalSec]) => totalSec)), count, 1),
    }
  }
  const horizons = HORIZONS.map((horizon) => {
    const likely = recordOf('likely', horizon)
    return {
      fromMin: horizon.fromMin,
      toMin: horizon.toMin,
      timetable: recordOf('timetable', horizon),
      agency: recordOf('agency', horizon),
      halfpast: recordOf('halfpast', horizon),
      halfpastBesideAgency: recordOf('halfpastBesideAgency', horizon),
      likely: { coverage: likely.accurate, meanWidthSec: likely.meanErrorSec },
    }
  })
  const scoreOf = (source: Exclude<Source, 'likely'>) => {
    const shares = horizons.flatMap((horizon) => horizon[source].accurate ?? [])
    return shares.length === HORIZONS.length ? ratio(sum(shares), shares.length, 4) : null
  }
  const { count, accurate: coverage } = recordOf('likely', ...HORIZONS)
  const score = {
    timetable: scoreOf('timetable'),
    agency: scoreOf('agency'),
    halfpast: scoreOf('halfpast'),
  }
  return { mode, count, score, coverage, horizons }
}

export const accuracyOf = (tallies: Tallies, today: string): AccuracyReply => {
  const dates = scoredDates(today)
  const modes = modeSchema.options.map((mode) => modeAccuracy(tallies, mode, dates))
  return { from: dates[0]!, to: today, modes: modes.filter(({ count }) => count > 0) }
}
