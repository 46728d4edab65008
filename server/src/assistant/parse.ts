import type { AssistantQuery, End, ParseReply, ParseRequest } from '@halfpast/contract/assistant'
import { isoFromSec, secFromMs } from '@halfpast/contract/time'

import type { Hit } from '../places/hits'
import type { PlaceSearch } from '../places/places'
import { routesOfMode, takeRoutes } from './askedRoutes'
import { choicesOf, isConvincing, isPlausible, mayAnswerTo } from './choices'
import { catchesAFlight } from './deadline'
import { endsOf } from './ends'
import { isEvent } from './events'
import { modeFilterIn } from './modes'
import { ownPlacesIn } from './ownPlaces'
import { sentenceOf } from './sentence'
import { mayBeName } from './vocabulary'
import { takeTime } from './when'
import { asksToWalk, priorityIn, wantsDistanceIn } from './wishes'

/** No question needs more, and without a limit a list of 200 words would be 200 searches. */
const MAX_SEARCHES = 10
/** Words that are each in more names than this name no place, and are the slowest to search for. */
const MAX_ENTRIES = 2000

const SMALL_TALK = /^(?:good (?:morning|afternoon|evening|night)|how much)\b/

/** Turns a question into fields. It plans nothing. */
export const parseQuestion = (
  places: PlaceSearch,
  { text, near, answering }: ParseRequest,
  nowMs: number,
): ParseReply => {
  const searches = new Map<string, Hit[]>([['', []]])
  const hitsFor = (phrase: string, limit = MAX_SEARCHES) => {
    if (!searches.has(phrase) && searches.size <= limit) {
      searches.set(
        phrase,
        places.search(phrase, near, MAX_ENTRIES).filter((hit) => mayAnswerTo(phrase, hit)),
      )
    }
    return searches.get(phrase) ?? []
  }
  const choicesFor = (phrase: string) => choicesOf(hitsFor(phrase, Infinity))
  const tests = {
    isPlace: (phrase: string) => hitsFor(phrase).some(isPlausible),
    isSurelyPlace: (phrase: string) => hitsFor(phrase).some(isConvincing),
  }

  const { routes, rest: sentence } = takeRoutes(
    sentenceOf(text, places.isName),
    places.routesNamedBy,
  )
  const { time, rest } = takeTime(sentence, nowMs)
  const ends: Record<End, string> = endsOf(
    rest,
    tests,
    routes.length > 0 ? undefined : answering?.end,
  )
  if (answering?.choosing && ends[answering.end]) {
    // "Marion", after "Which Westfield?", is Westfield Marion.
    const narrowed = `${answering.choosing} ${ends[answering.end]}`
    if (choicesFor(narrowed).length > 0) ends[answering.end] = narrowed
  }
  const ownPlaces = ownPlacesIn(rest, ends, answering?.end)
  const goal = ends.destination || (catchesAFlight(sentence) ? 'airport' : '')

  // With no trip, "change" and "bus" wish for nothing: "how do I change my password?"
  const isTrip = Boolean(ends.origin || goal || ownPlaces.origin || ownPlaces.destination)
  const isOnlyWishes =
    !SMALL_TALK.test(rest) && !rest.split(' ').some((word) => mayBeName(word) && !isEvent(word))
  const wishes =
    isTrip || isOnlyWishes ? { priority: priorityIn(rest), modeFilter: modeFilterIn(rest) } : null
  const query: AssistantQuery = {
    text,
    parsed: {
      ...ends,
      priority: (isTrip && wishes?.priority) || 'fastest',
      modeFilter: (isTrip && wishes?.modeFilter) || 'both',
      wantsDistance: isTrip && wantsDistanceIn(rest),
    },
    createdAt: isoFromSec(secFromMs(nowMs)),
  }
  return {
    ...query,
    time,
    candidates: { origin: choicesFor(ends.origin), destination: choicesFor(goal) },
    ownPlaces,
    wishes,
    onFoot: wishes !== null && asksToWalk(rest),
    routes: routes.length > 0 || isTrip ? routes : routesOfMode(rest, places.routesNamedBy),
  }
}
