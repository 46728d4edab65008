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
import { MAX_JOURNEY_SEC } from '../search/rules'
import { firstJourneys } from '../sensible'
import { noteOf } from './note'

const JUST_LATE_SEC = 10 * 60

/** Being late is worth a mention only when every trip in time leaves, and arrives, this much sooner. */
const MUCH_SOONER_SEC = 25 * 60

export const justLateNote = (planning: Planning, inTime: Journey[]): PlanNote | undefined => {
  const atSec = planning.atSec + JUST_LATE_SEC
  if (!planning.arriveBy || inTime.some(({ arriveSec }) => arriveSec > atSec - MUCH_SOONER_SEC))
    return undefined
  const [late] = firstJourneys({ ...planning, atSec }, MAX_JOURNEY_SEC)
    .filter(({ arriveSec }) => arriveSec > planning.atSec)
    .filter(({ departSec }) =>
      inTime.every((other) => other.departSec <= departSec - MUCH_SOONER_SEC),
    )
    .toSorted((a, b) => a.arriveSec - b.arriveSec)
  if (!late) return undefined
  const arriveBy = isoFromSec(60 * Math.ceil(late.arriveSec / 60))
  return { kind: 'just_late', ...noteOf(planning, late), replan: { arriveBy } }
}

const MORNING = '07:00'
const MORNING_SEC = 6 * HOUR_SEC

/** A search that found no departure has looked at the next morning already. */
export const nextMorningNote = (planning: Planning, found: Journey[]): PlanNote | undefined => {
  if (!planning.arriveBy || found.length > 0) return undefined
  const today = adelaideDate(planning.atSec * 1000)
  const atSec = secFromMs(adelaideInstant(addDays(today, 1), MORNING))
  const period = periodFrom(planning, planning.snapshot, today)
  const [first] = firstJourneys({ ...planning, period, atSec, arriveBy: false }, MORNING_SEC)
  return (
    first && {
      kind: 'next_morning',
      ...noteOf(planning, first),
      replan: { departAt: isoFromSec(atSec) },
    }
  )
}
