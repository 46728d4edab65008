import type { EstimateSource, Occupancy, Progress, ServiceAlert } from '@halfpast/contract/live'

import type { Timetable } from '../timetable/timetable'

/** A trip on one service date. `trip` is the trip's index in the timetable. */
export type Run = { trip: number; serviceDate: string }

export const runKey = (run: Run): string => `${run.trip}@${run.serviceDate}`

/** A vehicle's last report. */
export type Vehicle = {
  lat: number
  lon: number
  bearing: number | null
  metersPerSec: number | null
  atSec: number
  wheelchair: boolean | null
  airConditioned: boolean | null
  occupancy: Occupancy | null
}

export type Estimate = {
  source: EstimateSource
  updatedSec: number
  /** Calls before this one have no live time. It is 0 unless an update leaves out coming stops. */
  fromCall: number
}

/**
 * How many seconds sooner and later than estimated a vehicle is likely to come, in turn for each
 * of a run's last calls. The calls before those share the first pair.
 */
export type Spread = readonly number[]

/** With the time of the position, and the time that the vehicle was first seen at that spot. */
export type RunProgress = Progress & { atSec: number; sinceSec: number }

/**
 * All that is known of one run. The arrays hold epoch seconds, one for each call of the trip.
 * Expected times never run backwards. At a call with no live time they are the scheduled ones, or
 * as late as the run was last seen.
 */
export type RunTimes = Run & {
  scheduledArrivals: readonly number[]
  scheduledDepartures: readonly number[]
  arrivals: readonly number[]
  departures: readonly number[]
  /** Null for a run with no live times, which is `scheduled` or `cancelled`. */
  estimate: Estimate | null
  /** Read it with `likelyRange`. */
  spread: Spread
  /** When positions showed the vehicle reach each call so far, or null where they did not. */
  arrived: readonly (number | null)[]
  /** Calls for which the agency says that it has no times, though the run has an `estimate`. */
  blindCalls: readonly number[]
  cancelled: boolean
  /** Cancelled, and the agency asks that it be left off every list. */
  unlisted: boolean
  /** Calls at which the vehicle will not stop. */
  skippedCalls: readonly number[]
  /** Null unless a position under 2 minutes old lies on the trip's shape. */
  progress: RunProgress | null
  /** Null once the position is over 10 minutes old. */
  vehicle: Vehicle | null
  /** It will leave late because its vehicle is still on the previous run. */
  waitingForIncoming: boolean
}

/** An open end is null. */
export type Period = { startSec: number | null; endSec: number | null }

/** One thing that an alert is about, in a timetable's terms. A null part leaves it open. */
export type AlertScope = {
  routeIds: readonly string[]
  direction: number | null
  trips: readonly number[] | null
  serviceDate: string | null
  stops: readonly number[]
  /** Whether it matters only at `stops`, along the whole of its routes, or to everyone who waits for them. */
  reach: 'stops' | 'routes' | 'everywhere'
}

export type AlertTerms = {
  scopes: readonly AlertScope[]
  periods: readonly Period[]
  noService: boolean
}

export type Alerts = {
  /** Current and coming alerts. Find those that concern something with `alertsAbout`. */
  alerts: readonly ServiceAlert[]
  /** Where and when each applies, by its id. */
  alertTerms: ReadonlyMap<string, AlertTerms>
}

export const NO_ALERTS: Alerts = { alerts: [], alertTerms: new Map() }

/** The live state at one moment. It is never changed, and survives `structuredClone`. */
export type LiveSnapshot = Alerts & {
  /** Counts up with every new snapshot, so it can key whatever is derived from one. */
  revision: number
  asOfSec: number
  /** False when neither predictions nor positions have been of use lately, unless nothing is running. */
  liveAvailable: boolean
  /** The stamp of the newest predictions or positions that were of use. */
  dataSec: number | null
  timetableEnded: boolean
  /** Every run that the feeds say anything about, by `runKey`. Look one up with `runTimes`. */
  runs: ReadonlyMap<string, RunTimes>
  /** How runs ended or were last seen, once they have no live times. These come before `runs`. */
  remembered: ReadonlyMap<string, RunTimes>
}

/** A snapshot with the timetable whose indexes it uses. */
export type LiveView = { timetable: Timetable; snapshot: LiveSnapshot }

/** A view, and the time at which it is read. */
export type Moment = LiveView & { nowSec: number }

export const emptySnapshot = (asOfSec: number): LiveSnapshot => ({
  revision: 0,
  asOfSec,
  liveAvailable: false,
  dataSec: null,
  timetableEnded: false,
  runs: new Map(),
  remembered: new Map(),
  ...NO_ALERTS,
})

/** Plans rest on live times or else the timetable, so their threads are spared what is only remembered. */
export const forPlanning = (snapshot: LiveSnapshot): LiveSnapshot => ({
  ...snapshot,
  remembered: new Map(),
})
