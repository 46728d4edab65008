import { HOUR_SEC } from '@halfpast/contract/time'

import type { Hour, Indexes } from './hour'
import { NO_STOP } from './rules'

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

export const stopCountOf = ({ first }: Changes) => first.length - 1

/** All that the search knows of the network, in one direction of time. */
export type PackedSchedule = {
  changes: Changes
  /** One bit for each chain, which a search tests against the modes that it may use. */
  chainMode: Uint8Array
  /** No connection leaves outside these. */
  firstSec: number
  lastSec: number
  /** Hour h starts at second `3600 * h`. */
  connectionsIn: (hour: number) => Hour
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

/** The rows `first` up to `end` of one hour, which leave from `fromSec` to `toSec`. */
export type Range = {
  rows: Indexes
  startSec: number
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
  const { rows, startSec, firstAt } = schedule.connectionsIn(Math.floor(sec / HOUR_SEC))
  const wholeSec = Math.floor(sec / RANGE_SEC) * RANGE_SEC
  const fromSec = Math.max(lowSec, wholeSec) | 0
  const toSec = Math.min(highSec, wholeSec + RANGE_SEC - 1) | 0
  const first = firstAt[fromSec - startSec]!
  const end = firstAt[toSec + 1 - startSec]!
  return { rows, startSec, first, end, fromSec, toSec }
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
  const egressIndex = new Int16Array(stopCountOf(schedule.changes)).fill(NO_STOP)
  egress.forEach(({ stop }, index) => (egressIndex[stop] = index))
  return { schedule, access, egress, egressIndex, modes }
}

export const egressAt = ({ egress, egressIndex }: Search, stop: number) =>
  egressIndex[stop] === NO_STOP ? null : egress[egressIndex[stop]!]!
