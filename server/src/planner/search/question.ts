import { firstRunFrom, type Schedule } from './schedule'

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

/** Every way to begin from `fromSec` to `toSec` inclusive, latest first. */
export const startsBetween = (question: Question, fromSec: number, toSec: number) => {
  const { stopFirstBoarding, boardings, callLane, laneMode, laneFirstRun } = question.schedule
  const { callDepartures, departures } = question.schedule
  const starts: Start[] = []
  for (const { stop, meters, seconds } of question.access) {
    for (let index = stopFirstBoarding[stop]!; index < stopFirstBoarding[stop + 1]!; index++) {
      const call = boardings[index]!
      const lane = callLane[call]!
      if (!(laneMode[lane]! & question.modes)) continue
      const offset = callDepartures[call]!
      const end = laneFirstRun[lane + 1]!
      let run = firstRunFrom(departures, offset, laneFirstRun[lane]!, end, fromSec + seconds)
      for (; run < end && departures[offset + run]! - seconds <= toSec; run++)
        starts.push({ departSec: departures[offset + run]! - seconds, meters, call, run })
    }
  }
  return starts.sort((a, b) => b.departSec - a.departSec)
}
