import { callCount, routeOfPattern, stopAt } from './patterns'
import type { Timetable } from './timetable'
import { arrivalSec, departureSec, patternOfTrip } from './trips'

const MAX_STAY_ABOARD_WAIT_SEC = 600

/** Whether the timetable lets riders stay aboard from a trip onto the next of its block. */
export const runsThrough = (timetable: Timetable, trip: number, nextTrip: number) => {
  const pattern = patternOfTrip(timetable, trip)
  const nextPattern = patternOfTrip(timetable, nextTrip)
  const last = callCount(timetable, pattern) - 1
  const waitSec = departureSec(timetable, nextTrip, 0) - arrivalSec(timetable, trip, last)
  const { ids } = timetable.trips
  return (
    waitSec <= MAX_STAY_ABOARD_WAIT_SEC &&
    stopAt(timetable, pattern, last) === stopAt(timetable, nextPattern, 0) &&
    routeOfPattern(timetable, pattern).mode === routeOfPattern(timetable, nextPattern).mode &&
    !timetable.transfers.noStayingAboard.get(ids[trip]!)?.includes(ids[nextTrip]!)
  )
}
