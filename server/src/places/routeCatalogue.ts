import { lineKey } from '@halfpast/contract/lines'
import type { Mode, RouteKind } from '@halfpast/contract/network'
import type { FoundRoute } from '@halfpast/contract/places'
import { termsOf } from '@halfpast/contract/words'

import type { Timetable, TimetableRoute } from '../timetable/timetable'
import { listIn } from '../util/listIn'
import { detailOf } from './table'

/** A bus route or a whole line. Each field holds terms, with a space on both sides of each. */
export type ListedRoute = {
  found: FoundRoute
  isPublic: boolean
  trips: number
  fields: Record<'name' | 'sort' | 'ends' | 'via' | 'suburbs', string>
}

export type RouteCatalogue = { listed: ListedRoute[]; terms: Set<string> }

const MODE_WORDS: Record<Mode, string> = {
  bus: 'bus',
  train: 'train rail railway line',
  tram: 'tram line',
  ferry: 'ferry',
}

const KIND_LABELS: Record<RouteKind, string> = {
  regular: '',
  regional: 'Regional bus',
  substitute: 'Replacement bus',
  school: 'School bus',
  industrial: 'Industrial service',
}

/** What follows the way in "via Paradise (operates Monday - Friday)". */
const SMALL_PRINT = /(?: \(|(?<=[a-z]{2})\.(?: |$)).*/s
const FREE_BUS = /^City Connector/

/** Reads "O-Bahn" and "G 10" as one term each. */
export const routeTermsOf = (text: string) =>
  termsOf(
    text
      .replaceAll(/\bo[ '’-]?(?:bahn|barn|ban|bhan)\b/gi, 'obahn')
      .replaceAll(/\bbuss?es\b/gi, 'bus')
      .replaceAll(/(?<![\w'’])([a-z])[ -](?=\d)/gi, '$1'),
  )

export const titleOf = ({ mode, name, longName }: TimetableRoute) => {
  if (mode === 'train') return `${name} line`
  return mode === 'tram' ? name : longName || name
}

const fieldOf = (texts: string[]) => ` ${routeTermsOf([...new Set(texts)].join()).join(' ')} `

export const catalogueOf = ({
  routes,
  stops,
  patterns,
}: Pick<Timetable, 'routes' | 'stops' | 'patterns'>): RouteCatalogue => {
  const facts = routes.map((route) => ({ route, trips: 0, suburbs: new Set<string>() }))
  for (const stop of stops)
    for (const route of stop.routes) facts[route]!.suburbs.add(stop.suburb ?? '')
  for (let pattern = 0; pattern < patterns.count; pattern++) {
    facts[patterns.route[pattern]!]!.trips +=
      patterns.firstTrip[pattern + 1]! - patterns.firstTrip[pattern]!
  }
  const byLine = new Map<string, typeof facts>()
  for (const fact of facts.toSorted((a, b) => b.trips - a.trips))
    listIn(byLine, lineKey(fact.route.id)).push(fact)

  const listed = Array.from(byLine, ([id, members]): ListedRoute => {
    const busiest = members[0]!.route
    const label = KIND_LABELS[busiest.kind]
    const detail = detailOf(
      label,
      busiest.lineId ? busiest.longName : busiest.description.replace(SMALL_PRINT, ''),
    )
    return {
      found: { ...busiest.badge, id, title: titleOf(busiest), detail },
      isPublic: busiest.kind !== 'school' && busiest.kind !== 'industrial',
      trips: members.reduce((sum, { trips }) => sum + trips, 0),
      fields: {
        name: fieldOf([busiest.name]),
        sort: fieldOf([
          MODE_WORDS[busiest.mode],
          label,
          FREE_BUS.test(busiest.longName) ? 'free loop' : '',
        ]),
        ends: fieldOf(members.flatMap(({ route }) => [route.shortName, route.longName])),
        via: fieldOf(members.map(({ route }) => route.description)),
        suburbs: fieldOf(members.flatMap(({ suburbs }) => [...suburbs])),
      },
    }
  })
  const terms = new Set(listed.flatMap(({ fields }) => Object.values(fields).join('').split(' ')))
  return { listed, terms }
}
