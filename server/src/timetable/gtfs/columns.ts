import { sharedArray } from '../../workers/shared'

type Numbers = Int32Array | Uint8Array | Float32Array | Float64Array

/** A typed array that grows as values are added. */
export class GrowingArray<View extends Numbers> {
  length = 0
  /** May be longer than `length`. */
  values: View
  readonly #Type: new (length: number) => View

  constructor(Type: new (length: number) => View) {
    this.#Type = Type
    this.values = new Type(1024)
  }

  push(value: number) {
    if (this.length === this.values.length) {
      const larger = new this.#Type(this.length * 2)
      larger.set(this.values)
      this.values = larger
    }
    this.values[this.length++] = value
  }

  filled() {
    return this.values.subarray(0, this.length)
  }
}

/** The rows of group `g` are `rows[first[g]]` up to `rows[first[g + 1]]`. */
export type Groups = { first: Int32Array; rows: Int32Array }

/** Where each of several lists starts when they are laid end to end, and then where the last one ends. */
export const startsOf = (lengths: ArrayLike<number>) => {
  const starts = sharedArray(Int32Array, lengths.length + 1)
  for (let list = 0; list < lengths.length; list++)
    starts[list + 1] = starts[list]! + lengths[list]!
  return starts
}

/** Groups row numbers by their key, keeping their order. */
export const groupRows = (keys: ArrayLike<number>, groupCount: number): Groups => {
  const sizes = new Int32Array(groupCount)
  for (let row = 0; row < keys.length; row++) sizes[keys[row]!]!++
  const first = startsOf(sizes)
  const next = first.slice()
  const rows = new Int32Array(keys.length)
  for (let row = 0; row < keys.length; row++) rows[next[keys[row]!]!++] = row
  return { first, rows }
}

/** A group's rows by their sequence numbers, since a feed may list them in any order. */
export const rowsInSequence = ({ first, rows }: Groups, group: number, sequence: Int32Array) => {
  const own = rows.subarray(first[group], first[group + 1])
  for (let at = 1; at < own.length; at++) {
    if (sequence[own[at]!]! < sequence[own[at - 1]!]!)
      return own.toSorted((a, b) => sequence[a]! - sequence[b]!)
  }
  return own
}
