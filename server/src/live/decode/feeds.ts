import { readAlert, type AlertReport } from './alerts'
import { readFeed, type Feed, type FeedName } from './message'
import { readPosition, type PositionReport } from './positions'
import { readUpdate, type UpdateReport } from './updates'

/** The latest good message of each feed. */
export type Feeds = {
  tripUpdates?: Feed<UpdateReport>
  positions?: Feed<PositionReport>
  alerts?: Feed<AlertReport>
}

/** A cache in front of the feed can serve an older message after a newer one. */
const goesBack = (feed: Feed<unknown>, held: Feed<unknown> | undefined, nowSec: number) =>
  held !== undefined && feed.atSec < held.atSec && held.atSec <= nowSec

/** Takes in one download. It rejects if the bytes are not a whole message. */
export const withFeed = async (
  feeds: Feeds,
  name: FeedName,
  bytes: Uint8Array,
  nowSec: number,
): Promise<Feeds> => {
  if (name === 'alerts') {
    // This feed's own stamp runs about ten hours ahead.
    return { ...feeds, alerts: { ...(await readFeed(bytes, readAlert, nowSec)), atSec: nowSec } }
  }
  if (name === 'positions') {
    const positions = await readFeed(bytes, readPosition, nowSec)
    return goesBack(positions, feeds.positions, nowSec) ? feeds : { ...feeds, positions }
  }
  const updates = await readFeed(bytes, readUpdate, nowSec)
  if (goesBack(updates, feeds.tripUpdates, nowSec)) return feeds
  // A message with nothing in it does not say that a cancelled run is back.
  const cancellations = feeds.tripUpdates?.reports.filter(({ cancelled }) => cancelled) ?? []
  const reports = updates.reports.length > 0 ? updates.reports : cancellations
  return { ...feeds, tripUpdates: { ...updates, reports } }
}
