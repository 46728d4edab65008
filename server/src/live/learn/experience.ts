import { forEachInSlices } from '../../util/slices'
import { dropOldTallies, type Tallies } from '../score/tally'
import { blankLesson, fade, type Lesson } from './weights'

/** What is known of how the network runs. It outlives snapshots and timetables, and grows in place. */
export type Experience = {
  /** The last date that was watched. */
  date: string
  lessons: Map<string, { lesson: Lesson; idleDays: number }>
  tallies: Tallies
}

const HALF_LIFE_DAYS = 10
/** Longer than the summer's school holidays. */
const MOST_IDLE_DAYS = 70

export const noExperience = (): Experience => ({ date: '', lessons: new Map(), tallies: new Map() })

/** The lesson of a name. One that is new starts with so many `slots`. */
export const lessonFor = ({ lessons }: Experience, name: string, slots: number) => {
  let kept = lessons.get(name)
  if (!kept) lessons.set(name, (kept = { lesson: blankLesson(slots), idleDays: 0 }))
  kept.idleDays = 0
  return kept.lesson
}

/** Ages everything by one day when the date changes, so that a wrong clock or a long stop wipes nothing. */
export const turnDay = async (experience: Experience, today: string) => {
  if (experience.date === today) return
  experience.date = today
  dropOldTallies(experience.tallies, today)
  await forEachInSlices(experience.lessons, ([name, kept]) => {
    fade(kept.lesson, 0.5 ** (1 / HALF_LIFE_DAYS))
    if (++kept.idleDays > MOST_IDLE_DAYS) experience.lessons.delete(name)
  })
}
