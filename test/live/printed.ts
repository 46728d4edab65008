import { delayMinutes } from '@halfpast/contract/status'
import { isoFromSec } from '@halfpast/contract/time'
import { boardOf } from '@halfpast/server/boards/board'
import { requireRun, tripOf } from '@halfpast/server/boards/trip'
import type { LiveView } from '@halfpast/server/live/snapshot'

export const timeOf = (at: string | number) =>
  (typeof at === 'number' ? isoFromSec(at) : at).slice(11, 19).replace(/:00$/, '')

export const boardNow = (live: LiveView, stopId: string) =>
  boardOf(live, stopId, live.snapshot.asOfSec)

/** A board, with a line such as "t1 08:04 late 4" for each departure. */
export const printedBoard = (live: LiveView, stopId: string) =>
  boardNow(live, stopId).departures.map(
    ({ tripId, expectedAt, scheduledAt, status, delaySec, notStopping, lastSeenLateSec }) => {
      if (lastSeenLateSec)
        return `${tripId} ${timeOf(scheduledAt)} ${status}, last seen late ${delayMinutes(lastSeenLateSec)}`
      const minutes = status === 'late' || status === 'early' ? ` ${delayMinutes(delaySec)}` : ''
      return `${tripId} ${timeOf(expectedAt ?? scheduledAt)} ${notStopping ? 'not stopping' : status}${minutes}`
    },
  )

export const tripNow = (live: LiveView, tripId: string) => {
  const nowSec = live.snapshot.asOfSec
  return tripOf(live, requireRun(live, tripId, undefined, nowSec), nowSec)
}

/** A trip, as "(A 08:00) B 08:07 C -": passed stops in brackets, and a dash for no live time. */
export const printedTrip = (live: LiveView, tripId: string) =>
  tripNow(live, tripId)
    .stops.map(({ stopId, expectedAt, passed }) => {
      const call = `${stopId} ${expectedAt ? timeOf(expectedAt) : '-'}`
      return passed ? `(${call})` : call
    })
    .join(' ')
