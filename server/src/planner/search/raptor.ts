import { derived } from '../../timetable/derived'
import { ALIGHT, BOARD } from './lanes'
import type { Question, Start } from './question'
import { MAX_RIDES, NEVER } from './rules'
import { firstRunFrom, NO_RUN, type Schedule } from './schedule'
import { StopLabels } from './stopLabels'

/**
 * RAPTOR (Delling, Pajor and Werneck, 2012), on time and rides alone. Round k finds the earliest
 * arrival at every stop with k rides: catch runs at the stops that improved, ride them, walk.
 * Labels are kept from one departure to the next earlier one, which makes it a range search.
 */
export class Raptor {
  /** When a rider gets off. Kept apart from `ready`, since only one who got off may walk on. */
  readonly alighted: StopLabels
  /** When a rider can get on, after the walk and the margin. */
  readonly ready: StopLabels
  /** The fewest rides with which each lane has been ridden. */
  readonly laneRides: Uint8Array
  /** The earliest arrival at the destination. */
  arriveSec = NEVER
  /** Nothing at or after this time is explored. */
  limitSec = NEVER

  private readonly schedule: Schedule
  /** For each call and round, the earliest run on which a rider has left it. */
  private readonly aboard: Int32Array
  /** For each run, the fewest rides with which a rider has stayed aboard onto it. */
  private readonly stayed: Uint8Array
  /** For each lane, the first run that may be caught and the one after the last. */
  private readonly openRuns: Int32Array
  /** For each stop and round, the last departure missed. Being ready any later gains nothing. */
  private readonly missedSec: Int32Array
  private readonly egressSec: Int32Array
  private modes = 0
  private slackSec = 0
  private departSec = NEVER
  private opposite: Raptor | null = null

  constructor(schedule: Schedule) {
    this.schedule = schedule
    this.alighted = new StopLabels(schedule.stopCount)
    this.ready = new StopLabels(schedule.stopCount)
    this.laneRides = new Uint8Array(schedule.laneMode.length)
    this.openRuns = new Int32Array(2 * schedule.laneMode.length)
    this.aboard = new Int32Array(schedule.callStop.length * MAX_RIDES)
    this.stayed = new Uint8Array(schedule.runs.length)
    this.missedSec = new Int32Array(schedule.stopCount * MAX_RIDES)
    this.egressSec = new Int32Array(schedule.stopCount)
  }

  /**
   * Starts afresh. The search explores until `limitSec`, or `slackSec` after the earliest arrival.
   * Given a finished search from the other end, it keeps to where and when the two can meet.
   */
  reset({ egress, modes }: Question, limitSec: number, slackSec: number, opposite: Raptor | null) {
    this.alighted.clear()
    this.ready.clear()
    this.laneRides.fill(MAX_RIDES + 1)
    this.aboard.fill(NEVER)
    this.stayed.fill(MAX_RIDES + 1)
    this.egressSec.fill(NEVER)
    for (const { stop, seconds } of egress) this.egressSec[stop] = seconds
    this.modes = modes
    this.slackSec = slackSec
    this.opposite = opposite
    this.limitSec = limitSec
    this.arriveSec = this.departSec = NEVER
    return this
  }

  /** Narrows each lane to the runs that are out between `fromSec` and the limit. */
  openLanes(fromSec: number) {
    const { laneMode, laneFirstRun, runStartSec, runEndSec } = this.schedule
    this.missedSec.fill(NEVER)
    for (let lane = 0; lane < laneMode.length; lane++) {
      const end = laneFirstRun[laneMode[lane]! & this.modes ? lane + 1 : lane]!
      const first = firstRunFrom(runEndSec, 0, laneFirstRun[lane]!, end, fromSec)
      this.openRuns[2 * lane] = first
      this.openRuns[2 * lane + 1] = firstRunFrom(runStartSec, 0, first, end, this.limitSec)
    }
  }

  /** Searches for a rider who may leave at `startSec` or later. */
  searchFrom({ access }: Question, startSec: number) {
    for (const { stop, seconds } of access) this.ready.improve(stop, 0, startSec + seconds, NEVER)
    this.openLanes(startSec)
    this.catchRuns(1)
    this.finishRounds()
  }

  /** Adds ways to begin, which leave no later than those before. History counts them as leaving with the first. */
  searchStarts(starts: Start[]) {
    this.departSec = starts[0]!.departSec
    for (const { call, run } of starts) this.ride(call, run, 1)
    this.finishRounds()
  }

  private finishRounds() {
    for (let rides = 1; rides < MAX_RIDES && this.alighted.improvedCount > 0; rides++) {
      this.walk(rides)
      this.catchRuns(rides + 1)
    }
    this.alighted.clearImproved()
  }

  private catchRuns(rides: number) {
    const { ready, missedSec } = this
    for (let marked = 0; marked < ready.improvedCount; marked++) {
      const stop = ready.improved[marked]!
      const sec = ready.at(stop, rides - 1)
      const slot = stop * MAX_RIDES + rides - 1
      if (sec <= missedSec[slot]! && sec < this.limitSec)
        missedSec[slot] = this.catchAt(stop, sec, rides)
    }
    ready.clearImproved()
  }

  /** Rides the first run of each lane that betters those ridden before. Gives the last departure missed. */
  private catchAt(stop: number, sec: number, rides: number) {
    const { aboard, openRuns } = this
    const { stopFirstBoarding, boardings, boardingLane, callDepartures, departures } = this.schedule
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
      const end = Math.min(aboard[call * MAX_RIDES + rides - 1]!, openRuns[2 * lane + 1]!)
      if (end <= first) continue
      const offset = callDepartures[call]!
      const run =
        departures[offset + end - 1]! < sec
          ? end
          : firstRunFrom(departures, offset, first, end - 1, sec)
      if (run > first) missedSec = Math.max(missedSec, departures[offset + run - 1]!)
      if (run < end && departures[offset + run]! < this.limitSec) this.ride(call, run, rides)
    }
    return missedSec
  }

  /** Rides on until the end of the lane, or a call that this or an earlier run has already left. */
  private ride(call: number, run: number, rides: number) {
    const { aboard } = this
    const { callLane, laneFirstCall, runArrivals, arrivals } = this.schedule
    const lane = callLane[call]!
    const lastCall = laneFirstCall[lane + 1]! - 1
    const offset = runArrivals[run]!
    if (rides < this.laneRides[lane]!) this.laneRides[lane] = rides
    for (;;) {
      let slot = call * MAX_RIDES + rides - 1
      const before = aboard[slot]!
      if (before <= run) return
      for (const end = (call + 1) * MAX_RIDES; slot < end && run < aboard[slot]!; slot++)
        aboard[slot] = run
      if (call === lastCall) return this.reachEnd(lane, run, before, rides)

      if (!this.reach(++call, arrivals[offset + call]!, rides)) return
    }
  }

  /** A rider could have waited for any later run of the lane, and each may go on somewhere else. */
  private reachEnd(lane: number, firstRun: number, doneRun: number, rides: number) {
    const { laneFirstRun, laneFirstCall, runNext, runArrivals, arrivals } = this.schedule
    const lastCall = laneFirstCall[lane + 1]! - 1
    const end = Math.min(doneRun, laneFirstRun[lane + 1]!)
    for (let run = firstRun; run < end; run++) {
      if (runNext[run] === NO_RUN) continue
      if (arrivals[runArrivals[run]! + lastCall]! >= this.limitSec) return
      this.stayAboard(runNext[run]!, rides)
    }
  }

  /** Leaves no mark in `aboard`, since this rider has no choice of a later run. */
  private stayAboard(firstRun: number, rides: number) {
    const { stayed } = this
    const { laneFirstCall, runLane, runNext, runArrivals, arrivals } = this.schedule
    for (let run = firstRun; run !== NO_RUN && rides < stayed[run]!; run = runNext[run]!) {
      const lane = runLane[run]!
      stayed[run] = rides
      if (rides < this.laneRides[lane]!) this.laneRides[lane] = rides
      for (let call = laneFirstCall[lane]! + 1; call < laneFirstCall[lane + 1]!; call++)
        if (!this.reach(call, arrivals[runArrivals[run]! + call]!, rides)) return
    }
  }

  /** Gets off if that is an improvement, and says whether it is worth riding on. */
  private reach(call: number, sec: number, rides: number) {
    if (sec >= this.limitSec) return false
    const { opposite } = this
    const stop = this.schedule.callStop[call]!
    const rules = this.schedule.callRules[call]!
    if (rules & ALIGHT && sec < this.alighted.at(stop, rides)) this.alight(stop, sec, rides)
    // Were anyone from the other end aboard here, they could have got off.
    return !opposite || !(rules & BOARD) || opposite.meets(stop, sec, rides - 1)
  }

  private alight(stop: number, sec: number, rides: number) {
    this.alighted.improve(stop, rides, sec, this.departSec)
    const egressSec = this.egressSec[stop]!
    if (egressSec === NEVER || sec + egressSec >= this.arriveSec) return
    this.arriveSec = sec + egressSec
    this.limitSec = Math.min(this.limitSec, this.arriveSec + this.slackSec)
  }

  private walk(rides: number) {
    const { alighted, ready, opposite, limitSec, departSec } = this
    const { first, toStop, seconds } = this.schedule.changes
    for (let marked = 0; marked < alighted.improvedCount; marked++) {
      const from = alighted.improved[marked]!
      const fromSec = alighted.at(from, rides)
      for (let change = first[from]!, end = first[from + 1]!; change < end; change++) {
        const sec = fromSec + seconds[change]!
        if (sec >= limitSec) break
        const stop = toStop[change]!
        if (sec >= ready.at(stop, rides)) continue
        if (!opposite || opposite.meets(stop, sec, rides))
          ready.improve(stop, rides, sec, departSec)
      }
    }
    alighted.clearImproved()
  }

  /** Whether this search can reach a stop in time for one from the other end, with rides to spare. */
  private meets(stop: number, otherSec: number, otherRides: number) {
    return Math.min(this.alighted.at(stop, MAX_RIDES - otherRides), this.limitSec) + otherSec <= 0
  }
}

/** One for each schedule, used over and over: its arrays take longer to make than a search does. */
export const raptorOn = derived((schedule: Schedule) => new Raptor(schedule))
