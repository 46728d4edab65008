import { walkSeconds } from '@halfpast/contract/walk'

import type { Answer } from '../answers'
import { periodAround } from '../period/period'
import { sinceAsked, usableWalks } from '../planning'
import { cancelledNote } from './cancelled'
import { lastServiceNote } from './lastService'
import { nearestStationNote } from './nearestStation'
import { justLateNote, nextMorningNote } from './otherTimes'

/** What a rider should know under one filter, beyond its lists. One near miss is enough. */
export const notesOn = ({ planning: answered, offered }: Answer) => {
  // The options may be days away, but a note is about the time that was asked for.
  const planning = { ...answered, period: periodAround(answered, answered.snapshot, answered) }
  const isServed = [planning.access, planning.egress].every(
    (walks) => usableWalks(planning, walks).length > 0,
  )
  return [
    cancelledNote(planning, offered),
    justLateNote(planning, offered) ??
      (isServed ? lastServiceNote(planning, offered) : undefined) ??
      nearestStationNote(planning, offered) ??
      nextMorningNote(planning, offered),
  ].filter((note) => note !== undefined)
}

/** The metres of a walk all the way that is too long to offer, when it beats every option on time. */
export const longWalkOf = ({ planning, offered }: Answer) => {
  const { longWalkMeters } = planning
  if (longWalkMeters === null) return null
  const isSoonest = offered.every(
    (option) => sinceAsked(planning, option).arriveSec > walkSeconds(longWalkMeters),
  )
  return isSoonest ? longWalkMeters : null
}
