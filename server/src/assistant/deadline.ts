import type { AskedTime } from '@halfpast/contract/assistant'

import { anyOf, cue, gap, says } from './cues'
import { EVENT, FLIGHT } from './events'

type TimeRole = Pick<AskedTime, 'arriveBy' | 'marginMin'>

export const LEAVE: TimeRole = { arriveBy: false, marginMin: 0 }
export const ARRIVE: TimeRole = { arriveBy: true, marginMin: 0 }
const BEFORE_EVENT: TimeRole = { arriveBy: true, marginMin: 10 }
const BEFORE_FLIGHT: TimeRole = { arriveBy: true, marginMin: 90 }

const OCCASION = `(?:${EVENT}|${FLIGHT}|${anyOf('work, school, physio, dentist, doctors?, gp, show(?! me| us)')})`
const OWN = anyOf('an?, my, our, the, his, her, their')
/** Up to two words that say which occasion it is: "doctor's", "Qantas". */
const WHICH = `(?:(?!${anyOf('to, from, for, at, in, on, after, before, and')})[\\w']+ ){0,2}`
const ENDS = anyOf(
  'ends?, ending, finish\\w*, lands?, landing, (?:gets?|lets?) (?:in|out), arrives, is over',
)

const BY = cue(
  `${anyOf('by, for, before, no later than')}(?<!leav\\w+ before)(?: about| around)? $`,
)
const AFTER = cue(`${anyOf('after, off, from, leav\\w+, depart\\w*')}(?: ${OWN})? $`)
const THEN_OCCASION = cue(`^ ?${WHICH}${OCCASION}(?! ${ENDS})`)
const THEN_FOR_OCCASION = cue(`^ ?for ${OWN} ${WHICH}${OCCASION}`)

/** Of these, the last before a time says what it is. */
const CUES = cue(
  `(?<past>${anyOf('after, from, off, finish\\w*, leav\\w+, (?:im|am|are) (?:at|in)')} (?:${OWN} )?${OCCASION}|${OCCASION}${gap(2)}${ENDS})`,
  `(?<occasion>${FLIGHT}${gap(2)}${anyOf('leaves, departs, leaving')}|(?:${OCCASION}|${anyOf('starts?, begins')})(?![^,]*,(?! (?:it|its|that|thats|which|at) )))`,
  `(?<arrival>${anyOf('arriv\\w+, be (?:at|in|there|home), get(?:ting)? (?:there|in), (?:need to|have to|got to|gotta|must) (?:get (?:to|home)|reach)')})`,
  anyOf('leav\\w+, depart\\w*, land\\w*, finish\\w*, ends, knock off'),
)

const A_FLIGHT = cue(FLIGHT)
const occasionIn = (words: string) => (says(words, A_FLIGHT) ? BEFORE_FLIGHT : BEFORE_EVENT)

/** Whether a time is when to leave, when to be there, or when something starts, from the words on each side of it. */
export const roleOfTime = (before: string, after: string): TimeRole => {
  const last = [...before.matchAll(CUES)].at(-1)
  const [named] = after.match(THEN_OCCASION) ?? []

  if (named && !/\b(?:at|by|before) $/.test(before))
    return says(before, AFTER) ? LEAVE : occasionIn(named)
  if (says(before, BY)) return ARRIVE
  if (last?.groups?.occasion) return occasionIn(last[0])
  if (last?.groups?.arrival) return ARRIVE
  const [purpose] = (!last && after.match(THEN_FOR_OCCASION)) || []
  return purpose ? occasionIn(purpose) : LEAVE
}

const CATCHES_A_FLIGHT = cue(
  `${anyOf('for, catch, catching, make, have, got')} ${OWN} (?:\\S+ ){0,2}${FLIGHT}`,
  `${FLIGHT} ${anyOf('leaves, departs, out, is, at')}`,
)

/** Then the airport goes without saying. */
export const catchesAFlight = (sentence: string) => says(sentence, CATCHES_A_FLIGHT)
