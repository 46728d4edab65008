import { metersBetween } from '@halfpast/contract/geo'
import type { PlanNote } from '@halfpast/contract/plan'
import { inRegion } from '@halfpast/contract/region'
import {
  addDays,
  adelaideDate,
  adelaideInstant,
  clockTime,
  secFromMs,
} from '@halfpast/contract/time'

import { walkBetween } from '../../streets/walk'
import { isCrawl } from '../crawl'
import { walksAtStation } from '../ends'
import type { Journey } from '../journey'
import { type Planning, searchOf, startSecOf } from '../planning'
import { reachFrom } from '../search/reach'
import { NEVER } from '../search/rules'
import { firstOpenJourneys, noteOf, placeOfStop } from './note'

const NIGHT = { from: '18:00', to: '04:00' }

/** A trip that leaves more than this share of the distance is no help. */
const MOST_SHARE_LEFT = 0.5

/** The nearest stop in a straight line may not be the nearest on foot. */
const STOPS_TRIED = 4

/** Nobody walks further than this, so it is not worth tracing along streets. */
const WALKABLE_METERS = 5000

/** The seconds until the night ends, or null by day. */
const nightLeftAt = (atSec: number) => {
  const [date, time] = [adelaideDate(atSec * 1000), clockTime(atSec * 1000)]
  if (time >= NIGHT.to && time < NIGHT.from) return null
  return secFromMs(adelaideInstant(addDays(date, time < NIGHT.to ? 0 : 1), NIGHT.to)) - atSec
}

/** Where tonight's only way is a crawl, getting near must beat it by this much. */
const SOONER_THAN_CRAWL_SEC = 3600

/** How long the rider has in which to get near, or null if they need not. */
const timeToGetNear = (planning: Planning, found: Journey[]) => {
  const { atSec, arriveBy } = planning
  const nightSec = arriveBy ? null : nightLeftAt(atSec)
  if (nightSec === null) return null
  const tonight = found.filter(({ departSec }) => departSec < atSec + nightSec)
  if (!tonight.every((journey) => isCrawl(planning, journey))) return null
  return Math.min(
    nightSec,
    ...tonight.map(({ arriveSec }) => arriveSec - SOONER_THAN_CRAWL_SEC - atSec),
  )
}

export const lastServiceNote = (planning: Planning, found: Journey[]): PlanNote | undefined => {
  const { timetable, origin, destination } = planning
  const leftSec = timeToGetNear(planning, found)
  if (leftSec === null) return undefined

  const startSec = startSecOf(planning)
  const { alightedSec } = reachFrom(searchOf(planning), startSec, { untilSec: startSec + leftSec })
  const mostMeters = MOST_SHARE_LEFT * metersBetween(origin, destination)
  const straightMeters = (stop: number) => metersBetween(timetable.stops[stop]!, destination)
  const reached = timetable.stops
    .filter(
      (stop, index) =>
        alightedSec[index]! < NEVER && inRegion(stop) && straightMeters(index) <= mostMeters,
    )
    .map(({ station }) => station)
  const nearest = [...new Set(reached)]
    .map((station) => ({ station, meters: straightMeters(station) }))
    .toSorted((a, b) => a.meters - b.meters)
    .slice(0, STOPS_TRIED)
    .map(({ station, meters }) => {
      const streets = meters <= WALKABLE_METERS ? planning.walkNetwork.streets : null
      return {
        station,
        meters: walkBetween(streets, timetable.stops[station]!, destination).meters,
      }
    })

  for (const { station, meters } of nearest.toSorted((a, b) => a.meters - b.meters)) {
    const [first] = firstOpenJourneys(
      { ...planning, egress: walksAtStation(timetable, station) },
      leftSec,
    )
    if (!first) continue
    return {
      kind: 'last_service',
      ...noteOf(planning, first),
      metersLeft: meters,
      replan: { destination: placeOfStop(timetable, station) },
    }
  }
  return undefined
}
