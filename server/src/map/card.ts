import type { CardReply } from '@halfpast/contract/map'

import { BOARD_SEC } from '../boards/board'
import { departureOf } from '../boards/departure'
import { substituteAt } from '../boards/substitute'
import { alertsAbout, stampOf, type Moment } from '../live/read'
import { comingRuns } from '../rides/coming'
import { boardingOf } from '../rides/ride'
import { boardingsAt } from '../timetable/calls'
import { isReserved, routeOfPattern } from '../timetable/patterns'
import { requireStop } from '../timetable/stops'

/** A card shows three. The rest take their places while the phone is offline. */
const CARD_LENGTH = 6

export const cardOf = (moment: Moment, stopId: string): CardReply => {
  const { timetable, snapshot, nowSec } = moment
  const stop = requireStop(timetable, stopId)
  const untilSec = nowSec + BOARD_SEC
  const boardings = boardingsAt(timetable, stop)
  const open = boardings.filter(
    ({ pattern }) => !isReserved(routeOfPattern(timetable, pattern).kind),
  )
  const runs = comingRuns(moment, open, nowSec, untilSec, CARD_LENGTH)
  return {
    departures: runs.map((run) => departureOf(timetable, boardingOf(run))),
    ...stampOf(snapshot),
    onlyReserved:
      runs.length === 0 && comingRuns(moment, boardings, nowSec, untilSec, 1).length > 0,
    substitute: substituteAt(moment, stop, undefined, untilSec),
    alert: alertsAbout(moment, { stops: [stop], atSec: nowSec })[0]?.header ?? null,
  }
}
