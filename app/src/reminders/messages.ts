import { clockTime } from '@halfpast/contract/time'
import { t } from 'i18next'

import type { PendingMessage } from '@/platform/notifier'
import type { Reminder, ReminderPlan } from '@/reminders/planReminders'
import { whenText } from '@/utils/alerts/alertText'
import { routeOf, serviceCall } from '@/utils/alerts/services'
import { statusText } from '@/utils/calls/present'

const ns = 'saved'

const TOP_UP_ID = 'top-up'

/** A reminder's id starts with its alert's. */
export const isReminderId = (id: string) => id === TOP_UP_ID || /^[\da-f-]{36}\//.test(id)

const textOf = ({ alert, service, replacement }: Reminder) => {
  const { disruption, headsign, leavesAt } = service
  const { stopName: stop, towards } = alert
  const route = routeOf(service, alert).name
  const words = { ns, route, headsign, towards, time: clockTime(leavesAt) } as const

  if (disruption) {
    return {
      title: t(`notification.${disruption}`, words),
      body: replacement
        ? t('notification.next', { ns, stop, time: whenText(replacement.leavesAt, leavesAt) })
        : t('notification.noNext', { ns, stop }),
    }
  }
  const status = statusText(serviceCall(service))
  return {
    title: t('notification.leaves', words),
    body: t('notification.from', { ns, stop, status }),
  }
}

const tripPath = ({ alert: { stopId, toStopId }, service }: Reminder) => {
  const query = new URLSearchParams({ date: service.serviceDate, from: stopId })
  if (toStopId) query.append('to', toStopId)
  return `/trip/${encodeURIComponent(service.tripId)}?${query.toString()}`
}

export const messagesOf = ({ reminders, topUpAt }: ReminderPlan) => {
  const messages: PendingMessage[] = reminders.map((reminder) => ({
    id: reminder.id,
    ...textOf(reminder),
    path: tripPath(reminder),
    fireAt: reminder.fireAt,
  }))
  if (topUpAt !== null) {
    messages.push({
      id: TOP_UP_ID,
      title: t('notification.topUp', { ns }),
      body: t('notification.topUpHint', { ns }),
      path: '/saved?show=alerts',
      fireAt: topUpAt,
    })
  }
  return messages
}
