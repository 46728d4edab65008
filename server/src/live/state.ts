import type { Feeds } from './decode/feeds'
import type { PositionReport } from './decode/positions'
import type { UpdateReport } from './decode/updates'
import type { Sightings } from './estimate/allRuns'
import type { Reception } from './match/reception'
import type { Alerts, LiveView } from './snapshot'

/** A snapshot, with what must be kept to make the next. */
export type LiveState = LiveView &
  Sightings & {
    feeds: Feeds
    reception: { tripUpdates: Reception<UpdateReport>; positions: Reception<PositionReport> }
    alerts: Alerts
  }
