import type { Section } from '@halfpast/contract/closures'
import { metersBetween } from '@halfpast/contract/geo'
import { LINES } from '@halfpast/contract/lines'
import { shortStationName, type LineBadge } from '@halfpast/contract/trains'

import { routeOfPattern, stopsOfPattern } from '../timetable/patterns'
import { stationOf } from '../timetable/stops'
import type { Timetable, TimetableRoute } from '../timetable/timetable'
import { derived } from '../util/derived'
import { layOut, rowsBetween, type Layout } from './layout'

/** The way of one pattern over a layout, in steps from station to station, called at or not. */
export type Course = {
  rows: number[]
  /** The station of each step. */
  names: string[]
  /** In straight lines from the first step. */
  meters: number[]
  /** The link from each step to the next. */
  links: number[]
  /** The step of each call. */
  stepOfCall: number[]
}

export type RailLine = {
  badge: LineBadge
  routeIds: string[]
  layout: Layout
  /** By pattern. */
  courses: Map<number, Course>
}

export const stationName = (timetable: Timetable, stop: number) =>
  shortStationName(stationOf(timetable, stop).name)

export const patternsWhere = (timetable: Timetable, test: (route: TimetableRoute) => boolean) =>
  [...Array(timetable.patterns.count).keys()].filter((pattern) =>
    test(routeOfPattern(timetable, pattern)),
  )

/** The links joining a list of neighbouring rows. */
export const linksAlong = ({ links }: Layout, rows: number[]) =>
  rows
    .slice(1)
    .map((row, step) => links.findIndex((link) => link.includes(row) && link.includes(rows[step]!)))

/** The links that a pattern runs over from one of its calls to a later one. */
export const linksOfCalls = ({ links, stepOfCall }: Course, from: number, to: number) =>
  links.slice(stepOfCall[from], stepOfCall[to])

export const nameOfCall = ({ names, stepOfCall }: Course, call: number) => names[stepOfCall[call]!]!

/** On the diagram, which has the city at the bottom. */
export const headingOf = ({ rows }: Course) => (rows[0]! < rows.at(-1)! ? 'down' : 'up')

/** Names the two ends of some links, the city end first. */
export const sectionOf = (timetable: Timetable, { layout }: RailLine, links: number[]): Section => {
  const rows = links.flatMap((link) => layout.links[link]!)
  const nameAt = (row: number) => stationName(timetable, layout.rows[row]!.station)
  return { from: nameAt(Math.max(...rows)), to: nameAt(Math.min(...rows)) }
}

const courseOf = ({ stops }: Timetable, layout: Layout, stations: number[]): Course => {
  const calledRows = stations.map((station) =>
    layout.rows.findIndex((row) => row.station === station),
  )
  const rows = calledRows.slice(0, 1)
  const stepOfCall = calledRows.map(
    (row) => rows.push(...rowsBetween(layout, rows.at(-1)!, row).slice(1)) - 1,
  )

  const places = rows.map((row) => stops[layout.rows[row]!.station]!)
  let total = 0
  const meters = places.map(
    (place, step) => (total += metersBetween(places[step - 1] ?? place, place)),
  )
  const names = places.map(({ name }) => shortStationName(name))
  return { rows, names, meters, links: linksAlong(layout, rows), stepOfCall }
}

const buildLine = (timetable: Timetable, id: string): RailLine => {
  const { stops } = timetable
  const routes = timetable.routes.filter(({ lineId }) => lineId === id)
  const { name, mode, color } = LINES.find((line) => line.id === id) ?? routes[0]!
  const patterns = patternsWhere(timetable, ({ lineId }) => lineId === id)
  const stationsOf = (pattern: number) =>
    Array.from(stopsOfPattern(timetable, pattern), (stop) => stops[stop]!.station)
  const layout = layOut(patterns.map(stationsOf), (station) => stops[station]!)

  return {
    badge: { id, name, mode: mode === 'tram' ? 'tram' : 'train', color },
    routeIds: routes.map((route) => route.id),
    layout,
    courses: new Map(
      patterns.map((pattern) => [pattern, courseOf(timetable, layout, stationsOf(pattern))]),
    ),
  }
}

/** The lines of a timetable: those of the table in its order, then any that it does not know. */
export const railLines = derived((timetable: Timetable) => {
  const present = timetable.routes.flatMap(({ lineId }) => lineId ?? [])
  const known = LINES.map(({ id }) => id).filter((id) => present.includes(id))
  return [...new Set([...known, ...present])].map((id) => buildLine(timetable, id))
})

/** Undefined for a bus. */
export const lineOfPattern = (timetable: Timetable, pattern: number) =>
  routeOfPattern(timetable, pattern).lineId === null
    ? undefined
    : railLines(timetable).find(({ courses }) => courses.has(pattern))

export const courseOfPattern = (timetable: Timetable, pattern: number) =>
  lineOfPattern(timetable, pattern)?.courses.get(pattern)

export const linesAt = (timetable: Timetable, station: number) =>
  railLines(timetable).filter(({ layout }) => layout.rows.some((row) => row.station === station))
