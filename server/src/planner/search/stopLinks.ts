import { changeWeight } from './criteria'
import {
  ABOARD,
  ARRIVE_SEC,
  boundAt,
  CHANGING,
  DEPART_SEC,
  LATER,
  least,
  linkFrom,
  NO_LINK,
  setBound,
  setToEither,
  WAITING,
} from './links'
import { addRecent, fillRecent, RECENT_BOUND, RECENT_PER_STOP, recentFrom } from './recent'
import { NEVER } from './rules'
import { type Changes, stopCountOf } from './schedule'

/** The links that leave each stop, as the backward scan finds them, and the changes that lead to those. */
export const createStopLinks = (changes: Changes) => {
  const { first, toStop, meters, seconds } = changes
  /** For each stop, the first link to leave it. */
  const firstAtStop = new Int32Array(stopCountOf(changes))
  /** For each stop, the last moment at which getting off there leads anywhere. */
  const lastAlightSec = new Int32Array(stopCountOf(changes))
  const recent = new Int32Array(stopCountOf(changes) * RECENT_PER_STOP).fill(NEVER)

  /** Puts a link first at the stop that it leaves. */
  const addAtStop = (links: Int32Array, link: number, stop: number) => {
    const later = (links[link + LATER] = firstAtStop[stop]!)
    firstAtStop[stop] = link
    setToEither(links, link + WAITING, link + ABOARD, later + WAITING)
    addRecent(recent, stop, links, link + DEPART_SEC)
    if (later !== NO_LINK) return

    // A stop's first link found is its last to leave, and says how late a change to it can start.
    const departSec = links[link + DEPART_SEC]!
    for (let change = first[stop]!, end = first[stop + 1]!; change < end; change++) {
      const from = toStop[change]!
      lastAlightSec[from] = Math.max(lastAlightSec[from]!, departSec - seconds[change]!)
    }
  }

  /** Sets the bound of a rider who gets off a link at a stop to change. */
  const setChanging = (links: Int32Array, link: number, stop: number) => {
    const sec = links[link + ARRIVE_SEC]!
    let arriveSec = NEVER
    let transfers = NEVER
    let weight = NEVER
    for (let change = first[stop]!, end = first[stop + 1]!; change < end; change++) {
      const to = toStop[change]!
      const readySec = sec + seconds[change]!
      const entry = recentFrom(recent, to, readySec)
      const walkWeight = changeWeight(meters[change]!)
      // One variable for either table would stop `recent` from being compiled as a constant.
      if (recent[entry]! >= readySec) {
        arriveSec = least(arriveSec, recent[entry + RECENT_BOUND]!)
        transfers = least(transfers, recent[entry + RECENT_BOUND + 1]! + 1)
        weight = least(weight, recent[entry + RECENT_BOUND + 2]! + walkWeight)
      } else {
        const waiting = boundAt(links, linkFrom(links, firstAtStop[to]!, readySec) + WAITING)
        arriveSec = least(arriveSec, waiting.arriveSec)
        transfers = least(transfers, waiting.transfers + 1)
        weight = least(weight, waiting.weight + walkWeight)
      }
    }
    setBound(links, link + CHANGING, arriveSec, transfers, weight)
  }

  const clear = () => {
    for (let stop = 0; stop < firstAtStop.length; stop++)
      if (firstAtStop[stop] !== NO_LINK) fillRecent(recent, stop, NEVER)
    firstAtStop.fill(NO_LINK)
    lastAlightSec.fill(-NEVER)
  }

  return { firstAtStop, lastAlightSec, addAtStop, setChanging, clear }
}
