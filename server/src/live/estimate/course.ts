import type { Timetable } from '../../timetable/timetable'
import { routeOfTrip } from '../../timetable/trips'
import { callMeters } from '../match/tracks'
import type { RunTimes } from '../snapshot'
import { habitsOf, type Habits } from './habits'

/** What holds for a run whatever the feeds say. */
export type Course = {
  scheduled: RunTimes
  habits: Habits
  /** How far along the shape each call lies. */
  stops: Float32Array
  /** Whether a vehicle that comes early to a call waits there for its time. */
  waitsAt: (call: number) => boolean
}

export const courseOf = (
  timetable: Timetable,
  scheduled: RunTimes,
  waitsAt: Course['waitsAt'],
): Course => ({
  scheduled,
  habits: habitsOf(routeOfTrip(timetable, scheduled.trip).mode),
  stops: callMeters(timetable, scheduled.trip),
  waitsAt,
})
