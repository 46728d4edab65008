import type { Mode } from '@halfpast/contract/network'
import { addDays, adelaideDate } from '@halfpast/contract/time'

import { horizonOf, isAccurate, type Horizon } from './benchmark'

/** How many estimates were checked, how many proved right, and the sum of their errors or widths. */
type Tally = [count: number, right: number, totalSec: number]

export type Tallies = Map<string, Tally>

export type Source = 'timetable' | 'agency' | 'halfpast' | 'halfpastBesideAgency' | 'likely'

/** What each source said of one arrival at one moment, in epoch seconds. */
export type Claims = {
  askedSec: number
  timetableSec: number
  agencySec: number | null
  shownSec: number
  likely: { fromSec: number; toSec: number }
}

const SCORED_DAYS = 7

/** The dates that count towards the score, oldest first. */
export const scoredDates = (today: string) =>
  Array.from({ length: SCORED_DAYS }, (_, day) => addDays(today, day + 1 - SCORED_DAYS))

export const tallyKey = (date: string, mode: Mode, { fromMin }: Horizon, source: Source) =>
  `${date} ${mode} ${fromMin} ${source}`

/** Checks what was said against what then happened. */
export const keepScore = (tallies: Tallies, mode: Mode, claims: Claims, arrivedSec: number) => {
  const { askedSec, timetableSec, agencySec, shownSec, likely } = claims
  const horizon = horizonOf(arrivedSec - askedSec)
  if (!horizon) return
  const add = (source: Source, isRight: boolean, sec: number) => {
    const key = tallyKey(adelaideDate(arrivedSec * 1000), mode, horizon, source)
    const [count, right, totalSec] = tallies.get(key) ?? [0, 0, 0]
    tallies.set(key, [count + 1, right + Number(isRight), totalSec + sec])
  }
  const check = (source: Source, saidSec: number) =>
    add(source, isAccurate(horizon, arrivedSec - saidSec), Math.abs(arrivedSec - saidSec))

  check('timetable', timetableSec)
  check('halfpast', shownSec)
  const { fromSec, toSec } = likely
  add('likely', arrivedSec >= fromSec && arrivedSec <= toSec, toSec - fromSec)
  if (agencySec === null) return
  check('agency', agencySec)
  check('halfpastBesideAgency', shownSec)
}

export const dropOldTallies = (tallies: Tallies, today: string) => {
  const oldest = scoredDates(today)[0]!
  for (const key of tallies.keys()) if (key < oldest) tallies.delete(key)
}
