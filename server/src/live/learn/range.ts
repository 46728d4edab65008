import { clamp } from '../../util/clamp'
import { HOP, STAGE } from './layout'
import { visitOutlook } from './outlook'
import type { Opinions } from './weigh'
import { nudge, sumOf, type Terms } from './weights'

/** The two sides of a likely range. */
export const SOONER = 0
export const LATER = 1
type Side = typeof SOONER | typeof LATER

/** The share of arrivals that should fall beyond each side. */
const BEYOND = 0.1
/** Each side in typical errors, before anything is learnt. Fitted to unlearnt estimates of a real railway. */
const START_SCALES = [1.9, 1.65]
/** A vehicle that stands may be held, or its point may be stale. Each side starts wider by a share of that time. */
const STOOD_SHARES = [0.2, 0.5]
const LONGEST_STOOD_SEC = 600
/** The natural logarithms of how far learning may narrow and widen a side. */
const NARROWEST = -4
const WIDEST = 3
const LOCAL_FREEDOM = 0.1
const RATE = 2

const termsOf =
  ({ outlook, agencySec }: Opinions, side: Side): Terms =>
  (visit) => {
    const { lessons, start } = outlook.situation
    visitOutlook(visit, outlook, (agencySec === null ? STAGE.range : STAGE.predictedRange)[side]!)
    if (start.stage !== 'followed') return
    visit(lessons.ofHop[outlook.call - 1]!, HOP.rangeTo + side, LOCAL_FREEDOM, 1)
    visit(lessons.ofHop[start.call]!, HOP.rangeFrom + side, LOCAL_FREEDOM, 1)
  }

const widened = ({ outlook: { scaleSec, situation } }: Opinions, side: Side, widening: number) => {
  const stoodSec = Math.min(situation.start.stoodSec, LONGEST_STOOD_SEC)
  const startSec = START_SCALES[side]! * scaleSec + STOOD_SHARES[side]! * stoodSec
  return Math.round(startSec * Math.exp(clamp(widening, NARROWEST, WIDEST)))
}

/** How far one side of the likely range lies from the estimate. */
export const sideSec = (opinions: Opinions, side: Side) =>
  widened(opinions, side, sumOf(termsOf(opinions, side)))

/** Widens a side that an arrival fell beyond, and otherwise narrows it, so that it settles where a tenth do. */
export const learnRange = (opinions: Opinions, errorSec: number) => {
  for (const side of [SOONER, LATER] as const) {
    const terms = termsOf(opinions, side)
    const widening = sumOf(terms)
    const isBeyond = (side === LATER ? errorSec : -errorSec) > widened(opinions, side, widening)
    const hasRoom = isBeyond ? widening < WIDEST : widening > NARROWEST
    if (hasRoom) nudge(terms, RATE * (Number(isBeyond) - BEYOND))
  }
}
