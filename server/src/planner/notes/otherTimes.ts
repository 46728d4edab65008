import type { PlanNote } from '@halfpast/contract/plan'
import {
  addDays,
  adelaideDate,
  adelaideInstant,
  HOUR_SEC,
  isoFromSec,
  secFromMs,
} from '@halfpast/contract/time'

import type { Journey } from '../journey'
import { periodFrom } from '../period/period'
import type { Planning } from '../planning'
import { firstOpenJourneys, noteOf } from './note'

const JUST_LATE_SEC = 10 * 60

/** Being late is worth a mention only when every trip in time leaves, and arrives, this much sooner. */
const MUCH_SOONER_SEC = 25 * 60

/** Arriving this early means travelling the night before. */
const NIGHT_BEFORE_SEC = 4 * HOUR_SEC

/** A rider with no better choice than that is told of a trip up to this late. */
const VERY_LATE_SEC = 4 * HOUR_SEC

export const areNightBefore = ({ arriveBy, atSec }: Planning, inTime: Journey[]) =>
  arriveBy && inTime.every(({ arriveSec }) => arriveSec < atSec - NIGHT_BEFORE_SEC)

const lateNote = (planning: Planning, inTime: Journey[], lateSec: number): PlanNote | undefined => {
  const untilSec = planning.atSec + lateSec
  if (!planning.arriveBy || inTime.some(({ arriveSec }) => arriveSec > untilSec - MUCH_SOONER_SEC))
    return undefined
  const atSec = Math.max(
    planning.atSec - NIGHT_BEFORE_SEC,
    ...inTime.map(({ departSec }) => departSec + MUCH_SOONER_SEC),
  )
  const [first] = firstOpenJourneys({ ...planning, atSec, arriveBy: false }, untilSec - atSec)
  if (!first || first.arriveSec <= planning.atSec || first.arriveSec > untilSec) return undefined
  const arriveBy = isoFromSec(60 * Math.ceil(first.arriveSec / 60))
  return { kind: 'just_late', ...noteOf(planning, first), replan: { arriveBy } }
}

export const justLateNote = (planning: Planning, inTime: Journey[]) =>
  lateNote(planning, inTime, JUST_LATE_SEC)

/** The day's first trip, for a deadline that comes before it. */
export const firstTripNote = (planning: Planning, inTime: Journey[]) =>
  areNightBefore(planning, inTime) ? lateNote(planning, inTime, VERY_LATE_SEC) : undefined

const MORNING = '07:00'
const MORNING_SEC = 6 * HOUR_SEC

/** A search that found no departure has looked at the next morning already. */
export const nextMorningNote = (planning: Planning, found: Journey[]): PlanNote | undefined => {
  if (!planning.arriveBy || found.length > 0) return undefined
  const today = adelaideDate(planning.atSec * 1000)
  const atSec = secFromMs(adelaideInstant(addDays(today, 1), MORNING))
  const period = periodFrom(planning, planning.snapshot, today)
  const [first] = firstOpenJourneys({ ...planning, period, atSec, arriveBy: false }, MORNING_SEC)
  return (
    first && {
      kind: 'next_morning',
      ...noteOf(planning, first),
      replan: { departAt: isoFromSec(atSec) },
    }
  )
}
