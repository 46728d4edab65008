import type { Place } from '@halfpast/contract/network'
import type { ModeFilter, Priority } from '@halfpast/contract/plan'

export type When = { kind: 'now' } | { kind: 'depart' | 'arrive'; atMs: number }

export const NOW: When = { kind: 'now' }

export type JourneyEndName = 'origin' | 'destination'

/** `isHere` marks wherever the rider was when they asked. It is never stored or sent. */
export type JourneyPlace = Place & { isHere?: true }

/** What a rider asks the planner. Without `when`, the journey starts now. */
export interface Journey {
  origin: JourneyPlace
  destination: JourneyPlace
  modeFilter: ModeFilter
  priority: Priority
  when?: When
}

/** A place, wherever the rider is, or nothing yet. */
export type EndChoice = Place | 'here' | null

export type PlanForm = Required<Omit<Journey, JourneyEndName>> & Record<JourneyEndName, EndChoice>

export const isArriveBy = ({ when }: Pick<Journey, 'when'>) => when?.kind === 'arrive'

export const askedTimeMs = ({ when = NOW }: Pick<Journey, 'when'>, nowMs: number) =>
  when.kind === 'now' ? nowMs : when.atMs
