import type { FoundRoute } from '@halfpast/contract/places'
import { distance } from 'fastest-levenshtein'

import { type ListedRoute, type RouteCatalogue, routeTermsOf } from './routeCatalogue'
import { swapsOf } from './spelling'

const MAX_ROUTES = 50
const MAX_TERMS = 8
const TYPO_LENGTH = 5

/** What a word earns in each field. */
const FIELD_POINTS = [
  ['name', 100],
  ['sort', 50],
  ['ends', 20],
  ['via', 5],
  ['suburbs', 2],
] as const

const SAYS_ROUTE = new Set(['route', 'service', 'number', 'no', 'timetable'])
const FILLERS = new Set([...SAYS_ROUTE, 'next', 'time', 'to', 'from', 'via'])
const SORTS = new Set(['bus', 'train', 'rail', 'tram', 'line', 'ferry'])
const BRANDS = new Set(['obahn', 'connector'])
const SAYS_STOP = new Set(['stop', 'station', 'interchange', 'zone', 'terminal'])

const isNumber = (term: string) => /\d/.test(term)

/** What to look for in a field: a known word whole, an unfinished one's start, or a mistyped one mended. */
const patternOf = (known: Set<string>, term: string) => {
  if (known.has(term)) return ` ${term} `
  const alike = [...known].filter((other) => other[0] === term[0])
  if (term.length < TYPO_LENGTH || alike.some((other) => other.startsWith(term))) return ` ${term}`
  const swaps = swapsOf(term)
  return ` ${alike.find((other) => distance(other, term) === 1 || swaps.includes(other)) ?? term} `
}

/** A number is never looked for in "via stop 28", nor "train" in "train substitute". */
const scorerOf = (known: Set<string>, term: string): ((route: ListedRoute) => number) => {
  if (SORTS.has(term)) return ({ fields }) => Number(fields.sort.includes(` ${term} `))
  if (isNumber(term))
    return ({ fields: { name } }) =>
      name === ` ${term} ` ? 100 : Number(name.startsWith(` ${term}`))
  const pattern = patternOf(known, term)
  return ({ fields }) => FIELD_POINTS.find(([field]) => fields[field].includes(pattern))?.[1] ?? 0
}

const matching = ({ listed, terms: known }: RouteCatalogue, typed: string[]) => {
  const terms = typed.filter(
    (term) => !FILLERS.has(term) && !(term === 'line' && typed.some(isNumber)),
  )
  if (terms.length === 0 || terms.length > MAX_TERMS) return []

  const scorers = terms.map((term) => scorerOf(known, term))
  return listed
    .filter((route) => scorers.every((pointsOf) => pointsOf(route) > 0))
    .map((route) => ({
      route,
      standing: Number(route.isPublic || terms.includes(route.fields.name.trim())),
      points: scorers.reduce((sum, pointsOf) => sum + pointsOf(route), 0),
    }))
    .toSorted(
      (a, b) => b.standing - a.standing || b.points - a.points || b.route.trips - a.route.trips,
    )
    .map(({ route }) => route.found)
}

/** Every route and line that has all the words in its number, name or way. School buses come last, unless named. */
export const routesMatching = (catalogue: RouteCatalogue, text: string): FoundRoute[] =>
  matching(catalogue, routeTermsOf(text))

/** Whether a number that starts a route's is all of it but a last letter: 190 for 190B, but not 19. */
const isNumberOf = ({ name }: FoundRoute, number: string) =>
  /^[a-z]?$/i.test(name.slice(number.length))

const speaksOfRoutes = (term: string) =>
  SAYS_ROUTE.has(term) || SORTS.has(term) || BRANDS.has(term) || /^[a-z]+\d/.test(term)

/** The routes of a text that asks for routes: "G10", "gawler line" or "airport bus", but not "airport". */
export const routesNamedBy = (catalogue: RouteCatalogue, text: string): FoundRoute[] => {
  const terms = routeTermsOf(text)
  const typed = ` ${terms.join(' ')}`
  const line = catalogue.listed.find(
    ({ found, fields: { name } }) =>
      found.lineId && `${typed} `.startsWith(name) && `${name}line`.startsWith(typed),
  )
  if (line) return [line.found]

  const asksForRoutes = terms.every(isNumber) || terms.some(speaksOfRoutes)
  if (!asksForRoutes || typed === ' bus' || terms.some((term) => SAYS_STOP.has(term))) return []
  return matching(catalogue, terms)
    .filter((route) => terms.every((term) => !isNumber(term) || isNumberOf(route, term)))
    .slice(0, MAX_ROUTES)
}
