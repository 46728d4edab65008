import { lineOfRoute } from '@halfpast/contract/lines'
import type { Mode, RouteBadge, RouteKind } from '@halfpast/contract/network'

import type { Faults, TimetableRoute } from '../timetable'
import { readTable, type GtfsFiles } from './table'
import { parseWhole, register } from './values'

/** By basic route type. Any other is shown as a bus. */
const MODES: Record<number, Mode> = {
  0: 'tram',
  1: 'train',
  2: 'train',
  4: 'ferry',
  5: 'tram',
  6: 'tram',
  7: 'tram',
  12: 'train',
}
/** The basic type of each hundred of the extended route types, from 100 on. */
const BASIC_TYPES = [2, 3, 2, 1, 1, 1, 3, 11, 0, 4, null, 4, 6, 7]

const COACHES = 200
const REGIONAL_BUS = 701
const SCHOOL_BUS = 712
const RAIL_REPLACEMENT_BUS = 714
const DEFAULT_COLOR = '243E8C'

const basicTypeOf = (type: number) => BASIC_TYPES[Math.floor(type / 100) - 1] ?? type

const kindOf = (id: string, type: number, description: string): RouteKind => {
  if (type === SCHOOL_BUS) return 'school'
  if (id.startsWith('INDST')) return 'industrial'
  if (type === RAIL_REPLACEMENT_BUS || /^(?:train|tram) substitute/i.test(description))
    return 'substitute'
  return type === REGIONAL_BUS || type - (type % 100) === COACHES ? 'regional' : 'regular'
}

type Names = { shortName: string; longName: string }

const badgeOf = (
  id: string,
  mode: Mode,
  { shortName, longName }: Names,
  feedColor: string,
): RouteBadge => {
  const color = `#${/^#?([0-9a-f]{6})$/i.exec(feedColor)?.[1]?.toUpperCase() ?? DEFAULT_COLOR}`
  if (mode === 'bus') return { id, name: shortName || longName || id, mode, color, lineId: null }
  if (mode === 'ferry') return { id, name: 'Ferry', mode, color, lineId: null }
  const line = lineOfRoute(id)
  if (line) return { id, name: line.name, mode, color: line.color, lineId: line.id }
  const name =
    mode === 'tram' ? 'Tram' : longName.replace(/^City to | to City$/, '') || shortName || id
  return { id, name, mode, color, lineId: id }
}

export const readRoutes = (files: GtfsFiles, faults: Faults) => {
  const routes: TimetableRoute[] = []
  const routeIndexById = new Map<string, number>()
  readTable(files, 'routes.txt', faults, ({ required, optional }) => {
    const id = required('route_id')
    const agency = optional('agency_id')
    const routeType = required('route_type')
    const shortName = optional('route_short_name')
    const longName = optional('route_long_name')
    const description = optional('route_desc')
    const color = optional('route_color')
    return (row) => {
      const type = parseWhole(routeType(row))
      const names = { shortName: shortName(row), longName: longName(row) }
      const badge = badgeOf(id(row), MODES[basicTypeOf(type)] ?? 'bus', names, color(row))
      register(routeIndexById, badge.id, 'route')
      routes.push({
        ...badge,
        ...names,
        kind: kindOf(badge.id, type, description(row)),
        description: description(row),
        badge,
        agencyId: agency(row),
        types: [type, basicTypeOf(type)],
      })
    }
  })
  return { routes, routeIndexById }
}
