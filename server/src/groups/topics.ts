import { Refusal } from '@halfpast/contract/errors'
import type { GroupMatch, GroupSearch } from '@halfpast/contract/groups'
import { lineKey } from '@halfpast/contract/lines'
import MiniSearch, { type SearchResult } from 'minisearch'

import { isReserved } from '../timetable/patterns'
import type { Timetable, TimetableRoute } from '../timetable/timetable'
import { derived } from '../util/derived'

/** What a group can be about: a bus route, or a whole rail line. */
export type Topic = Omit<GroupMatch, 'group'>

const MAX_MATCHES = 20

const nameOf = ({ mode, name, longName }: TimetableRoute) => {
  if (mode === 'train') return `${name} line`
  return mode === 'tram' ? name : longName || name
}

const catalogueOf = derived((timetable: Timetable) => {
  const topics = new Map<string, Topic>()
  const index = new MiniSearch<TimetableRoute>({
    fields: ['name', 'shortName', 'longName', 'description', 'mode'],
    storeFields: ['mode', 'kind', 'name'],
    processTerm: (term) => (/^(the|line|route)$/i.test(term) ? null : term.toLowerCase()),
    searchOptions: {
      prefix: true,
      // One wrong letter in a place name is a typo. In a route number it is another route.
      fuzzy: (term) => (/^\D{5,}$/.test(term) ? 1 : false),
      combineWith: 'AND',
      boost: { name: 10, longName: 3 },
      boostDocument: (_id, _term, route) => (route?.mode === 'bus' ? 1 : 3),
    },
  })
  index.addAll(timetable.routes)
  for (const route of timetable.routes) {
    const id = lineKey(route.id)
    topics.set(id, { route: { ...route.badge, id }, name: nameOf(route) })
  }
  return { topics, index }
})

/** Best first, but a school or industrial route follows every public one unless its number was typed. */
const searchRoutes = (index: MiniSearch<TimetableRoute>, text: string) => {
  const rankOf = ({ kind, name, queryTerms }: SearchResult) =>
    Number(isReserved(kind) && !queryTerms.includes(name.toLowerCase()))
  return index
    .search(text)
    .toSorted((a, b) => rankOf(a) - rankOf(b))
    .map(({ id }) => String(id))
}

export const findTopics = (timetable: Timetable, search: GroupSearch): Topic[] => {
  const { topics, index } = catalogueOf(timetable)
  const routeIds = 'routeId' in search ? [search.routeId] : searchRoutes(index, search.text)
  const keys = new Set(routeIds.map(lineKey))
  return [...keys].slice(0, MAX_MATCHES).flatMap((key) => topics.get(key) ?? [])
}

export const topicOfRoute = (timetable: Timetable, routeId: string) => {
  const [topic] = findTopics(timetable, { routeId })
  if (!topic) throw new Refusal('missing', 'no_such_route', 'The timetable has no such route.')
  return topic
}
