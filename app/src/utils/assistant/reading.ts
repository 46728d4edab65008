import type { ParseReply } from '@halfpast/contract/assistant'
import type { FoundPlace } from '@halfpast/contract/places'

import { NOW, type EndChoice, type JourneyEndName, type PlanForm } from '@/utils/plan/journey'
import { barePlace } from '@/utils/plan/places'

/** What a question was taken to mean, with the rider's corrections. An end that is null is still open. */
export interface Reading extends PlanForm {
  wantsDistance: boolean
  heard: Record<JourneyEndName, { said: string; candidates: FoundPlace[] }>
}

const onlyPlace = ([place, rival]: FoundPlace[]): EndChoice =>
  place && !rival ? barePlace(place) : null

/** Null for a question that names no place. */
const readingOf = ({ candidates, parsed, time }: ParseReply): Reading | null => {
  if (!parsed.origin && !parsed.destination) return null
  return {
    destination: onlyPlace(candidates.destination),
    heard: {
      destination: { candidates: candidates.destination, said: parsed.destination },
      origin: { candidates: candidates.origin, said: parsed.origin },
    },
    modeFilter: parsed.modeFilter,
    origin: parsed.origin ? onlyPlace(candidates.origin) : 'here',
    priority: parsed.priority,
    wantsDistance: parsed.wantsDistance,
    when: time ? { atMs: Date.parse(time.at), kind: time.arriveBy ? 'arrive' : 'depart' } : NOW,
  }
}

/** The end that the rider must be asked about before anything can be planned. */
export const openEndOf = (reading: Reading, canLocate: boolean) =>
  (['destination', 'origin'] as const).find(
    (end) => reading[end] === null || (reading[end] === 'here' && !canLocate),
  )

/** Reads "Norwood", typed after "Where are you starting from?", as the answer and not as a new trip. */
export const readingAfter = (
  previous: Reading | null | undefined,
  { canLocate, reply, text }: { canLocate: boolean; reply: ParseReply; text: string },
): Reading | null => {
  const reading = readingOf(reply)
  const open = previous && openEndOf(previous, canLocate)
  const { destination, origin } = reply.parsed
  if (!reading || !open || (origin && destination) || reading.wantsDistance) return reading

  const named = origin ? 'origin' : 'destination'
  const isAnswer = named === 'origin' ? open === 'origin' : !/\bto\b/i.test(text)
  if (!isAnswer) return reading
  return {
    ...previous,
    [open]: reading[named],
    heard: { ...previous.heard, [open]: reading.heard[named] },
  }
}
