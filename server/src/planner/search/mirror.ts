/**
 * Arrive-by is depart-at in a mirror: time is negated, and every vehicle runs from its last stop to
 * its first. The earliest arrival in the mirror is the latest departure outside it.
 */
import type { Span } from './rules'

/** Subtracting from zero never gives -0, which V8 would have to store as a float. */
export const mirrorSec = (sec: number) => 0 - sec

export const mirrorSpan = ({ departSec, arriveSec }: Span): Span => ({
  departSec: mirrorSec(arriveSec),
  arriveSec: mirrorSec(departSec),
})
