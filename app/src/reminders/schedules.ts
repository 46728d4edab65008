import type { WatchedRide } from '@halfpast/contract/schedule'
import { HOUR_MS } from '@halfpast/contract/time'

import { dropPinnedExcept, keepReply, lastReply } from '@/api/offline/cache'
import { savedPlanQuery } from '@/api/plan'
import { fetchSchedule, rideKey, scheduleQuery } from '@/api/schedule'
import { LIVE_POLL_MS } from '@/constants/time'
import { useAlerts } from '@/stores/alerts'
import { trueNow } from '@/stores/clock'
import { useIssuedReminders } from '@/stores/issuedReminders'
import { settleStores } from '@/stores/persisted'
import { useSavedRoutes } from '@/stores/savedRoutes'
import { isInWindow } from '@/utils/alerts/alertWindow'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'

/** How often a schedule whose predictions matter is asked for. The feed renews them each minute. */
export const SCHEDULE_POLL_MS = 2 * LIVE_POLL_MS

const AT_A_TIME = 4

const renewSchedule = async (ride: WatchedRide) =>
  keepReply(scheduleQuery(ride), await fetchSchedule(ride))

const savedRides = () =>
  useSavedRoutes.getState().routes.flatMap(({ firstRide }) => firstRide ?? [])

const firesSoon = (alert: DepartureAlert, now: number) =>
  isInWindow(alert, now) ||
  useIssuedReminders
    .getState()
    .issued.some(
      ({ alertId, fireAt }) => alertId === alert.id && fireAt > now && fireAt < now + HOUR_MS,
    )

/** Renews the kept schedules that are due for it. False when the server could not be reached. */
export const renewSchedules = async () => {
  await settleStores()
  const now = trueNow()
  const alerts = useAlerts.getState().alerts.filter(({ enabled }) => enabled)
  const byUrgency: [rides: WatchedRide[], goodForMs: number][] = [
    [alerts.filter((alert) => firesSoon(alert, now)), LIVE_POLL_MS],
    [alerts, HOUR_MS],
    [savedRides(), 12 * HOUR_MS],
  ]

  const due = new Map<string, WatchedRide>()
  for (const [rides, goodForMs] of byUrgency) {
    for (const ride of rides) {
      const kept = await lastReply(scheduleQuery(ride))
      if (!kept || kept.ageMs >= goodForMs) due.set(rideKey(ride), ride)
    }
  }

  const queue = [...due.values()]
  while (queue.length > 0) {
    const results = await Promise.allSettled(queue.splice(0, AT_A_TIME).map(renewSchedule))
    if (results.every(({ status }) => status === 'rejected')) return false
  }
  return true
}

/** Drops what was kept for routes and alerts that are gone. */
export const dropUnusedReplies = async () => {
  if (!(await settleStores())) return
  await dropPinnedExcept([
    ...[...useAlerts.getState().alerts, ...savedRides()].map(scheduleQuery),
    ...useSavedRoutes.getState().routes.map(savedPlanQuery),
  ])
}
