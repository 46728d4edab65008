import { DAY_SEC } from '@halfpast/contract/time'

/** How far to look for the next train, and for coming closures. */
export const LOOK_AHEAD_DAYS = 14

/** The first answer as the horizon widens, so that only a long wait costs a long search. */
export const searchAhead = <Found>(
  nowSec: number,
  find: (untilSec: number) => Found | undefined,
) => {
  for (const days of [0.125, 0.5, 4, LOOK_AHEAD_DAYS]) {
    const found = find(nowSec + days * DAY_SEC)
    if (found !== undefined) return found
  }
  return undefined
}
