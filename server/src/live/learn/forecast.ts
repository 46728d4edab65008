import { clampFraction } from '@halfpast/contract/geo'

import type { Evidence } from '../estimate/evidence'
import type { Draft } from '../estimate/hops'
import type { RunProgress } from '../snapshot'
import { ownArrival } from './lean'
import { noteStart } from './notebook'
import { outlooksOf } from './outlook'
import { setsOutSec, usualArrivals, type Start } from './runningTimes'
import { signsOf, trendAfter } from './signs'
import type { Watch } from './watch'
import type { Opinions } from './weigh'

const fromPosition = (watch: Watch, { nextCall, atStop, atSec, sinceSec }: RunProgress) => {
  const { lessons, course, notebook } = watch
  const fix = watch.fix!
  const call = atStop ? nextCall : nextCall - 1
  if (call === lessons.ofHop.length) return []
  const [fromMeters, toMeters] = [course.stops[call]!, course.stops[call + 1]!]
  const start: Start = {
    stage: 'followed',
    call,
    fraction: clampFraction((fix.meters - fromMeters) / Math.max(1, toMeters - fromMeters)),
    sec: atStop ? setsOutSec(lessons, call, atSec) : atSec,
    stoodSec: Math.max(0, atSec - sinceSec),
  }
  const usual = usualArrivals(lessons, start)
  if (watch.trend?.fix !== fix) noteStart(notebook, start)
  watch.trend = trendAfter(watch.trend, fix, usual, call + 1)
  return outlooksOf(
    { lessons, start, atSec, signs: signsOf(lessons, watch.trend, start, atStop) },
    usual,
  )
}

const fromDeparture = ({ lessons }: Watch, call: number, sec: number, atSec: number) => {
  if (call === lessons.ofHop.length) return []
  const stage = call === 0 ? 'waiting' : 'unseen'
  const start: Start = { stage, call, fraction: 0, sec, stoodSec: 0 }
  return outlooksOf({ lessons, start, atSec, signs: [] }, usualArrivals(lessons, start))
}

/**
 * The opinions on each arrival after the vehicle's position or, with none under way, after the
 * `draft`'s departure from `nextCall`. `atSec` is the stamp of the evidence.
 */
export const forecastOf = (
  watch: Watch,
  { progress, predicted }: Evidence,
  draft: Draft,
  nextCall: number,
  atSec: number,
) => {
  const outlooks =
    progress && progress.nextCall > 0
      ? fromPosition(watch, progress)
      : fromDeparture(watch, nextCall, draft.departures[nextCall]!, atSec)
  let next = 0
  return outlooks.map((outlook): Opinions => {
    const { call } = outlook
    while ((predicted[next]?.call ?? Infinity) < call) next++
    const given = predicted[next]
    return {
      outlook,
      ownSec: ownArrival(outlook),
      draftSec: draft.arrivals[call]!,
      agencySec:
        given?.call === call ? watch.course.scheduled.arrivals[call]! + given.arrival : null,
    }
  })
}
