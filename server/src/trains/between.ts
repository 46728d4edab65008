import { Refusal } from '@halfpast/contract/errors'
import { metersBetween } from '@halfpast/contract/geo'
import { memoize } from '@halfpast/contract/memoize'
import { adelaideDate, DAY_SEC, HOUR_SEC } from '@halfpast/contract/time'

import { alertsAbout, warningsAbout, type Moment } from '../live/read'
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
import { withdrawalOf } from './withdrawn'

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
const comingTrains = (moment: Moment, pair: Pair) => {
  const { nowSec } = moment
  const listedBy = (untilSec: number) =>
    comingRuns(moment, pair.hops, nowSec, untilSec).filter(
      (run) => !withdrawalOf(moment, pair, run),
    )
  const runs = listedBy(nowSec + WINDOW_SEC).slice(0, MOST_TRAINS)
  const after = searchAhead(nowSec, (untilSec) =>
    listedBy(untilSec).slice(runs.length).find(canRide),
  )
  const final = runs.findLast(canRide)
  const nightGoesOn =
    final &&
    after &&
    (nightOf(final) === nightOf(after) || after.departSec - final.departSec <= WINDOW_SEC)
  const nextSec = (runs.find(canRide) ?? after)?.departSec ?? Infinity
  return { runs, after, nextSec, nightsLast: nightGoesOn ? undefined : final }
}

/** A closure counts if it comes before the timetable's next train, even one that an alert withdraws. */
const substituteOn = (moment: Moment, pair: Pair) => {
  const next = searchAhead(moment.nowSec, (untilSec) =>
    comingRuns(moment, pair.hops, moment.nowSec, untilSec).find(canRide),
  )
  return substituteFor(moment, pair, next?.departSec ?? Infinity)
}

/** A closure on either train of a trip with a change. Its buses make only part of the trip. */
const substituteOnEither = (moment: Moment, legs: Pair[]) => {
  const found = legs
    .map((leg) => substituteOn(moment, leg))
    .find((substitute) => substitute !== null)
  return found ? { ...found, rides: [] } : null
}

/** The alerts that withdraw a pair's trains before its next one, up to a day ahead. */
const withdrawalsBefore = (moment: Moment, pair: Pair, nextSec: number) =>
  comingRuns(moment, pair.hops, moment.nowSec, Math.min(nextSec, moment.nowSec + DAY_SEC)).flatMap(
    (run) => withdrawalOf(moment, pair, run) ?? [],
  )

const alertsOn = (moment: Moment, pair: Pair, legs: Pair[], nextSec: number) => {
  const subject = {
    stops: legs.flatMap(({ from, to }) => [from, to]),
    routeIds: legs.flatMap(({ hops }) =>
      hops.map(({ pattern }) => routeOfPattern(moment.timetable, pattern).id),
    ),
  }
  const warnings = warningsAbout(moment, { ...subject, atSec: moment.nowSec })
  const withdrawals = withdrawalsBefore(moment, pair, nextSec)
  return {
    alerts: alertsAbout(moment, subject),
    warningIds: [...new Set([...warnings, ...withdrawals])].map(({ id }) => id),
    noService: withdrawals.length > 0 && nextSec === Infinity,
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
    substitute: via === undefined ? substituteOn(moment, pair) : substituteOnEither(moment, legs),
    ...alertsOn(moment, pair, legs, nextSec),
  }
}
