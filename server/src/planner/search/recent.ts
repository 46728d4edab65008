/**
 * For each stop, four entries: the departure and the `WAITING` bound of its earliest links. Nearly
 * every change in the backward scan is to one of these, and a stop's four fit in one cache line.
 */

const ENTRY_LENGTH = 4
export const RECENT_PER_STOP = 16

/** An entry starts with its departure, and this is where its bound lies. */
export const RECENT_BOUND = 1

export const fillRecent = (recent: Int32Array, stop: number, value: number) => {
  for (let field = 0; field < RECENT_PER_STOP; field++)
    recent[stop * RECENT_PER_STOP + field] = value
}

/** Puts the entry at `links[source]` first at a stop, unless its bound is that of the first already. */
export const addRecent = (recent: Int32Array, stop: number, links: Int32Array, source: number) => {
  const first = stop * RECENT_PER_STOP
  let difference = 0
  for (let field = RECENT_BOUND; field < ENTRY_LENGTH; field++)
    difference |= recent[first + field]! ^ links[source + field]!
  if (difference === 0) return

  for (let field = RECENT_PER_STOP - 1; field >= ENTRY_LENGTH; field--)
    recent[first + field] = recent[first + field - ENTRY_LENGTH]!
  for (let field = 0; field < ENTRY_LENGTH; field++) recent[first + field] = links[source + field]!
}

/** A stop's first entry to leave at `sec` or later, or else its last. Sign bits count those gone. */
export const recentFrom = (recent: Int32Array, stop: number, sec: number) => {
  const first = stop * RECENT_PER_STOP
  const gone =
    ((recent[first]! - sec) >>> 31) +
    ((recent[first + ENTRY_LENGTH]! - sec) >>> 31) +
    ((recent[first + 2 * ENTRY_LENGTH]! - sec) >>> 31)
  return first + gone * ENTRY_LENGTH
}
