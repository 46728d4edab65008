import { derived } from '../../util/derived'
import { ALIGHT, BOARD } from './lanes'
import { lastArrivalBefore, type Question, type Start } from './question'
import { MAX_RIDES, NEVER } from './rules'
import type { Schedule } from './schedule'
import { StopLabels } from './stopLabels'
import { Vehicles } from './vehicles'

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
  readonly vehicles: Vehicles
  /** The earliest arrival at the destination. */
  arriveSec = NEVER
  /** Nothing at or after this time is explored. */
  limitSec = NEVER

  private readonly egressSec: Int32Array
  private slackSec = 0
  private departSec = NEVER
  private opposite: Raptor | null = null

  constructor(private readonly schedule: Schedule) {
    this.alighted = new StopLabels(schedule.stopCount)
    this.ready = new StopLabels(schedule.stopCount)
    this.vehicles = new Vehicles(schedule, this)
    this.egressSec = new Int32Array(schedule.stopCount)
  }

  /**
   * Starts afresh. The search explores until `limitSec`, or `slackSec` after the earliest arrival.
   * Given a finished search from the other end, it keeps to where and when the two can meet.
   */
  reset({ egress }: Question, limitSec: number, slackSec: number, opposite: Raptor | null) {
    this.alighted.clear()
    this.ready.clear()
    this.vehicles.clear()
    this.egressSec.fill(NEVER)
    for (const { stop, seconds } of egress) this.egressSec[stop] = seconds
    this.slackSec = slackSec
    this.opposite = opposite
    this.limitSec = limitSec
    this.arriveSec = this.departSec = NEVER
    return this
  }

  /** Searches for a rider who may leave at `startSec` or later. */
  searchFrom(question: Question, startSec: number) {
    const { access, modes } = question
    for (const { stop, seconds } of access) this.ready.improve(stop, 0, startSec + seconds, NEVER)
    this.vehicles.openLanes(modes, startSec)
    for (let rides = 1; rides <= MAX_RIDES; rides++) {
      this.openUpTo(rides)
      this.catchRuns(rides)
      // Where service is thin, anything better must arrive a whole headway sooner.
      if (this.slackSec === 0 && this.arriveSec === this.limitSec)
        this.limitSec = lastArrivalBefore(question, this.arriveSec) + 1
      this.walk(rides)
    }
  }

  /**
   * Adds ways to begin, which leave no later than those before, on lanes that have been opened.
   * History counts them all as leaving with the first.
   */
  searchStarts(starts: Start[]) {
    this.departSec = starts[0]!.departSec
    this.openUpTo(MAX_RIDES)
    for (const { call, run } of starts) this.vehicles.ride(call, run, 1)
    for (let rides = 1; rides <= MAX_RIDES; rides++) {
      this.catchRuns(rides)
      this.walk(rides)
    }
  }

  reach(call: number, sec: number, rides: number) {
    if (sec >= this.limitSec) return false
    const { opposite } = this
    const stop = this.schedule.callStop[call]!
    const rules = this.schedule.callRules[call]!
    if (rules & ALIGHT && sec < this.alighted.times.at(stop, rides)) this.alight(stop, sec, rides)
    // Were anyone from the other end aboard here, they could have got off.
    return !opposite || !(rules & BOARD) || opposite.meets(stop, sec, rides - 1)
  }

  private openUpTo(rides: number) {
    this.alighted.times.openUpTo(rides)
    this.ready.times.openUpTo(rides)
    this.vehicles.openUpTo(rides)
  }

  private catchRuns(rides: number) {
    const { ready, vehicles } = this
    for (let marked = 0; marked < ready.improvedCount; marked++) {
      const stop = ready.improved[marked]!
      const sec = ready.times.at(stop, rides - 1)
      if (sec < this.limitSec) vehicles.catchAt(stop, sec, rides)
    }
    ready.clearImproved()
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
    const readySec = ready.times.values
    const round = rides * ready.times.width
    for (let marked = 0; marked < alighted.improvedCount && rides < MAX_RIDES; marked++) {
      const from = alighted.improved[marked]!
      const fromSec = alighted.times.at(from, rides)
      for (let change = first[from]!, end = first[from + 1]!; change < end; change++) {
        const sec = fromSec + seconds[change]!
        if (sec >= limitSec) break
        const stop = toStop[change]!
        if (sec >= readySec[round + stop]!) continue
        if (!opposite || opposite.meets(stop, sec, rides))
          ready.improve(stop, rides, sec, departSec)
      }
    }
    alighted.clearImproved()
  }

  /** Whether this search can reach a stop in time for one from the other end, with rides to spare. */
  private meets(stop: number, otherSec: number, otherRides: number) {
    const sec = this.alighted.times.at(stop, MAX_RIDES - otherRides)
    return Math.min(sec, this.limitSec) + otherSec <= 0
  }
}

/** One for each schedule, used over and over: its arrays take longer to make than a search does. */
export const raptorOn = derived((schedule: Schedule) => new Raptor(schedule))
