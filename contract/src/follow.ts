import { COSTLY_MISS_SEC, isTightChange } from './change'
import type { Disruption } from './live'
import { isRide, type Itinerary, type Leg, type RideLeg } from './plan'
import { durationMinOf } from './ranking'
import { rideKey, type RideTimes, type RideTimesReply } from './rideTimes'
import { isoFromSec, secFromIso } from './time'

/** Why an option can no longer be travelled as planned. */
export type Problem = Disruption | 'missed_change' | 'timetable_changed'

export type Followed = Itinerary & {
  /** With the index of the leg that cannot be taken. */
  broken: { problem: Problem; leg: number } | null
  /** Whether its first vehicle has left the stop. Null when the times do not say. */
  vehicleHasLeft: boolean | null
}

const startSec = ({ startAt }: Pick<Leg, 'startAt'>) => secFromIso(startAt)
const endSec = ({ endAt }: Leg) => secFromIso(endAt)

/** Undefined for a ride that was not asked about. A new timetable may reuse a trip's id at another time. */
export const timesOf = (leg: Leg, { rides }: RideTimesReply) => {
  if (!isRide(leg)) return undefined
  const times = rides[rideKey(leg)]
  return times && times.departure.scheduledAt !== leg.departure.scheduledAt ? null : times
}

const rideAt = (leg: RideLeg, times: RideTimes): RideLeg => {
  const { startAt, endAt, departure, arrival, betweenMin } = times
  const startMin = Math.floor(startSec(times) / 60)
  const stopsBetween =
    betweenMin.length === leg.stopsBetween.length
      ? leg.stopsBetween.map(({ name }, index) => ({
          name,
          at: isoFromSec(60 * (startMin + betweenMin[index]!)),
        }))
      : leg.stopsBetween
  return { ...leg, startAt, endAt, departure, arrival, stopsBetween }
}

/** A walk starts when the ride before it ends. The first one ends when the ride after it starts. */
const walkBeside = (walk: Leg, before: Leg | undefined, after: Leg | undefined): Leg => {
  const lengthSec = endSec(walk) - startSec(walk)
  const sec = before ? endSec(before) : after ? startSec(after) - lengthSec : startSec(walk)
  return { ...walk, startAt: isoFromSec(sec), endAt: isoFromSec(sec + lengthSec) }
}

/** An option on the latest times of its own rides. It keeps a tight change only while that still holds. */
export const withLiveTimes = (option: Itinerary, reply: RideTimesReply | undefined): Followed => {
  const times = option.legs.map((leg) => reply && timesOf(leg, reply))
  const moved = option.legs
    .map((leg, index) => (isRide(leg) && times[index] ? rideAt(leg, times[index]) : leg))
    .map((leg, index, all) => (isRide(leg) ? leg : walkBeside(leg, all[index - 1], all[index + 1])))
  const [first, last] = [moved[0]!, moved.at(-1)!]
  const spareBefore = (index: number) =>
    index === 0 ? 0 : startSec(moved[index]!) - endSec(moved[index - 1]!)

  const legs = moved.map((leg, index): Leg => {
    const incoming = times[index - 1] ?? times[index - 2]
    if (!isRide(leg) || !leg.tightChange || !incoming) return leg
    const { arriveAtIfMissed } = leg.tightChange
    const spareSec = spareBefore(index)
    const costSec = arriveAtIfMissed ? secFromIso(arriveAtIfMissed) - endSec(last) : Infinity
    const holds = costSec >= COSTLY_MISS_SEC && isTightChange(spareSec, incoming.likelyLaterSec)
    return { ...leg, tightChange: holds ? { spareSec, arriveAtIfMissed } : null }
  })

  const problems = legs.map((leg, index): Problem | null => {
    if (times[index] === null) return 'timetable_changed'
    const isMissed = isRide(leg) && !leg.stayAboard && spareBefore(index) < 0
    return times[index]?.disruption ?? (isMissed ? 'missed_change' : null)
  })
  const problem = problems.find(Boolean)
  return {
    ...option,
    departAt: first.startAt,
    arriveAt: last.endAt,
    durationMin: durationMinOf({ departSec: startSec(first), arriveSec: endSec(last) }),
    legs,
    broken: problem ? { problem, leg: problems.indexOf(problem) } : null,
    vehicleHasLeft: times[legs.findIndex(isRide)]?.hasLeft ?? null,
  }
}
