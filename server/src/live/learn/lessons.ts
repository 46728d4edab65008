import type { Mode } from '@halfpast/contract/network'
import { DAY_SEC, serviceDayStartSec, weekdayOf } from '@halfpast/contract/time'

import { stopsOfPattern } from '../../timetable/patterns'
import type { Timetable } from '../../timetable/timetable'
import { patternOfTrip, routeOfTrip } from '../../timetable/trips'
import { clamp } from '../../util/clamp'
import { habitsOf, type Habits } from '../estimate/habits'
import { callMeters } from '../match/tracks'
import type { RunTimes } from '../snapshot'
import { lessonFor, type Experience } from './experience'
import { HOP, MODE, PATTERN, RECORDS_SLOTS, SPOT, STAGE } from './layout'
import { slotCount, type Lesson } from './weights'

/** Yet to leave its origin, under way with a position, or under way without one. */
export type Stage = 'waiting' | 'followed' | 'unseen'

/** The lessons that bear on one run. They are named by stop ids, which a new timetable keeps. */
export type Lessons = {
  scheduled: RunTimes
  mode: Mode
  habits: Habits
  ofMode: Lesson
  ofPattern: Lesson
  /** By the call at which each hop starts. */
  ofHop: readonly Lesson[]
  ofStage: Record<Stage, { weights: Lesson; records: Lesson }>
  /** Which of a day's `parts` holds a call's timetable time. Those of weekends come after those of weekdays. */
  partOfWeek: (call: number, parts: number) => number
}

const SPOT_METERS = 170
const MOST_SPOTS = 32

const hopSlots = (meters: number) =>
  HOP.spots + SPOT.rows * clamp(Math.round(meters / SPOT_METERS) + 1, 2, MOST_SPOTS)

/** Spots lie evenly along a hop, with one at each end. */
export const spotCount = (hop: Lesson) => (slotCount(hop) - HOP.spots) / SPOT.rows

export const spotRow = (hop: Lesson, row: number) => HOP.spots + row * spotCount(hop)

export const lessonsOf = (
  experience: Experience,
  timetable: Timetable,
  scheduled: RunTimes,
): Lessons => {
  const { trip, serviceDate, departures } = scheduled
  const { mode } = routeOfTrip(timetable, trip)
  const meters = callMeters(timetable, trip)
  const stops = stopsOfPattern(timetable, patternOfTrip(timetable, trip))
  const ids = Array.from(stops, (stop) => timetable.stops[stop]!.id)
  const named = (name: string, slots: number) => lessonFor(experience, `${mode} ${name}`, slots)
  const ofStage = (stage: Stage) => ({
    weights: named(stage, STAGE.slots),
    records: named(`${stage} records`, RECORDS_SLOTS),
  })
  const dayStartSec = serviceDayStartSec(serviceDate)
  const isWeekend = weekdayOf(serviceDate) % 6 === 0
  return {
    scheduled,
    mode,
    habits: habitsOf(mode),
    ofMode: named('all', MODE.slots),
    ofPattern: named(`pattern ${ids[0]} ${ids.at(-1)} ${ids.length}`, PATTERN.slots),
    ofHop: ids
      .slice(1)
      .map((id, call) =>
        named(`hop ${ids[call]} ${id}`, hopSlots(meters[call + 1]! - meters[call]!)),
      ),
    ofStage: {
      waiting: ofStage('waiting'),
      followed: ofStage('followed'),
      unseen: ofStage('unseen'),
    },
    partOfWeek: (call, parts) =>
      (Math.floor(((departures[call]! - dayStartSec) / DAY_SEC) * parts) % parts) +
      (isWeekend ? parts : 0),
  }
}
