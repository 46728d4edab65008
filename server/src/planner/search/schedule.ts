import { HOUR_SEC } from '@halfpast/contract/time'

import { NO_STOP } from './rules'

/** Stop or chain numbers, in two bytes each where they fit. */
export type Indexes = Int16Array | Int32Array

export const indexesBelow = (limit: number) => (limit <= 2 ** 15 ? Int16Array : Int32Array)

/**
 * The connections that leave in one hour, earliest first. A connection is a vehicle's move from
 * one stop to the next.
 */
export type Connections = {
  /** For each second of the hour and one more, the first connection that leaves then or later. */
  firstAt: Int32Array
  departSec: Int32Array
  arriveSec: Int32Array
  fromStop: Indexes
  toStop: Indexes
  /** A rider may stay aboard for all the connections of one chain. */
  chain: Indexes
  /** How many connections of its chain come before it, outside any mirror. */
  position: Uint16Array
}

/**
 * The walks that a change may take from stop s are `first[s]` up to `first[s + 1]`, shortest
 * first, starting with the change at s itself. They are the same in both directions.
 */
export type Changes = {
  first: Int32Array
  toStop: Indexes
  meters: Int16Array
  /** The walk and the margin, or more where the feed asks for more. */
  seconds: Int32Array
}

/** All that the search knows of the network, in one direction of time. */
export type PackedSchedule = {
  stopCount: number
  changes: Changes
  /** One bit for each chain, which a search tests against the modes that it may use. */
  chainMode: Uint8Array
  /** No connection leaves outside these. */
  firstSec: number
  lastSec: number
  /** Hour h starts at second `3600 * h`. */
  connectionsIn: (hour: number) => Connections
}

/** An access or egress: the walk between one end of a journey and a stop. */
export type EndWalk = { stop: number; meters: number; seconds: number }

/** What is searched for. In a mirrored schedule, access is from the destination. */
export type Search = {
  schedule: PackedSchedule
  access: EndWalk[]
  egress: EndWalk[]
  /** For each stop, its place in `egress`, or `NO_STOP`. */
  egressIndex: Int16Array
  /** A sum of the chain modes that may be ridden. */
  modes: number
}

/** The connections `first` up to `end` of one hour, which leave from `fromSec` to `toSec`. */
export type Range = {
  connections: Connections
  first: number
  end: number
  fromSec: number
  toSec: number
}

/** A scan decides whether to go on only between ranges, so they are short. */
const RANGE_SEC = 300

/** The range that holds a time, cut to lie between two others. Its hour is packed if it has not been. */
export const rangeAt = (
  schedule: PackedSchedule,
  sec: number,
  lowSec: number,
  highSec: number,
): Range => {
  const hour = Math.floor(sec / HOUR_SEC)
  const connections = schedule.connectionsIn(hour)
  const startSec = Math.floor(sec / RANGE_SEC) * RANGE_SEC
  const fromSec = Math.max(lowSec, startSec) | 0
  const toSec = Math.min(highSec, startSec + RANGE_SEC - 1) | 0
  const first = connections.firstAt[fromSec - hour * HOUR_SEC]!
  const end = connections.firstAt[toSec + 1 - hour * HOUR_SEC]!
  return { connections, first, end, fromSec, toSec }
}

/** The connections that leave between two times, both included. */
export function* rangesBetween(schedule: PackedSchedule, fromSec: number, toSec: number) {
  for (let sec = Math.max(fromSec, schedule.firstSec); sec <= Math.min(toSec, schedule.lastSec);) {
    const range = rangeAt(schedule, sec, sec, toSec)
    yield range
    sec = range.toSec + 1
  }
}

export const createSearch = (
  schedule: PackedSchedule,
  access: EndWalk[],
  egress: EndWalk[],
  modes: number,
): Search => {
  const egressIndex = new Int16Array(schedule.stopCount).fill(NO_STOP)
  egress.forEach(({ stop }, index) => (egressIndex[stop] = index))
  return { schedule, access, egress, egressIndex, modes }
}

export const egressAt = ({ egress, egressIndex }: Search, stop: number) =>
  egressIndex[stop] === NO_STOP ? null : egress[egressIndex[stop]!]!
