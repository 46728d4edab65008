/** The one reading of the agency's no-service alerts, for a search and for what it finds. */
import {
  isInForce,
  type LiveSnapshot,
  type LiveView,
  noServiceAlerts,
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

export const hasClosures = (snapshot: LiveSnapshot) => namedIn(snapshot).routeIds.size > 0

/**
 * What a rider cannot do on a run, or null if no alert names its route. One who got on before a
 * route closed is taken to the end, and a run with live times is running whatever an alert says.
 */
export const closuresOf = (view: LiveView, run: Run) => {
  const { timetable, snapshot } = view
  const named = namedIn(snapshot)
  if (!named.routeIds.has(routeOfTrip(timetable, run.trip).id)) return null

  const { arrivals, departures, estimate } = runTimes(timetable, snapshot, run)
  const ofRun = noServiceAlerts(view, { run, stops: [] })
  const isWithdrawnAt = (call: number) =>
    !estimate && ofRun.some(({ id }) => isInForce(snapshot.alertTerms.get(id)!, departures[call]!))
  const isStopShut = (call: number, atSec: number) => {
    const stop = stopAt(timetable, patternOfTrip(timetable, run.trip), call)
    return (
      named.stops.has(stop) &&
      noServiceAlerts(view, { run, stops: [stop], atSec }).some((alert) => !ofRun.includes(alert))
    )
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
