import { delayMinutes, statusOf } from '@halfpast/contract/status'

import type { RunTimes } from '../snapshot'
import type { Draft } from './hops'

/** A smaller change than this may be noise. Riders hear sooner of an earlier time than of a later one. */
const NOISE_EARLIER_SEC = 10
const NOISE_LATER_SEC = 15

const readsAlike = (a: number, b: number, dueSec: number) =>
  Math.floor(a / 60) === Math.floor(b / 60) &&
  delayMinutes(a - dueSec) === delayMinutes(b - dueSec) &&
  statusOf(a - dueSec) === statusOf(b - dueSec)

const steadied = (sec: number, shownSec: number, dueSec: number) => {
  const mayBeNoise = sec > shownSec - NOISE_EARLIER_SEC && sec < shownSec + NOISE_LATER_SEC
  return mayBeNoise && !readsAlike(sec, shownSec, dueSec) ? shownSec : sec
}

/** Passed calls keep the times that riders were `shown`, and noise changes no minute or status ahead. */
export const keepSteady = ({ arrivals, departures }: Draft, shown: RunTimes, nextCall: number) => {
  for (let call = 0; call < nextCall; call++) {
    arrivals[call] = shown.arrivals[call]!
    departures[call] = shown.departures[call]!
  }
  for (let call = nextCall; call < arrivals.length; call++) {
    arrivals[call] = steadied(
      arrivals[call]!,
      shown.arrivals[call]!,
      shown.scheduledArrivals[call]!,
    )
    departures[call] = steadied(
      departures[call]!,
      shown.departures[call]!,
      shown.scheduledDepartures[call]!,
    )
  }
}
