import { serviceDay } from '../timetable/serviceDays'
import { NONE, type Timetable } from '../timetable/timetable'
import { nextTripInBlock, previousTripInBlock } from '../timetable/trips'
import type { Prediction } from './predictions'
import { forEachInSlices } from './slices'
import { runKey, type Run } from './snapshot'

/** The run that a vehicle is on before it starts another. */
export type Incoming = {
  run: Run
  /** The delay that the feed copied from that run onto this one, or null if it did not. */
  copiedDelaySec: number | null
}

/** The two halves of a copy can be worked out a moment apart. */
const COPY_TOLERANCE_SEC = 30

const neighbourRun =
  (neighbourOf: typeof nextTripInBlock) =>
  (timetable: Timetable, { trip, serviceDate }: Run): Run | null => {
    const neighbour = neighbourOf(timetable, trip, serviceDay(timetable, serviceDate))
    return neighbour === NONE ? null : { trip: neighbour, serviceDate }
  }

const previousRun = neighbourRun(previousTripInBlock)
export const followingRun = neighbourRun(nextTripInBlock)

/**
 * Links each predicted run to its vehicle's previous one: by the block, or else by the vehicle's
 * id, since a rail block ends at Adelaide and the train runs on. `predictions` are in order of
 * departure. A copy found `before` is remembered, because it can outlast the run it came from.
 */
export const linkIncoming = async (
  timetable: Timetable,
  predictions: ReadonlyMap<string, Prediction>,
  before: ReadonlyMap<string, Incoming>,
) => {
  const links = new Map<string, Incoming>()
  const latestOfVehicle = new Map<string, Prediction>()
  await forEachInSlices(predictions, ([key, prediction]) => {
    const { scheduled, vehicleId, calls } = prediction
    const sameVehicle = vehicleId ? latestOfVehicle.get(vehicleId)?.scheduled : undefined
    latestOfVehicle.set(vehicleId, prediction)
    const endsInTime = sameVehicle && sameVehicle.arrivals.at(-1)! <= scheduled.departures[0]!
    const incoming = endsInTime ? sameVehicle : previousRun(timetable, scheduled)
    if (!incoming) return

    const originDelaySec = calls[0]?.call === 0 ? calls[0].arrival : null
    const sources = [
      predictions.get(runKey(incoming))?.calls.at(-1)?.arrival,
      before.get(key)?.copiedDelaySec,
    ]
    const isCopy =
      originDelaySec !== null &&
      sources.some(
        (sec) => typeof sec === 'number' && Math.abs(sec - originDelaySec) <= COPY_TOLERANCE_SEC,
      )
    links.set(key, { run: incoming, copiedDelaySec: isCopy ? originDelaySec : null })
  })
  return links
}
