import { forecastOf } from '../learn/forecast'
import { marginSec } from '../learn/margin'
import { noteForecast } from '../learn/notebook'
import { LATER, sideSec, SOONER } from '../learn/range'
import type { Watch } from '../learn/watch'
import { weighed, type Opinions } from '../learn/weigh'
import type { Spread } from '../snapshot'
import { draftOf } from './draft'
import type { Basis, Evidence } from './evidence'
import { arriveAt } from './fromPosition'
import { pullEarlier, pushLater, shortestHopSec, type Draft } from './hops'
import { rangeAround } from './likelyRange'
import { keepSteady } from './steady'

/** For a run that is at its last stop, or has only that one left and no position. */
const LAST_STOP_SPREAD = [60, 120]

/** Makes the times steady, and such as a vehicle could keep. */
const settle = (
  draft: Draft,
  { course, progress, previous }: Evidence,
  { nextCall, estimate }: Basis,
) => {
  const dueOutSec = course.scheduled.departures[0]!
  // However the vehicle got to where it is, the hops behind it cannot make it later.
  const hopsRun = estimate.fromCall > 0 || estimate.updatedSec <= dueOutSec ? 0 : nextCall
  const hopSec = (call: number) => (call > hopsRun ? shortestHopSec(course, call) : 0)
  if (progress && nextCall > 0) {
    const { atStop, atSec } = progress
    if (previous?.estimate?.source === 'position') keepSteady(draft, previous, nextCall)
    if (!atStop) draft.arrivals[nextCall] = Math.max(draft.arrivals[nextCall]!, atSec)
    pullEarlier(course, draft, nextCall, atSec)
    pushLater(draft, nextCall, atSec, hopSec)
  }
  // No run leaves its origin early.
  pushLater(draft, 0, dueOutSec, hopSec)
}

const spreadOf = (forecast: readonly Opinions[]): Spread => {
  const spread: number[] = []
  for (const opinions of forecast) spread.push(sideSec(opinions, SOONER), sideSec(opinions, LATER))
  return spread.length > 0 ? spread : LAST_STOP_SPREAD
}

/**
 * One estimate for each call, or null if the evidence gives none. Every time in it comes from the
 * feeds' own stamps and none from the clock, so a frozen feed never looks like a held train.
 */
export const estimateRun = (watch: Watch, evidence: Evidence, nowSec: number) => {
  const drafted = draftOf(evidence, nowSec)
  if (!drafted) return null
  const { draft, nextCall, estimate, waitingForIncoming } = drafted
  const { course } = evidence
  const forecast = forecastOf(watch, evidence, draft, nextCall, estimate.updatedSec)
  const margins: number[] = []
  for (const [at, sec] of weighed(forecast).entries()) {
    const { outlook } = forecast[at]!
    const { call } = outlook
    margins[call] = marginSec(outlook, sec, course.waitsAt(call))
    arriveAt(course, draft, call, sec - margins[call])
  }
  settle(draft, evidence, drafted)

  const outcome = { ...draft, estimate, waitingForIncoming, spread: spreadOf(forecast) }
  noteForecast(watch.notebook, forecast, ({ outlook: { call }, agencySec }) => ({
    askedSec: nowSec,
    timetableSec: course.scheduled.scheduledArrivals[call]!,
    agencySec,
    shownSec: draft.arrivals[call]!,
    marginSec: margins[call]!,
    likely: rangeAround(outcome, call, nowSec),
  }))
  return outcome
}
