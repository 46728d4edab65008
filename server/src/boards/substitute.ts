import type { Replacement } from '@halfpast/contract/closures'
import type { DeparturesReply } from '@halfpast/contract/live'

import type { Moment } from '../live/read'
import { comingRuns } from '../rides/coming'
import { boardingOf } from '../rides/ride'
import { callCount, canBoard } from '../timetable/patterns'
import { closureAcross, describeClosure } from '../trains/closures'
import { linesAt, type RailLine } from '../trains/railLines'
import { searchAhead } from '../trains/searchAhead'
import { callNear, setDownOnly, stopFor } from '../trains/substituteStops'
import { departureOf } from './departure'

const MOST_BUSES = 6

const linksAt = ({ layout: { links, rows } }: RailLine, station: number) =>
  [...links.keys()].filter((link) => links[link]!.some((row) => rows[row]!.station === station))

/** Lines that share their buses, track and dates are named together. */
const merged = (closures: Replacement[]) => {
  const byTerms = new Map<string, Replacement>()
  for (const { lines, ...terms } of closures) {
    const key = JSON.stringify(terms)
    byTerms.set(key, { ...terms, lines: [...(byTerms.get(key)?.lines ?? []), ...lines] })
  }
  return [...byTerms.values()]
}

/** The closures that reach a station by `untilSec`, on one line or on all, and their next buses. */
export const substituteAt = (
  moment: Moment,
  stop: number,
  lineName: string | undefined,
  untilSec: number,
): DeparturesReply['substitute'] => {
  const { timetable, nowSec } = moment
  const { station, mode } = timetable.stops[stop]!
  if (mode !== 'train' && mode !== 'tram') return null
  const closed = linesAt(timetable, station)
    .filter(({ badge }) => lineName === undefined || badge.name === lineName)
    .flatMap((line) => {
      const closure = closureAcross(moment, line, linksAt(line, station), untilSec)
      return closure ? { line, closure } : []
    })
  if (closed.length === 0) return null

  const calls = [...new Set(closed.flatMap(({ closure }) => closure.busPatterns))].flatMap(
    (pattern) => {
      const board = callNear(timetable, station, pattern)
      return board === null || board === callCount(timetable, pattern) - 1 ? [] : { pattern, board }
    },
  )
  const boardings = calls.filter(({ pattern, board }) => canBoard(timetable, pattern, board))
  const lastSec = Math.max(...closed.map(({ closure }) => closure.toSec))
  const buses = searchAhead(nowSec, (toSec) => {
    const found = comingRuns(moment, boardings, nowSec, Math.min(toSec, lastSec), MOST_BUSES)
    return found.length > 0 ? found : undefined
  })
  if (!buses && boardings.length > 0) return null

  return {
    closures: merged(closed.map(({ line, closure }) => describeClosure(timetable, line, closure))),
    departures: (buses ?? []).map((bus) => ({
      ...departureOf(timetable, boardingOf(bus)),
      stop: stopFor(timetable, station, bus.pattern, bus.board),
    })),
    setDownOnly: setDownOnly(timetable, calls),
  }
}
