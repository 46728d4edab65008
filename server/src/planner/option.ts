import { hash } from 'node:crypto'

import type { ModeFilter } from '@halfpast/contract/plan'
import type { Rankable } from '@halfpast/contract/ranking'
import { isoFromSec } from '@halfpast/contract/time'

import type { Timetable } from '../timetable/timetable'
import { routeOfTrip } from '../timetable/trips'
import type { Journey } from './search/journey'

/** A journey with as much of an itinerary as ranking needs. Only those shown get their legs drawn. */
export type Option = Rankable & { journey: Journey }

const idOf = ({ trips }: Timetable, { rides }: Journey) => {
  if (rides.length === 0) return 'walk'
  const parts = rides.map(({ run, from, to }) => [trips.ids[run.trip], run.serviceDate, from, to])
  return hash('sha1', parts.join()).slice(0, 12)
}

export const optionOf = (
  timetable: Timetable,
  zeroSec: number,
  journey: Journey,
  modeFilter: ModeFilter,
): Option => {
  const { departSec, arriveSec, meters, transfers, rides } = journey
  return {
    id: idOf(timetable, journey),
    departAt: isoFromSec(zeroSec + departSec),
    arriveAt: isoFromSec(zeroSec + arriveSec),
    // What a rider gets by subtracting the two times shown.
    durationMin: Math.max(1, Math.floor(arriveSec / 60) - Math.floor(departSec / 60)),
    walkMeters: meters,
    transfers,
    offeredUnder: [modeFilter],
    legs: rides.map(({ run }) => ({ kind: routeOfTrip(timetable, run.trip).mode })),
    journey,
  }
}
