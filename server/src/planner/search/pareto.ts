import { MAX_CHANGE_WAIT_SEC } from '@halfpast/contract/change'
import { walkSeconds } from '@halfpast/contract/walk'
import FlatQueue from 'flatqueue'

import { listIn } from '../../util/listIn'
import type { Bounds } from './bounds'
import { addToBag, atBest, isDominated } from './criteria'
import { changingTo, firstLabel, gettingOff, type Label, pathOf, walkingToTheEnd } from './labels'
import {
  ABOARD,
  boundAt,
  CHAIN,
  CHANGING,
  DEPART_SEC,
  LATER,
  linkFrom,
  NEXT,
  NO_LINK,
  TO_STOP,
  WAITING,
} from './links'
import { MAX_TRANSFERS, NO_STOP } from './rules'
import { egressAt } from './schedule'
import type { Start } from './starts'

/**
 * Every path that no other dominates, among those that arrive by the deadline for their departure.
 * It is multi-criteria A*: the label that could end lightest goes on first, so good journeys end
 * early, and most labels are dropped because even their bounds are dominated by one of those.
 */
export const paretoSet = (
  { search, links, firstAtStop }: Bounds,
  starts: Start[],
  deadlineOf: (start: Start) => number,
) => {
  const { changes } = search.schedule
  const queue = new FlatQueue<Label>()
  const onChain = new Map<number, Label[]>()
  const atStop = new Map<number, Label[]>()
  const ended: Label[] = []

  const bagOf = ({ aboard, link }: Label) =>
    aboard ? listIn(onChain, links[link + CHAIN]!) : listIn(atStop, links[link + TO_STOP]!)

  const couldEndWell = (label: Label, bound: number) => {
    const best = atBest(label, boundAt(links, bound))
    return (
      best.sec <= label.deadlineSec && best.transfers <= MAX_TRANSFERS && !isDominated(ended, best)
    )
  }

  const offer = (label: Label) => {
    const bound = label.link + (label.aboard ? ABOARD : CHANGING)
    if (couldEndWell(label, bound) && addToBag(bagOf(label), label))
      queue.push(label, atBest(label, boundAt(links, bound)).weight)
  }

  const ride = (aboard: Label) => {
    for (let { link } = aboard; link !== NO_LINK; link = links[link + NEXT]!) {
      const stop = links[link + TO_STOP]!
      if (stop === NO_STOP) continue
      if (!couldEndWell(aboard, link + ABOARD)) return
      const walk = egressAt(search, stop)
      if (walk) {
        const label = walkingToTheEnd(links, aboard, link, walk)
        if (label.sec <= label.deadlineSec) addToBag(ended, label)
      }
      offer(gettingOff(links, aboard, link))
    }
  }

  const change = (off: Label) => {
    if (!couldEndWell(off, off.link + CHANGING)) return
    const stop = links[off.link + TO_STOP]!
    for (let walk = changes.first[stop]!; walk < changes.first[stop + 1]!; walk++) {
      const readySec = off.sec + changes.seconds[walk]!
      const lastSec = off.sec + walkSeconds(changes.meters[walk]!) + MAX_CHANGE_WAIT_SEC
      let link = linkFrom(links, firstAtStop[changes.toStop[walk]!]!, readySec)
      for (; links[link + DEPART_SEC]! <= lastSec; link = links[link + LATER]!) {
        const label = changingTo(links, off, link, changes.meters[walk]!)
        if (!couldEndWell(label, link + WAITING)) break
        offer(label)
      }
    }
  }

  for (const start of starts) offer(firstLabel(links, start, deadlineOf(start)))
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (!bagOf(label).includes(label)) continue
    if (label.aboard) ride(label)
    else change(label)
  }
  return ended.map((label) => pathOf(links, label))
}
