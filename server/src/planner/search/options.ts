import { COMPARISON_WINDOW_SEC } from '@halfpast/contract/ranking'

import { type Journey, journeyOf } from './journey'
import type { Label } from './labels'
import { paretoSet } from './pareto'
import type { Question } from './question'
import { latestSensibleArrival, type Span } from './rules'
import { type Survey, surveyWindow, type Window } from './survey'

/** Each window moves past at least one departure, so this many find five on the thinnest service. */
const MAX_WINDOWS = 10

export type Errand = {
  /** The departure, or in a mirrored schedule the negated arrival. */
  startSec: number
  /** The walk all the way, if it is short enough. */
  onFoot: { meters: number; seconds: number } | null
  /** Whether these fill the rider's list. Until they do, the search looks further ahead. */
  isEnough: (journeys: Journey[]) => boolean
}

/** A walk can start at any moment, so it stands beside each journey as one that leaves with it. */
const fastestBeside = (departSec: number, byTransit: Span, { onFoot }: Errand): Span =>
  onFoot && departSec + onFoot.seconds < byTransit.arriveSec
    ? { departSec, arriveSec: departSec + onFoot.seconds }
    : byTransit

const isSensible = ({ departSec, sec, meters }: Label, { fastest }: Survey, errand: Errand) => {
  const { onFoot } = errand
  if (onFoot && onFoot.meters <= meters && onFoot.seconds <= sec - departSec) return false
  const byTransit = fastest.find((journey) => journey.departSec >= departSec)!
  return sec <= latestSensibleArrival(fastestBeside(departSec, byTransit, errand))
}

const walkAllTheWay = ({ schedule }: Question, { startSec, onFoot }: Errand): Journey[] => {
  if (!onFoot) return []
  const departSec = schedule.mirrored ? -startSec - onFoot.seconds : startSec
  return [
    {
      departSec,
      arriveSec: departSec + onFoot.seconds,
      meters: onFoot.meters,
      transfers: 0,
      rides: [],
    },
  ]
}

const firstToArrive = (labels: Label[]) =>
  labels.toSorted((a, b) => a.sec - b.sec || b.departSec - a.departSec)[0]

/**
 * Every sensible option that leaves up to 30 minutes after the first to arrive, and as many later
 * ones as it takes to have enough. Windows of departures are searched one after another.
 */
export const findOptions = (question: Question, errand: Errand): Journey[] => {
  const { startSec, onFoot, isEnough } = errand
  const settled = walkAllTheWay(question, errand)
  let options = settled
  let fromSec = startSec
  let compareUntilSec: number | undefined

  for (let count = 0; count < MAX_WINDOWS; count++) {
    const window: Window = {
      fromSec,
      lastDeparture: (first) => first.departSec + COMPARISON_WINDOW_SEC,
      lastArrival: latestSensibleArrival,
    }
    const survey = surveyWindow(question, window)
    if (!survey) break
    // Nobody who can walk there waits out a long gap in the service.
    if (
      onFoot &&
      survey.fastest[0]!.arriveSec > startSec + onFoot.seconds + 3 * COMPARISON_WINDOW_SEC
    )
      break

    const labels = paretoSet(question, survey).filter((label) => isSensible(label, survey, errand))
    const early = labels.filter(({ departSec }) => departSec <= survey.coveredSec)
    const late = labels.filter(({ departSec }) => departSec > survey.coveredSec)
    settled.push(...early.map((label) => journeyOf(question.schedule, label)))
    options = [...settled, ...late.map((label) => journeyOf(question.schedule, label))]

    fromSec = survey.coveredSec + 1
    const first = firstToArrive(labels)
    compareUntilSec ??= first && first.departSec + COMPARISON_WINDOW_SEC
    if (compareUntilSec !== undefined && fromSec > compareUntilSec && isEnough(options)) break
  }
  return options
}
