import type { LatLon } from '@halfpast/contract/geo'
import type { Mode, Route, RouteBadge } from '@halfpast/contract/network'

/**
 * One version of the network. It never changes, and it is plain data whose typed arrays lie in
 * shared memory, so a worker thread gets it without a copy of the bulk.
 *
 * Stops, routes, patterns and trips are named by their index, which holds only within one
 * timetable. A `position` counts the calls of a pattern or trip from 0. Read the arrays through
 * the functions of patterns.ts, trips.ts, serviceDays.ts, calls.ts, stops.ts and shapes.ts.
 */
export type Timetable = {
  /** The feed's own version number. */
  version: string
  stops: TimetableStop[]
  stopIndexById: Map<string, number>
  routes: TimetableRoute[]
  routeIndexById: Map<string, number>
  patterns: Patterns
  calls: Calls
  callsAtStop: CallsAtStop
  trips: Trips
  tripIndexById: Map<string, number>
  /** The trips made of each one that frequencies.txt repeats, by the feed's id of that one. */
  repeatsById: Map<string, number[]>
  times: Times
  headsigns: string[]
  /** What the vehicle shows at a call in place of its trip's headsign, by the call's index. */
  stopHeadsigns: Map<number, string>
  services: Service[]
  /** The first and last dates of real service. */
  span: { first: string; last: string }
  shapes: Shapes
  transfers: Transfers
  /** The records that were left out. */
  dropped: Faults
}

/** How many records of a feed are at fault, with the file, line and cause of the first few. */
export type Faults = { count: number; first: string[] }

/** By the feed's own ids. Read them with `changeSeconds` and `runsThrough`. */
export type Transfers = {
  /** From a stop or station to another. */
  leastSec: Map<string, Map<string, number>>
  /** From a trip onto the next ones of its vehicle. */
  noStayingAboard: Map<string, string[]>
}

/** Stands where an index is absent. */
export const NONE = -1

/** A place where vehicles call, or a station or interchange that stands for several of them. */
export type TimetableStop = LatLon & {
  id: string
  code: string
  name: string
  suburb: string | null
  /** "Zone A", at an interchange. */
  zone: string | null
  mode: Mode
  /** What riders see this stop as: its station or interchange, or else the stop itself. */
  station: number
  /** The stops that this one stands for: those of a station, or else the stop itself. */
  members: number[]
  /** The routes that call at any of its members. */
  routes: number[]
}

export type TimetableRoute = Route & {
  description: string
  badge: RouteBadge
  /** It may be "" where the feed has only one agency. */
  agencyId: string
  /** The feed's `route_type`, and the basic one under which an extended type falls. */
  types: number[]
}

/**
 * A pattern is the trips that share a route, a shape, a list of stops and the rules at each.
 * Its trips are `firstTrip[p]` up to `firstTrip[p + 1]`, of every service day, in order of first
 * departure. One may overtake another. Its calls are `firstCall[p]` up to `firstCall[p + 1]`.
 */
type Patterns = {
  count: number
  route: Int32Array
  shape: Int32Array
  firstCall: Int32Array
  firstTrip: Int32Array
}

/** The calls of all patterns, end to end. A call's index is `firstCall[pattern] + position`. */
export type Calls = {
  pattern: Int32Array
  stop: Int32Array
  /** A sum of `CallFlag`s. */
  flags: Uint8Array
  /** How far along the pattern's shape the stop lies. It never falls from one call to the next. */
  meters: Float32Array
}

export const CallFlag = {
  /** Riders may get on. Never set on a last call. */
  board: 1,
  /** Riders may get off. Never set on a first call. */
  alight: 2,
  booking: 4,
  /** The stop is outside the city centre, and a later one is in it. */
  cityAhead: 8,
} as const

/** The calls at stop `s` are `call[first[s]]` up to `call[first[s + 1]]`. A station has none of its own. */
type CallsAtStop = { first: Int32Array; call: Int32Array }

type Trips = {
  count: number
  ids: string[]
  pattern: Int32Array
  service: Int32Array
  headsign: Int32Array
  /** The feed's `direction_id`, 0 when it gives none. */
  direction: Uint8Array
  /** A trip's times start at this index of `Times`, one for each position. */
  firstTime: Int32Array
  /** The neighbours by departure among the block's trips of every service day, or `NONE`. */
  previousInBlock: Int32Array
  nextInBlock: Int32Array
}

/** Seconds after the start of the service day. They never fall along a trip. */
export type Times = {
  arrival: Int32Array
  departure: Int32Array
  /** The feed's `stop_sequence` of each. */
  sequence: Int32Array
  latestSec: number
}

/** The days on which a trip runs. Dates are "YYYY-MM-DD", and `weekdays[0]` is Sunday. */
export type Service = {
  weekdays: boolean[]
  from: string
  to: string
  /** Dates on which it runs (true) or does not (false), whatever the rest says. */
  exceptions: Map<string, boolean>
}

/** The points of shape `s` are `firstPoint[s]` up to `firstPoint[s + 1]`. */
export type Shapes = {
  firstPoint: Int32Array
  lat: Float64Array
  lon: Float64Array
  /** From the start of the point's own shape. */
  meters: Float32Array
}
