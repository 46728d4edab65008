import type { TripReply, TripStop } from '@halfpast/contract/live'

/** The calls at which the rider gets on and off. */
export interface RideEnds {
  board: number | null
  alight: number
}

/** As a link gives them: the ids of stops or stations, and which call of a loop `from` is. */
export type RideParams = { from?: string; to?: string; call?: string }

const callsAt = (stop: TripStop | undefined, id?: string) =>
  id !== undefined && (stop?.stopId === id || stop?.stationId === id)

/** Without a destination, the rider goes as far as the service does. */
export const rideEnds = (stops: TripStop[], { call, from, to }: RideParams): RideEnds => {
  const board = callsAt(stops[Number(call)], from)
    ? Number(call)
    : stops.findIndex((stop) => stop.canBoard && callsAt(stop, from))
  const wanted = stops.findIndex((stop, index) => index > board && callsAt(stop, to))
  const furthest = stops.findLastIndex(
    ({ canAlight, skipped }, index) => index > board && canAlight && !skipped,
  )
  return {
    alight: [wanted, furthest].find((index) => index >= 0) ?? stops.length - 1,
    board: board < 0 ? null : board,
  }
}

export const canGetOff = (
  { canAlight, passed, skipped }: TripStop,
  call: number,
  { board }: RideEnds,
) => canAlight && !passed && !skipped && call > (board ?? 0)

/** The first call not yet left, or one past the last. */
export const nextCallOf = (stops: TripStop[]) => stops.findLastIndex(({ passed }) => passed) + 1

/**
 * The runs of calls that start out folded, each from `from` up to `to`. They leave in view the stops on
 * each side of the vehicle, and the rider's own stretch. A fold never hides just one.
 */
export const foldsOf = (stops: TripStop[], { alight, board }: RideEnds) => {
  const next = nextCallOf(stops)
  const folds = [
    { from: 0, kind: 'earlier', to: Math.min(next - 1, alight) },
    { from: next + 1, kind: 'before', to: board ?? 0 },
    { from: alight + 1, kind: 'later', to: stops.length },
  ] as const
  return folds.filter(({ from, to }) => to - from > 1)
}

/** An alert stands out when it is in force for the whole route, or at one of the rider's own stops. */
export const sortAlerts = ({ alerts, stops }: TripReply, { alight, board }: RideEnds) => {
  const own = stops.filter((_, call) => call === board || call === alight)
  const pressing = alerts.filter(
    ({ active, stopIds }) =>
      active &&
      (stopIds.length === 0 || stopIds.some((id) => own.some((stop) => callsAt(stop, id)))),
  )
  return { alerts: pressing, folded: alerts.filter((alert) => !pressing.includes(alert)) }
}

/** The stops from the vehicle to where the rider next acts: getting on, and after that getting off. */
export const stretchAhead = (stops: TripStop[], { alight, board }: RideEnds) => {
  const next = nextCallOf(stops)
  const stretch = stops.slice(
    Math.max(next - 1, 0),
    (board !== null && board >= Math.max(next, 1) ? board : alight) + 1,
  )
  return stretch.length > 1 ? stretch : stops
}
