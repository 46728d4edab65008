import { adelaideInstant, clockTime } from '@halfpast/contract/time'
import { boardingsAt, runsDue } from '@halfpast/server/timetable/calls'
import { stopAt } from '@halfpast/server/timetable/patterns'
import { requireStop } from '@halfpast/server/timetable/stops'
import type { Timetable } from '@halfpast/server/timetable/timetable'

/** The scheduled departures of the next two hours, in order. */
export const scheduledBoard = (
  timetable: Timetable,
  stopId: string,
  date: string,
  time: string,
) => {
  const nowSec = adelaideInstant(date, time) / 1000
  const boardings = boardingsAt(timetable, requireStop(timetable, stopId))
  return runsDue(timetable, boardings, nowSec, nowSec + 7200)
    .map(({ at: { pattern, board }, ...run }) => ({
      ...run,
      pattern,
      position: board,
      stop: stopAt(timetable, pattern, board),
    }))
    .toSorted((a, b) => a.scheduledSec - b.scheduledSec)
}

export const boardTimes = (...board: Parameters<typeof scheduledBoard>) =>
  scheduledBoard(...board).map(({ scheduledSec }) => clockTime(scheduledSec * 1000))
