/** What makes one journey better than another. No other file of the search compares journeys. */
import type { Outcome } from '@halfpast/contract/ranking'

/** How good a journey is so far. */
export type Criteria = {
  /** When the rider set out. Later is better; for the other three, less is. */
  departSec: number
  /** When the rider is where the journey has got to. */
  sec: number
  transfers: number
  /** The sum of the weights below, for the parts of the journey so far. */
  weight: number
}

// A journey weighs its seconds, and what a rider who hates walking would give to be spared the
// rest: 5 minutes for each transfer, and 5 for each 100 m.
const TRANSFER_WEIGHT = 300
const METER_WEIGHT = 3

export const accessWeight = (departSec: number, meters: number) => meters * METER_WEIGHT - departSec
export const changeWeight = (meters: number) => meters * METER_WEIGHT + TRANSFER_WEIGHT
export const egressWeight = (arriveSec: number, meters: number) => meters * METER_WEIGHT + arriveSec

export const criteriaOf = ({ departSec, arriveSec, transfers, meters }: Outcome): Criteria => ({
  departSec,
  sec: arriveSec,
  transfers,
  weight:
    accessWeight(departSec, meters) + transfers * changeWeight(0) + egressWeight(arriveSec, 0),
})

/** `a` is as good as `b` on every count. */
export const dominates = (a: Criteria, b: Criteria) =>
  a.sec <= b.sec && a.departSec >= b.departSec && a.transfers <= b.transfers && a.weight <= b.weight

export const isDominated = (bag: readonly Criteria[], criteria: Criteria) => {
  for (const other of bag) if (dominates(other, criteria)) return true
  return false
}

/** Adds to a bag of which none dominates another, unless it is dominated. Says whether it was added. */
export const addToBag = <Item extends Criteria>(bag: Item[], item: Item) => {
  if (isDominated(bag, item)) return false
  let kept = 0
  for (const other of bag) if (!dominates(item, other)) bag[kept++] = other
  bag[kept++] = item
  if (kept < bag.length) bag.length = kept
  return true
}

/** The best that the rest of a journey can be on each count. No one way need achieve them all. */
export type Bound = { arriveSec: number; transfers: number; weight: number }

/** The best that a journey so far could end as. */
export const atBest = (soFar: Criteria, rest: Bound): Criteria => ({
  departSec: soFar.departSec,
  sec: rest.arriveSec,
  transfers: soFar.transfers + rest.transfers,
  weight: soFar.weight + rest.weight,
})
