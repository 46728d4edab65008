import { memoize } from '@halfpast/contract/memoize'
import { addDays, adelaideDate, clockTime, serviceDayStartSec } from '@halfpast/contract/time'

import type { LiveSnapshot } from '../../live/read'
import { serviceDaysBetween } from '../../timetable/serviceDays'
import type { Timetable } from '../../timetable/timetable'
import { derived } from '../../util/derived'
import type { PlanQuery } from '../query'
import { mirrorSpan } from '../search/mirror'
import type { PackedSchedule } from '../search/schedule'
import type { TransitData } from '../transitData'
import { type Chain, chainsOn, stopsServedBy } from './chains'
import { overlap, packHour, spanOfHour } from './connections'
import { chainsOfTrips, liveChainsOf } from './liveChains'

const PERIOD_DAYS = 2

/** A period starts this long before its first service day, which begins at 01:00 when clocks go back. */
const LEAD_SEC = 3600

const REMEMBERED_PERIODS = 3
/** A busy hour takes about 0.5 MB on Adelaide's timetable. */
const REMEMBERED_HOURS = 64
const HOURS_AT_HAND = 4

/** Two service days, and the night that runs into the first, ready to search in both directions. */
export type Period = {
  firstDate: string
  /** The epoch seconds that its times count from. */
  zeroSec: number
  chains: Chain[]
  /** For each stop, 1 if the timetable has anything for the public there. */
  served: Uint8Array
  forward: PackedSchedule
  mirrored: PackedSchedule
}

const schedulesOf = (
  { changes }: TransitData,
  chains: Chain[],
  hoursOf: (mirrored: boolean) => PackedSchedule['connectionsIn'],
) => {
  const chainMode = new Uint8Array(chains.map(({ mode }) => mode))
  const lastSec = chains.reduce((sec, { arriveSec }) => Math.max(sec, arriveSec), 0)
  const span = { departSec: 0, arriveSec: lastSec }

  const scheduleOf = (mirrored: boolean): PackedSchedule => {
    const { departSec, arriveSec } = mirrored ? mirrorSpan(span) : span
    return {
      changes,
      chainMode,
      firstSec: departSec,
      lastSec: arriveSec,
      connectionsIn: hoursOf(mirrored),
    }
  }
  return { forward: scheduleOf(false), mirrored: scheduleOf(true) }
}

const scheduledChainsOf = derived((timetable: Timetable) =>
  memoize((firstDate: string) => {
    const zeroSec = serviceDayStartSec(firstDate) - LEAD_SEC
    const lastStartSec = serviceDayStartSec(addDays(firstDate, PERIOD_DAYS - 1))
    const chains = serviceDaysBetween(timetable, zeroSec, lastStartSec)
      .flatMap((day) => chainsOn(timetable, day, zeroSec))
      .filter(({ arriveSec }) => arriveSec >= 0)
    const chainOfTrip = chainsOfTrips(chains, timetable.trips.count)
    return { zeroSec, chains, chainOfTrip, served: stopsServedBy(chains, timetable.stops.length) }
  }, REMEMBERED_PERIODS),
)

/** By "first date, hour, mirrored". All periods share one store, which bounds its size. */
const scheduledHoursOf = derived((timetable: Timetable) =>
  memoize((key: string) => {
    const [firstDate = '', hour, mirrored] = key.split(',')
    const { chains } = scheduledChainsOf(timetable)(firstDate)
    return packHour(chains, timetable.stops.length, Number(hour), mirrored === 'true')
  }, REMEMBERED_HOURS),
)

type Hours = Pick<PackedSchedule, 'connectionsIn'>
type Amendable = Omit<Period, 'forward' | 'mirrored'> & { forward: Hours; mirrored: Hours }

/**
 * A period with some of its chains replaced, each by any number of parts. Chains keep their
 * numbers, so that the hours which none of those touches need not be packed again.
 */
export const amendedPeriod = (
  transit: TransitData,
  base: Amendable,
  replaced: Map<number, Chain[]>,
): Period => {
  const { firstDate, zeroSec, served } = base
  const chains = [...base.chains]
  const changed: Chain[] = []
  for (const [index, parts] of replaced) {
    const chain = chains[index]!
    chains[index] = parts[0] ?? { ...chain, runs: [] }
    chains.push(...parts.slice(1))
    changed.push(chain, ...parts)
  }

  const stopCount = transit.timetable.stops.length
  const schedules = schedulesOf(transit, chains, (mirrored) => {
    const changedHour = memoize((hour: number) => {
      const span = spanOfHour(hour, mirrored)
      return changed.some((chain) => overlap(chain, span))
        ? packHour(chains, stopCount, hour, mirrored)
        : null
    }, REMEMBERED_HOURS)
    const { connectionsIn } = mirrored ? base.mirrored : base.forward
    // A scan asks for the same hour many times over.
    return memoize((hour: number) => changedHour(hour) ?? connectionsIn(hour), HOURS_AT_HAND)
  })
  return { firstDate, zeroSec, chains, served, ...schedules }
}

const livePeriodOf = (transit: TransitData, snapshot: LiveSnapshot, firstDate: string) => {
  const scheduled = scheduledChainsOf(transit.timetable)(firstDate)
  const hoursOf = (mirrored: boolean): Hours => ({
    connectionsIn: (hour) =>
      scheduledHoursOf(transit.timetable)([firstDate, hour, mirrored].join()),
  })
  const base = { firstDate, ...scheduled, forward: hoursOf(false), mirrored: hoursOf(true) }
  return amendedPeriod(transit, base, liveChainsOf(scheduled, snapshot))
}

/** A snapshot belongs to one timetable, and so to one set of changes on each thread. */
const livePeriods = new WeakMap<LiveSnapshot, (firstDate: string) => Period>()

export const periodFrom = (
  { timetable, walkNetwork, changes }: TransitData,
  snapshot: LiveSnapshot,
  firstDate: string,
) => {
  const transit = { timetable, walkNetwork, changes }
  const periods =
    livePeriods.get(snapshot) ??
    memoize((date: string) => livePeriodOf(transit, snapshot, date), REMEMBERED_PERIODS)
  livePeriods.set(snapshot, periods)
  return periods(firstDate)
}

/** A rider who must arrive before this may well set out the evening before. */
const END_OF_NIGHT = '05:00'

/** The period in which a query is searched first, or the one that is `offset` periods after that. */
export const periodAround = (
  transit: TransitData,
  snapshot: LiveSnapshot,
  { atSec, arriveBy }: Pick<PlanQuery, 'atSec' | 'arriveBy'>,
  offset = 0,
) => {
  const isOvernight = arriveBy && clockTime(atSec * 1000) < END_OF_NIGHT
  const days = offset * PERIOD_DAYS - (isOvernight ? 1 : 0)
  return periodFrom(transit, snapshot, addDays(adelaideDate(atSec * 1000), days))
}
