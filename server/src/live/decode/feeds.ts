import { DAY_SEC, HOUR_SEC } from '@halfpast/contract/time'

import { readAlert, type AlertReport } from './alerts'
import {
  openMessage,
  readEntries,
  type EntityReader,
  type Entry,
  type FeedName,
  type Message,
} from './message'
import { readPosition, type PositionReport } from './positions'
import { readUpdate, type UpdateReport } from './updates'

export type Feed<Report> = Pick<Message, 'stampSec' | 'digest'> & {
  /** The time that the message is taken to be of. */
  atSec: number
  entries: readonly Entry<Report>[]
  reports: readonly Report[]
}

/** The latest whole message of each feed. */
export type Feeds = {
  tripUpdates?: Feed<UpdateReport>
  positions?: Feed<PositionReport>
  alerts?: Feed<AlertReport>
}

/** `keptSec` is how long a differential feed's entity lasts if it is never replaced or deleted. */
type Kind<Report> = { read: EntityReader<Report>; keptSec: number }

const POSITIONS: Kind<PositionReport> = { read: readPosition, keptSec: 600 }
const UPDATES: Kind<UpdateReport> = { read: readUpdate, keptSec: 12 * HOUR_SEC }
const ALERTS: Kind<AlertReport> = { read: readAlert, keptSec: 90 * DAY_SEC }

/** A stamp up to this far ahead comes from a clock that is a little out. One beyond gives no times. */
const CLOCK_SKEW_SEC = 5 * 60
/** So many vehicles never all stand still from one message to the next. */
const ALWAYS_CHANGING_REPORTS = 50

const feedOf = async <Report>(
  { read, keptSec }: Kind<Report>,
  message: Message,
  held: Feed<Report> | undefined,
  atSec: number,
): Promise<Feed<Report>> => {
  const { stampSec, digest, isDifferential } = message
  const standing = isDifferential ? held?.entries.filter((old) => atSec - old.atSec <= keptSec) : []
  const entries = await readEntries(message, read, atSec, standing ?? [])
  return { stampSec, digest, atSec, entries, reports: entries.map(({ report }) => report) }
}

/** The feed as a message of updates or positions leaves it, which is unchanged if the message is no newer. */
const newerFeed = async <Report>(
  kind: Kind<Report>,
  message: Message,
  held: Feed<Report> | undefined,
  nowSec: number,
) => {
  const { stampSec, digest } = message
  if (held) {
    // A cache in front of the feed can serve an older message after a newer one.
    const skewSec = held.stampSec - held.atSec
    const goesBack = stampSec < held.atSec - skewSec && held.atSec <= nowSec
    const isFrozen = digest === held.digest && held.reports.length >= ALWAYS_CHANGING_REPORTS
    if (goesBack || isFrozen) return held
    if (stampSec === held.stampSec) return feedOf(kind, message, held, held.atSec)
  }
  const isSkewed = stampSec > nowSec && stampSec <= nowSec + CLOCK_SKEW_SEC
  return feedOf(kind, message, held, isSkewed ? nowSec : stampSec)
}

/** Takes in one download. It rejects if the bytes are not a whole message. */
export const withFeed = async (
  feeds: Feeds,
  name: FeedName,
  bytes: Uint8Array,
  nowSec: number,
): Promise<Feeds> => {
  const message = openMessage(bytes, nowSec)
  // This feed's own stamp runs about ten hours ahead.
  if (name === 'alerts')
    return { ...feeds, alerts: await feedOf(ALERTS, message, feeds.alerts, nowSec) }
  if (name === 'positions')
    return { ...feeds, positions: await newerFeed(POSITIONS, message, feeds.positions, nowSec) }
  return { ...feeds, tripUpdates: await newerFeed(UPDATES, message, feeds.tripUpdates, nowSec) }
}
