import { mirrorOf, type Question, startsBetween } from './question'
import { type Raptor, raptorOn, searchEarliest } from './raptor'
import { MAX_HEAD_START_SEC, MIN_SLACK_SEC, NEVER, type Span } from './rules'

/** What searching on time alone has learnt about a window of departures. */
export type Survey = Window & {
  /** In order, each journey that arrives by `deadlineSec` and before any that leaves later. */
  fastest: Span[]
  deadlineSec: number
  /** Every journey of interest that leaves by this time arrives by the deadline. */
  coveredSec: number
  /** The search from the destination. Its history tells the earliest arrival from any stop and time. */
  backward: Raptor
}

export type Window = {
  fromSec: number
  /** The last departure of interest, given the first of the fastest journeys. */
  lastDeparture: (first: Span) => number
  /** The last arrival of interest, given the fastest journey that leaves no earlier. */
  lastArrival: (fastest: Span) => number
}

/**
 * Searches forward once, then backward from ever later arrivals until the window is covered or
 * there is a gap in the service. Null when the destination cannot be reached.
 */
export const surveyWindow = (question: Question, window: Window): Survey | null => {
  const forward = searchEarliest(question, window.fromSec, MIN_SLACK_SEC)
  if (!forward) return null

  const reverse = mirrorOf(question)
  const backward = raptorOn(reverse.schedule).reset(reverse, 1 - window.fromSec, NEVER, forward)

  const fastest: Span[] = []
  let coveredSec = window.fromSec - 1
  let leftSec = coveredSec
  let deadlineSec = forward.arriveSec
  for (let sweptSec = deadlineSec - 1; sweptSec < deadlineSec;) {
    const starts = startsBetween(reverse, -deadlineSec, -sweptSec - 1)
    sweptSec = deadlineSec
    backward.openLanes(-deadlineSec)
    for (const start of starts) {
      backward.searchStart(start)
      if (-backward.arriveSec <= leftSec) continue
      leftSec = -backward.arriveSec
      const journey = { departSec: leftSec, arriveSec: -start.departSec }
      if (fastest.push(journey) > 1 && coveredSec >= window.lastDeparture(fastest[0]!)) continue
      coveredSec = leftSec
      deadlineSec = Math.max(deadlineSec, window.lastArrival(journey))
    }
  }
  const fromSec = Math.max(window.fromSec, fastest[0]!.departSec - MAX_HEAD_START_SEC)
  return { ...window, fromSec, fastest, deadlineSec, coveredSec, backward }
}
