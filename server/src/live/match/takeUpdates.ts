import { forEachInSlices } from '../../util/slices'
import type { Feed } from '../decode/feeds'
import type { UpdateReport } from '../decode/updates'
import { runKey } from '../snapshot'
import type { LiveState } from '../state'
import { linkIncoming } from './incoming'
import { firstNamedCall, predictionOf, type Prediction } from './predictions'
import { receive } from './reception'

/** A new timetable can give a known id to another trip, whose stops or times then do not fit. */
const fits = (prediction: Prediction, { stops }: UpdateReport) =>
  prediction.cancelled || stops.length === 0 || firstNamedCall(prediction) < Infinity

/** A message of updates replaces every prediction, unless it is of no use. */
export const takeUpdates = async (
  state: LiveState,
  feed: Feed<UpdateReport>,
): Promise<LiveState> => {
  const { timetable } = state
  const matched: Prediction[] = []
  const matchedSecs: number[] = []
  const unknown: UpdateReport[] = []
  await forEachInSlices(feed.reports, (report) => {
    const prediction = predictionOf(timetable, report)
    if (prediction) matched.push(prediction)
    else unknown.push(report)
    if (prediction && fits(prediction, report)) matchedSecs.push(report.atSec)
  })
  const tripUpdates = receive(state.reception.tripUpdates, feed, matchedSecs)
  const reception = { ...state.reception, tripUpdates }
  if (tripUpdates.used !== feed) return { ...state, reception }

  const predictions = new Map<string, Prediction>()
  await forEachInSlices(
    matched.toSorted((a, b) => a.scheduled.departures[0]! - b.scheduled.departures[0]!),
    (prediction) => predictions.set(runKey(prediction.scheduled), prediction),
  )
  const incoming = await linkIncoming(timetable, predictions, unknown, state.incoming)
  return { ...state, reception, predictions, incoming }
}
