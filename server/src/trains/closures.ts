import type { Replacement } from '@halfpast/contract/closures'
import { metersBetween } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import { addDays, adelaideDate, HOUR_SEC, isoFromSec } from '@halfpast/contract/time'

import type { Moment } from '../live/read'
import { callCount, routeOfPattern, stopsOfPattern } from '../timetable/patterns'
import { serviceDay, tripsOn } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { arrivalSec, departureSec } from '../timetable/trips'
import { derived } from '../util/derived'
import { rowsBetween } from './layout'
import { linksAlong, patternsWhere, sectionOf, type RailLine } from './railLines'
import { LOOK_AHEAD_DAYS } from './searchAhead'

/** A stretch of time in which the timetable has buses in place of a line's trains. */
export type Closure = {
  fromSec: number
  toSec: number
  lastDate: string
  /** The links of the line's layout that have no trains. */
  links: number[]
  busPatterns: number[]
}

/** A substitute keeps to main roads, so its stop can be this far from the station. */
export const SUBSTITUTE_REACH_METERS = 1200
/** Another line's buses may start before this line's first train, or go on after its last. */
const LEAST_REPLACING_SHARE = 0.25
const REMEMBERED_DAYS = 512

/** The substitute patterns that run beside a line. Only their stops tie them to it. */
const substitutesBeside = (timetable: Timetable, { layout }: RailLine) => {
  const nearestRow = (stop: number) => {
    const meters = layout.rows.map(({ station }) =>
      metersBetween(timetable.stops[station]!, timetable.stops[stop]!),
    )
    const least = Math.min(...meters)
    return least <= SUBSTITUTE_REACH_METERS ? meters.indexOf(least) : null
  }

  return patternsWhere(timetable, ({ kind }) => kind === 'substitute').flatMap((pattern) => {
    const rows = Array.from(stopsOfPattern(timetable, pattern), nearestRow)
    const reached = rows.filter((row) => row !== null)
    if (reached.length < 2) return []
    const links = linksAlong(layout, rowsBetween(layout, reached[0]!, reached.at(-1)!))
    return { pattern, links, keepsToLine: rows[0] !== null && rows.at(-1) !== null }
  })
}
type Substitute = ReturnType<typeof substitutesBeside>[number]

/** A bus replaces trains where it runs beside track that sees none within an hour of it. */
const closureOn = (
  timetable: Timetable,
  line: RailLine,
  substitutes: Substitute[],
  date: string,
): Closure | null => {
  const day = serviceDay(timetable, date)
  const spansOf = <Way extends { pattern: number }>(way: Way) =>
    tripsOn(timetable, way.pattern, day).map((trip) => ({
      ...way,
      fromSec: day.startSec + departureSec(timetable, trip, 0),
      toSec: day.startSec + arrivalSec(timetable, trip, callCount(timetable, way.pattern) - 1),
    }))

  const buses = substitutes.flatMap(spansOf)
  if (buses.length === 0) return null
  const trains = [...line.courses].flatMap(([pattern, { links }]) => spansOf({ pattern, links }))
  const emptyLinks = (bus: (typeof buses)[number]) => {
    const near = trains.filter(
      ({ fromSec, toSec }) => fromSec < bus.toSec + HOUR_SEC && toSec > bus.fromSec - HOUR_SEC,
    )
    return bus.links.filter((link) => !near.some(({ links }) => links.includes(link)))
  }

  // Where lines share track, another line's buses count only for a line that has none of its own.
  const replacing = buses.filter((bus) => emptyLinks(bus).length > 0)
  const own = replacing.filter(({ keepsToLine }) => keepsToLine)
  const mostLinks = Math.max(...replacing.map(({ links }) => links.length))
  const chosen = own.length > 0 ? own : replacing.filter(({ links }) => links.length === mostLinks)
  if (chosen.length === 0) return null

  const routes = new Set(chosen.map(({ pattern }) => routeOfPattern(timetable, pattern)))
  const allDay = buses.filter(({ pattern }) => routes.has(routeOfPattern(timetable, pattern)))
  if (chosen.length < allDay.length * LEAST_REPLACING_SHARE) return null
  return {
    fromSec: Math.min(...allDay.map(({ fromSec }) => fromSec)),
    toSec: Math.max(...allDay.map(({ toSec }) => toSec)),
    lastDate: date,
    links: [...new Set(chosen.flatMap(emptyLinks))].toSorted((a, b) => a - b),
    busPatterns: [...new Set(allDay.map(({ pattern }) => pattern))],
  }
}

const closureByDate = derived((timetable: Timetable) =>
  derived((line: RailLine) => {
    const substitutes = substitutesBeside(timetable, line)
    return memoize((date: string) => closureOn(timetable, line, substitutes, date), REMEMBERED_DAYS)
  }),
)

/** A longer pause between one day's buses and the next's means that trains ran in between. */
const LONGEST_NIGHT_SEC = 8 * HOUR_SEC

const continues = (earlier: Closure, later: Closure) =>
  later.fromSec - earlier.toSec < LONGEST_NIGHT_SEC && earlier.links.join() === later.links.join()

/** A line's current and coming closures, in order. One that lasts for days is given once. */
export const closuresOf = ({ timetable, nowSec }: Moment, line: RailLine) => {
  const today = adelaideDate(nowSec * 1000)
  const closures: Closure[] = []
  for (
    let days = -1;
    days <= LOOK_AHEAD_DAYS || closures.at(-1)?.lastDate === addDays(today, days - 1);
    days++
  ) {
    const closure = closureByDate(timetable)(line)(addDays(today, days))
    const last = closures.at(-1)
    if (!closure) continue
    if (last && continues(last, closure)) {
      const busPatterns = [...new Set([...last.busPatterns, ...closure.busPatterns])]
      closures[closures.length - 1] = { ...closure, fromSec: last.fromSec, busPatterns }
    } else if (days <= LOOK_AHEAD_DAYS) closures.push(closure)
  }
  return closures.filter(({ toSec }) => toSec >= nowSec)
}

/** A line's first closure that touches some of its links, and starts by `untilSec`. */
export const closureAcross = (moment: Moment, line: RailLine, links: number[], untilSec: number) =>
  closuresOf(moment, line).find(
    (closure) => closure.fromSec <= untilSec && closure.links.some((link) => links.includes(link)),
  )

export const closesWholeLine = (line: RailLine, closure: Closure) =>
  closure.links.length === line.layout.links.length

export const describeClosure = (
  timetable: Timetable,
  line: RailLine,
  closure: Closure,
): Replacement => ({
  lines: [line.badge.name],
  buses: [
    ...new Set(closure.busPatterns.map((pattern) => routeOfPattern(timetable, pattern).name)),
  ].toSorted(),
  section: closesWholeLine(line, closure) ? null : sectionOf(timetable, line, closure.links),
  from: isoFromSec(closure.fromSec),
  lastDate: closure.lastDate,
})
