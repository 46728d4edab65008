/** The one reading of the agency's no-service alerts, for a search and for what it finds. */
import {
  type LiveSnapshot,
  type LiveView,
  noServiceAlert,
  type Run,
  runTimes,
} from '../../live/read'
import { stopAt } from '../../timetable/patterns'
import { patternOfTrip, routeOfTrip } from '../../timetable/trips'
import { derived } from '../../util/derived'
import type { Journey, Stage } from '../journey'

/** The routes and stops that any such alert names, which spares the rest a look at the alerts. */
const namedIn = derived(({ alertTerms }: LiveSnapshot) => {
  const scopes = [...alertTerms.values()].flatMap((terms) => (terms.noService ? terms.scopes : []))
  return {
    routeIds: new Set(scopes.flatMap(({ routeIds }) => routeIds)),
    stops: new Set(scopes.flatMap(({ stops }) => stops)),
  }
})

/**
 * What a rider cannot do on a run, or null if no alert names its route. One who got on before a
 * route closed is taken to the end, and a run with live times is running whatever an alert says.
 */
export const closuresOf = (view: LiveView, run: Run) => {
  const { timetable, snapshot } = view
  const named = namedIn(snapshot)
  if (!named.routeIds.has(routeOfTrip(timetable, run.trip).id)) return null

  const { arrivals, departures, estimate } = runTimes(timetable, snapshot, run)
  const alertAt = (atSec: number, ...stops: number[]) => noServiceAlert(view, { run, stops, atSec })
  const [atStart, atEnd] = [alertAt(departures[0]!), alertAt(departures.at(-1)!)]
  const isWithdrawnAt = (call: number) =>
    !estimate && (atStart === atEnd ? atStart : alertAt(departures[call]!)) !== undefined
  const isStopShut = (call: number, sec: number) => {
    const stop = stopAt(timetable, patternOfTrip(timetable, run.trip), call)
    return named.stops.has(stop) && alertAt(sec, stop) !== alertAt(sec)
  }
  return {
    stayingAboard: isWithdrawnAt(0),
    gettingOn: (call: number) => isWithdrawnAt(call) || isStopShut(call, departures[call]!),
    gettingOff: (call: number) => isStopShut(call, arrivals[call]!),
  }
}

export const isClosedStage = (view: LiveView, { rides }: Stage) =>
  rides.some(({ times, board, alight }, index) => {
    const closed = closuresOf(view, times)
    return (
      closed !== null &&
      ((index === 0 ? closed.gettingOn(board) : closed.stayingAboard) ||
        (index === rides.length - 1 && closed.gettingOff(alight)))
    )
  })

export const isClosed = (view: LiveView, { stages }: Journey) =>
  stages.some((stage) => isClosedStage(view, stage))
