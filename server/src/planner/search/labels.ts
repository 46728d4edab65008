import { NEVER } from './rules'

/** A journey so far: a rider who has just got off, or is ready to get on, or has arrived. */
export type Label = {
  stop: number
  sec: number
  departSec: number
  meters: number
  rides: number
  /** The last ride, and the call at which the rider got off it. */
  rider: Rider
  alightCall: number
  /** Another label of the same round has turned out better. */
  beaten: boolean
}

/** A journey so far whose rider is aboard a run. */
export type Rider = {
  run: number
  call: number
  departSec: number
  meters: number
  /** What came before: a change, or the same vehicle's previous run, or neither at the start. */
  changedFrom: Label | null
  stayedFrom: Rider | null
}

export const listIn = <T>(lists: Map<number, T[]>, key: number) => {
  let list = lists.get(key)
  if (!list) lists.set(key, (list = []))
  return list
}

/** Labels come in order of rides, so those in a bag never have more than the one being judged. */
export const isBeaten = (bag: Label[], sec: number, departSec: number, meters: number) => {
  for (let index = bag.length - 1; index >= 0; index--) {
    const other = bag[index]!
    if (other.sec <= sec && other.departSec >= departSec && other.meters <= meters) return true
  }
  return false
}

/** Adds a label that none in the bag beats, and takes out those of its round that it beats. */
export const addLabel = (bag: Label[], label: Label) => {
  let kept = 0
  for (const other of bag) {
    other.beaten =
      label.rides === other.rides &&
      label.sec <= other.sec &&
      label.departSec >= other.departSec &&
      label.meters <= other.meters
    if (!other.beaten) bag[kept++] = other
  }
  bag[kept++] = label
  if (kept < bag.length) bag.length = kept
}

/** The least walking among the finished journeys that leave no earlier and arrive no later. */
export const metersToBeat = (byWalking: Label[], departSec: number, arriveSec: number) => {
  for (const other of byWalking)
    if (other.sec <= arriveSec && other.departSec >= departSec) return other.meters
  return NEVER
}
