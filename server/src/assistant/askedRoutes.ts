import type { FoundRoute } from '@halfpast/contract/places'

import { anyOf, cue, says } from './cues'
import { GLUE } from './sentence'
import { mayBeName } from './vocabulary'

type RoutesNamedBy = (text: string) => FoundRoute[]

const STATUS =
  anyOf(`delay\\w*, late, running, on time, cancel\\w+, disrupt\\w+, closed, closures?, status,
  problems?, issues?, track ?works?, alerts?, down, wrong, happening, due, coming`)
const ASKS_STATUS = cue(STATUS)
const ASKS_WHEN_OR_WHERE = cue(anyOf('next, when, whens, where, wheres, hows, timetable, times'))
const ONLY_TROUBLE = /^(?:are there )?(?:any )?(?:delays|disruptions|cancellations|closures)\b/

const NUMBER = /^[a-z]?\d{1,4}[a-z]?$/
const BESIDE_A_NUMBER = /^(?:bus|buses|route|service|number)$/
const BEFORE_A_NUMBER = /^(?:|the|my|our|next|last|first|is|wheres|whens)$/
const AFTER_A_TIME_OR_DISTANCE = /^(?:[ap]m|train|tram|m|metres|meters|mins?|minutes)$/
const MODE = /\b(?:o-?bahn|tram|train|ferry)(?=s?\b)/

/** Each look-up reads every route, and no question names more. */
const MAX_LOOKUPS = 4

/** The ways to read the tokens up to `i` as a route: the first token of each, and what to look up. */
const readingsAt = (
  tokens: string[],
  i: number,
  asksStatus: boolean,
): [start: number, text: string][] => {
  const [previous = '', token = '', next = ''] = [tokens[i - 1], tokens[i], tokens[i + 1]]
  if (NUMBER.test(token)) {
    const standsAlone =
      !AFTER_A_TIME_OR_DISTANCE.test(next) && (!mayBeName(next) || says(next, ASKS_STATUS))
    const isLed =
      BESIDE_A_NUMBER.test(previous) || BEFORE_A_NUMBER.test(previous) || /^[a-z]/.test(token)
    return BESIDE_A_NUMBER.test(next) || (isLed && standsAlone) ? [[i, token]] : []
  }
  // "Next Gawler train" is a trip to Gawler, and "is the Gawler train late" is about its line.
  const namesALine = [next, tokens[i + 2]].includes('line')
    ? /^(?:line|train|rail|tram)$/.test(next)
    : asksStatus && MODE.test(next)
  if (!namesALine || !mayBeName(token)) return []
  return (mayBeName(previous) ? [i - 1, i] : [i]).map((start) => [
    start,
    `${tokens
      .slice(start, i + 1)
      .join(' ')
      .replaceAll(GLUE, ' ')} line`,
  ])
}

/** Takes the names of routes and lines out of a sentence, where they would be read as places and times. */
export const takeRoutes = (sentence: string, routesNamedBy: RoutesNamedBy) => {
  const tokens = sentence.split(' ')
  const asksStatus = says(sentence, ASKS_STATUS)
  const routes = new Map<string, FoundRoute>()
  const left = [...tokens]
  let lookups = 0
  for (const i of tokens.keys()) {
    for (const [start, text] of readingsAt(tokens, i, asksStatus)) {
      const found = lookups++ < MAX_LOOKUPS ? routesNamedBy(text) : []
      if (found.length === 0) continue
      const very = found.find(({ name }) => name.toLowerCase() === text)
      for (const route of very ? [very] : found) routes.set(route.id, route)
      left.fill('', start, i + 1)
      break
    }
  }
  return { routes: [...routes.values()], rest: left.filter(Boolean).join(' ') }
}

/** For a sentence that names no route and no place: "are the trains running", "next tram". */
export const routesOfMode = (sentence: string, routesNamedBy: RoutesNamedBy) => {
  const [mode] = MODE.exec(sentence) ?? []
  if (!mode) return ONLY_TROUBLE.test(sentence) ? routesNamedBy('line') : []
  const isAsked =
    sentence === mode || says(sentence, ASKS_STATUS) || says(sentence, ASKS_WHEN_OR_WHERE)
  return isAsked ? routesNamedBy(mode) : []
}
