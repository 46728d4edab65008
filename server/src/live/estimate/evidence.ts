import type { Incoming } from '../match/incoming'
import type { PredictedCall, Prediction } from '../match/predictions'
import type { Estimate, RunProgress, RunTimes } from '../snapshot'
import type { Course } from './course'

/** A link to the vehicle's previous run, with that run's times if the timetable knows it. */
export type Turnaround = Omit<Incoming, 'run'> & { incoming: RunTimes | null }

/** All that bears on one run's times. Whatever is too old to use is null. */
export type Evidence = {
  course: Course
  prediction: Prediction | null
  /** The prediction's times, without those that contradict the rest. */
  predicted: readonly PredictedCall[]
  progress: RunProgress | null
  /** Set when the start hangs on the vehicle's previous run rather than on the agency's word. */
  turnaround: Turnaround | null
  /** What the last snapshot said. */
  previous: RunTimes | undefined
}

/** What a draft rests on, and the first call that it takes to be still to come. */
export type Basis = { estimate: Estimate; waitingForIncoming: boolean; nextCall: number }
