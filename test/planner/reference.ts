/** A planner that is slow and plainly right: it lists every journey, then applies the rules as written. */
import type { LatLon } from '@halfpast/contract/geo'
import { runTimes, stopsAt } from '@halfpast/server/live/runTimes'
import type { LiveView } from '@halfpast/server/live/snapshot'
import type { PlanQuery } from '@halfpast/server/planner/query'
import { walkBetween } from '@halfpast/server/streets/walk'
import { canAlight, canBoard, stopsOfPattern } from '@halfpast/server/timetable/patterns'
import { serviceDay } from '@halfpast/server/timetable/serviceDays'
import { nextTripInBlock, patternOfTrip, routeOfTrip } from '@halfpast/server/timetable/trips'

export type Outcome = { departSec: number; arriveSec: number; transfers: number; meters: number }
type Listed = Outcome & { longestWaitSec: number }
type SoFar = Omit<Listed, 'arriveSec'>

export const metersOf = (from: LatLon, to: LatLon) => walkBetween(null, from, to).meters
export const secondsOf = (meters: number) => Math.ceil(meters / 1.3)

const runsOf = (
  { timetable, snapshot }: LiveView,
  serviceDate: string,
  { modeFilter }: PlanQuery,
) =>
  timetable.trips.ids.flatMap((_, trip) => {
    const times = runTimes(timetable, snapshot, { trip, serviceDate })
    const pattern = patternOfTrip(timetable, trip)
    const { mode } = routeOfTrip(timetable, trip)
    if (times.cancelled || !['both', mode].includes(modeFilter)) return []
    const calls = Array.from(stopsOfPattern(timetable, pattern), (stop, call) => ({
      stop,
      arriveSec: times.arrivals[call]!,
      departSec: times.departures[call]!,
      on: stopsAt(times, call) && canBoard(timetable, pattern, call),
      off: stopsAt(times, call) && canAlight(timetable, pattern, call),
    }))
    return {
      trip,
      mode,
      times,
      calls,
      nextTrip: nextTripInBlock(timetable, trip, serviceDay(timetable, serviceDate)),
    }
  })

/** Every journey on one service day, however long its waits. */
export const everyJourney = (
  view: LiveView,
  serviceDate: string,
  query: PlanQuery,
  mostAccessMeters = 1500,
) => {
  const { stops } = view.timetable
  const runs = runsOf(view, serviceDate, query)
  const between = stops.map((from) => stops.map((to) => metersOf(from, to)))
  const toDestination = stops.map((stop) => metersOf(stop, query.destination))
  const boardings = runs.flatMap((run) =>
    run.calls.flatMap((call, position) => (call.on ? { run, position, call } : [])),
  )
  const journeys: Listed[] = []

  const getOff = (stop: number, sec: number, soFar: SoFar) => {
    const last = toDestination[stop]!
    if (last <= 1500)
      journeys.push({ ...soFar, arriveSec: sec + secondsOf(last), meters: soFar.meters + last })
    if (soFar.transfers === 4) return
    for (const { run, position, call } of boardings) {
      const meters = between[stop]![call.stop]!
      const waitSec = call.departSec - sec - secondsOf(meters)
      if (meters > 700 || waitSec < 120) continue
      ride(run, position, {
        departSec: soFar.departSec,
        transfers: soFar.transfers + 1,
        meters: soFar.meters + meters,
        longestWaitSec: Math.max(soFar.longestWaitSec, waitSec),
      })
    }
  }

  const ride = (run: (typeof runs)[number], position: number, soFar: SoFar) => {
    for (const call of run.calls.slice(position + 1))
      if (call.off) getOff(call.stop, call.arriveSec, soFar)
    const next = runs.find(({ trip, mode }) => trip === run.nextTrip && mode === run.mode)
    if (!next) return
    const [end, start] = [run.calls.at(-1)!, next.calls[0]!]
    const layoverSec = next.times.scheduledDepartures[0]! - run.times.scheduledArrivals.at(-1)!
    if (end.stop === start.stop && layoverSec <= 600 && start.departSec >= end.arriveSec)
      ride(next, 0, soFar)
  }

  for (const { run, position, call } of boardings) {
    const meters = metersOf(query.origin, stops[call.stop]!)
    if (meters <= mostAccessMeters)
      ride(run, position, {
        departSec: call.departSec - secondsOf(meters),
        transfers: 0,
        meters,
        longestWaitSec: 0,
      })
  }
  return journeys.filter(({ departSec, arriveSec }) =>
    query.arriveBy ? arriveSec <= query.atSec : departSec >= query.atSec,
  )
}

/** Its minutes, 5 more for each transfer, and 5 more for each 100 m, in seconds. */
const weightOf = ({ departSec, arriveSec, transfers, meters }: Outcome) =>
  arriveSec - departSec + 300 * transfers + 3 * meters

/** Less walking is a merit only in one that weighs less. */
const isAsGood = (a: Outcome, b: Outcome) =>
  a.departSec >= b.departSec &&
  a.arriveSec <= b.arriveSec &&
  a.transfers <= b.transfers &&
  (a.meters <= b.meters || weightOf(a) <= weightOf(b))

const reflect = (outcome: Outcome) => ({
  ...outcome,
  departSec: -outcome.arriveSec,
  arriveSec: -outcome.departSec,
})

export const sensibleAmong = (
  journeys: Outcome[],
  { origin, destination, atSec, arriveBy }: PlanQuery,
) => {
  const facing = (outcome: Outcome) => (arriveBy ? reflect(outcome) : outcome)
  const meters = metersOf(origin, destination)
  const walkAt = (departSec: number) =>
    meters <= 1500
      ? [{ departSec, arriveSec: departSec + secondsOf(meters), transfers: 0, meters }]
      : []

  let unbeaten: Outcome[] = []
  for (const journey of journeys.map(facing))
    if (![...unbeaten, ...walkAt(journey.departSec)].some((other) => isAsGood(other, journey)))
      unbeaten = [...unbeaten.filter((other) => !isAsGood(journey, other)), journey]

  const soonEnough = unbeaten.filter(({ departSec, arriveSec }) => {
    const fastest = [...unbeaten, ...walkAt(departSec)]
      .filter((other) => other.departSec >= departSec)
      .toSorted((a, b) => a.arriveSec - b.arriveSec || b.departSec - a.departSec)[0]!
    return (
      arriveSec - fastest.arriveSec <= Math.max(1800, (fastest.arriveSec - fastest.departSec) / 2)
    )
  })
  return [...walkAt(arriveBy ? -atSec : atSec), ...soonEnough].map(facing)
}
