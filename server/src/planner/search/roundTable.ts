import { MAX_RIDES, NEVER } from './rules'

/**
 * The least value found for each index with at most 0 to `MAX_RIDES` rides. A round starts as a
 * copy of the one before when it is opened, so a single search writes each value only once.
 */
export class RoundTable {
  /** `values[rides * width + index]`, for the rounds that are open. */
  readonly values: Int32Array
  readonly width: number
  private openEnd = 0

  constructor(width: number) {
    this.width = width
    this.values = new Int32Array(width * (MAX_RIDES + 1))
  }

  clear() {
    this.values.fill(NEVER, 0, this.width)
    this.openEnd = this.width
  }

  openUpTo(rides: number) {
    for (; this.openEnd < (rides + 1) * this.width; this.openEnd += this.width)
      this.values.copyWithin(this.openEnd, this.openEnd - this.width, this.openEnd)
  }

  at(index: number, rides: number) {
    return this.values[rides * this.width + index]!
  }

  lower(index: number, rides: number, value: number) {
    const { values, width, openEnd } = this
    for (let slot = rides * width + index; slot < openEnd && value < values[slot]!; slot += width)
      values[slot] = value
  }
}
