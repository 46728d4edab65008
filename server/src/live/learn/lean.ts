import { savingIfLater, type Outcome } from '../score/cost'
import { HOP, SPOT, STAGE } from './layout'
import { spotCount, spotRow } from './lessons'
import { visitOutlook, type Outlook } from './outlook'
import { nudge, sumOf, visitBetween, type Terms } from './weights'

const LOCAL_FREEDOM = 0.1
const RATE = 0.5

const termsOf =
  (outlook: Outlook): Terms =>
  (visit) => {
    const { situation, call, ahead } = outlook
    const { lessons, start } = situation
    visitOutlook(visit, outlook, STAGE.lean)
    if (start.stage !== 'followed') return
    const here = lessons.ofHop[start.call]!
    visitBetween(visit, ahead, lessons.ofHop[call - 1]!, HOP.leanTo, LOCAL_FREEDOM)
    visitBetween(visit, ahead, here, HOP.leanFrom, LOCAL_FREEDOM)
    const row = SPOT.lean + 2 * Number(start.stoodSec > 0) + Number(call === start.call + 1)
    const spot = Math.round(start.fraction * (spotCount(here) - 1))
    visit(here, spotRow(here, row) + spot, LOCAL_FREEDOM, 1)
  }

/** Our own forecast: the usual arrival, moved to where it has cost riders least in like situations. */
export const ownArrival = (outlook: Outlook) =>
  outlook.usualSec + outlook.scaleSec * sumOf(termsOf(outlook))

export const learnLean = (outlook: Outlook, outcome: Outcome) =>
  nudge(termsOf(outlook), RATE * savingIfLater(ownArrival(outlook), outcome))
