import { Refusal } from '@halfpast/contract/errors'
import { metersBetween } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import { adelaideDate, HOUR_SEC } from '@halfpast/contract/time'

import { alertsAbout, noServiceAlert, warningsAbout, type Moment } from '../live/read'
import { comingRuns, type Coming } from '../rides/coming'
import { canRide } from '../rides/ride'
import { hopsFrom, type Hop } from '../timetable/calls'
import { routeOfPattern } from '../timetable/patterns'
import { requireStop } from '../timetable/stops'
import type { Timetable } from '../timetable/timetable'
import { derived } from '../util/derived'
import { approachOf } from './approach'
import { lineOfPattern, railLines, stationName } from './railLines'
import { describeRide, WINDOW_SEC } from './rides'
import { searchAhead } from './searchAhead'
import { describeStation } from './stations'
import { substituteFor, type Pair } from './substitutes'

const MOST_TRAINS = 10
const REMEMBERED_CHANGES = 5000
/** Trains until this long after midnight belong to the night before. */
const NIGHT_END_SEC = 3 * HOUR_SEC

/** Every ride that one train or tram offers from a station. */
const railHopsFrom = (timetable: Timetable, from: number, onlyTo?: number) =>
  hopsFrom(timetable, from, onlyTo).flatMap((hop) => {
    const line = lineOfPattern(timetable, hop.pattern)
    return line ? { line, ...hop } : []
  })

const pairOf = (timetable: Timetable, from: number, to: number): Pair => ({
  from,
  to,
  hops: railHopsFrom(timetable, from, to),
})

/** The station with a train from one end and to the other that is least out of the way. */
const changeStation = (timetable: Timetable, from: number, to: number) => {
  const { stops } = timetable
  const metersVia = (via: number) =>
    metersBetween(stops[from]!, stops[via]!) + metersBetween(stops[via]!, stops[to]!)
  return [...new Set(railHopsFrom(timetable, from).map((hop) => hop.to))]
    .toSorted((a, b) => metersVia(a) - metersVia(b))
    .find((station) => pairOf(timetable, station, to).hops.length > 0)
}

const changeStations = derived((timetable: Timetable) =>
  memoize((pair: string) => {
    const [from, to] = pair.split(' ').map(Number)
    return { via: changeStation(timetable, from!, to!) }
  }, REMEMBERED_CHANGES),
)

const nightOf = ({ departSec }: Coming<Hop>) => adelaideDate((departSec - NIGHT_END_SEC) * 1000)

/** The trains to list, the first that can be ridden after them, and the night's last if it is among them. */
const comingTrains = (moment: Moment, { hops }: Pair) => {
  const { nowSec } = moment
  const runs = comingRuns(moment, hops, nowSec, nowSec + WINDOW_SEC, MOST_TRAINS)
  const after = searchAhead(nowSec, (untilSec) =>
    comingRuns(moment, hops, nowSec, untilSec).slice(runs.length).find(canRide),
  )
  const final = runs.findLast(canRide)
  const nightGoesOn =
    final &&
    after &&
    (nightOf(final) === nightOf(after) || after.departSec - final.departSec <= WINDOW_SEC)
  const nextSec = (runs.find(canRide) ?? after)?.departSec ?? Infinity
  return { runs, after, nextSec, nightsLast: nightGoesOn ? undefined : final }
}

/** A closure on either train of a trip with a change. Its buses make only part of the trip. */
const substituteOnEither = (moment: Moment, legs: Pair[]) => {
  const found = legs
    .map((leg) => substituteFor(moment, leg, comingTrains(moment, leg).nextSec))
    .find((substitute) => substitute !== null)
  return found ? { ...found, rides: [] } : null
}

const alertsOn = (moment: Moment, legs: Pair[], runs: Coming<Hop>[]) => {
  const subject = {
    stops: legs.flatMap(({ from, to }) => [from, to]),
    routeIds: legs.flatMap(({ hops }) =>
      hops.map(({ pattern }) => routeOfPattern(moment.timetable, pattern).id),
    ),
  }
  const warnings = warningsAbout(moment, { ...subject, atSec: moment.nowSec })
  const isWithdrawn = ({ times, departSec }: Coming<Hop>) =>
    !times.estimate &&
    noServiceAlert(moment, { stops: subject.stops, run: times, atSec: departSec }) !== undefined
  return {
    alerts: alertsAbout(moment, subject),
    warningIds: warnings.map(({ id }) => id),
    noService: runs.length > 0 && runs.every(isWithdrawn),
  }
}

export const trainsBetween = (moment: Moment, fromId: string, toId: string) => {
  const { timetable } = moment
  const from = timetable.stops[requireStop(timetable, fromId)]!.station
  const to = timetable.stops[requireStop(timetable, toId)]!.station
  if (from === to) throw new Refusal('invalid', 'same_station', 'Choose two different stations.')

  const pair = pairOf(timetable, from, to)
  const via = pair.hops.length === 0 ? changeStations(timetable)(`${from} ${to}`).via : undefined
  const legs =
    via === undefined ? [pair] : [pairOf(timetable, from, via), pairOf(timetable, via, to)]
  const { runs, after, nextSec, nightsLast } = comingTrains(moment, pair)
  const next = runs.find(canRide)
  const endsWithOrdinaryTrain = !nightsLast && runs.slice(-1).some(canRide)

  return {
    from: describeStation(timetable, from),
    to: describeStation(timetable, to),
    lines: railLines(timetable)
      .filter((line) => pair.hops.some((hop) => hop.line === line))
      .map(({ badge }) => badge),
    changeAt: via === undefined ? null : stationName(timetable, via),
    trains: runs.map((run) => ({ ...describeRide(moment, run), last: run === nightsLast })),
    approach: next ? approachOf(moment, next) : null,
    later: after && !endsWithOrdinaryTrain ? describeRide(moment, after) : null,
    substitute:
      via === undefined ? substituteFor(moment, pair, nextSec) : substituteOnEither(moment, legs),
    ...alertsOn(moment, legs, runs),
  }
}
