import { listIn } from '../../util/listIn'
import { sharedArray, sharedCopy } from '../../workers/shared'
import { NONE, type Times, type Timetable } from '../timetable'
import { startsOf } from './columns'
import type { PatternDraft, TripDraft } from './groupPatterns'
import type { StopTimeRows } from './readStopTimes'

const packTimes = (trips: TripDraft[], timeCount: number, stopTimes: StopTimeRows): Times => {
  const arrival = sharedArray(Int32Array, timeCount)
  const departure = sharedArray(Int32Array, timeCount)
  const sequence = sharedArray(Int32Array, timeCount)
  let time = 0
  let latestSec = 0
  for (const { rows, startSec } of trips) {
    const shiftSec = startSec - stopTimes.departure[rows[0]!]!
    for (const row of rows) {
      sequence[time] = stopTimes.sequence[row]!
      arrival[time] = stopTimes.arrival[row]! + shiftSec
      departure[time++] = stopTimes.departure[row]! + shiftSec
    }
    latestSec = Math.max(latestSec, departure[time - 1]!)
  }
  return { arrival, departure, sequence, latestSec }
}

const linkBlocks = (trips: TripDraft[]) => {
  const previousInBlock = sharedArray(Int32Array, trips.length).fill(NONE)
  const nextInBlock = sharedArray(Int32Array, trips.length).fill(NONE)
  const latestOfBlock = new Map<string, number>()
  for (const trip of [...trips.keys()].toSorted(
    (a, b) => trips[a]!.startSec - trips[b]!.startSec,
  )) {
    const { blockId } = trips[trip]!
    if (blockId === '') continue
    const previous = latestOfBlock.get(blockId)
    if (previous !== undefined) {
      previousInBlock[trip] = previous
      nextInBlock[previous] = trip
    }
    latestOfBlock.set(blockId, trip)
  }
  return { previousInBlock, nextInBlock }
}

const repeatsOf = (trips: TripDraft[]) => {
  const repeatsById = new Map<string, number[]>()
  for (const [trip, { repeatOf }] of trips.entries()) {
    if (repeatOf !== undefined) listIn(repeatsById, repeatOf).push(trip)
  }
  return repeatsById
}

export const packTrips = (
  patterns: PatternDraft[],
  stopTimes: StopTimeRows,
): Pick<Timetable, 'trips' | 'tripIndexById' | 'repeatsById' | 'times' | 'headsigns'> => {
  const trips = patterns.flatMap((pattern) => pattern.trips)
  const headsigns = [...new Set(trips.map(({ headsign }) => headsign))]
  const headsignIndex = new Map(headsigns.map((headsign, index) => [headsign, index]))
  const firstTime = startsOf(trips.map(({ rows }) => rows.length))
  return {
    headsigns,
    tripIndexById: new Map(trips.map(({ id }, trip) => [id, trip])),
    repeatsById: repeatsOf(trips),
    times: packTimes(trips, firstTime.at(-1)!, stopTimes),
    trips: {
      count: trips.length,
      ids: trips.map(({ id }) => id),
      pattern: sharedCopy(
        Int32Array,
        patterns.flatMap((pattern, index) => pattern.trips.map(() => index)),
      ),
      service: sharedCopy(
        Int32Array,
        trips.map(({ service }) => service),
      ),
      headsign: sharedCopy(
        Int32Array,
        trips.map(({ headsign }) => headsignIndex.get(headsign)!),
      ),
      direction: sharedCopy(
        Uint8Array,
        trips.map(({ direction }) => direction),
      ),
      firstTime,
      ...linkBlocks(trips),
    },
  }
}
