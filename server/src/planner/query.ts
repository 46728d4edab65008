import { Refusal } from '@halfpast/contract/errors'
import { metersBetween } from '@halfpast/contract/geo'
import type { JourneyEnd, PlanErrorCode, planRequestSchema } from '@halfpast/contract/plan'
import type { RankingChoice } from '@halfpast/contract/ranking'
import { requireInRegion } from '@halfpast/contract/region'
import { adelaideDate, DAY_SEC, secFromIso, serviceDayStartSec } from '@halfpast/contract/time'
import type { z } from 'zod'

import { firstServiceDate, lastServiceDate } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { stopsOfPlace } from './ends'

export type PlanQuery = RankingChoice & {
  origin: JourneyEnd
  destination: JourneyEnd
  /** Epoch seconds: the departure, or with `arriveBy` the arrival. */
  atSec: number
}

/** Closer than this, a phone cannot tell two points apart. */
const SAME_PLACE_METERS = 15

const refusal = (code: PlanErrorCode, message: string) => new Refusal('impossible', code, message)

const longDate = new Intl.DateTimeFormat('en-AU', { dateStyle: 'long', timeZone: 'UTC' })

const requireTimetabled = (timetable: Timetable, atSec: number) => {
  const first = firstServiceDate(timetable)
  const last = lastServiceDate(timetable)
  if (atSec > serviceDayStartSec(last) + Math.max(DAY_SEC, timetable.times.latestSec))
    throw refusal('beyond_timetable', `The timetable ends on ${longDate.format(new Date(last))}.`)
  if (adelaideDate(atSec * 1000) < first)
    throw refusal(
      'beyond_timetable',
      `The timetable starts on ${longDate.format(new Date(first))}.`,
    )
}

/** Refuses a request that cannot be planned, and fills in its time. */
export const queryOf = (
  timetable: Timetable,
  request: z.output<typeof planRequestSchema>,
  nowSec: number,
): PlanQuery => {
  const { origin, destination, departAt, arriveBy, modeFilter, priority } = request
  requireInRegion(origin, destination)

  const originStops = stopsOfPlace(timetable, origin)
  const sharesStop = stopsOfPlace(timetable, destination).some((stop) => originStops.includes(stop))
  if (sharesStop || metersBetween(origin, destination) < SAME_PLACE_METERS)
    throw refusal('same_place', 'The start and the destination are the same place.')

  const at = arriveBy ?? departAt
  const atSec = at ? secFromIso(at) : nowSec
  requireTimetabled(timetable, atSec)
  return { origin, destination, atSec, arriveBy: Boolean(arriveBy), modeFilter, priority }
}
