import { type Delivery, matchPhone } from '@/reminders/matchPhone'
import { messagesOf } from '@/reminders/messages'
import { issuedOf, planReminders } from '@/reminders/planReminders'
import { renewSchedules, rideKey } from '@/reminders/schedules'
import { patchAlert, useAlerts } from '@/stores/alerts'
import { rememberIssued, useIssuedReminders } from '@/stores/issuedReminders'
import { keptSchedules } from '@/stores/keptReplies'
import { settleStores, wasRead } from '@/stores/persisted'

const noteLastFired = (now: number) => {
  const fired = useIssuedReminders.getState().issued.filter(({ fireAt }) => fireAt <= now)
  fired.sort((a, b) => a.fireAt - b.fireAt)
  const lastTrips = new Map(fired.map(({ alertId, tripId }) => [alertId, tripId]))
  for (const { id, lastFiredTripId } of useAlerts.getState().alerts) {
    const tripId = lastTrips.get(id)
    if (tripId && tripId !== lastFiredTripId) patchAlert(id, { lastFiredTripId: tripId })
  }
}

const syncOnce = async (delivery: Delivery) => {
  await settleStores()
  // Alerts that could not be read are not deleted ones: their notifications must stay.
  if (!wasRead(useAlerts) || !wasRead(useIssuedReminders)) return

  const isAllowed = (await delivery.notifier.permission()) === 'granted'
  const alerts = useAlerts
    .getState()
    .alerts.map((alert) => ({ ...alert, enabled: alert.enabled && isAllowed }))
  await Promise.all(alerts.map(rideKey).map(keptSchedules.load))

  const now = Date.now()
  const plan = planReminders({
    alerts,
    scheduleOf: (alert) => keptSchedules.store.getState()[rideKey(alert)]?.reply,
    issued: useIssuedReminders.getState().issued,
    now,
    capacity: delivery.notifier.capacity,
  })
  rememberIssued(issuedOf(plan))
  noteLastFired(now)
  await matchPhone(
    delivery,
    messagesOf(plan),
    plan.untouched.map(({ id }) => id),
  )
  await settleStores()
}

let latest: Promise<void> = Promise.resolve()
let isWaiting = false

/**
 * Makes the phone's notifications match the alerts and the kept schedules. Runs never overlap, and
 * calls made during one share the next.
 */
export const syncReminders = (delivery: Delivery) => {
  if (isWaiting) return latest
  isWaiting = true
  const run = () => {
    isWaiting = false
    return syncOnce(delivery)
  }
  latest = latest.then(run, run)
  return latest
}

/** Syncs from what is kept, so that a slow network delays nothing, and again with fresh data. */
export const checkReminders = async (delivery: Delivery) => {
  await syncReminders(delivery)
  const kept = keptSchedules.store.getState()
  const isRenewed = await renewSchedules()
  if (keptSchedules.store.getState() !== kept) await syncReminders(delivery)
  return isRenewed
}
