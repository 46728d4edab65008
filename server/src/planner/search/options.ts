import { COMPARISON_WINDOW_SEC } from '@halfpast/contract/ranking'

import { type Journey, spanOn } from './journey'
import { paretoSet } from './pareto'
import type { Question } from './question'
import { latestSensibleArrival, MAX_JOURNEY_SEC, NEVER, type Span } from './rules'
import { type Survey, surveyWindow, turnAround } from './survey'

/** Each window moves past at least one departure, so this many find five on the thinnest service. */
const MAX_WINDOWS = 12

/** Nobody who can walk there waits out a gap in the service that costs them more than this. */
const WALKER_PATIENCE_SEC = 90 * 60

/** Each way to begin multiplies the labels, so the search starts from the end that has this many times fewer. */
const QUIETER_END = 5

export type Errand = {
  /** The departure, or in a mirrored schedule the negated arrival. */
  startSec: number
  /** The walk all the way, if it is short enough. */
  onFoot: { meters: number; seconds: number } | null
  /** Whether these fill the rider's list. Until they do, the search looks further ahead. */
  isEnough: (journeys: Journey[]) => boolean
}

/** A walk can start at any moment, so it stands beside each journey as one that leaves with it. */
const isSensible = (journey: Journey, { question, fastest }: Survey, { onFoot }: Errand) => {
  const { departSec, arriveSec } = spanOn(question.schedule, journey)
  const walk = { departSec, arriveSec: departSec + (onFoot?.seconds ?? NEVER) }
  if (onFoot && onFoot.meters <= journey.meters && walk.arriveSec <= arriveSec) return false
  const ride = fastest.find((other) => other.departSec >= departSec)!
  return arriveSec <= latestSensibleArrival(walk.arriveSec < ride.arriveSec ? walk : ride)
}

const isTooLong = ({ departSec, arriveSec }: Span) => arriveSec - departSec > MAX_JOURNEY_SEC

const sensibleIn = (survey: Survey, errand: Errand) => {
  if (isTooLong(survey.fastest[0]!)) return []
  const corridor =
    survey.starts.length > QUIETER_END * survey.endCount ? turnAround(survey) : survey
  return paretoSet(corridor).filter((journey) => isSensible(journey, survey, errand))
}

const walkAllTheWay = ({ schedule }: Question, { startSec, onFoot }: Errand): Journey[] => {
  if (!onFoot) return []
  const span = spanOn(schedule, { departSec: startSec, arriveSec: startSec + onFoot.seconds })
  return [{ ...span, meters: onFoot.meters, transfers: 0, rides: [] }]
}

/**
 * Every sensible option that leaves up to 30 minutes after the first to arrive, and as many later
 * ones as it takes to have enough. Windows of departures are searched one after another.
 */
export const findOptions = (question: Question, errand: Errand): Journey[] => {
  const { startSec, onFoot, isEnough } = errand
  const spanOf = (journey: Journey) => spanOn(question.schedule, journey)
  let options = walkAllTheWay(question, errand)
  if (question.access.length === 0 || question.egress.length === 0) return options
  let fromSec = startSec
  let compareUntilSec = NEVER

  for (let count = 0; count < MAX_WINDOWS; count++) {
    const survey = surveyWindow(question, {
      fromSec,
      lastDeparture: (first) => first.departSec + COMPARISON_WINDOW_SEC,
      lastArrival: (fastest) =>
        isTooLong(fastest) ? fastest.arriveSec : latestSensibleArrival(fastest),
    })
    if (!survey) break
    if (onFoot && survey.fastest[0]!.arriveSec > startSec + onFoot.seconds + WALKER_PATIENCE_SEC)
      break

    const found = sensibleIn(survey, errand)
    // What the last window found beyond its cover has just been found again.
    const earlier = options.filter(
      (journey) => journey.rides.length === 0 || spanOf(journey).departSec < fromSec,
    )
    options = [...earlier, ...found]

    const [first] = found
      .map(spanOf)
      .toSorted((a, b) => a.arriveSec - b.arriveSec || b.departSec - a.departSec)
    if (first) compareUntilSec = Math.min(compareUntilSec, first.departSec + COMPARISON_WINDOW_SEC)
    fromSec = survey.coveredSec + 1
    if (fromSec > compareUntilSec && isEnough(options)) break
  }
  return options
}
