import type { Incoming } from '../match/incoming'
import type { Prediction } from '../match/predictions'
import type { Estimate, RunProgress, RunTimes } from '../snapshot'
import type { Draft } from './fromAgency'
import type { Habits } from './habits'

/** A link to the vehicle's previous run, with that run's times if the timetable knows it. */
export type Turnaround = Omit<Incoming, 'run'> & { incoming: RunTimes | null }

/** All that bears on one run's times. Whatever is too old to use is null. */
export type Evidence = {
  scheduled: RunTimes
  habits: Habits
  prediction: Prediction | null
  progress: RunProgress | null
  /** Set when the start hangs on the vehicle's previous run rather than on the agency's word. */
  turnaround: Turnaround | null
  /** What the last snapshot said. */
  previous: RunTimes | undefined
}

export type Outcome = Draft & { estimate: Estimate; waitingForIncoming: boolean }
