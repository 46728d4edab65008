import type { DatabaseService } from './database/service'
import type { LiveSnapshot } from './live/read'
import type { Mailer } from './mail/mailer'
import type { Places } from './places/places'
import type { Settings } from './settings'
import type { StreetGraph } from './streets/graph'
import type { Timetable } from './timetable/timetable'

/** Epoch milliseconds. */
export type Clock = { now: () => number }

export type TimetableSource = {
  /** Throws a 503 until the first timetable is loaded, which is after every plugin is registered. */
  current: () => Timetable
  /** Listeners get each timetable, the first included, one after another. The live state's is first. */
  onSwap: (listener: (timetable: Timetable) => void | Promise<void>) => void
  /** Checks the feed's version now, and waits for any import and its listeners. It never rejects. */
  refresh: () => Promise<void>
}

export type LiveSource = {
  /** A snapshot, and the timetable that its indexes refer to. */
  current: () => { timetable: Timetable; snapshot: LiveSnapshot }
  /** Reads every live feed now. */
  refresh: () => Promise<void>
}

/** What the routes of every folder are handed. */
export type Context = {
  settings: Settings
  clock: Clock
  mailer: Mailer
  database: DatabaseService
  timetable: TimetableSource
  live: LiveSource
  streets: StreetGraph | null
  places: Places
}
