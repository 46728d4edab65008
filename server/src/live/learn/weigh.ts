import { countBelow } from '../../util/sorted'
import { costOf, type Outcome } from '../score/cost'
import { APART_SEC, MIXES, RECORD, RECORD_ENDS_SEC, STANDING } from './layout'
import type { Outlook } from './outlook'
import { average, evidenceAt, nudge, weightAt } from './weights'

/** The times that could be given for one arrival. */
export type Opinions = {
  outlook: Outlook
  ownSec: number
  /** By the fixed rules: the agency's time or the timetable's, held to what the position allows. */
  draftSec: number
  /** Just as the agency gave it. */
  agencySec: number | null
}

const LEAST_RECORD = 40
/** Some hours of a railway's arrivals. */
const RECORD_LENGTH = 1500
const BIAS_FREEDOM = 30
const LEAST_HOP_SHARE = 0.75

const standingOf = ({ ownSec, agencySec }: Opinions) => {
  if (agencySec === null) return STANDING.silent
  return STANDING.near + countBelow(APART_SEC, Math.abs(agencySec - ownSec))
}

const recordOf = ({ outlook: { situation }, ownSec, agencySec }: Opinions, standing: number) => {
  const row = countBelow(RECORD_ENDS_SEC, ownSec - situation.atSec)
  return {
    records: situation.lessons.ofStage[situation.start.stage].records,
    first: (standing * RECORD_ENDS_SEC.length + row) * RECORD.slots,
    end: agencySec === null ? RECORD.withAgency : RECORD.slots,
  }
}

/** The time of the mix whose cost a record keeps in one `slot`. */
const mixed = ({ ownSec, draftSec, agencySec }: Opinions, slot: number, biasSec: number) =>
  slot < RECORD.withAgency
    ? ownSec + MIXES[slot - RECORD.withDraft]! * (draftSec - ownSec)
    : ownSec + MIXES[slot - RECORD.withAgency]! * (agencySec! + biasSec - ownSec)

/** The mix of the opinions that has lately cost riders least, or null if the record is too short to tell. */
const bestMix = (opinions: Opinions, standing = standingOf(opinions)): number | null => {
  const { records, first, end } = recordOf(opinions, standing)
  let best = RECORD.withDraft
  if (evidenceAt(records, first + best) < LEAST_RECORD)
    return standing > STANDING.near ? bestMix(opinions, standing - 1) : null
  for (let slot = best + 1; slot < end; slot++) {
    if (weightAt(records, first + slot) < weightAt(records, first + best)) best = slot
  }
  return mixed(opinions, best, weightAt(records, first + RECORD.agencyBiasSec))
}

/** Neighbours can be mixed differently, which must not show as a spurt that no source expects. */
const leastHopSec = (from: Opinions, to: Opinions) =>
  Math.floor(
    LEAST_HOP_SHARE *
      Math.min(
        to.outlook.usualSec - from.outlook.usualSec,
        to.draftSec - from.draftSec,
        (to.agencySec ?? Infinity) - (from.agencySec ?? -Infinity),
      ),
  )

/** An arrival for each of a forecast's calls. Where there is no record to go by, the run goes on at the draft's pace. */
export const weighed = (forecast: readonly Opinions[]) => {
  let shiftSec = 0
  const arrivals = forecast.map((opinions) => {
    const sec = Math.round(bestMix(opinions) ?? opinions.draftSec + shiftSec)
    shiftSec = sec - opinions.draftSec
    return sec
  })
  // A call that the agency left out gives way to the next that it predicted.
  for (let at = forecast.findLastIndex(({ agencySec }) => agencySec !== null) - 1; at >= 0; at--) {
    if (forecast[at]!.agencySec !== null) continue
    const latestSec = arrivals[at + 1]! - leastHopSec(forecast[at]!, forecast[at + 1]!)
    arrivals[at] = Math.min(arrivals[at]!, latestSec)
  }
  for (let at = 1; at < forecast.length; at++) {
    const soonestSec = arrivals[at - 1]! + leastHopSec(forecast[at - 1]!, forecast[at]!)
    arrivals[at] = Math.max(arrivals[at]!, soonestSec)
  }
  return arrivals
}

export const learnWeighing = (opinions: Opinions, outcome: Outcome) => {
  const { records, first, end } = recordOf(opinions, standingOf(opinions))
  const { lessons } = opinions.outlook.situation
  const biasSlot = first + RECORD.agencyBiasSec
  const biasSec = weightAt(records, biasSlot)
  // Buses are so many that a record of the same length would span only minutes.
  const length = RECORD_LENGTH * (lessons.mode === 'bus' ? 10 : 1)
  for (let slot = RECORD.withDraft; slot < end; slot++) {
    average(records, first + slot, costOf(mixed(opinions, slot, biasSec), outcome), length)
  }
  if (opinions.agencySec === null) return
  const push = Math.sign(outcome.arrivedSec - opinions.agencySec - biasSec)
  nudge((visit) => visit(records, biasSlot, BIAS_FREEDOM, 1), push)
}
