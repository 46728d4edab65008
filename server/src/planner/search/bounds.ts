import { egressWeight } from './criteria'
import { ARRIVES, AT_POSITION, CONNECTION_LENGTH, FROM, LEAVES, OF_CHAIN, TO } from './hour'
import {
  ABOARD,
  ARRIVE_SEC,
  boundAt,
  CHAIN,
  CHANGING,
  DEPART_SEC,
  LATER,
  NEXT,
  NO_LINK,
  POSITION,
  ROW_LENGTH,
  setBound,
  setToEither,
  TO_STOP,
  WAITING,
} from './links'
import { perNetwork } from './perNetwork'
import type { Reach } from './reach'
import { MAX_JOURNEY_SEC, NEVER, NO_STOP } from './rules'
import { egressAt, type Range, rangeAt, type Search } from './schedule'
import { createStopLinks } from './stopLinks'

/** The links of one search, each with the best that can be hoped for from it. */
export type Bounds = {
  search: Search
  /** No link leaves before this. */
  fromSec: number
  deadlineSec: number
  links: Int32Array
  lastLink: number
  /** For each stop, the first link to leave it. */
  firstAtStop: Int32Array
}

const backwardScanOf = perNetwork((changes, chainCount) => {
  const { firstAtStop, lastAlightSec, addAtStop, setChanging, clear } = createStopLinks(changes)
  /** For each chain, its first link. */
  const firstOfChain = new Int32Array(chainCount)

  const addLink = (bounds: Bounds, { rows, startSec }: Range, row: number, to: number) => {
    const { search, deadlineSec, links } = bounds
    const chain = rows[row + OF_CHAIN]!
    const arriveSec = startSec + rows[row + ARRIVES]!
    const next = firstOfChain[chain]!
    const link = (firstOfChain[chain] = bounds.lastLink += ROW_LENGTH)
    links[link + DEPART_SEC] = startSec + rows[row + LEAVES]!
    links[link + NEXT] = next
    links[link + ARRIVE_SEC] = arriveSec
    links[link + TO_STOP] = to
    links[link + CHAIN] = chain
    links[link + POSITION] = rows[row + AT_POSITION]!

    // The rider may walk to the end, stay aboard, or change.
    const walk = to === NO_STOP ? null : egressAt(search, to)
    const endSec = walk ? arriveSec + walk.seconds : NEVER
    if (endSec > deadlineSec) setBound(links, link + ABOARD, NEVER, NEVER, NEVER)
    else setBound(links, link + ABOARD, endSec, 0, egressWeight(endSec, walk!.meters))
    setToEither(links, link + ABOARD, link + ABOARD, next + ABOARD)
    if (to !== NO_STOP) {
      setChanging(links, link, to)
      setToEither(links, link + ABOARD, link + ABOARD, link + CHANGING)
    }

    const from = rows[row + FROM]!
    if (from !== NO_STOP) addAtStop(links, link, from)
  }

  const scan = (bounds: Bounds, { boardedSec, untilSec }: Reach, range: Range) => {
    const { rows, startSec, first, end } = range
    const { schedule, modes } = bounds.search
    const { chainMode } = schedule
    for (let row = end - CONNECTION_LENGTH; row >= first; row -= CONNECTION_LENGTH) {
      const chain = rows[row + OF_CHAIN]!
      const to = rows[row + TO]!
      const mayAlight = to !== NO_STOP && startSec + rows[row + ARRIVES]! <= lastAlightSec[to]!
      if (!mayAlight && firstOfChain[chain] === NO_LINK) continue
      const departSec = startSec + rows[row + LEAVES]!
      const isInReach =
        departSec >= boardedSec[chain]! ||
        (departSec > untilSec && (chainMode[chain]! & modes) !== 0)
      if (isInReach) addLink(bounds, range, row, mayAlight ? to : NO_STOP)
    }
  }
  return { firstAtStop, lastAlightSec, firstOfChain, scan, clear }
})

/** It takes longer to allocate than to fill, so each search hands it on to the next. */
let spareLinks: Int32Array = new Int32Array(ROW_LENGTH).fill(NEVER)

const withRoom = (links: Int32Array, length: number) => {
  if (links.length >= length) return links
  const larger = new Int32Array(Math.max(length, 2 * links.length))
  larger.set(links)
  return larger
}

/** The latest departure found so far that makes the earliest arrival, or `-NEVER`. */
const departureOfFirst = ({ search, links, firstAtStop }: Bounds, { arriveSec }: Reach) => {
  let departSec = -NEVER
  for (const { stop, seconds } of search.access) {
    let link = firstAtStop[stop]!
    for (; boundAt(links, link + WAITING).arriveSec <= arriveSec; link = links[link + LATER]!)
      departSec = Math.max(departSec, links[link + DEPART_SEC]! - seconds)
  }
  return departSec
}

/**
 * Scans backward over the connections that are within reach, from `slackSec` after the first
 * journey arrives to as long before it leaves, and lends the bounds to `read`. They are not valid
 * after it returns.
 */
export const withBounds = <Result>(
  search: Search,
  reach: Reach,
  { fromSec, slackSec }: { fromSec: number; slackSec: number },
  read: (bounds: Bounds) => Result,
) => {
  const { schedule } = search
  const deadlineSec = reach.arriveSec + slackSec
  const { firstAtStop, lastAlightSec, firstOfChain, scan, clear } = backwardScanOf(schedule)
  clear()
  firstOfChain.fill(NO_LINK, 0, schedule.chainMode.length)
  for (const { stop, seconds } of search.egress) lastAlightSec[stop] = deadlineSec - seconds

  const bounds: Bounds = {
    search,
    fromSec: Math.max(fromSec, reach.arriveSec - MAX_JOURNEY_SEC),
    deadlineSec,
    links: spareLinks,
    lastLink: NO_LINK,
    firstAtStop,
  }
  for (
    let sec = Math.min(deadlineSec, schedule.lastSec);
    sec >= Math.max(bounds.fromSec, schedule.firstSec);
  ) {
    const range = rangeAt(schedule, sec, bounds.fromSec, sec)
    const count = 1 + (range.end - range.first) / CONNECTION_LENGTH
    bounds.links = spareLinks = withRoom(bounds.links, bounds.lastLink + count * ROW_LENGTH)
    scan(bounds, reach, range)
    bounds.fromSec = Math.max(bounds.fromSec, departureOfFirst(bounds, reach) - slackSec)
    sec = range.fromSec - 1
  }
  return read(bounds)
}
