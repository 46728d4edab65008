import { serviceDay } from '../../timetable/serviceDays'
import { NONE, type Timetable } from '../../timetable/timetable'
import { nextTripInBlock, previousTripInBlock } from '../../timetable/trips'
import { forEachInSlices } from '../../util/slices'
import type { UpdateReport } from '../decode/updates'
import { scheduledTimes } from '../runTimes'
import { runKey, type Run } from '../snapshot'
import type { Prediction } from './predictions'

/** The run that a vehicle is on before it starts another. */
export type Incoming = {
  /** Null for a trip that the timetable does not know. */
  run: Run | null
  dueInSec: number
  /** The delay that the feed copied from that run onto this one, or null if it did not. */
  copiedDelaySec: number | null
}

/** The two halves of a copy can be worked out a moment apart. */
const COPY_TOLERANCE_SEC = 30

const isNear = (a: number, b: number) => Math.abs(a - b) <= COPY_TOLERANCE_SEC

const neighbourRun =
  (neighbourOf: typeof nextTripInBlock) =>
  (timetable: Timetable, { trip, serviceDate }: Run): Run | null => {
    const neighbour = neighbourOf(timetable, trip, serviceDay(timetable, serviceDate))
    return neighbour === NONE ? null : { trip: neighbour, serviceDate }
  }

export const previousRun = neighbourRun(previousTripInBlock)
export const followingRun = neighbourRun(nextTripInBlock)

const originDelayOf = ({ calls }: Prediction) => (calls[0]?.call === 0 ? calls[0].arrival : null)

/** When each vehicle ends a trip that the timetable does not know, by its id. */
const endsOf = (unknown: readonly UpdateReport[]) =>
  new Map(
    unknown.flatMap(({ vehicleId, stops }) => {
      const end = stops.at(-1)?.arrival
      return vehicleId && end && 'sec' in end ? [[vehicleId, end.sec] as const] : []
    }),
  )

/** An unknown trip's delay cannot be compared, so the next run's is taken for a copy of it. */
const afterUnknown = (prediction: Prediction, endSec = Infinity): Incoming | null => {
  const delaySec = originDelayOf(prediction)
  const dueOutSec = prediction.scheduled.departures[0]!
  if (delaySec === null || endSec - delaySec > dueOutSec + COPY_TOLERANCE_SEC) return null
  return { run: null, dueInSec: Math.min(endSec - delaySec, dueOutSec), copiedDelaySec: delaySec }
}

/** A copy can outlast the run that it came from, and take on the delay with which that run came in. */
const isStillCopy = (known: Incoming | undefined, delaySec: number, atSec: number) =>
  typeof known?.copiedDelaySec === 'number' &&
  (isNear(known.copiedDelaySec, delaySec) ||
    known.dueInSec + delaySec <= atSec + COPY_TOLERANCE_SEC)

/**
 * Links each predicted run to its vehicle's previous one: by the vehicle's id, since a rail block
 * ends at Adelaide and the train runs on, or else by the block. `predictions` are in order of
 * departure, `unknown` are the updates that matched no run, and `before` are the last links.
 */
export const linkIncoming = async (
  timetable: Timetable,
  predictions: ReadonlyMap<string, Prediction>,
  unknown: readonly UpdateReport[],
  before: ReadonlyMap<string, Incoming>,
) => {
  const links = new Map<string, Incoming>()
  const latestOfVehicle = new Map<string, Prediction>()
  const unknownEnds = endsOf(unknown)
  const after = (run: Run | null): Incoming | null =>
    run && { run, dueInSec: scheduledTimes(timetable, run).arrivals.at(-1)!, copiedDelaySec: null }

  await forEachInSlices(predictions, ([key, prediction]) => {
    const { scheduled, vehicleId, atSec } = prediction
    const sameVehicle = vehicleId ? latestOfVehicle.get(vehicleId)?.scheduled : undefined
    latestOfVehicle.set(vehicleId, prediction)
    const endsInTime = sameVehicle && sameVehicle.arrivals.at(-1)! <= scheduled.departures[0]!
    const link = endsInTime
      ? after(sameVehicle)
      : (afterUnknown(prediction, unknownEnds.get(vehicleId)) ??
        before.get(key) ??
        after(previousRun(timetable, scheduled)))
    if (!link) return

    const delaySec = originDelayOf(prediction)
    const sourceSec = link.run
      ? predictions.get(runKey(link.run))?.calls.at(-1)?.arrival
      : link.copiedDelaySec
    const isCopy =
      delaySec !== null &&
      (isNear(sourceSec ?? Infinity, delaySec) || isStillCopy(before.get(key), delaySec, atSec))
    links.set(key, { ...link, copiedDelaySec: isCopy ? delaySec : null })
  })
  return links
}
