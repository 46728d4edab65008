import type { RideLeg } from '@halfpast/contract/plan'
import { secFromIso } from '@halfpast/contract/time'

import type { Timetable } from '../timetable/timetable'
import { type Ends, periodSec, questionOf } from './ask'
import type { Period } from './period'
import type { Question } from './search/question'
import { raptorOn } from './search/raptor'
import { NEVER } from './search/rules'
import { walksFromStop } from './walks'

/** A rider who would arrive more than this after missing a ride is as good as stranded. */
const STRANDED_SEC = 4 * 3600

const arrivalFrom = (question: Question, ends: Ends, stop: number, leftSec: number) => {
  const access = walksFromStop(question.schedule.changes, stop)
  const onFootSec =
    leftSec + (ends.egress.find((approach) => approach.stop === stop)?.seconds ?? NEVER)
  const raptor = raptorOn(question.schedule).reset(
    question,
    Math.min(onFootSec, leftSec + STRANDED_SEC),
    0,
    null,
  )
  raptor.searchFrom({ ...question, access }, leftSec + 1)
  return Math.min(onFootSec, raptor.arriveSec)
}

/** When a rider who sees a ride leave without them arrives, by any mode, in epoch seconds. */
export const arrivalsIfMissed = (timetable: Timetable, period: Period, ends: Ends) => {
  const question = questionOf(period, ends, 'both')
  const known = new Map<string, number>()
  return ({ fromStopId, startAt }: RideLeg) => {
    const key = `${fromStopId} ${startAt}`
    const leftSec = periodSec(period, secFromIso(startAt))
    const arriveSec =
      known.get(key) ??
      arrivalFrom(question, ends, timetable.stopIndexById.get(fromStopId)!, leftSec)
    known.set(key, arriveSec)
    return arriveSec < leftSec + STRANDED_SEC ? period.zeroSec + arriveSec : null
  }
}
