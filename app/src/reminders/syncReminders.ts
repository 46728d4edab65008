import { lastReply } from '@/api/offline/cache'
import { onSchedule, scheduleQuery } from '@/api/schedule'
import { GUIDANCE_SLOTS } from '@/platform/notifier'
import { type Delivery, matchPhone } from '@/reminders/matchPhone'
import { messagesOf } from '@/reminders/messages'
import { issuedOf, planReminders } from '@/reminders/planReminders'
import { renewAlertSchedules } from '@/reminders/schedules'
import { patchAlert, useAlerts } from '@/stores/alerts'
import { trueNow } from '@/stores/clock'
import { rememberIssued, useIssuedReminders } from '@/stores/issuedReminders'
import { settleStores, wasRead } from '@/stores/persisted'
import { oneAtATime } from '@/utils/oneAtATime'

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
  const kept = await Promise.all(alerts.map((alert) => lastReply(scheduleQuery(alert))))

  const now = trueNow()
  const plan = planReminders({
    alerts,
    scheduleOf: (alert) => kept[alerts.indexOf(alert)]?.reply,
    issued: useIssuedReminders.getState().issued,
    now,
    capacity: delivery.notifier.capacity - GUIDANCE_SLOTS,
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

/** Makes the phone's notifications match the alerts and the kept schedules. */
export const syncReminders = oneAtATime(syncOnce)

/** Syncs from what is kept, so that a slow network delays nothing, and again with fresh data. */
export const checkReminders = async (delivery: Delivery) => {
  await syncReminders(delivery)
  let hasNews = false
  const stopListening = onSchedule(() => {
    hasNews = true
  })
  const isRenewed = await renewAlertSchedules().finally(stopListening)
  if (hasNews) await syncReminders(delivery)
  return isRenewed
}
