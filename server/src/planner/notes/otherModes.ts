import type { PlanNote } from '@halfpast/contract/plan'
import { HOUR_SEC } from '@halfpast/contract/time'

import type { Option } from '../choose/option'
import type { Planning } from '../planning'
import { noteOf } from './note'

/** A filter leaves nothing for over an hour, as when a line is closed, and other modes are there before it does. */
export const otherModesNote = (
  planning: Planning,
  filtered: Option[],
  byAnyMode: Option[],
): PlanNote | undefined => {
  const waitSec = Math.min(...filtered.map(({ faced }) => faced.departSec))
  if (waitSec <= HOUR_SEC) return undefined
  const best = byAnyMode.find(({ faced, stages }) => stages.length > 0 && faced.arriveSec < waitSec)
  return best && { kind: 'other_modes', ...noteOf(planning, best), replan: { modeFilter: 'both' } }
}
