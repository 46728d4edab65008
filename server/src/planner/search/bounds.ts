import { changeWeight, egressWeight } from './criteria'
import {
  ABOARD,
  ARRIVE_SEC,
  boundAt,
  CHAIN,
  CHANGING,
  DEPART_SEC,
  LATER,
  least,
  linkFrom,
  NEXT,
  NO_LINK,
  POSITION,
  ROW_LENGTH,
  setBound,
  setToEither,
  TO_STOP,
  WAITING,
} from './links'
import type { Reach } from './reach'
import { addRecent, fillRecent, RECENT_BOUND, RECENT_PER_STOP, recentFrom } from './recent'
import { MAX_JOURNEY_SEC, NEVER, NO_STOP } from './rules'
import { egressAt, type Range, rangeAt, type Search } from './schedule'

/** The links of one search, each with the best that can be hoped for from it. */
export type Bounds = {
  search: Search
  /** No link leaves before this. */
  fromSec: number
  deadlineSec: number
  links: Int32Array
  lastLink: number
  recent: Int32Array
  /** For each stop, the first link to leave it. */
  firstAtStop: Int32Array
  /** For each chain, its first link. */
  firstOfChain: Int32Array
  /** For each stop, the last moment at which getting off there leads anywhere. */
  lastAlightSec: Int32Array
}

const setChanging = (
  { search, links, recent, firstAtStop }: Bounds,
  link: number,
  stop: number,
) => {
  const { first, toStop, meters, seconds } = search.schedule.changes
  const sec = links[link + ARRIVE_SEC]!
  let arriveSec = NEVER
  let transfers = NEVER
  let weight = NEVER
  for (let change = first[stop]!, end = first[stop + 1]!; change < end; change++) {
    const readySec = sec + seconds[change]!
    const entry = recentFrom(recent, toStop[change]!, readySec)
    let table = recent
    let field = entry + RECENT_BOUND
    if (recent[entry]! < readySec) {
      table = links
      field = linkFrom(links, firstAtStop[toStop[change]!]!, readySec) + WAITING
    }
    const waiting = boundAt(table, field)
    arriveSec = least(arriveSec, waiting.arriveSec)
    transfers = least(transfers, waiting.transfers + 1)
    weight = least(weight, waiting.weight + changeWeight(meters[change]!))
  }
  setBound(links, link + CHANGING, arriveSec, transfers, weight)
}

/** A stop's first link found is its last to leave, and says how late a change to it can start. */
const openChangesTo = ({ search, lastAlightSec }: Bounds, stop: number, departSec: number) => {
  const { first, toStop, seconds } = search.schedule.changes
  for (let change = first[stop]!, end = first[stop + 1]!; change < end; change++) {
    const from = toStop[change]!
    lastAlightSec[from] = Math.max(lastAlightSec[from]!, departSec - seconds[change]!)
  }
}

const scanBackward = (bounds: Bounds, reach: Reach, { connections, first, end }: Range) => {
  const { search, deadlineSec, links, firstAtStop, firstOfChain, lastAlightSec } = bounds
  const { chain: chains, departSec, arriveSec, fromStop, toStop, position } = connections
  const { boardedSec } = reach
  for (let index = end - 1; index >= first; index--) {
    const chain = chains[index]!
    if (departSec[index]! < boardedSec[chain]!) continue
    const next = firstOfChain[chain]!
    const to = toStop[index]!
    const mayAlight = to !== NO_STOP && arriveSec[index]! <= lastAlightSec[to]!
    if (next === NO_LINK && !mayAlight) continue

    const link = (firstOfChain[chain] = bounds.lastLink += ROW_LENGTH)
    links[link + DEPART_SEC] = departSec[index]!
    links[link + NEXT] = next
    links[link + ARRIVE_SEC] = arriveSec[index]!
    links[link + TO_STOP] = mayAlight ? to : NO_STOP
    links[link + CHAIN] = chain
    links[link + POSITION] = position[index]!

    // The rider may walk to the end, stay aboard, or change.
    const walk = mayAlight ? egressAt(search, to) : null
    const endSec = walk ? arriveSec[index]! + walk.seconds : NEVER
    if (endSec > deadlineSec) setBound(links, link + ABOARD, NEVER, NEVER, NEVER)
    else setBound(links, link + ABOARD, endSec, 0, egressWeight(endSec, walk!.meters))
    setToEither(links, link + ABOARD, link + ABOARD, next + ABOARD)
    if (mayAlight) {
      setChanging(bounds, link, to)
      setToEither(links, link + ABOARD, link + ABOARD, link + CHANGING)
    }

    const from = fromStop[index]!
    if (from === NO_STOP) continue
    const later = (links[link + LATER] = firstAtStop[from]!)
    firstAtStop[from] = link
    setToEither(links, link + WAITING, link + ABOARD, later + WAITING)
    addRecent(bounds.recent, from, links, link + DEPART_SEC)
    if (later === NO_LINK) openChangesTo(bounds, from, departSec[index]!)
  }
}

/** These take longer to allocate than to fill, so each search hands them on to the next. */
const spareTables: Pick<Bounds, 'links' | 'recent'>[] = []

/** What is new in a table is `NEVER`. */
const withRoom = (table: Int32Array | undefined, length: number) => {
  if (table && table.length >= length) return table
  const larger = new Int32Array(Math.max(length, 2 * (table?.length ?? 0))).fill(NEVER)
  larger.set(table ?? [])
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
  const { stopCount } = schedule
  const spare = spareTables.pop()
  const deadlineSec = reach.arriveSec + slackSec
  const bounds: Bounds = {
    search,
    fromSec: Math.max(fromSec, reach.arriveSec - MAX_JOURNEY_SEC),
    deadlineSec,
    links: withRoom(spare?.links, ROW_LENGTH),
    lastLink: NO_LINK,
    recent: withRoom(spare?.recent, stopCount * RECENT_PER_STOP),
    firstAtStop: new Int32Array(stopCount),
    firstOfChain: new Int32Array(schedule.chainMode.length),
    lastAlightSec: new Int32Array(stopCount).fill(-NEVER),
  }
  for (const { stop, seconds } of search.egress) bounds.lastAlightSec[stop] = deadlineSec - seconds

  for (
    let sec = Math.min(deadlineSec, schedule.lastSec);
    sec >= Math.max(bounds.fromSec, schedule.firstSec);
  ) {
    const range = rangeAt(schedule, sec, bounds.fromSec, sec)
    const rows = 1 + range.end - range.first
    bounds.links = withRoom(bounds.links, bounds.lastLink + rows * ROW_LENGTH)
    scanBackward(bounds, reach, range)
    bounds.fromSec = Math.max(bounds.fromSec, departureOfFirst(bounds, reach) - slackSec)
    sec = range.fromSec - 1
  }
  const result = read(bounds)

  const { links, recent, firstAtStop } = bounds
  for (let stop = 0; stop < stopCount; stop++)
    if (firstAtStop[stop] !== NO_LINK) fillRecent(recent, stop, NEVER)
  spareTables.push({ links, recent })
  return result
}
