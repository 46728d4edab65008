import { addLabel, type Label, metersToBeat } from './labels'
import type { StopLabels } from './stopLabels'
import type { Corridor } from './survey'
import { type WalkBounds, walkBoundsOf } from './walkBounds'

/**
 * Judges whether a journey so far can still end well: soon enough to be sensible, and unbeaten by
 * those already finished even if it arrives as early and walks as little as anyone could from there.
 */
export class Prospects {
  /** The finished journeys, least walking first. */
  readonly finished: Label[] = []
  private readonly corridor: Corridor
  private readonly walks: WalkBounds

  constructor(corridor: Corridor) {
    this.corridor = corridor
    this.walks = walkBoundsOf(corridor)
  }

  finish(label: Label) {
    if (label.meters >= this.totalFor(label.departSec, label.sec)) return
    addLabel(this.finished, label)
    this.finished.sort((a, b) => a.meters - b.meters)
  }

  /** The metres that a rider ready to get on must have walked less than. */
  allowanceWhenReady(stop: number, sec: number, departSec: number, ridesLeft: number) {
    // Backwards, getting on is getting off.
    const { alighted } = this.corridor.backward
    return (
      this.totalFrom(alighted, stop, sec, departSec, ridesLeft) -
      this.walks.ready[ridesLeft]![stop]!
    )
  }

  /** The metres that the whole journey of a rider who gets off to change must walk less than. */
  totalAfterAlighting(stop: number, sec: number, departSec: number, ridesLeft: number) {
    return this.totalFrom(this.corridor.backward.ready, stop, sec, departSec, ridesLeft)
  }

  leastMetersWhenReady(ridesLeft: number) {
    return this.walks.ready[ridesLeft]!
  }

  leastMetersAfterAlighting(ridesLeft: number) {
    return this.walks.alighted[ridesLeft]!
  }

  private totalFrom(
    labels: StopLabels,
    stop: number,
    sec: number,
    departSec: number,
    ridesLeft: number,
  ) {
    if (labels.times.at(stop, ridesLeft) + sec > 0) return 0
    return this.totalFor(departSec, 0 - labels.latestDeparture(stop, ridesLeft, 0 - sec))
  }

  private totalFor(departSec: number, arriveSec: number) {
    const { limits } = this.corridor
    let next = 0
    while (limits[next]!.departSec < departSec) next++
    if (arriveSec > limits[next]!.arriveSec) return 0
    return metersToBeat(this.finished, departSec, arriveSec)
  }
}
