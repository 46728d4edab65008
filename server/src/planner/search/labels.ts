import type { Outcome } from '@halfpast/contract/ranking'

import { accessWeight, changeWeight, type Criteria, egressWeight } from './criteria'
import { ARRIVE_SEC, CHAIN, DEPART_SEC, POSITION } from './links'
import type { EndWalk } from './schedule'
import type { Start } from './starts'

/** A journey so far, whose rider has just got on a link, or off it. */
export type Label = Criteria & {
  aboard: boolean
  link: number
  meters: number
  /** The last arrival of interest for a rider who set out when this one did. */
  deadlineSec: number
  previous: Label | null
}

export const firstLabel = (links: Int32Array, start: Start, deadlineSec: number): Label => ({
  departSec: start.departSec,
  sec: links[start.link + DEPART_SEC]!,
  transfers: 0,
  weight: accessWeight(start.departSec, start.meters),
  aboard: true,
  link: start.link,
  meters: start.meters,
  deadlineSec,
  previous: null,
})

const after = (previous: Label, link: number, sec: number, meters: number, weight: number) =>
  ({
    departSec: previous.departSec,
    sec,
    transfers: previous.transfers + (previous.aboard ? 0 : 1),
    weight: previous.weight + weight,
    aboard: !previous.aboard,
    link,
    meters: previous.meters + meters,
    deadlineSec: previous.deadlineSec,
    previous,
  }) satisfies Label

export const gettingOff = (links: Int32Array, aboard: Label, link: number) =>
  after(aboard, link, links[link + ARRIVE_SEC]!, 0, 0)

export const changingTo = (links: Int32Array, off: Label, link: number, meters: number) =>
  after(off, link, links[link + DEPART_SEC]!, meters, changeWeight(meters))

export const walkingToTheEnd = (links: Int32Array, aboard: Label, link: number, walk: EndWalk) => {
  const sec = links[link + ARRIVE_SEC]! + walk.seconds
  return after(aboard, link, sec, walk.meters, egressWeight(sec, walk.meters))
}

/** The connections of a chain from one position to another, both included. */
export type Stretch = { chain: number; first: number; last: number }

/** A whole journey as the search sees it, which in the mirror is from end to start. */
export type Path = Outcome & { stretches: Stretch[] }

export const pathOf = (links: Int32Array, ended: Label): Path => {
  const stretches: Stretch[] = []
  for (let off: Label | null = ended; off; off = off.previous!.previous) {
    stretches.unshift({
      chain: links[off.link + CHAIN]!,
      first: links[off.previous!.link + POSITION]!,
      last: links[off.link + POSITION]!,
    })
  }
  const { departSec, sec, transfers, meters } = ended
  return { departSec, arriveSec: sec, transfers, meters, stretches }
}
