import { walkSeconds } from '@halfpast/contract/walk'

import { walkBetween } from '../../streets/walk'
import type { Answer } from '../answers'
import { runningIn } from '../choose/option'
import { isCrawl } from '../crawl'
import { periodAround } from '../period/period'
import { usableWalks } from '../planning'
import { cancelledNote } from './cancelled'
import { lastServiceNote } from './lastService'
import { nearestStationNote } from './nearestStation'
import { otherModesNote } from './otherModes'
import { firstTripNote, justLateNote, nextMorningNote } from './otherTimes'

/** One near miss is enough. */
const notesUnder = (answer: Answer) => {
  const answered = answer.planning
  // The options may be days away, but a note is about the time that was asked for.
  const planning = { ...answered, period: periodAround(answered, answered.snapshot, answered) }
  const isServed = [planning.access, planning.egress].every(
    (walks) => usableWalks(planning, walks).length > 0,
  )
  const running = runningIn(answer.offered)
  return [
    cancelledNote(planning, running),
    justLateNote(planning, running) ??
      (isServed ? lastServiceNote(planning, running) : undefined) ??
      nearestStationNote(planning, runningIn(answer.options)) ??
      firstTripNote(planning, running) ??
      nextMorningNote(planning, running),
  ].filter((note) => note !== undefined)
}

/** What a rider should know under each filter, beyond its lists. */
export const notesOn = (answers: Answer[]) => {
  const byAnyMode = answers[0]!
  const notes = notesUnder(byAnyMode)
  // A filter that takes nothing from a list that needs no note needs none either.
  const isPlain = ({ options }: Answer) =>
    notes.length === 0 && options.length > 0 && options === byAnyMode.options
  const narrower = answers.slice(1).filter((answer) => !isPlain(answer))
  return {
    notes: [...notes, ...narrower.flatMap(notesUnder)],
    otherModes: narrower.flatMap((answer) => otherModesNote(answer, byAnyMode) ?? []),
  }
}

/** Even beside a crawl, nobody thinks of walking further than this. */
const LONGEST_WALK_METERS = 8000

/** The metres of a walk all the way that is too long to offer, when it beats every option on time. */
export const longWalkOf = ({ planning, offered }: Answer) => {
  const { walkNetwork, origin, destination } = planning
  const [best] = offered
  const meters =
    planning.longWalkMeters ??
    (best && isCrawl(planning, best)
      ? walkBetween(walkNetwork.streets, origin, destination).meters
      : null)
  const isSoonest =
    meters !== null &&
    meters <= LONGEST_WALK_METERS &&
    offered.every(({ faced }) => faced.arriveSec > walkSeconds(meters))
  return isSoonest ? meters : null
}
