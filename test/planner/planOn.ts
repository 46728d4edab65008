import { METERS_PER_DEGREE_LAT, metersPerDegreeLon } from '@halfpast/contract/geo'
import {
  isRide,
  type Itinerary,
  type JourneyEnd,
  type PlanRequest,
  planReplySchema,
  planRequestSchema,
} from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'
import { emptySnapshot, type LiveSnapshot } from '@halfpast/server/live/snapshot'
import { plan } from '@halfpast/server/planner/plan'
import { queryOf } from '@halfpast/server/planner/query'
import { transitDataOf } from '@halfpast/server/planner/transitData'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { timetableOf } from '../support/network'
import { type LiveDescription, secOf, snapshotOf } from '../support/realtime'
import { faultsOfReply } from './soundness'

/** "A" is exactly at a stop, and "A 200e" or "A 300n" is a walk of so many metres from it. */
export const placeOf = (timetable: Timetable, text: string): JourneyEnd => {
  const [, id = '', meters, side] = /^(\S+)(?: (\d+)([nesw]))?$/.exec(text)!
  const { lat, lon } = timetable.stops[timetable.stopIndexById.get(id)!]!
  const along = (plus: string, minus: string) =>
    ((Number(side === plus) - Number(side === minus)) * Number(meters ?? 0)) / 1.3
  return {
    name: text,
    stopId: meters ? null : id,
    lat: lat + along('n', 's') / METERS_PER_DEGREE_LAT,
    lon: lon + along('e', 'w') / metersPerDegreeLon(lat),
  }
}

/** "A to B at 08:00" or "A 200e to B by 2027-04-04 09:00". A bare time is on Tuesday 2 March 2027. */
export const requestOf = (timetable: Timetable, question: string) => {
  const [, from = '', to = '', word, moment = ''] = /^(.+) to (.+) (at|by) (.+)$/.exec(question)!
  return {
    origin: placeOf(timetable, from),
    destination: placeOf(timetable, to),
    [word === 'by' ? 'arriveBy' : 'departAt']: isoFromSec(secOf(moment)),
  }
}

type Choices = Pick<PlanRequest, 'modeFilter' | 'priority'> & {
  live?: LiveDescription | ((timetable: Timetable) => Promise<LiveSnapshot>)
  /** More files for the network's GTFS. */
  files?: Record<string, string>
}

/** Plans on a network in the tests' notation, and fails on any reply that could not be travelled. */
export const replyOn = async (
  network: string,
  question: string,
  { live, files, ...choices }: Choices = {},
) => {
  const timetable = timetableOf(network, files)
  const snapshot = live
    ? await (typeof live === 'function' ? live(timetable) : snapshotOf(timetable, live))
    : emptySnapshot(secOf('00:00'))
  const query = queryOf(
    timetable,
    planRequestSchema.parse({ ...requestOf(timetable, question), ...choices }),
    0,
  )
  const reply = planReplySchema.parse(plan(transitDataOf(timetable, null), snapshot, query))
  const faults = faultsOfReply({ timetable, snapshot }, query, reply)
  if (faults.length > 0) throw new Error(faults.join('\n'))
  return reply
}

const timeOf = (iso: string) => iso.slice(11, 19).replace(/:00$/, '')

/** "walk 200 > A 08:00 G10 B 08:20 > stay B 08:21 H30 C 08:40" */
export const lineOf = ({ legs }: Itinerary) =>
  legs
    .map((leg) =>
      isRide(leg)
        ? `${leg.stayAboard ? 'stay ' : ''}${leg.fromStopId} ${timeOf(leg.startAt)} ${leg.routeId} ${leg.toStopId} ${timeOf(leg.endAt)}`
        : `walk ${leg.meters}`,
    )
    .join(' > ')

export const planOn = async (...given: Parameters<typeof replyOn>) =>
  (await replyOn(...given)).itineraries.map(lineOf)
