import type { Mode } from '@halfpast/contract/network'
import type { Turn } from '@halfpast/contract/walk'

import type { Call } from '@/utils/calls/call'

/** What guidance shows now, and what it has to say. */
export interface Cue {
  sign: Turn | Mode | 'far'
  instruction: string
  detail: string
  /** The instruction after this one. */
  next?: string
  /** The distance or the stops left on this leg. */
  remaining: string
  call?: Call
  /** Said once for each id. */
  speech: { id: string; text: string }[]
}
