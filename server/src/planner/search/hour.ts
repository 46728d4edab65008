/**
 * The connections that leave in one hour, earliest first. A connection is a vehicle's move from one
 * stop to the next. They are rows of one array: `rows[row + FIELD]`.
 */

/** Small numbers, in two bytes each where they fit. */
export type Indexes = Int16Array | Int32Array

export const indexesBelow = (limit: number) => (limit <= 2 ** 15 ? Int16Array : Int32Array)

export type Hour = {
  stopCount: number
  /** The times in its rows count from this. */
  startSec: number
  /** For each of its seconds and one more, the first row that leaves then or later. */
  firstAt: Int32Array
  rows: Indexes
}

// The bundler folds these into the scans only while this file imports no code.
export const LEAVES = 0
export const ARRIVES = 1
export const FROM = 2
export const TO = 3
/** A rider may stay aboard for all the connections of one chain. */
export const OF_CHAIN = 4
/** How many connections of its chain come before it, outside any mirror. */
export const AT_POSITION = 5
export const CONNECTION_LENGTH = 6
