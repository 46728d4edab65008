import { stationOf } from './stops'
import type { Timetable } from './timetable'

/** The least time that the feed allows for a change: 0 if it does not say, and Infinity if it forbids it. */
export const changeSeconds = (timetable: Timetable, fromStop: number, toStop: number) => {
  const { leastSec } = timetable.transfers
  if (leastSec.size === 0) return 0
  const idsOf = (stop: number) => [timetable.stops[stop]!.id, stationOf(timetable, stop).id]
  const [mostExact = 0] = idsOf(fromStop).flatMap((from) =>
    idsOf(toStop).flatMap((to) => leastSec.get(from)?.get(to) ?? []),
  )
  return mostExact
}
