import type { Draft } from './fromPrediction'
import type { Habits } from './habits'
import type { Prediction } from './predictions'
import type { Estimate, RunProgress, RunTimes } from './snapshot'

/** The vehicle's previous run, and the delay that the feed copied from it, if any. */
export type Turnaround = { incoming: RunTimes; copiedDelaySec: number | null }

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
