import { HOUR_SEC } from '@halfpast/contract/time'

import { dayRunningBetween } from '../../timetable/running'
import { lacksToday } from '../../timetable/serviceDays'
import type { Feed } from '../decode/feeds'
import { knownRuns } from '../runTimes'
import type { RunTimes } from '../snapshot'
import type { LiveState } from '../state'
import type { Reception } from './reception'

const isAwaited = ({ cancelled, departures, arrivals }: RunTimes, nowSec: number) =>
  !cancelled && departures[0]! <= nowSec + HOUR_SEC && nowSec < arrivals.at(-1)!

/** Whether the feeds are empty because nothing is running, which is not an outage. */
export const isQuiet = ({ timetable, snapshot, feeds }: LiveState, nowSec: number) =>
  (feeds.tripUpdates?.reports.every(({ cancelled }) => cancelled) ??
    feeds.positions?.reports.length === 0) &&
  !lacksToday(timetable, nowSec) &&
  !dayRunningBetween(timetable, nowSec, nowSec) &&
  ![...knownRuns(snapshot).values()].some((times) => isAwaited(times, nowSec))

const heard = <Report>(reception: Reception<Report>, feed: Feed<Report> | undefined) =>
  feed ? { ...reception, dataSec: feed.atSec } : reception

/** Takes quiet feeds at their word: the last runs are over. Cancellations still stand. */
export const takeQuiet = (state: LiveState): LiveState => {
  const { feeds, reception, predictions, tracks } = state
  return {
    ...state,
    reception: {
      tripUpdates: heard(reception.tripUpdates, feeds.tripUpdates),
      positions: heard(reception.positions, feeds.positions),
    },
    predictions: new Map([...predictions].filter(([, { cancelled }]) => cancelled)),
    tracks: reception.positions.used === feeds.positions ? tracks : new Map(),
  }
}
