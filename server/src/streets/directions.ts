import { bearingBetween, type LatLon, metersBetween, roundPoint } from '@halfpast/contract/geo'
import type { Turn, WalkStep } from '@halfpast/contract/walk'

import type { StreetStretch } from './trace'

/** Anything shorter, such as the crossing of a divided road, is no instruction of its own. */
const TINY_DM = 300
/** Headings are taken over this distance, so that a kerb ramp is not mistaken for a turn. */
const HEADING_METERS = 20
const STRAIGHT_DEGREES = 25
const SLIGHT_DEGREES = 55
const SHARP_DEGREES = 135

/** A part of a walk that needs no instruction after its start. */
type Run = {
  street: string | null
  dm: number
  start: LatLon
  startBearing: number
  endBearing: number
}

/** Degrees to the right, from -180 to 180. */
const angleBetween = (before: number, after: number) => ((after - before + 540) % 360) - 180

const turnOf = (angle: number): Turn => {
  const size = Math.abs(angle)
  if (size < STRAIGHT_DEGREES) return 'straight'
  const side = angle < 0 ? 'left' : 'right'
  if (size < SLIGHT_DEGREES) return `slight_${side}`
  return size > SHARP_DEGREES ? `sharp_${side}` : side
}

const startBearingOf = (points: LatLon[]) => {
  const start = points[0]!
  const ahead = points.find((point) => metersBetween(start, point) >= HEADING_METERS)
  return bearingBetween(start, ahead ?? points.at(-1)!)
}

const endBearingOf = (points: LatLon[]) => {
  const end = points.at(-1)!
  const behind = points.findLast((point) => metersBetween(point, end) >= HEADING_METERS)
  return bearingBetween(behind ?? points[0]!, end)
}

/** Cuts a walk wherever the street's name changes or the walker turns at a junction. */
const runsOf = (stretches: StreetStretch[]): Run[] => {
  const parts: StreetStretch[] = []
  for (const stretch of stretches) {
    const last = parts.at(-1)
    const carriesOn =
      last?.street === stretch.street &&
      Math.abs(angleBetween(endBearingOf(last.points), startBearingOf(stretch.points))) <
        SLIGHT_DEGREES
    if (carriesOn) {
      last.dm += stretch.dm
      last.points.push(...stretch.points)
    } else {
      parts.push({ ...stretch, points: [...stretch.points] })
    }
  }
  return parts.map(({ street, dm, points }) => ({
    street,
    dm,
    start: points[0]!,
    startBearing: startBearingOf(points),
    endBearing: endBearingOf(points),
  }))
}

/**
 * Folds tiny runs into the one before, and joins what then proves to be one street. A chain of
 * tiny runs, such as a zigzag ramp, is not folded without end: it gives a step now and then.
 */
const mergeRuns = (runs: Run[]): Run[] => {
  const merged: Run[] = []
  let foldedDm = 0
  for (const run of runs) {
    const last = merged.at(-1)
    if (!last) {
      merged.push({ ...run })
    } else if (merged.length === 1 && last.dm < TINY_DM && run.dm > last.dm) {
      merged[0] = { ...run, start: last.start, dm: last.dm + run.dm }
    } else if (run.dm < TINY_DM && foldedDm + run.dm < 2 * TINY_DM) {
      last.dm += run.dm
      foldedDm += run.dm
    } else {
      foldedDm = 0
      const bend = Math.abs(angleBetween(last.endBearing, run.startBearing))
      const carriesOn =
        run.street === last.street
          ? bend < SLIGHT_DEGREES
          : run.street === null && run.dm < 2 * TINY_DM && bend < STRAIGHT_DEGREES
      if (carriesOn) Object.assign(last, { dm: last.dm + run.dm, endBearing: run.endBearing })
      else merged.push({ ...run })
    }
  }
  return merged
}

const wholeDegrees = (bearing: number) => Math.round(bearing) % 360

type Outline = {
  from: LatLon
  to: LatLon
  meters: number
  /** From `from` to the first stretch. */
  leadInDm: number
  /** Empty for a straight line. */
  stretches: StreetStretch[]
}

export const stepsOf = ({ from, to, meters, leadInDm, stretches }: Outline): WalkStep[] => {
  const runs = mergeRuns(runsOf(stretches))
  if (runs.length === 0) {
    const bearing = bearingBetween(from, to)
    runs.push({ street: null, dm: 0, start: from, startBearing: bearing, endBearing: bearing })
  }

  let walkedDm = leadInDm
  let toldMeters = 0
  const steps = runs.map((run, i): WalkStep => {
    const before = runs[i - 1]
    walkedDm += run.dm
    const stepMeters = (i === runs.length - 1 ? meters : Math.round(walkedDm / 10)) - toldMeters
    toldMeters += stepMeters
    return {
      turn: before ? turnOf(angleBetween(before.endBearing, run.startBearing)) : 'depart',
      street: run.street,
      meters: stepMeters,
      point: roundPoint(before ? run.start : from),
      bearing: wholeDegrees(run.startBearing),
    }
  })
  const bearing = wholeDegrees(runs.at(-1)!.endBearing)
  return [...steps, { turn: 'arrive', street: null, meters: 0, point: roundPoint(to), bearing }]
}
