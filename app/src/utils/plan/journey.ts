import type { Place } from '@halfpast/contract/network'
import type { ModeFilter, Priority } from '@halfpast/contract/plan'

export type When = { kind: 'now' } | { kind: 'depart' | 'arrive'; atMs: number }

export const NOW: When = { kind: 'now' }

export type JourneyEndName = 'origin' | 'destination'

/** What a rider asks the planner. Without `when`, the journey starts now. */
export interface Journey {
  origin: Place
  destination: Place
  modeFilter: ModeFilter
  priority: Priority
  when?: When
}

export const isArriveBy = ({ when }: Pick<Journey, 'when'>) => when?.kind === 'arrive'

export const askedTimeMs = ({ when = NOW }: Pick<Journey, 'when'>, nowMs: number) =>
  when.kind === 'now' ? nowMs : when.atMs
