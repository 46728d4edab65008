import type { ParseReply, ParseRequest } from '@halfpast/contract/assistant'

import type { Hit } from '../places/hits'
import type { Places } from '../places/places'
import { choicesOf, isConvincing, isPlausible } from './choices'
import { endsOf } from './ends'
import { modeFilterIn } from './modes'
import { sentenceOf } from './sentence'
import { takeTime } from './when'
import { priorityIn, wantsDistanceIn } from './wishes'

/** No question needs more, and without a limit a list of 200 words would be 200 searches. */
const MAX_SEARCHES = 16

/** Turns a question into fields. It plans nothing. */
export const parseQuestion = (
  places: Pick<Places, 'search' | 'isName'>,
  { text, near }: ParseRequest,
  nowMs: number,
): ParseReply => {
  const searches = new Map<string, Hit[]>()
  const hitsFor = (phrase: string, limit = MAX_SEARCHES) => {
    if (!searches.has(phrase) && searches.size < limit) {
      searches.set(phrase, places.search(phrase, near))
    }
    return searches.get(phrase) ?? []
  }

  const { time, rest } = takeTime(sentenceOf(text, places.isName), nowMs)
  const { origin, destination } = endsOf(rest, {
    isPlace: (phrase) => hitsFor(phrase).some(isPlausible),
    isSurelyPlace: (phrase) => hitsFor(phrase).some(isConvincing),
  })
  // With no trip, "change" and "bus" wish for nothing: "how do I change my password?"
  const wishes = origin || destination ? rest : ''
  return {
    parsed: {
      origin,
      destination,
      priority: priorityIn(wishes),
      modeFilter: modeFilterIn(wishes),
      wantsDistance: wantsDistanceIn(wishes),
    },
    time,
    candidates: {
      origin: choicesOf(hitsFor(origin, Infinity)),
      destination: choicesOf(hitsFor(destination, Infinity)),
    },
  }
}
