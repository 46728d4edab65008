import { adelaideInstant, clockTime } from '@halfpast/contract/time'
import { callsBetween } from '@halfpast/server/timetable/calls'
import { canBoard } from '@halfpast/server/timetable/patterns'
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
  return callsBetween(timetable, requireStop(timetable, stopId), nowSec, nowSec + 7200)
    .filter(({ pattern, position }) => canBoard(timetable, pattern, position))
    .toSorted((a, b) => a.scheduledSec - b.scheduledSec)
}

export const boardTimes = (...board: Parameters<typeof scheduledBoard>) =>
  scheduledBoard(...board).map(({ scheduledSec }) => clockTime(scheduledSec * 1000))
