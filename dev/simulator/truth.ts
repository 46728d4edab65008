import { callCount } from '@halfpast/server/timetable/patterns'
import { runsOn, serviceDaysBetween, type ServiceDay } from '@halfpast/server/timetable/serviceDays'
import { NONE, type Timetable } from '@halfpast/server/timetable/timetable'
import {
  arrivalSec,
  departureSec,
  patternOfTrip,
  previousTripInBlock,
  routeOfTrip,
} from '@halfpast/server/timetable/trips'
import { derived } from '@halfpast/server/util/derived'

import { randomFor } from './random'

/** What really happens to one run of a trip. The feeds tell only part of it, and late. */
export type TrueRun = {
  trip: number
  day: ServiceDay
  /** Epoch seconds at each position. */
  arrival: number[]
  departure: number[]
  cancelled: boolean
  /** An untracked run operates, but is in neither feed. */
  tracked: boolean
  /** The position of a stop that it runs through, or `NONE`. */
  skipped: number
  /** The same vehicle's run before this one. */
  previous: TrueRun | null
  vehicleId: string
}

export const DEFAULT_SEED = 1

/**
 * `lateStartSec` and `holdSec` are means, `pace` is how much a whole run's speed varies, and
 * `jitter` how much one hop's does. These are plausible values, not fitted to real running.
 */
const RAIL_HABITS = { lateStartSec: 35, pace: 0.025, jitter: 0.07, holdsPerHour: 0.7, holdSec: 150 }
const ROAD_HABITS = { lateStartSec: 60, pace: 0.06, jitter: 0.16, holdsPerHour: 2, holdSec: 80 }

/** The share of a hop's time that a late vehicle makes up. */
const RECOVERY = 0.05
const TURNAROUND_SEC = 180
/** A bus may leave a stop this early. A train never leaves early. */
const EARLY_BUS_SEC = 75
const LONGEST_DELAY_SEC = 30 * 60
const REMEMBERED_RUNS = 50_000

const knownRuns = derived(() => new Map<string, TrueRun>())

const lastPosition = (timetable: Timetable, trip: number) =>
  callCount(timetable, patternOfTrip(timetable, trip)) - 1

/** The earliest that a vehicle can start a trip that is due at `dueSec`, after its previous run. */
const readySec = (timetable: Timetable, previous: TrueRun | null, dueSec: number) => {
  if (!previous || previous.cancelled) return dueSec
  const { trip, day, arrival } = previous
  const layoverSec = dueSec - day.startSec - arrivalSec(timetable, trip, arrival.length - 1)
  return arrival.at(-1)! + Math.min(layoverSec, TURNAROUND_SEC)
}

const simulateRun = (
  timetable: Timetable,
  trip: number,
  day: ServiceDay,
  seed: number,
): TrueRun => {
  const random = randomFor(`${seed} ${day.date} ${timetable.trips.ids[trip]}`)
  const isTrain = routeOfTrip(timetable, trip).mode === 'train'
  const habits = isTrain ? RAIL_HABITS : ROAD_HABITS
  const last = lastPosition(timetable, trip)
  const previousTrip = previousTripInBlock(timetable, trip, day)
  const previous = previousTrip === NONE ? null : trueRun(timetable, previousTrip, day, seed)
  const dueIn = (position: number) => day.startSec + arrivalSec(timetable, trip, position)
  const dueOut = (position: number) => day.startSec + departureSec(timetable, trip, position)

  const cancelled = random.chance(0.02)
  const tracked = !random.chance(0.07)
  const skipped = random.chance(0.03) && last > 1 ? Math.floor(random.between(1, last)) : NONE
  const pace = 1.02 + random.normal(habits.pace)
  const startSec = Math.round(
    Math.max(
      dueOut(0) + random.exponential(habits.lateStartSec),
      readySec(timetable, previous, dueOut(0)),
    ),
  )

  const arrival = [startSec]
  const departure = [startSec]
  for (let position = 1; position <= last; position++) {
    const leftSec = departure[position - 1]!
    const hopSec = dueIn(position) - dueOut(position - 1)
    const hurry = leftSec - dueOut(position - 1) > 60 ? RECOVERY : 0
    const inSec = leftSec + hopSec * Math.max(0.6, pace - hurry + random.normal(habits.jitter))
    const isHeld = position < last && random.chance((habits.holdsPerHour * hopSec) / 3600)
    const heldSec = isHeld && position !== skipped ? random.exponential(habits.holdSec) : 0
    const earliestSec = position === last ? inSec : dueOut(position) - (isTrain ? 0 : EARLY_BUS_SEC)
    arrival.push(Math.round(inSec))
    departure.push(Math.round(Math.max(inSec + heldSec, earliestSec)))
  }
  const vehicleId = previous?.vehicleId ?? String(1000 + trip)
  return { trip, day, arrival, departure, cancelled, tracked, skipped, previous, vehicleId }
}

/** Depends only on its arguments, so any moment can be simulated without those before it. */
export const trueRun = (
  timetable: Timetable,
  trip: number,
  day: ServiceDay,
  seed = DEFAULT_SEED,
): TrueRun => {
  const known = knownRuns(timetable)
  if (known.size > REMEMBERED_RUNS) known.clear()
  const key = `${seed} ${day.date} ${trip}`
  const run = known.get(key) ?? simulateRun(timetable, trip, day, seed)
  known.set(key, run)
  return run
}

/** The runs that are under way, or due to start within the hour. */
export const runsAround = (timetable: Timetable, nowSec: number, seed = DEFAULT_SEED) => {
  const fromSec = nowSec - LONGEST_DELAY_SEC
  const toSec = nowSec + 3600
  const runs: TrueRun[] = []
  for (const day of serviceDaysBetween(timetable, fromSec, toSec)) {
    for (let trip = 0; trip < timetable.trips.count; trip++) {
      const isNear =
        runsOn(timetable, trip, day) &&
        day.startSec + departureSec(timetable, trip, 0) <= toSec &&
        day.startSec + arrivalSec(timetable, trip, lastPosition(timetable, trip)) >= fromSec
      if (isNear) runs.push(trueRun(timetable, trip, day, seed))
    }
  }
  return runs.filter(({ arrival }) => arrival.at(-1)! > nowSec)
}
