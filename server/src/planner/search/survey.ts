import { listIn } from './labels'
import {
  firstDepartureFrom,
  lastArrivalBefore,
  mirrorOf,
  type Question,
  type Start,
  startsBetween,
} from './question'
import { type Raptor, raptorOn } from './raptor'
import { MAX_HEAD_START_SEC, NEVER, type Span } from './rules'

type Window = {
  fromSec: number
  /** The last departure of interest, given the first of the fastest journeys. */
  lastDeparture: (first: Span) => number
  /** The last arrival of interest, given the fastest journey that leaves no earlier. */
  lastArrival: (fastest: Span) => number
}

/** Where and when the journeys of interest run. */
export type Corridor = {
  question: Question
  fromSec: number
  deadlineSec: number
  /** Rising pairs: whoever leaves by `departSec` must arrive by `arriveSec`. */
  limits: Span[]
  starts: Start[]
  /** The search from the destination. Its history tells the earliest arrival from any stop and time. */
  backward: Raptor
}

/** What searching on time alone has learnt about a window. It holds until the next search. */
export type Survey = Corridor & {
  /** In order, each journey that arrives by the deadline and before any that leaves later. */
  fastest: Span[]
  /** Every journey of interest that leaves by this time arrives by the deadline. */
  coveredSec: number
  /** How many ways there are to end. */
  endCount: number
}

/** Most journeys end within the first of these, which spares the search tomorrow's runs. */
const HORIZONS_SEC = [3.5 * 3600, NEVER / 2]

/** Exploring this far past the first arrival saves the backward search more than it costs. */
const LOOK_BEYOND_SEC = 1800

/** The finished search for a rider who may leave at `startSec`, or null when there is no way. */
export const searchEarliest = (question: Question, startSec: number, slackSec = 0) => {
  const raptor = raptorOn(question.schedule)
  const departSec = firstDepartureFrom(question, startSec)
  if (departSec === NEVER) return null
  for (const horizonSec of HORIZONS_SEC) {
    const lastSec = lastArrivalBefore(question, departSec + horizonSec)
    if (lastSec < departSec) continue
    raptor.reset(question, lastSec + 1, slackSec, null).searchFrom(question, departSec)
    if (raptor.arriveSec <= lastSec) return raptor
  }
  return null
}

/**
 * Searches forward once, then backward from ever later arrivals until the window is covered or
 * there is a gap in the service. Null when the destination cannot be reached.
 */
export const surveyWindow = (question: Question, window: Window): Survey | null => {
  const forward = searchEarliest(question, window.fromSec, LOOK_BEYOND_SEC)
  if (!forward) return null

  const reverse = mirrorOf(question)
  const backward = raptorOn(reverse.schedule).reset(
    reverse,
    1 - window.fromSec,
    MAX_HEAD_START_SEC + 1,
    forward,
  )
  const fastest: Span[] = []
  const limits: Span[] = []
  let coveredSec = window.fromSec - 1
  let departSec = coveredSec
  let deadlineSec = forward.arriveSec
  let endCount = 0
  for (let sweptSec = deadlineSec - 1; sweptSec < deadlineSec;) {
    const ends = startsBetween(reverse, 0 - deadlineSec, -1 - sweptSec)
    sweptSec = deadlineSec
    endCount += ends.length
    backward.vehicles.openLanes(question.modes, 0 - deadlineSec)
    for (const end of ends) {
      backward.searchStarts([end])
      if (0 - backward.arriveSec <= departSec) continue
      departSec = 0 - backward.arriveSec
      const journey = { departSec, arriveSec: 0 - end.departSec }
      if (fastest.length === 0 || coveredSec < window.lastDeparture(fastest[0]!)) {
        coveredSec = departSec
        deadlineSec = Math.max(deadlineSec, window.lastArrival(journey))
      }
      if (fastest.at(-1)?.arriveSec === journey.arriveSec) fastest.pop()
      fastest.push(journey)
      limits.push({ departSec, arriveSec: deadlineSec })
    }
  }

  const fromSec = Math.max(window.fromSec, fastest[0]!.departSec - MAX_HEAD_START_SEC)
  const starts = startsBetween(question, fromSec, departSec)
  return { question, fromSec, deadlineSec, limits, starts, backward, fastest, coveredSec, endCount }
}

/** Bounds need not be exact, so starts this close together are searched as one. */
const BATCH_SEC = 300

/** The same corridor seen from the destination, with time reversed. */
export const turnAround = (survey: Survey): Corridor => {
  const { question, fromSec, deadlineSec, limits, fastest } = survey
  const reverse = mirrorOf(question)
  const forward = raptorOn(question.schedule).reset(
    question,
    deadlineSec + 1,
    NEVER,
    survey.backward,
  )
  forward.vehicles.openLanes(question.modes, fromSec)
  const batches = new Map<number, Start[]>()
  for (const start of survey.starts)
    listIn(batches, Math.floor(start.departSec / BATCH_SEC)).push(start)
  for (const batch of batches.values()) forward.searchStarts(batch)

  const firstArrivalSec = fastest[0]!.arriveSec
  const tooEarly = [
    { departSec: fromSec - 1, arriveSec: firstArrivalSec - 1 },
    ...limits.slice(0, -1),
  ]
  return {
    question: reverse,
    fromSec: 0 - deadlineSec,
    deadlineSec: 0 - fromSec,
    limits: tooEarly
      .map(({ departSec, arriveSec }) => ({ departSec: -1 - arriveSec, arriveSec: -1 - departSec }))
      .toReversed(),
    starts: startsBetween(reverse, 0 - deadlineSec, 0 - firstArrivalSec),
    backward: forward,
  }
}
