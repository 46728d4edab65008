import { HOUR_MS } from '@halfpast/contract/time'

import { dropPinnedExcept, keepReply, lastReply } from '@/api/offline/cache'
import { savedPlanQuery } from '@/api/savedPlan'
import { fetchSchedule, scheduleQuery } from '@/api/schedule'
import { LIVE_POLL_MS } from '@/constants/time'
import { useAlerts } from '@/stores/alerts'
import { trueNow } from '@/stores/clock'
import { useIssuedReminders } from '@/stores/issuedReminders'
import { useClearings } from '@/stores/memory'
import { settleStores } from '@/stores/persisted'
import { useSavedRoutes } from '@/stores/savedRoutes'
import { isInWindow } from '@/utils/alerts/alertWindow'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { type Ride, scheduleKey } from '@/utils/alerts/ride'
import { scheduleOfSeen, type SeenService } from '@/utils/alerts/seen'
import { coversWeek, servicesOf, withChangesOf } from '@/utils/alerts/services'
import { distinctBy } from '@/utils/distinctBy'
import { oneAtATime } from '@/utils/oneAtATime'
import { ridesOfWay, waysOf } from '@/utils/saved/savedPlan'
import { directed } from '@/utils/saved/savedRoute'

/** How often a schedule whose predictions matter is asked for. The feed renews them each minute. */
export const SCHEDULE_POLL_MS = 2 * LIVE_POLL_MS

const AT_A_TIME = 4

/** Routes further down the list keep one way each, so that hundreds still fit on a phone. */
const ROUTES_KEPT_IN_FULL = 20

const olderThan = async (ageMs: number, rides: Ride[]) => {
  const old: Ride[] = []
  for (const ride of rides) {
    const kept = await lastReply(scheduleQuery(ride))
    if (!kept || kept.ageMs >= ageMs) old.push(ride)
  }
  return old
}

/** False when the server could not be reached. */
const renew = async (rides: Ride[]) => {
  const clearings = useClearings.getState()
  const isCleared = () => clearings !== useClearings.getState()
  const renewOne = async (ride: Ride) => {
    const schedule = await fetchSchedule(ride)
    if (!isCleared()) await keepReply(scheduleQuery(ride), schedule)
  }

  const queue = distinctBy(rides, scheduleKey)
  while (queue.length > 0 && !isCleared()) {
    const results = await Promise.allSettled(queue.splice(0, AT_A_TIME).map(renewOne))
    if (results.every(({ status }) => status === 'rejected')) return false
  }
  return true
}

const firesSoon = (alert: DepartureAlert, now: number) =>
  isInWindow(alert, now) ||
  useIssuedReminders
    .getState()
    .issued.some(
      ({ alertId, fireAt }) => alertId === alert.id && fireAt > now && fireAt < now + HOUR_MS,
    )

export const renewAlertSchedules = async () => {
  await settleStores()
  const now = trueNow()
  const alerts = useAlerts.getState().alerts.filter(({ enabled }) => enabled)
  const urgent = alerts.filter((alert) => firesSoon(alert, now))
  return renew([...(await olderThan(LIVE_POLL_MS, urgent)), ...(await olderThan(HOUR_MS, alerts))])
}

const bothWays = () =>
  useSavedRoutes
    .getState()
    .routes.flatMap((route) => [directed(route, false), directed(route, true)])

const savedRides = async () => {
  const rides: Ride[] = []
  for (const route of bothWays()) {
    const ways = waysOf((await lastReply(savedPlanQuery(route)))?.reply)
    const kept = route.sortIndex < ROUTES_KEPT_IN_FULL ? ways : ways.slice(0, 1)
    rides.push(...kept.flatMap(ridesOfWay))
  }
  return rides
}

/** Keeps the timetable of every ride that a saved route may take, in both directions. */
export const renewRouteSchedules = oneAtATime(async () => {
  await settleStores()
  await renew(await olderThan(12 * HOUR_MS, await savedRides()))
})

/**
 * Until a ride's timetable can be fetched, lets what the phone already has stand in for it: that of
 * its one route, or else the services that the rider has seen. A timetable that is kept already takes
 * any later news of that route.
 */
export const improviseSchedule = async (ride: Ride, seen: SeenService[]) => {
  const query = scheduleQuery(ride)
  const narrower = await lastReply(scheduleQuery({ ...ride, anyRoute: false }))
  const kept = (await lastReply(query))?.reply
  if (kept && coversWeek(kept)) {
    if (narrower && Date.parse(narrower.reply.asOf) > Date.parse(kept.asOf))
      await keepReply(query, withChangesOf(kept, narrower.reply), { provisional: true })
    return
  }
  const services = [...(kept ? servicesOf(kept) : []), ...seen]
  if (narrower && coversWeek(narrower.reply))
    await keepReply(query, { ...narrower.reply, edition: undefined }, { provisional: true })
  else if (services.length > 0)
    await keepReply(query, scheduleOfSeen(services, trueNow()), { provisional: true })
}

/** Drops what was kept for routes and alerts that are gone. */
export const dropUnusedReplies = async () => {
  if (!(await settleStores())) return
  const rides = [
    ...(await savedRides()),
    ...useSavedRoutes.getState().routes.flatMap(({ firstRide }) => firstRide ?? []),
    ...useAlerts.getState().alerts,
  ]
  await dropPinnedExcept([...rides.map(scheduleQuery), ...bothWays().map(savedPlanQuery)])
}
