import { addLabel, isBeaten, type Label, type Rider } from './labels'
import { ALIGHT } from './lanes'
import { Prospects } from './prospects'
import { type Approach, type Question, type Start, startsBetween } from './question'
import { CHANGE_MARGIN_SEC, MAX_CHANGE_WAIT_SEC, MAX_RIDES } from './rules'
import { firstRunFrom, NO_RUN, type Schedule } from './schedule'
import type { Survey, Window } from './survey'

const outrides = (a: Rider, b: Rider) =>
  a.run <= b.run && a.departSec >= b.departSec && a.meters <= b.meters

const listIn = <T>(lists: Map<number, T[]>, key: number) => {
  let list = lists.get(key)
  if (!list) lists.set(key, (list = []))
  return list
}

/** McRAPTOR with a bag of labels at each stop, for journeys of exactly `maxRides` rides. */
class ParetoSearch {
  private readonly alightedBags = new Map<number, Label[]>()
  private readonly readyBags = new Map<number, Label[]>()
  private readonly stayersByRun = new Map<number, Rider[]>()
  private readonly boardersByLane = new Map<number, Rider[]>()
  private alighted: Label[] = []
  private rides = 1

  constructor(
    private readonly schedule: Schedule,
    private readonly egress: (Approach | undefined)[],
    private readonly survey: Survey,
    private readonly prospects: Prospects,
    private readonly maxRides: number,
  ) {}

  search(starts: Start[]) {
    for (const { run, call, departSec, meters } of starts)
      this.board(run, call, departSec, meters, null)
    while (this.boardersByLane.size > 0) {
      for (const [lane, boarders] of this.boardersByLane) this.rideLane(lane, boarders)
      this.boardersByLane.clear()
      const ready = this.walk()
      this.rides++
      for (const label of ready) if (!label.beaten) this.catchRuns(label)
    }
  }

  private board(
    run: number,
    call: number,
    departSec: number,
    meters: number,
    changedFrom: Label | null,
  ) {
    const { callStop, callLane, callDepartures, departures } = this.schedule
    const sec = departures[callDepartures[call]! + run]!
    if (changedFrom && sec - changedFrom.sec > MAX_CHANGE_WAIT_SEC - CHANGE_MARGIN_SEC) return
    const ridesLeft = this.maxRides - this.rides + 1
    if (meters >= this.prospects.allowanceWhenReady(callStop[call]!, sec, departSec, ridesLeft))
      return
    listIn(this.boardersByLane, callLane[call]!).push({
      run,
      call,
      departSec,
      meters,
      changedFrom,
      stayedFrom: null,
    })
  }

  private catchRuns(label: Label) {
    const { stopFirstBoarding, boardings, callLane, laneFirstRun } = this.schedule
    const { callDepartures, departures } = this.schedule
    const { ridden } = this.survey.backward
    const { stop, sec, departSec, meters } = label
    for (let index = stopFirstBoarding[stop]!; index < stopFirstBoarding[stop + 1]!; index++) {
      const call = boardings[index]!
      const lane = callLane[call]!
      if (ridden[lane] === 0) continue
      const end = laneFirstRun[lane + 1]!
      const run = firstRunFrom(departures, callDepartures[call]!, laneFirstRun[lane]!, end, sec)
      if (run < end) this.board(run, call, departSec, meters, label)
    }
  }

  /** Each rider stays on until the call at which a better one gets on. */
  private rideLane(lane: number, boarders: Rider[]) {
    const lastCall = this.schedule.laneFirstCall[lane + 1]! - 1
    let aboard: Rider[] = []
    for (const rider of boarders.sort((a, b) => a.call - b.call)) {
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
      if (sec > this.survey.deadlineSec) return false
      if (callRules[call]! & ALIGHT) this.alight(rider, call, sec)
    }
    return true
  }

  /** A rider who changed could have waited for a later run, which may go on somewhere else. */
  private reachEnd(lane: number, rider: Rider) {
    const { laneFirstRun, callDepartures, departures } = this.schedule
    this.stayAboard(rider)
    if (!rider.changedFrom) return
    const lastSec = rider.changedFrom.sec + MAX_CHANGE_WAIT_SEC - CHANGE_MARGIN_SEC
    for (let run = rider.run + 1; run < laneFirstRun[lane + 1]!; run++) {
      if (departures[callDepartures[rider.call]! + run]! > lastSec) return
      this.stayAboard({ ...rider, run })
    }
  }

  private stayAboard(stayedFrom: Rider) {
    const { runNext, runLane, laneFirstCall } = this.schedule
    const run = runNext[stayedFrom.run]!
    if (run === NO_RUN || this.survey.backward.ridden[runLane[run]!] === 0) return
    const { departSec, meters } = stayedFrom
    const call = laneFirstCall[runLane[run]!]!
    const rider = { run, call, departSec, meters, changedFrom: null, stayedFrom }
    const stayers = listIn(this.stayersByRun, run)
    if (stayers.some((other) => outrides(other, rider))) return
    stayers.push(rider)
    if (this.ride(rider, laneFirstCall[runLane[run]! + 1]! - 1)) this.stayAboard(rider)
  }

  private alight(rider: Rider, alightCall: number, sec: number) {
    const { prospects, rides } = this
    const { departSec, meters } = rider
    const stop = this.schedule.callStop[alightCall]!
    const ridesLeft = this.maxRides - rides
    if (ridesLeft === 0) {
      const egress = this.egress[stop]
      if (egress)
        prospects.finish({
          stop,
          sec: sec + egress.seconds,
          departSec,
          meters: meters + egress.meters,
          rides,
          rider,
          alightCall,
          beaten: false,
        })
      return
    }
    const least = meters + prospects.leastMetersAfterAlighting(ridesLeft)[stop]!
    if (least >= prospects.totalAfterAlighting(stop, sec, departSec, ridesLeft)) return
    const bag = listIn(this.alightedBags, stop)
    if (isBeaten(bag, sec, departSec, meters)) return
    const label = { stop, sec, departSec, meters, rides, rider, alightCall, beaten: false }
    addLabel(bag, label)
    this.alighted.push(label)
  }

  private walk() {
    const { prospects, rides } = this
    const { changes } = this.schedule
    const ridesLeft = this.maxRides - rides
    const leastMeters = prospects.leastMetersWhenReady(ridesLeft)
    const ready: Label[] = []
    for (const from of this.alighted) {
      if (from.beaten) continue
      const { departSec, rider, alightCall } = from
      const total = prospects.totalAfterAlighting(from.stop, from.sec, departSec, ridesLeft)
      for (
        let change = changes.first[from.stop]!;
        change < changes.first[from.stop + 1]!;
        change++
      ) {
        const stop = changes.toStop[change]!
        const meters = from.meters + changes.meters[change]!
        if (meters >= total) break
        if (meters + leastMeters[stop]! >= total) continue
        const sec = from.sec + changes.seconds[change]!
        if (meters >= prospects.allowanceWhenReady(stop, sec, departSec, ridesLeft)) continue
        const bag = listIn(this.readyBags, stop)
        if (isBeaten(bag, sec, departSec, meters)) continue
        const label = { stop, sec, departSec, meters, rides, rider, alightCall, beaten: false }
        addLabel(bag, label)
        ready.push(label)
      }
    }
    this.alighted = []
    return ready
  }
}

/**
 * The Pareto set over departure, arrival, rides and metres, among the journeys of interest that
 * arrive by the survey's deadline. As in bounded McRAPTOR (Delling, Dibbelt and Pajor, 2019), a
 * backward search prunes it. Allowing one more ride at a time lets simple journeys prune the rest.
 */
export const paretoSet = (question: Question, survey: Survey, window: Window) => {
  const { schedule } = question
  const prospects = new Prospects(question, survey, window)
  const starts = startsBetween(question, window.fromSec, survey.fastest.at(-1)!.departSec)
  const egress = Array<Approach | undefined>(schedule.stopCount).fill(undefined)
  for (const approach of question.egress) egress[approach.stop] = approach
  for (let rides = 1; rides <= MAX_RIDES; rides++)
    new ParetoSearch(schedule, egress, survey, prospects, rides).search(starts)
  return prospects.finished
}
