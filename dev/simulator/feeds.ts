import type { Timetable } from '@halfpast/server/timetable/timetable'
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings'

import { alertsOf } from './alerts'
import { positionOf } from './positions'
import { tripUpdateOf } from './tripUpdates'
import { DEFAULT_SEED, runsAround } from './truth'

export type Feeds = Record<'tripUpdates' | 'positions' | 'alerts', Uint8Array>

const POSITIONS_EVERY_SEC = 15
const UPDATES_EVERY_SEC = 60
/** The real alerts feed stamps Adelaide's wall clock as if it were UTC. */
const ALERTS_AHEAD_SEC = 9.5 * 3600

export const encodeFeed = (
  timestamp: number,
  entities: Omit<transit_realtime.IFeedEntity, 'id'>[],
) =>
  bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '1.0', timestamp },
    entity: entities.map((entity, index) => ({ id: `${timestamp}-${index}`, ...entity })),
  }).finish()

export const emptyFeeds = (nowSec: number): Feeds => {
  const empty = encodeFeed(nowSec, [])
  return { tripUpdates: empty, positions: empty, alerts: empty }
}

/** What Adelaide Metro's three live feeds would say at an instant, quirks included. */
export const simulateFeeds = (timetable: Timetable, nowSec: number, seed = DEFAULT_SEED): Feeds => {
  const updatesSec = nowSec - (nowSec % UPDATES_EVERY_SEC)
  const positionsSec = nowSec - (nowSec % POSITIONS_EVERY_SEC)
  const runs = runsAround(timetable, updatesSec, seed)
  const updates = runs.flatMap((run) => tripUpdateOf(timetable, run, updatesSec) ?? [])
  const positions = runs
    .filter(({ arrival }) => arrival.at(-1)! > positionsSec)
    .flatMap((run) => positionOf(timetable, run, positionsSec) ?? [])
  return {
    tripUpdates: encodeFeed(
      updatesSec,
      updates.map((tripUpdate) => ({ tripUpdate })),
    ),
    positions: encodeFeed(
      positionsSec,
      positions.map((vehicle) => ({ vehicle })),
    ),
    alerts: encodeFeed(
      updatesSec + ALERTS_AHEAD_SEC,
      alertsOf(timetable, nowSec).map((alert) => ({ alert })),
    ),
  }
}
