import { listIn } from '@halfpast/server/util/listIn'
import bindings from 'gtfs-realtime-bindings'

import { emptyFeeds, simulateFeeds } from '../../dev/simulator/feeds'

const { FeedMessage, TripDescriptor, TripUpdate } = bindings.transit_realtime
const { CANCELED } = TripDescriptor.ScheduleRelationship
const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship

/** Simulated feeds that can be `empty` or `frozen`, with a record of all that they have really said. */
export const unreliableFeed = (timetable) => {
  const said = { stamps: new Map(), withdrawn: new Set() }
  let latest

  const note = (bytes) => {
    const { header, entity } = FeedMessage.decode(bytes)
    for (const { tripUpdate, vehicle } of entity) {
      const { tripId, scheduleRelationship } = (tripUpdate ?? vehicle).trip
      listIn(said.stamps, tripId).push(Number(header.timestamp))
      if (scheduleRelationship === CANCELED) said.withdrawn.add(tripId)
      for (const stop of tripUpdate?.stopTimeUpdate ?? [])
        if (stop.scheduleRelationship === SKIPPED) said.withdrawn.add(`${tripId} ${stop.stopId}`)
    }
  }

  const feed = {
    said,
    health: 'sound',
    serve: (nowSec) => {
      if (feed.health === 'empty') return emptyFeeds(nowSec)
      if (feed.health === 'frozen' && latest) return latest
      latest = simulateFeeds(timetable, nowSec)
      note(latest.tripUpdates)
      note(latest.positions)
      return latest
    },
  }
  return feed
}
