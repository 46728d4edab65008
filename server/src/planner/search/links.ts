/**
 * A link is a connection that the rider can reach, and from which the destination can be reached
 * by the deadline. A search has thousands, so they are rows of one array: `links[link + FIELD]`.
 */
import type { Bound } from './criteria'

/** The first row. It never leaves, and leads nowhere. */
export const NO_LINK = 0

/** The next link to leave the same stop. */
export const LATER = 0
export const DEPART_SEC = 1
/** The bound of a rider at its stop, who may take it or a later one. A bound is three fields. */
export const WAITING = 2
/** The bound of a rider who is on it. */
export const ABOARD = 5
/** The bound of a rider who gets off at its end to change. */
export const CHANGING = 8
/** The next link of the same chain. */
export const NEXT = 11
export const ARRIVE_SEC = 12
/** `NO_STOP` where getting off leads nowhere. */
export const TO_STOP = 13
export const CHAIN = 14
export const POSITION = 15
export const ROW_LENGTH = 16

/** The first to leave at `sec` or later, of a link and the later ones at its stop. */
export const linkFrom = (links: Int32Array, first: number, sec: number) => {
  let link = first
  while (links[link + DEPART_SEC]! < sec) link = links[link + LATER]!
  return link
}

export const boundAt = (table: Int32Array, field: number): Bound => ({
  arriveSec: table[field]!,
  transfers: table[field + 1]!,
  weight: table[field + 2]!,
})

export const setBound = (
  links: Int32Array,
  field: number,
  arriveSec: number,
  transfers: number,
  weight: number,
) => {
  links[field] = arriveSec
  links[field + 1] = transfers
  links[field + 2] = weight
}

/** `Math.min` by the sign bit of a difference, since a processor cannot predict these branches. */
export const least = (a: number, b: number) => (a + ((b - a) & ((b - a) >> 31))) | 0

/** Sets a bound to that of a rider who may choose between two others. */
export const setToEither = (links: Int32Array, field: number, a: number, b: number) => {
  links[field] = least(links[a]!, links[b]!)
  links[field + 1] = least(links[a + 1]!, links[b + 1]!)
  links[field + 2] = least(links[a + 2]!, links[b + 2]!)
}
