import { Refusal } from '@halfpast/contract/errors'
import { metersBetween } from '@halfpast/contract/geo'

import type { Moment } from '../live/read'
import { comingRuns } from '../rides/coming'
import { canRide } from '../rides/ride'
import { hopsFrom } from '../timetable/calls'
import { requireStop } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { railLines, stationName } from './railLines'
import { describeRide, WINDOW_SEC } from './rides'
import { searchAhead } from './searchAhead'
import { describeStation } from './stations'
import { substituteFor } from './substitutes'

const MOST_TRAINS = 10

/** Every ride that one train or tram offers from a station. */
const railHopsFrom = (timetable: Timetable, from: number) =>
  hopsFrom(timetable, from).flatMap((hop) => {
    const line = railLines(timetable).find(({ courses }) => courses.has(hop.pattern))
    return line ? { ...hop, line } : []
  })

/** The station with a train from one end and to the other that is least out of the way. */
const changeStation = (timetable: Timetable, from: number, to: number) => {
  const { stops } = timetable
  const metersVia = (via: number) =>
    metersBetween(stops[from]!, stops[via]!) + metersBetween(stops[via]!, stops[to]!)
  const via = [...new Set(railHopsFrom(timetable, from).map((hop) => hop.to))]
    .toSorted((a, b) => metersVia(a) - metersVia(b))
    .find((station) => railHopsFrom(timetable, station).some((hop) => hop.to === to))
  return via === undefined ? null : stationName(timetable, via)
}

export const trainsBetween = (moment: Moment, fromId: string, toId: string) => {
  const { timetable, nowSec } = moment
  const from = timetable.stops[requireStop(timetable, fromId)]!.station
  const to = timetable.stops[requireStop(timetable, toId)]!.station
  if (from === to) throw new Refusal('invalid', 'same_station', 'Choose two different stations.')

  const hops = railHopsFrom(timetable, from).filter((hop) => hop.to === to)
  const runs = comingRuns(moment, hops, nowSec, nowSec + WINDOW_SEC, MOST_TRAINS)
  const last = runs.at(-1)
  const later =
    last && canRide(last)
      ? undefined
      : searchAhead(nowSec, (untilSec) =>
          comingRuns(moment, hops, nowSec, untilSec).slice(runs.length).find(canRide),
        )
  const nextTrainSec = (runs.find(canRide) ?? later)?.departSec ?? Infinity

  return {
    from: describeStation(timetable, from),
    to: describeStation(timetable, to),
    lines: railLines(timetable)
      .filter((line) => hops.some((hop) => hop.line === line))
      .map(({ badge }) => badge),
    changeAt: hops.length === 0 ? changeStation(timetable, from, to) : null,
    trains: runs.map((run) => describeRide(moment, run)),
    later: later ? describeRide(moment, later) : null,
    substitute: substituteFor(moment, { from, to, hops }, nextTrainSec),
  }
}
