import { RoundTable } from './roundTable'
import { NEVER } from './rules'

const ENTRY = 3
const NO_ENTRY = 0

/**
 * The earliest time known at each stop for each number of rides, and the stops that have just
 * improved. It can also remember the times that it replaces, each with the departure that gave it.
 */
export class StopLabels {
  readonly times: RoundTable
  readonly improved: Int32Array
  improvedCount = 0
  private readonly isImproved: Uint8Array
  private readonly newestEntry: Int32Array
  /** Entries of time, departure and the place of the entry before. */
  private history = new Int32Array(ENTRY * 1024)
  private historyEnd = ENTRY

  constructor(stopCount: number) {
    this.improved = new Int32Array(stopCount)
    this.isImproved = new Uint8Array(stopCount)
    this.times = new RoundTable(stopCount)
    this.newestEntry = new Int32Array(this.times.values.length)
  }

  clear() {
    this.times.clear()
    this.clearImproved()
    if (this.historyEnd > ENTRY) this.newestEntry.fill(NO_ENTRY)
    this.historyEnd = ENTRY
  }

  clearImproved() {
    while (this.improvedCount > 0) this.isImproved[this.improved[--this.improvedCount]!] = 0
  }

  /** A `departSec` of `NEVER` leaves no history. */
  improve(stop: number, rides: number, sec: number, departSec: number) {
    if (departSec !== NEVER) {
      const { values, width } = this.times
      for (
        let slot = rides * width + stop;
        slot < values.length && sec < values[slot]!;
        slot += width
      )
        this.remember(slot, sec, departSec)
    }
    this.times.lower(stop, rides, sec)
    if (this.isImproved[stop] === 0) {
      this.isImproved[stop] = 1
      this.improved[this.improvedCount++] = stop
    }
  }

  /** The latest departure that reaches a stop by `sec` with at most so many rides, else `-NEVER`. */
  latestDeparture(stop: number, rides: number, sec: number) {
    const { history } = this
    let departSec = -NEVER
    let entry = this.newestEntry[rides * this.times.width + stop]!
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
