import type { Faults, TimetableStop } from '../timetable'
import type { StopTimeRows } from './readStopTimes'
import type { TripRow } from './readTrips'
import { soundTrips } from './soundTrips'
import { formatTime } from './values'

/** A trip whose times are those of its `rows` of stop_times.txt, moved so that it leaves at `startSec`. */
export type TripDraft = Pick<TripRow, 'id' | 'service' | 'headsign' | 'direction' | 'blockId'> & {
  rows: Int32Array
  startSec: number
  /** The feed's id of the trip that this one repeats. */
  repeatOf?: string
}

/** `rows` are those of any one of its trips. */
export type PatternDraft = { route: number; shapeId: string; rows: Int32Array; trips: TripDraft[] }

/** Each run of a trip in frequencies.txt becomes a trip of its own. */
const runsOf = (trip: TripDraft, repeatsAt: number[] | null) =>
  repeatsAt === null
    ? [trip]
    : Array.from(new Set(repeatsAt), (startSec) => ({
        ...trip,
        id: `${trip.id}_${formatTime(startSec)}`,
        repeatOf: trip.id,
        blockId: '',
        startSec,
      }))

const hasSameCalls = (
  { stop, flags, headsigns }: StopTimeRows,
  rows: Int32Array,
  others: Int32Array,
) => {
  if (rows.length !== others.length) return false
  for (let at = 0; at < rows.length; at++) {
    if (stop[rows[at]!] !== stop[others[at]!] || flags[rows[at]!] !== flags[others[at]!])
      return false
  }
  return (
    headsigns.size === 0 ||
    rows.every((row, at) => headsigns.get(row) === headsigns.get(others[at]!))
  )
}

export const groupPatterns = (
  tripRows: TripRow[],
  stopTimes: StopTimeRows,
  stops: TimetableStop[],
  faults: Faults,
) => {
  const patterns: PatternDraft[] = []
  const byRouteAndShape = new Map<string, PatternDraft[]>()

  for (const { trip, rows } of soundTrips(tripRows, stopTimes, stops, faults)) {
    const { id, route, service, headsign, direction, blockId, shapeId, repeatsAt } = trip
    const key = `${route} ${shapeId}`
    const candidates = byRouteAndShape.get(key) ?? []
    let pattern = candidates.find((candidate) => hasSameCalls(stopTimes, rows, candidate.rows))
    if (!pattern) {
      pattern = { route, shapeId, rows, trips: [] }
      patterns.push(pattern)
      byRouteAndShape.set(key, [...candidates, pattern])
    }
    const sign = headsign || stops[stopTimes.stop[rows.at(-1)!]!]!.name
    const startSec = stopTimes.departure[rows[0]!]!
    pattern.trips.push(
      ...runsOf({ id, service, headsign: sign, direction, blockId, rows, startSec }, repeatsAt),
    )
  }

  for (const { trips } of patterns) trips.sort((a, b) => a.startSec - b.startSec)
  return patterns.filter(({ trips }) => trips.length > 0)
}
