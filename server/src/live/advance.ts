import { lacksToday } from '../timetable/serviceDays'
import type { Timetable } from '../timetable/timetable'
import { alertsAt, serviceAlertsOf } from './alerts/serviceAlerts'
import type { Feeds } from './decode/feeds'
import { isUsable, liveRuns } from './estimate/allRuns'
import { noExperience, type Experience } from './learn/experience'
import { isQuiet, takeQuiet } from './match/quiet'
import { NO_RECEPTION } from './match/reception'
import { takePositions } from './match/takePositions'
import { takeUpdates } from './match/takeUpdates'
import { rebase } from './recall/rebase'
import { recall } from './recall/recall'
import { emptySnapshot, NO_ALERTS } from './snapshot'
import type { LiveState } from './state'

export type { LiveState }

const blankState = (timetable: Timetable, experience: Experience, nowSec: number): LiveState => ({
  timetable,
  experience,
  snapshot: emptySnapshot(nowSec),
  feeds: {},
  reception: { tripUpdates: NO_RECEPTION, positions: NO_RECEPTION },
  predictions: new Map(),
  incoming: new Map(),
  tracks: new Map(),
  watches: new Map(),
  alerts: NO_ALERTS,
})

/** Matches those of the feeds that the state has not seen. */
const takeFeeds = async (before: LiveState, feeds: Feeds, nowSec: number) => {
  const { tripUpdates, positions, alerts } = feeds
  let state = { ...before, feeds }
  if (tripUpdates && tripUpdates !== before.feeds.tripUpdates)
    state = await takeUpdates(state, tripUpdates)
  if (positions && positions !== before.feeds.positions)
    state = await takePositions(state, positions, nowSec)
  if (alerts && alerts !== before.feeds.alerts)
    state = { ...state, alerts: await serviceAlertsOf(state.timetable, alerts) }
  return state
}

/** The state to go on from. A new timetable inherits what was known, even during an outage. */
const startingFrom = async (before: LiveState | null, blank: LiveState, nowSec: number) => {
  if (!before || before.snapshot.asOfSec > nowSec) return blank
  if (before.timetable === blank.timetable) return before
  const { tripUpdates, positions } = before.reception
  return takeFeeds(
    { ...blank, snapshot: await rebase(before, blank.timetable) },
    { tripUpdates: tripUpdates.used, positions: positions.used },
    nowSec,
  )
}

const dataSecOf = ({ reception: { tripUpdates, positions } }: LiveState, nowSec: number) => {
  const stamps = [tripUpdates, positions].flatMap(({ dataSec }) =>
    dataSec !== null && dataSec <= nowSec ? dataSec : [],
  )
  return stamps.length > 0 ? Math.max(...stamps) : null
}

/** The next state. A clock that was set back starts everything afresh but the `experience`. */
export const advance = async (
  before: LiveState | null,
  timetable: Timetable,
  feeds: Feeds,
  nowSec: number,
  experience = before?.experience ?? noExperience(),
): Promise<LiveState> => {
  const start = await startingFrom(before, blankState(timetable, experience, nowSec), nowSec)
  const taken = await takeFeeds(start, feeds, nowSec)
  const quiet = isQuiet(taken, nowSec)
  const state = quiet ? takeQuiet(taken) : taken
  const dataSec = dataSecOf(state, nowSec)
  const estimated = await liveRuns(state, state.snapshot.runs, nowSec)
  const snapshot = {
    revision: (before?.snapshot.revision ?? 0) + 1,
    asOfSec: nowSec,
    liveAvailable: quiet || (dataSec !== null && isUsable(dataSec, nowSec)),
    dataSec,
    timetableEnded: lacksToday(timetable, nowSec),
    ...(await recall(state, estimated, dataSec, nowSec)),
    ...alertsAt(state.alerts, nowSec),
  }
  return { ...state, snapshot }
}
