import { DAY_SEC } from '@halfpast/contract/time'
import type { Timetable } from '@halfpast/server/timetable/timetable'
import type { transit_realtime } from 'gtfs-realtime-bindings'

/** Each goes to the routes that call at its `stop`, where the timetable has such a stop. */
const NOTICES = [
  {
    stop: 'Mawson Lakes Railway Station',
    title: 'Lift closed at Mawson Lakes Railway Station',
    html: '<p>The lift is <strong>out of service</strong> for repairs.&nbsp;Please use the ramp.</p>',
  },
  {
    stop: 'Stop 6 The Parade',
    title: 'Stop change - Stop 6 The Parade',
    html: '<p>During footpath works, buses stop 50&nbsp;m further east.</p>',
  },
  {
    stop: 'Belair Railway Station',
    title: 'Belair line night works',
    html: '<p>Trains may run slowly between Blackwood &amp; Belair after 9pm.</p>',
  },
]

const english = (text: string) => ({ translation: [{ text, language: 'en' }] })

/** Like the real ones, these are HTML, name no stop ids, and give a period as two entries. */
export const alertsOf = (
  { stops, routes }: Timetable,
  nowSec: number,
): transit_realtime.IAlert[] => {
  const todaySec = nowSec - (nowSec % DAY_SEC)
  return NOTICES.flatMap(({ stop, title, html }) => {
    const served = new Set(stops.flatMap((each) => (each.name.startsWith(stop) ? each.routes : [])))
    if (served.size === 0) return []
    return {
      activePeriod: [{ start: todaySec - 3 * DAY_SEC }, { end: todaySec + 10 * DAY_SEC }],
      informedEntity: [...served].map((route) => ({ routeId: routes[route]!.id })),
      headerText: english(title),
      descriptionText: english(`${html}<p>This notice is simulated.</p>`),
    }
  })
}
