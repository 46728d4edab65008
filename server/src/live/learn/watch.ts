import type { Timetable } from '../../timetable/timetable'
import { courseOf, type Course } from '../estimate/course'
import type { Fix, Track } from '../match/tracks'
import { passagesAfter, passagesAtEnd, type Passages } from '../observe/passages'
import { keepScore, type Tallies } from '../score/tally'
import type { RunTimes } from '../snapshot'
import type { Experience } from './experience'
import { learnLean } from './lean'
import { lessonsOf, type Lessons } from './lessons'
import { learnMargin } from './margin'
import { emptyNotebook, type Notebook } from './notebook'
import { learnRange } from './range'
import { isExample, learnRestOfHop, learnWholeHop } from './runningTimes'
import type { Trend } from './signs'
import { learnWaiting, waitsAt } from './waiting'
import { learnWeighing } from './weigh'

/** What has been seen and said of one run, kept until each arrival can be learnt from. It changes in place. */
export type Watch = {
  course: Course
  lessons: Lessons
  tallies: Tallies
  fix: Fix | null
  passages: Passages
  /** How many of the passages have been learnt from. */
  reviewed: number
  trend: Trend | null
  notebook: Notebook
}

export const startWatch = (
  experience: Experience,
  timetable: Timetable,
  scheduled: RunTimes,
): Watch => {
  const lessons = lessonsOf(experience, timetable, scheduled)
  return {
    course: courseOf(timetable, scheduled, (call) => waitsAt(lessons, call)),
    lessons,
    tallies: experience.tallies,
    fix: null,
    passages: [],
    reviewed: 0,
    trend: null,
    notebook: emptyNotebook(),
  }
}

const reviewCall = ({ lessons, tallies, passages, notebook }: Watch, call: number) => {
  const [before, passage] = [passages[call - 1], passages[call]]
  if (!passage?.isTimed) return
  const { arrivedSec } = passage
  if (before?.isTimed) {
    learnWholeHop(lessons, call - 1, before.arrivedSec, arrivedSec)
    learnWaiting(lessons, call - 1, before)
  }
  const teaches = isExample(lessons)
  if (teaches)
    notebook.starts.get(call)?.forEach((start) => learnRestOfHop(lessons, start, arrivedSec))
  for (const { opinions, claims } of notebook.notes.get(call) ?? []) {
    const outcome = {
      arrivedSec,
      dueSec: lessons.scheduled.arrivals[call]!,
      leftSec: arrivedSec - claims.askedSec,
    }
    if (outcome.leftSec < 0) continue
    if (teaches) {
      learnLean(opinions.outlook, outcome)
      learnWeighing(opinions, outcome)
    }
    learnRange(opinions, arrivedSec - claims.shownSec)
    if (opinions.outlook.situation.start.stage === 'followed')
      keepScore(tallies, lessons.mode, claims, arrivedSec)
  }
}

const reviewDeparture = ({ passages, notebook }: Watch, call: number) => {
  const leftSec = passages[call]?.leftSec
  if (!leftSec) return
  for (const { opinions, claims } of notebook.notes.get(call) ?? []) {
    if (claims.askedSec <= leftSec)
      learnMargin(opinions.outlook, claims.shownSec + claims.marginSec - leftSec)
  }
}

const review = (watch: Watch) => {
  for (; watch.reviewed < watch.passages.length; watch.reviewed++) {
    reviewCall(watch, watch.reviewed)
    reviewDeparture(watch, watch.reviewed - 1)
    watch.notebook.starts.delete(watch.reviewed)
    watch.notebook.notes.delete(watch.reviewed - 1)
  }
}

/** Takes in the run's latest fix. A passage is learnt from only once the next position has borne it out. */
export const seeTrack = (watch: Watch, { fix, misses }: Track) => {
  const { course, fix: before } = watch
  if (misses > 0) {
    watch.passages = watch.passages.map((passage, call) =>
      passage && call >= watch.reviewed ? { ...passage, isTimed: false } : passage,
    )
  }
  if (!fix || fix === before) return
  const wasMisplaced = before && (fix.meters < before.meters || fix.atSec <= before.atSec)
  if (wasMisplaced) {
    const reachedMeters = fix.meters + course.habits.platformMeters
    watch.passages = watch.passages.filter((_, call) => course.stops[call]! <= reachedMeters)
    watch.reviewed = watch.passages.length
    watch.trend = null
    watch.notebook = emptyNotebook()
  }
  review(watch)
  watch.passages = passagesAfter(course, watch.passages, wasMisplaced ? null : before, fix)
  watch.fix = fix
}

/** Learns what is left to learn of a run that the feeds have dropped. */
export const endWatch = (watch: Watch) => {
  if (watch.fix) watch.passages = passagesAtEnd(watch.course, watch.passages, watch.fix)
  review(watch)
}
