import {
  type EmptyReason,
  type Itinerary,
  modeFilterSchema,
  type PlanReply,
} from '@halfpast/contract/plan'
import { durationMinOf, rankItineraries } from '@halfpast/contract/ranking'
import { isoFromSec } from '@halfpast/contract/time'

import { type LiveSnapshot, stampOf } from '../live/read'
import { type Answer, answersTo } from './answers'
import type { Option } from './choose/option'
import type { Ends } from './ends'
import { longWalkOf, notesOn } from './notes/notes'
import type { PlanQuery } from './query'
import { againOf } from './reply/again'
import { createLegDrawer } from './reply/legs'
import type { TransitData } from './transitData'

type Listed = { option: Option; listedUnder: NonNullable<Itinerary['listedUnder']> }

/** Each option that some list shows, once, with the least costly first. */
const listedIn = (answers: Answer[]) => {
  const byId = new Map<string, Listed>()
  for (const { planning, lists } of answers) {
    for (const { priority, list } of lists) {
      for (const option of list) {
        const listed = byId.get(option.id) ?? {
          option,
          listedUnder: { both: [], train: [], bus: [] },
        }
        listed.listedUnder[planning.modeFilter].push(priority)
        byId.set(option.id, listed)
      }
    }
  }
  return [...byId.values()].toSorted((a, b) => a.option.cost - b.option.cost)
}

const emptyReasonOf = ({ access, egress }: Ends, all: Itinerary[]): EmptyReason => {
  if (all.length > 0) return 'other_modes_only'
  if (access.length === 0) return 'no_stop_near_origin'
  return egress.length === 0 ? 'no_stop_near_destination' : 'no_service'
}

export const plan = (transit: TransitData, snapshot: LiveSnapshot, query: PlanQuery): PlanReply => {
  const answers = answersTo(transit, snapshot, query)
  const { planning } = answers[0]!
  const legsOf = createLegDrawer(planning)
  const all = listedIn(answers).map(({ option, listedUnder }, preference): Itinerary => ({
    id: option.id,
    departAt: isoFromSec(option.departSec),
    arriveAt: isoFromSec(option.arriveSec),
    durationMin: durationMinOf(option),
    walkMeters: option.meters,
    transfers: option.transfers,
    offeredUnder: modeFilterSchema.options.filter((filter) => listedUnder[filter].length > 0),
    listedUnder,
    preference,
    again: againOf(planning, option),
    legs: legsOf(option),
  }))

  const itineraries = rankItineraries(all, query)
  return {
    ...stampOf(snapshot),
    emptyReason: itineraries.length > 0 ? null : emptyReasonOf(planning, all),
    itineraries,
    alternatives: all.filter((itinerary) => !itineraries.includes(itinerary)),
    ...notesOn(answers),
    longWalkMeters: longWalkOf(answers[0]!),
  }
}
