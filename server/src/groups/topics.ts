import { Refusal } from '@halfpast/contract/errors'
import type { GroupMatch, GroupSearch } from '@halfpast/contract/groups'
import { lineKey } from '@halfpast/contract/lines'

import type { Context } from '../context'
import { titleOf } from '../places/routeCatalogue'
import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'

/** What a group can be about: a bus route, or a whole rail line. */
export type Topic = Omit<GroupMatch, 'group'>

const MAX_MATCHES = 20
/** Looking for the group of their line, riders use the word for buses too. */
const LINE = /\sline\b/i

const topicsOf = derived(({ routes }: Timetable) => {
  const topics = new Map<string, Topic>()
  for (const route of routes) {
    const id = lineKey(route.id)
    topics.set(id, { route: { ...route.badge, id }, name: titleOf(route) })
  }
  return topics
})

export const findTopics = ({ timetable, places }: Context, search: GroupSearch): Topic[] => {
  const topics = topicsOf(timetable.current())
  const routes =
    'routeId' in search
      ? [{ id: search.routeId }]
      : places.routesMatching(search.text.replace(LINE, ''))
  return routes.slice(0, MAX_MATCHES).flatMap(({ id }) => topics.get(lineKey(id)) ?? [])
}

export const topicOfRoute = (context: Context, routeId: string) => {
  const [topic] = findTopics(context, { routeId })
  if (!topic) throw new Refusal('missing', 'no_such_route', 'The timetable has no such route.')
  return topic
}
