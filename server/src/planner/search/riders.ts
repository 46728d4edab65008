import { listIn, type Rider } from './labels'
import { ALIGHT } from './lanes'
import { CHANGE_MARGIN_SEC, MAX_CHANGE_WAIT_SEC, MAX_RIDES } from './rules'
import { NO_RUN, type Schedule } from './schedule'
import type { Corridor } from './survey'

const outrides = (a: Rider, b: Rider) =>
  a.run <= b.run && a.departSec >= b.departSec && a.meters <= b.meters

/** The last departure that a rider who is ready at `sec`, margin included, will wait for. */
export const patienceUntil = (sec: number) => sec + MAX_CHANGE_WAIT_SEC - CHANGE_MARGIN_SEC

type Alighting = { alight: (rider: Rider, call: number, sec: number) => void }

/** Gathers the riders of a round, then carries those who are worth it to each stop ahead. */
export class Riders {
  private readonly boardersByLane = new Map<number, Rider[]>()
  private readonly stayersByRun = new Map<number, Rider[]>()

  constructor(
    private readonly schedule: Schedule,
    private readonly corridor: Corridor,
    private readonly search: Alighting,
  ) {}

  get isEmpty() {
    return this.boardersByLane.size === 0
  }

  board(rider: Rider) {
    listIn(this.boardersByLane, this.schedule.callLane[rider.call]!).push(rider)
  }

  rideAll() {
    for (const [lane, boarders] of this.boardersByLane) this.rideLane(lane, boarders)
    this.boardersByLane.clear()
  }

  /** Each rider stays on until the call at which a better one gets on. */
  private rideLane(lane: number, boarders: Rider[]) {
    const lastCall = this.schedule.laneFirstCall[lane + 1]! - 1
    let aboard: Rider[] = []
    boarders.sort((a, b) => a.call - b.call)
    for (const rider of boarders) {
      if (aboard.some((other) => outrides(other, rider))) continue
      const staying = [rider]
      for (const other of aboard) {
        if (outrides(rider, other)) this.ride(other, rider.call)
        else staying.push(other)
      }
      aboard = staying
    }
    for (const rider of aboard) if (this.ride(rider, lastCall)) this.reachEnd(lane, rider)
  }

  /** False when the deadline passes first. */
  private ride(rider: Rider, lastCall: number) {
    const { callRules, runArrivals, arrivals } = this.schedule
    const offset = runArrivals[rider.run]!
    for (let call = rider.call + 1; call <= lastCall; call++) {
      const sec = arrivals[offset + call]!
      if (sec > this.corridor.deadlineSec) return false
      if (callRules[call]! & ALIGHT) this.search.alight(rider, call, sec)
    }
    return true
  }

  /** A rider could have taken a later run, which may go on somewhere else. */
  private reachEnd(lane: number, rider: Rider) {
    const { laneFirstRun, runNext, callDepartures, departures } = this.schedule
    const { call, departSec, meters, changedFrom } = rider
    const offset = callDepartures[call]!
    const lastSec = changedFrom ? patienceUntil(changedFrom.sec) : departures[offset + rider.run]!
    for (
      let run = rider.run;
      run < laneFirstRun[lane + 1]! && departures[offset + run]! <= lastSec;
      run++
    )
      if (runNext[run] !== NO_RUN)
        this.stayAboard({ run, call, departSec, meters, changedFrom, stayedFrom: null })
  }

  private stayAboard(stayedFrom: Rider) {
    const { runNext, runLane, laneFirstCall } = this.schedule
    const run = runNext[stayedFrom.run]!
    if (run === NO_RUN || this.corridor.backward.vehicles.laneRides[runLane[run]!]! > MAX_RIDES)
      return
    const { departSec, meters } = stayedFrom
    const call = laneFirstCall[runLane[run]!]!
    const rider = { run, call, departSec, meters, changedFrom: null, stayedFrom }
    const stayers = listIn(this.stayersByRun, run)
    if (stayers.some((other) => outrides(other, rider))) return
    stayers.push(rider)
    if (this.ride(rider, laneFirstCall[runLane[run]! + 1]! - 1)) this.stayAboard(rider)
  }
}
