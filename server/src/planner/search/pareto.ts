import { journeyOf } from './journey'
import { addLabel, isBeaten, type Label, listIn, type Rider } from './labels'
import { Prospects } from './prospects'
import type { Approach, Start } from './question'
import { patienceUntil, Riders } from './riders'
import { MAX_RIDES } from './rules'
import { departureAt, firstRunFrom, type Schedule } from './schedule'
import type { Corridor } from './survey'

/** McRAPTOR with a bag of labels at each stop, for journeys of exactly `maxRides` rides. */
class ParetoSearch {
  private readonly alightedBags = new Map<number, Label[]>()
  private readonly readyBags = new Map<number, Label[]>()
  private readonly riders: Riders
  private alighted: Label[] = []
  private rides = 1

  constructor(
    private readonly schedule: Schedule,
    private readonly egress: (Approach | undefined)[],
    private readonly corridor: Corridor,
    private readonly prospects: Prospects,
    private readonly maxRides: number,
  ) {
    this.riders = new Riders(schedule, corridor, this)
  }

  search(starts: Start[]) {
    for (const { run, call, departSec, meters } of starts)
      this.board(run, call, departSec, meters, null)
    while (!this.riders.isEmpty) {
      this.riders.rideAll()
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
    const { callStop } = this.schedule
    const sec = departureAt(this.schedule, call, run)
    if (changedFrom && sec > patienceUntil(changedFrom.sec)) return
    const ridesLeft = this.maxRides - this.rides + 1
    if (meters < this.prospects.allowanceWhenReady(callStop[call]!, sec, departSec, ridesLeft))
      this.riders.board({ run, call, departSec, meters, changedFrom, stayedFrom: null })
  }

  private catchRuns(label: Label) {
    const { stopFirstBoarding, boardings, boardingLane, laneFirstRun } = this.schedule
    const { callDepartures, departures } = this.schedule
    const { laneRides } = this.corridor.backward.vehicles
    const { stop, sec, departSec, meters } = label
    for (let index = stopFirstBoarding[stop]!; index < stopFirstBoarding[stop + 1]!; index++) {
      const lane = boardingLane[index]!
      if (laneRides[lane]! > this.maxRides - label.rides) continue
      const call = boardings[index]!
      const end = laneFirstRun[lane + 1]!
      const run = firstRunFrom(departures, callDepartures[call]!, laneFirstRun[lane]!, end, sec)
      if (run < end) this.board(run, call, departSec, meters, label)
    }
  }

  alight(rider: Rider, alightCall: number, sec: number) {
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
 * The Pareto set over departure, arrival, rides and metres, among the journeys that keep to a
 * corridor. As in bounded McRAPTOR (Delling, Dibbelt and Pajor, 2019), a
 * backward search prunes it. Allowing one more ride at a time lets simple journeys prune the rest.
 */
export const paretoSet = (corridor: Corridor) => {
  const { schedule } = corridor.question
  const prospects = new Prospects(corridor)
  const egress = Array<Approach | undefined>(schedule.stopCount).fill(undefined)
  for (const approach of corridor.question.egress) egress[approach.stop] = approach
  for (let rides = 1; rides <= MAX_RIDES; rides++)
    new ParetoSearch(schedule, egress, corridor, prospects, rides).search(corridor.starts)
  return prospects.finished.map((label) => journeyOf(schedule, label))
}
