/** A way of going is a journey's stops for getting on and off, whatever the time and the route numbers. */
import { metersBetween } from '@halfpast/contract/geo'

import type { Timetable, TimetableStop } from '../../timetable/timetable'
import type { Stage } from '../journey'
import { routeOf } from '../ways'
import type { Option } from './option'

/** The same line or route, or another of its mode that links the same places. */
const linksTheSame =
  (isSamePlace: (a: TimetableStop, b: TimetableStop) => boolean) =>
  (timetable: Timetable, a: Stage, b: Stage) => {
    const { stops } = timetable
    const [route, other] = [routeOf(timetable, a), routeOf(timetable, b)]
    return (
      route.mode === other.mode &&
      (route.name === other.name ||
        (isSamePlace(stops[a.from]!, stops[b.from]!) && isSamePlace(stops[a.to]!, stops[b.to]!)))
    )
  }

/** In the city, the routes of one corridor use stops up to this far apart. */
const CORRIDOR_METERS = 400

const isSameCorridor = linksTheSame((a, b) => metersBetween(a, b) <= CORRIDOR_METERS)
const isSameStage = linksTheSame((a, b) => a.station === b.station)

export const isSameMainRide = (
  timetable: Timetable,
  { mainStage: a }: Option,
  { mainStage: b }: Option,
) => a !== undefined && b !== undefined && isSameCorridor(timetable, a, b)

export const isSameWay = (timetable: Timetable, { stages: a }: Option, { stages: b }: Option) =>
  a.length === b.length && a.every((stage, index) => isSameStage(timetable, stage, b[index]!))
