import { addLabel, type Label, metersToBeat } from './labels'
import type { Question } from './question'
import { NEVER } from './rules'
import type { StopLabels } from './stopLabels'
import type { Survey } from './survey'
import { type WalkBounds, walkBoundsOf } from './walkBounds'

/**
 * Judges whether a journey so far can still end well: soon enough to be sensible, and unbeaten by
 * those already finished even if it arrives as early and walks as little as anyone could from there.
 */
export class Prospects {
  /** The finished journeys, least walking first. */
  readonly finished: Label[] = []
  private readonly survey: Survey
  private readonly walks: WalkBounds
  /** For each of the fastest journeys, the last arrival of interest for it or any before it. */
  private readonly lastArrivals: number[] = []

  constructor(question: Question, survey: Survey) {
    this.survey = survey
    this.walks = walkBoundsOf(question, survey)
    let lastSec = -NEVER
    for (const journey of survey.fastest) {
      lastSec = Math.max(lastSec, survey.lastArrival(journey))
      this.lastArrivals.push(Math.min(lastSec, survey.deadlineSec))
    }
  }

  finish(label: Label) {
    if (label.meters >= metersToBeat(this.finished, label.departSec, label.sec)) return
    addLabel(this.finished, label)
    this.finished.sort((a, b) => a.meters - b.meters)
  }

  /** The metres that a rider ready to get on must have walked less than. */
  allowanceWhenReady(stop: number, sec: number, departSec: number, ridesLeft: number) {
    // Backwards, getting on is getting off.
    const { alighted } = this.survey.backward
    return (
      this.total(alighted, stop, sec, departSec, ridesLeft) - this.walks.ready[ridesLeft]![stop]!
    )
  }

  /** The metres that the whole journey of a rider who gets off to change must walk less than. */
  totalAfterAlighting(stop: number, sec: number, departSec: number, ridesLeft: number) {
    return this.total(this.survey.backward.ready, stop, sec, departSec, ridesLeft)
  }

  leastMetersWhenReady(ridesLeft: number) {
    return this.walks.ready[ridesLeft]!
  }

  leastMetersAfterAlighting(ridesLeft: number) {
    return this.walks.alighted[ridesLeft]!
  }

  private total(
    labels: StopLabels,
    stop: number,
    sec: number,
    departSec: number,
    ridesLeft: number,
  ) {
    if (labels.at(stop, ridesLeft) + sec > 0) return 0
    const arriveSec = 0 - labels.latestDeparture(stop, ridesLeft, 0 - sec)
    const { fastest } = this.survey
    let next = 0
    while (next < fastest.length - 1 && fastest[next]!.departSec < departSec) next++
    if (arriveSec > this.lastArrivals[next]!) return 0
    return metersToBeat(this.finished, departSec, arriveSec)
  }
}
