import { HOUR_SEC } from '@halfpast/contract/time'

import { derived } from '../../util/derived'

/** Stands for a stop at which nobody may get on, or off. */
export const NO_STOP = -1

/**
 * The connections that leave in one hour, earliest first. A connection is a vehicle's move from
 * one stop to the next.
 */
export type Connections = {
  /** For each second of the hour and one more, the first connection that leaves then or later. */
  firstAt: Int32Array
  departSec: Int32Array
  arriveSec: Int32Array
  fromStop: Int32Array
  toStop: Int32Array
  /** A rider may stay aboard for all the connections of one chain. */
  chain: Int32Array
  /** How many connections of its chain come before it, outside any mirror. */
  position: Uint16Array
}

/**
 * The walks that a change may take from stop s are `first[s]` up to `first[s + 1]`, shortest
 * first, starting with the change at s itself. They are the same in both directions.
 */
export type Changes = {
  first: Int32Array
  toStop: Int32Array
  meters: Int32Array
  /** The walk and the margin, or more where the feed asks for more. */
  seconds: Int32Array
}

/** All that the search knows of the network, in one direction of time. */
export type Schedule = {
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
  schedule: Schedule
  access: EndWalk[]
  egress: EndWalk[]
  /** A sum of the chain modes that may be ridden. */
  modes: number
}

/** The connections `first` up to `end` of one hour. */
export type Range = { connections: Connections; first: number; end: number }

/** The connections that leave between two times, both included. Each hour is packed when it is reached. */
export function* rangesBetween(
  schedule: Schedule,
  fromSec: number,
  toSec: number,
): Generator<Range> {
  const firstHour = Math.floor(Math.max(fromSec, schedule.firstSec) / HOUR_SEC)
  for (let hour = firstHour; hour * HOUR_SEC <= Math.min(toSec, schedule.lastSec); hour++) {
    const connections = schedule.connectionsIn(hour)
    const firstFrom = (sec: number) =>
      connections.firstAt[Math.max(0, Math.min(HOUR_SEC, sec - hour * HOUR_SEC))]!
    yield { connections, first: firstFrom(fromSec), end: firstFrom(toSec + 1) }
  }
}

export const egressByStop = derived(({ schedule, egress }: Search) => {
  const byStop = Array<EndWalk | null>(schedule.stopCount).fill(null)
  for (const walk of egress) byStop[walk.stop] = walk
  return byStop
})
