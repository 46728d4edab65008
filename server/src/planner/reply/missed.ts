import { COSTLY_MISS_SEC } from '@halfpast/contract/change'
import type { TightChange } from '@halfpast/contract/plan'
import { isoFromSec } from '@halfpast/contract/time'

import type { Option } from '../choose/option'
import { walksFromStop } from '../ends'
import type { Stage } from '../journey'
import { withoutClosed } from '../period/openPeriod'
import { type Planning, searchOf, startSecOf } from '../planning'
import { reachFrom } from '../search/reach'

/** A rider who would arrive more than this after missing a ride is as good as stranded. */
const STRANDED_SEC = 4 * 3600

/** When a rider who sees a stage leave without them arrives, by any mode or on foot. */
const arrivalIfMissed = (planning: Planning, { from, departSec }: Stage) => {
  const leftBehind: Planning = {
    ...withoutClosed(planning),
    access: walksFromStop(planning.changes, from),
    atSec: departSec,
    arriveBy: false,
    modeFilter: 'both',
  }
  const walkSec = planning.egress.find(({ stop }) => stop === from)?.seconds ?? STRANDED_SEC
  const startSec = startSecOf(leftBehind)
  const { arriveSec } = reachFrom(searchOf(leftBehind), startSec + 1, {
    untilSec: startSec + walkSec,
  })
  const takesSec = Math.min(walkSec, arriveSec - startSec)
  return takesSec < STRANDED_SEC ? departSec + takesSec : Infinity
}

/** Gives the warning for the change to each stage of an option. Options share changes, so each is searched once. */
export const createChangeWarner = (planning: Planning) => {
  const known = new Map<string, number>()
  return (option: Option, index: number): TightChange | null => {
    const spareSec = option.tightSpareSec[index] ?? null
    if (spareSec === null) return null
    const stage = option.stages[index]!
    const key = `${stage.from} ${stage.departSec}`
    const arriveSec = known.get(key) ?? arrivalIfMissed(planning, stage)
    known.set(key, arriveSec)
    if (arriveSec - option.arriveSec < COSTLY_MISS_SEC) return null
    return { spareSec, arriveAtIfMissed: arriveSec < Infinity ? isoFromSec(arriveSec) : null }
  }
}
