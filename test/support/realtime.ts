/**
 * A short description of the live feeds, encoded as Adelaide Metro would send it.
 *
 *   feedsOf({
 *     at: '2027-03-02 08:00',
 *     updates: [
 *       { tripId: 't1', stops: 'A 08:07, B skip, C 08:17:30, D 08:20/08:25' },
 *       { tripId: 't2', stops: 'A +300' },
 *       { tripId: 't3', cancelled: true },
 *     ],
 *     positions: [{ tripId: 't1', ...pointOnTrip(timetable, 't1', 1.5), speed: 20 }],
 *     alerts: [{ header: 'Lift closed at Mawson Lakes', routeIds: ['GAWC'] }],
 *   })
 *
 * A moment is epoch milliseconds, "YYYY-MM-DD HH:mm[:ss]" in Adelaide, or a bare time on the day
 * of `at`. A bare `at` is on Tuesday 2 March 2027.
 */
import { adelaideDate, adelaideInstant, secFromMs } from '@halfpast/contract/time'
import { advance, type LiveState } from '@halfpast/server/live/advance'
import { withFeed } from '@halfpast/server/live/decode/feeds'
import { FEED_NAMES, type FeedName } from '@halfpast/server/live/decode/message'
import { callMeters } from '@halfpast/server/live/match/tracks'
import { pointAlong, shapeOfPattern } from '@halfpast/server/timetable/shapes'
import type { Timetable } from '@halfpast/server/timetable/timetable'
import { patternOfTrip } from '@halfpast/server/timetable/trips'
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { encodeFeed } from '../../dev/simulator/feeds'

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship
const { SKIPPED } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship

export type Moment = number | string

type RunDescription = { tripId: string; date?: string; vehicleId?: string }

export type LiveDescription = {
  at: Moment
  updates?: (RunDescription & { stops?: string; cancelled?: boolean })[]
  positions?: (RunDescription & {
    lat: number
    lon: number
    at?: Moment
    speed?: number
    bearing?: number
    occupancy?: number
  })[]
  alerts?: {
    header: string
    body?: string
    url?: string
    routeIds?: string[]
    /** Selectors other than plain routes. */
    about?: transit_realtime.IEntitySelector[]
    effect?: transit_realtime.Alert.Effect
    from?: Moment
    to?: Moment
  }[]
}

export const TUESDAY = '2027-03-02'

/** A moment as epoch seconds. */
export const secOf = (moment: Moment, today = TUESDAY) => {
  if (typeof moment === 'number') return secFromMs(moment)
  const [time = '', date = today] = moment.split(' ').toReversed()
  return secFromMs(adelaideInstant(date, time))
}

/** Where a trip is `calls` stops after its first: 1.5 is halfway from the second to the third. */
export const pointOnTrip = (timetable: Timetable, tripId: string, calls: number) => {
  const trip = timetable.tripIndexById.get(tripId)!
  const stops = callMeters(timetable, trip)
  const [from, to] = [stops[Math.floor(calls)]!, stops[Math.ceil(calls)]!]
  return pointAlong(
    shapeOfPattern(timetable, patternOfTrip(timetable, trip)),
    from + (to - from) * (calls % 1),
  )
}

const runOf = ({ tripId, date, vehicleId }: RunDescription, cancelled = false) => ({
  trip: {
    tripId,
    startDate: date?.replaceAll('-', ''),
    scheduleRelationship: cancelled ? CANCELED : null,
  },
  vehicle: vehicleId ? { id: vehicleId } : null,
})

const translated = (text: string | undefined) =>
  text ? { translation: [{ text, language: 'en' }] } : null

export const feedsOf = (live: LiveDescription): Record<FeedName, Uint8Array> => {
  const { updates = [], positions = [], alerts = [] } = live
  const atSec = secOf(live.at)
  const sec = (moment: Moment) => secOf(moment, adelaideDate(atSec * 1000))
  const eventOf = (text: string) =>
    /^[+-]/.test(text) ? { delay: Number(text) } : { time: sec(text) }
  const stopOf = (text: string) => {
    const [stopId, ...words] = text.trim().split(/\s+/)
    const times = words.join(' ')
    if (times === 'skip') return { stopId, stopSequence: 999, scheduleRelationship: SKIPPED }
    const [arrival, departure] = times.split('/').map(eventOf)
    return { stopId, stopSequence: 999, arrival, departure }
  }
  return {
    tripUpdates: encodeFeed(
      atSec,
      updates.map((update) => ({
        tripUpdate: {
          ...runOf(update, update.cancelled),
          stopTimeUpdate: update.stops?.split(',').map(stopOf),
        },
      })),
    ),
    positions: encodeFeed(
      atSec,
      positions.map(({ lat, lon, speed, bearing, occupancy, at = live.at, ...run }) => ({
        vehicle: {
          ...runOf(run),
          position: { latitude: lat, longitude: lon, speed, bearing },
          occupancyStatus: occupancy,
          timestamp: sec(at),
        },
      })),
    ),
    alerts: encodeFeed(
      atSec,
      alerts.map(
        ({ header, body, url, routeIds = [], about = [], effect, from = live.at, to }) => ({
          alert: {
            headerText: translated(header),
            descriptionText: translated(body),
            url: translated(url),
            informedEntity: [...routeIds.map((routeId) => ({ routeId })), ...about],
            effect,
            activePeriod: [{ start: sec(from) }, ...(to ? [{ end: sec(to) }] : [])],
          },
        }),
      ),
    ),
  }
}

/** The live state that the real pipeline makes of a description, seen at `now`, following on from `after`. */
export const liveOf = async (
  timetable: Timetable,
  live: LiveDescription,
  { now = live.at, after = null }: { now?: Moment; after?: LiveState | null } = {},
) => {
  const bytes = feedsOf(live)
  let feeds = after?.feeds ?? {}
  for (const name of FEED_NAMES) feeds = await withFeed(feeds, name, bytes[name], secOf(now))
  return advance(after, timetable, feeds, secOf(now))
}

export const snapshotOf = async (...given: Parameters<typeof liveOf>) =>
  (await liveOf(...given)).snapshot
