import { NEVER } from './rules'
import { departureAt, firstRunFrom, type Schedule } from './schedule'

/** The walk between one end of a journey and a stop. */
export type Approach = { stop: number; meters: number; seconds: number }

/** What a search is asked, in its own direction of time: for arrive-by, `schedule` is the mirrored one. */
export type Question = {
  schedule: Schedule
  mirror: Schedule
  access: Approach[]
  egress: Approach[]
  /** A sum of the lane modes that may be ridden. */
  modes: number
}

export const mirrorOf = ({ schedule, mirror, access, egress, modes }: Question): Question => ({
  schedule: mirror,
  mirror: schedule,
  access: egress,
  egress: access,
  modes,
})

/** A way to begin: leave at `departSec`, walk `meters`, and step straight onto a run. */
export type Start = { departSec: number; meters: number; call: number; run: number }

/** Visits each call that a rider can walk to, with the runs from `fromSec` on as `run` up to `end`. */
const forEachBoarding = (
  { schedule, access, modes }: Question,
  fromSec: number,
  visit: (approach: Approach, call: number, run: number, end: number) => void,
) => {
  const { stopFirstBoarding, boardings, boardingLane, laneMode, laneFirstRun } = schedule
  for (const approach of access) {
    const { stop, seconds } = approach
    for (let index = stopFirstBoarding[stop]!; index < stopFirstBoarding[stop + 1]!; index++) {
      const lane = boardingLane[index]!
      if (!(laneMode[lane]! & modes)) continue
      const call = boardings[index]!
      const offset = schedule.callDepartures[call]!
      const end = laneFirstRun[lane + 1]!
      const run = firstRunFrom(
        schedule.departures,
        offset,
        laneFirstRun[lane]!,
        end,
        fromSec + seconds,
      )
      if (run < end) visit(approach, call, run, end)
    }
  }
}

/** Every way to begin from `fromSec` to `toSec` inclusive, latest first. */
export const startsBetween = (question: Question, fromSec: number, toSec: number) => {
  const starts: Start[] = []
  forEachBoarding(question, fromSec, ({ meters, seconds }, call, first, end) => {
    for (let run = first; run < end; run++) {
      const departSec = departureAt(question.schedule, call, run) - seconds
      if (departSec > toSec) return
      starts.push({ departSec, meters, call, run })
    }
  })
  starts.sort((a, b) => b.departSec - a.departSec)
  return starts
}

/** When the first way to begin from `fromSec` on leaves, or `NEVER`. */
export const firstDepartureFrom = (question: Question, fromSec: number) => {
  let firstSec = NEVER
  forEachBoarding(question, fromSec, ({ seconds }, call, run) => {
    firstSec = Math.min(firstSec, departureAt(question.schedule, call, run) - seconds)
  })
  return firstSec
}

/** The last moment before `sec` at which anyone from anywhere reaches the destination, or `-NEVER`. */
export const lastArrivalBefore = (question: Question, sec: number) =>
  0 - firstDepartureFrom(mirrorOf(question), 1 - sec)
