import type { LiveState } from '@halfpast/server/live/advance'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { liveOf, type LiveDescription, type Moment } from '../support/realtime'

type Step = LiveDescription & { now?: Moment; timetable?: Timetable }

/** A server's live state, which each call takes through some more messages. */
export const watch = (first: Timetable) => {
  let state: LiveState | null = null
  return async (...steps: Step[]) => {
    for (const { now, timetable = state?.timetable ?? first, ...live } of steps)
      state = await liveOf(timetable, live, { now, after: state })
    return state!
  }
}
