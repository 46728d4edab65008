import type { OtherModesNote } from '@halfpast/contract/plan'
import { HOUR_SEC } from '@halfpast/contract/time'

import type { Answer } from '../answers'
import { runningIn } from '../choose/option'
import { noteOf } from './note'

/** A filter leaves nothing for over an hour, as when a line is closed, and other modes are there before it does. */
export const otherModesNote = (filtered: Answer, byAnyMode: Answer): OtherModesNote | undefined => {
  const waitSec = Math.min(...runningIn(filtered.options).map(({ faced }) => faced.departSec))
  // An empty list has `other_modes_only` to say the same.
  if (filtered.offered.length === 0 || waitSec <= HOUR_SEC) return undefined
  const best = runningIn(byAnyMode.offered).find(
    ({ faced, stages }) => stages.length > 0 && faced.arriveSec < waitSec,
  )
  return (
    best && {
      kind: 'other_modes',
      ...noteOf(filtered.planning, best),
      replan: { modeFilter: 'both' },
    }
  )
}
