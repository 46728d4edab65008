import { CHANGE_MARGIN_SEC, MAX_CHANGE_WAIT_SEC } from '@halfpast/contract/change'
import { isRide } from '@halfpast/contract/plan'
import { scheduleSchema } from '@halfpast/contract/schedule'
import { MINUTE_MS, secFromIso } from '@halfpast/contract/time'
import { hopsBetween, runsDue } from '@halfpast/server/timetable/calls'
import { restrictionAt, stopAt } from '@halfpast/server/timetable/patterns'
import { arrivalSec, departureSec } from '@halfpast/server/timetable/trips'
import { afterAll, describe, expect, test } from 'vitest'

import { newAlert } from '@/utils/alerts/subject'
import { remindersPerDay } from '@/utils/alerts/watched'
import { waysOf } from '@/utils/saved/savedPlan'

import { emptyFeeds } from '../../dev/simulator/feeds'
import { LOCALITIES } from '../planner/localities'
import { startStack } from '../support/stack'
import { ridesText, startCommuter } from './commuter'

const data = process.env.REAL_DATA_DIR
const { City, Elizabeth, Glenelg, Modbury, Norwood } = Object.fromEntries(
  LOCALITIES.map((place) => [place.name, place]),
)

const stack = data && (await startStack({ at: '2027-02-09T07:38+10:30', data, feeds: emptyFeeds }))
afterAll(() => stack?.close?.())

/** Straight from the server's timetable: the public runs between a leg's two stops. */
const runsOf = ({ fromStopId, toStopId }, fromSec, toSec) => {
  const timetable = stack.context.timetable.current()
  const [from, to] = [fromStopId, toStopId].map((id) => timetable.stopIndexById.get(id))
  const hops = hopsBetween(timetable, from, to).filter(
    ({ alight, board, pattern }) =>
      stopAt(timetable, pattern, alight) === to && !restrictionAt(timetable, pattern, board),
  )
  return runsDue(timetable, hops, fromSec, toSec).map(({ at, scheduledSec, trip }) => ({
    endSec:
      scheduledSec -
      departureSec(timetable, trip, at.board) +
      arrivalSec(timetable, trip, at.alight),
    tripId: timetable.trips.ids[trip],
  }))
}

const secondsOf = ({ endAt, startAt }) => secFromIso(endAt) - secFromIso(startAt)

const soonestArrival = ({ legs }, nowSec) =>
  legs.reduce((sec, leg) => {
    if (!isRide(leg) || sec === Infinity) return sec + secondsOf(leg)
    const runs =
      leg === legs.find(isRide)
        ? runsOf(leg, sec, sec + 3 * 86_400)
        : runsOf(leg, sec + CHANGE_MARGIN_SEC, sec + MAX_CHANGE_WAIT_SEC)
    return Math.min(...runs.map(({ endSec }) => endSec))
  }, nowSec)

const expectCatchable = ({ legs }, nowSec) =>
  legs.reduce((sec, leg) => {
    if (!isRide(leg)) return sec + secondsOf(leg)
    const [startSec, endSec] = [leg.startAt, leg.endAt].map(secFromIso)
    const marginSec = leg === legs.find(isRide) || leg.stayAboard ? 0 : CHANGE_MARGIN_SEC
    expect(startSec).toBeGreaterThanOrEqual(sec + marginSec)
    expect(runsOf(leg, startSec, startSec)).toContainEqual({ endSec, tripId: leg.tripId })
    return endSec
  }, nowSec)

describe.skipIf(!data)('saved routes on the real timetable', () => {
  test('the tram saved in the morning is what an alert set in the evening watches', async () => {
    const phone = await startCommuter(stack)
    const route = await phone.save(Glenelg, City, (option) => ridesText(option).startsWith('Tram'))
    await phone.waitUntil('2027-02-09 20:30')
    await phone.look(route)

    const [{ firstRide }] = JSON.parse(phone.disk.items.get('halfpast.store.savedRoutes')).state
      .routes
    const alert = newAlert('', { ride: firstRide })
    const reply = await stack.get(`/schedule?stopId=${alert.stopId}&toStopId=${alert.toStopId}`)
    expect(alert).toMatchObject({ anyRoute: true, route: { name: 'Tram' } })
    expect(remindersPerDay(alert, scheduleSchema.parse(reply)).fewest).toBeGreaterThan(10)
  })

  test('an hour after going offline, Modbury has the next bus of any number', async () => {
    const phone = await startCommuter(stack)
    await phone.waitUntil('2027-02-09 07:42')
    const route = await phone.save(
      { lat: -34.8317, lon: 138.6868 },
      { lat: -34.9246, lon: 138.5996 },
    )
    expect(route.firstRide.route.name).toBe('546X')
    phone.isOffline = true
    await phone.waitUntil('2027-02-09 08:41')
    await phone.restart()

    expect(ridesText((await phone.look(route)).lead)).toBe('544X 08:49')
  })

  test("as Norwood's bus leaves, the next one takes its place without waiting for a search", async () => {
    const phone = await startCommuter(stack)
    await phone.waitUntil('2027-02-09 08:05')
    const route = await phone.save(Norwood, City)
    const { lead } = await phone.look(route)
    await phone.waitUntil(Date.parse(lead.departAt) + 1000)
    phone.isOffline = true

    expect([lead, (await phone.look(route)).lead].map(ridesText)).toEqual([
      'H22L 08:10',
      'H20 08:17',
    ])
  })

  test("through a week, half of it offline, a card's trip can be caught and none beats it", async () => {
    const phone = await startCommuter(stack)
    await phone.waitUntil('2027-02-09 07:38')
    const routes = [
      await phone.save(Modbury, City),
      await phone.save(Norwood, City),
      await phone.save(Elizabeth, Glenelg),
    ]
    const looks = 64

    for (let look = 0; look < looks; look++) {
      await phone.waitUntil(Date.now() + 157 * MINUTE_MS)
      phone.isOffline = look >= looks / 4 && look < (3 * looks) / 4
      if (look % 9 === 0) await phone.restart()

      for (const route of routes) {
        const { lead, plan } = await phone.look(route, look % 2 === 1)
        const nowSec = Date.now() / 1000
        expectCatchable(lead, nowSec)
        for (const way of phone.isOffline ? waysOf(plan) : [lead])
          expect(secFromIso(lead.arriveAt)).toBeLessThanOrEqual(soonestArrival(way, nowSec))
      }
    }
  }, 180_000)
})
