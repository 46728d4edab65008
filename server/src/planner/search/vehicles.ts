import { RoundTable } from './roundTable'
import { MAX_RIDES, NEVER } from './rules'
import { firstRunFrom, NO_RUN, type Schedule } from './schedule'

type Search = {
  limitSec: number
  /** Told of each call that a rider reaches. Says whether it is worth riding on. */
  reach: (call: number, sec: number, rides: number) => boolean
}

/** The half of RAPTOR that catches and rides runs, and never rides a stretch to no gain. */
export class Vehicles {
  /** The fewest rides with which each lane has been ridden. */
  readonly laneRides: Uint8Array
  /** For each call, the earliest run on which a rider has left it. */
  private readonly aboard: RoundTable
  /** For each stop, the last departure missed. Being ready any later gains nothing. */
  private readonly missedSec: RoundTable
  /** For each run, the fewest rides with which a rider has stayed aboard onto it. */
  private readonly stayed: Uint8Array
  /** For each lane, the earliest run onto which a rider has stayed aboard. */
  private readonly stayedOnLane: RoundTable
  /** For each lane, the first run that may be caught and the one after the last. */
  private readonly openRuns: Int32Array

  constructor(
    private readonly schedule: Schedule,
    private readonly search: Search,
  ) {
    this.laneRides = new Uint8Array(schedule.laneMode.length)
    this.aboard = new RoundTable(schedule.callStop.length)
    this.missedSec = new RoundTable(schedule.stopCount)
    this.stayed = new Uint8Array(schedule.runs.length)
    this.stayedOnLane = new RoundTable(schedule.laneMode.length)
    this.openRuns = new Int32Array(2 * schedule.laneMode.length)
  }

  clear() {
    this.laneRides.fill(MAX_RIDES + 1)
    this.aboard.clear()
    this.stayedOnLane.clear()
    this.stayed.fill(MAX_RIDES + 1)
  }

  openUpTo(rides: number) {
    this.aboard.openUpTo(rides)
    this.stayedOnLane.openUpTo(rides)
    this.missedSec.openUpTo(rides)
  }

  /** Narrows the lanes to some modes, and to the runs that are out between `fromSec` and the limit. */
  openLanes(modes: number, fromSec: number) {
    const { laneMode, laneFirstRun, runStartSec, runEndSec } = this.schedule
    this.missedSec.clear()
    for (let lane = 0; lane < laneMode.length; lane++) {
      const end = laneFirstRun[laneMode[lane]! & modes ? lane + 1 : lane]!
      const first = firstRunFrom(runEndSec, 0, laneFirstRun[lane]!, end, fromSec)
      this.openRuns[2 * lane] = first
      this.openRuns[2 * lane + 1] = firstRunFrom(runStartSec, 0, first, end, this.search.limitSec)
    }
  }

  /** Rides the first run of each lane that leaves a stop at `sec` or later. */
  catchAt(stop: number, sec: number, rides: number) {
    if (sec > this.missedSec.at(stop, rides)) return
    const { openRuns } = this
    const { stopFirstBoarding, boardings, boardingLane, callDepartures, departures } = this.schedule
    const aboard = this.aboard.values
    const round = rides * this.aboard.width
    let missedSec = -NEVER
    for (
      let index = stopFirstBoarding[stop]!, last = stopFirstBoarding[stop + 1]!;
      index < last;
      index++
    ) {
      const lane = boardingLane[index]!
      const first = openRuns[2 * lane]!
      if (first === openRuns[2 * lane + 1]) continue
      const call = boardings[index]!
      const end = Math.min(aboard[round + call]!, openRuns[2 * lane + 1]!)
      if (end <= first) continue
      const offset = callDepartures[call]!
      const run =
        departures[offset + end - 1]! < sec
          ? end
          : firstRunFrom(departures, offset, first, end - 1, sec)
      if (run > first) missedSec = Math.max(missedSec, departures[offset + run - 1]!)
      if (run < end && departures[offset + run]! < this.search.limitSec) this.ride(call, run, rides)
    }
    this.missedSec.lower(stop, rides, missedSec)
  }

  /** Rides on until the end of the lane, or a call that this or an earlier run has already left. */
  ride(firstCall: number, run: number, rides: number) {
    const { aboard, search } = this
    const { runLane, laneFirstCall, runArrivals, arrivals } = this.schedule
    const lane = runLane[run]!
    const lastCall = laneFirstCall[lane + 1]! - 1
    const offset = runArrivals[run]!
    if (rides < this.laneRides[lane]!) this.laneRides[lane] = rides
    for (let call = firstCall; ; call++) {
      const before = aboard.at(call, rides)
      if (before <= run) return
      aboard.lower(call, rides, run)
      if (call === lastCall) return this.reachEnd(lane, run, before, rides)
      if (!search.reach(call + 1, arrivals[offset + call + 1]!, rides)) return
    }
  }

  /** A rider could have waited for any later run of the lane, and each may go on somewhere else. */
  private reachEnd(lane: number, firstRun: number, doneRun: number, rides: number) {
    const { laneFirstRun, runNext, runEndSec } = this.schedule
    const end = Math.min(doneRun, laneFirstRun[lane + 1]!)
    for (let run = firstRun; run < end && runEndSec[run]! < this.search.limitSec; run++)
      if (runNext[run] !== NO_RUN) this.stayAboard(runNext[run]!, rides)
  }

  /** Leaves no mark in `aboard`, since this rider has no choice of a later run. */
  private stayAboard(firstRun: number, rides: number) {
    const { stayed, search } = this
    const { laneFirstCall, runLane, runNext, runArrivals, arrivals } = this.schedule
    for (let run = firstRun; run !== NO_RUN && rides < stayed[run]!; run = runNext[run]!) {
      const lane = runLane[run]!
      stayed[run] = rides
      if (this.aboard.at(laneFirstCall[lane]!, rides) <= run) return
      if (this.stayedOnLane.at(lane, rides) <= run) continue
      this.stayedOnLane.lower(lane, rides, run)
      if (rides < this.laneRides[lane]!) this.laneRides[lane] = rides
      for (let call = laneFirstCall[lane]! + 1; call < laneFirstCall[lane + 1]!; call++)
        if (!search.reach(call, arrivals[runArrivals[run]! + call]!, rides)) return
    }
  }
}
