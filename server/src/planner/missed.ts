import type { Question } from './search/question'
import { raptorOn } from './search/raptor'
import { CHANGE_MARGIN_SEC, NEVER } from './search/rules'

/** A rider who would arrive more than this after missing a ride is as good as stranded. */
const STRANDED_SEC = 4 * 3600

/** The earliest arrival for a rider who stands at a stop just after a ride has left it. */
export const arrivalAfterMissing = (question: Question, stop: number, leftSec: number) => {
  const { first, toStop, meters, seconds } = question.schedule.changes
  const access = []
  for (let change = first[stop]!; change < first[stop + 1]!; change++)
    access.push({
      stop: toStop[change]!,
      meters: meters[change]!,
      seconds: seconds[change]! - CHANGE_MARGIN_SEC,
    })

  const onFootSec =
    leftSec + (question.egress.find((approach) => approach.stop === stop)?.seconds ?? NEVER)
  const limitSec = Math.min(onFootSec, leftSec + STRANDED_SEC)
  const raptor = raptorOn(question.schedule).reset(question, limitSec, 0, null)
  raptor.searchFrom({ ...question, access }, leftSec + 1)
  const arriveSec = Math.min(onFootSec, raptor.arriveSec)
  return arriveSec < leftSec + STRANDED_SEC ? arriveSec : null
}
