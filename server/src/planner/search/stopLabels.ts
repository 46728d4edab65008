import { MAX_RIDES, NEVER } from './rules'

const ROUNDS = MAX_RIDES + 1
const ENTRY = 3
const NO_ENTRY = 0

/**
 * The earliest time known at each stop for each number of rides, and the stops that have just
 * improved. It can also remember the times that it replaces, each with the departure that gave it.
 */
export class StopLabels {
  readonly improved: Int32Array
  improvedCount = 0
  private readonly isImproved: Uint8Array
  private readonly times: Int32Array
  private readonly newestEntry: Int32Array
  /** Entries of time, departure and the place of the entry before. */
  private history = new Int32Array(ENTRY * 1024)
  private historyEnd = ENTRY

  constructor(stopCount: number) {
    this.improved = new Int32Array(stopCount)
    this.isImproved = new Uint8Array(stopCount)
    this.times = new Int32Array(stopCount * ROUNDS)
    this.newestEntry = new Int32Array(stopCount * ROUNDS)
  }

  clear() {
    this.times.fill(NEVER)
    this.clearImproved()
    if (this.historyEnd > ENTRY) this.newestEntry.fill(NO_ENTRY)
    this.historyEnd = ENTRY
  }

  clearImproved() {
    while (this.improvedCount > 0) this.isImproved[this.improved[--this.improvedCount]!] = 0
  }

  /** The earliest time at a stop with at most so many rides. */
  at(stop: number, rides: number) {
    return this.times[stop * ROUNDS + rides]!
  }

  /** A `departSec` of `NEVER` leaves no history. */
  improve(stop: number, rides: number, sec: number, departSec: number) {
    const { times } = this
    const end = (stop + 1) * ROUNDS
    for (let slot = stop * ROUNDS + rides; slot < end && sec < times[slot]!; slot++) {
      times[slot] = sec
      if (departSec !== NEVER) this.remember(slot, sec, departSec)
    }
    if (this.isImproved[stop] === 0) {
      this.isImproved[stop] = 1
      this.improved[this.improvedCount++] = stop
    }
  }

  /** The latest departure that reaches a stop by `sec` with at most so many rides, else `-NEVER`. */
  latestDeparture(stop: number, rides: number, sec: number) {
    const { history } = this
    let departSec = -NEVER
    let entry = this.newestEntry[stop * ROUNDS + rides]!
    for (; entry !== NO_ENTRY && history[entry]! <= sec; entry = history[entry + 2]!)
      departSec = history[entry + 1]!
    return departSec
  }

  private remember(slot: number, sec: number, departSec: number) {
    let entry = this.newestEntry[slot]!
    if (entry === NO_ENTRY || this.history[entry + 1] !== departSec) {
      if (this.historyEnd === this.history.length) this.grow()
      this.history[this.historyEnd + 1] = departSec
      this.history[this.historyEnd + 2] = entry
      entry = this.newestEntry[slot] = this.historyEnd
      this.historyEnd += ENTRY
    }
    this.history[entry] = sec
  }

  private grow() {
    const larger = new Int32Array(2 * this.history.length)
    larger.set(this.history)
    this.history = larger
  }
}
