import type { Passage } from '../observe/passages'
import { HOP } from './layout'
import type { Lessons } from './lessons'
import { GRACE_SEC } from './margin'
import { average, meanAt } from './weights'

const EARLY_SEC = 60
/** Riders are told that a vehicle will wait only where nearly all do. */
const NEARLY_ALL = 0.85
const HABIT_COUNTS_AS = 4
const REMEMBERED = 40

/** Whether a vehicle that comes early to a call waits there for its time. */
export const waitsAt = ({ ofHop, habits }: Lessons, call: number) =>
  call < ofHop.length &&
  meanAt(ofHop[call]!, HOP.waits, Number(habits.waitsForTime), HABIT_COUNTS_AS) >= NEARLY_ALL

export const learnWaiting = (
  { scheduled, ofHop }: Lessons,
  call: number,
  { arrivedSec, leftSec }: Passage,
) => {
  const dueSec = scheduled.departures[call]!
  if (leftSec === null || arrivedSec > dueSec - EARLY_SEC) return
  average(ofHop[call]!, HOP.waits, Number(leftSec >= dueSec - GRACE_SEC), REMEMBERED)
}
