import {
  rideKey,
  type RideRef,
  type RideTimes,
  type RideTimesReply,
} from '@halfpast/contract/rideTimes'
import { clockMinutesBetween } from '@halfpast/contract/time'

import { forPlanning, hasPassed, type Moment, runTimes, stampOf } from '../../live/read'
import { disruptionOf } from '../../rides/ride'
import { runsOn, serviceDay } from '../../timetable/serviceDays'
import { derived } from '../../util/derived'
import { likelyLaterSec } from '../changes'
import { callsBetween, endTimesOf } from './rideLeg'

/** The times are those that a new plan would give, so that following and searching never disagree. */
const plannedOn = derived(forPlanning)

const timesOf = ({ timetable, snapshot, nowSec }: Moment, ref: RideRef): RideTimes | null => {
  const { tripId, serviceDate, fromCall: board, toCall: alight } = ref
  const trip = timetable.tripIndexById.get(tripId)
  if (trip === undefined || !runsOn(timetable, trip, serviceDay(timetable, serviceDate)))
    return null
  const times = runTimes(timetable, plannedOn(snapshot), { trip, serviceDate })
  if (board >= alight || alight >= times.arrivals.length) return null

  const ride = { times, board, alight }
  return {
    betweenMin: callsBetween(ride).map((call) =>
      clockMinutesBetween(times.departures[board]!, times.arrivals[call]!),
    ),
    ...endTimesOf(ride),
    likelyLaterSec: likelyLaterSec(ride, snapshot.asOfSec),
    disruption: disruptionOf(ride),
    hasLeft: hasPassed(runTimes(timetable, snapshot, times), board, nowSec),
  }
}

export const rideTimesOf = (moment: Moment, rides: RideRef[]): RideTimesReply => ({
  rides: Object.fromEntries(rides.map((ref) => [rideKey(ref), timesOf(moment, ref)])),
  ...stampOf(moment.snapshot),
})
