import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { AppState, Platform } from 'react-native'
import { z } from 'zod'

import type { NotificationPermission, Notifier } from '@/platform/notifier'

const CHANNEL_ID = 'departures'

/** iOS drops pending notifications beyond this many, and not necessarily the latest ones. */
const IOS_CAPACITY = 64

/** Half the 500 alarms that Android allows an app, since all are set again on each opening. */
const ANDROID_CAPACITY = 250

/** The API level from which exact alarms are denied by default. */
const ANDROID_14 = 34

/** iOS turns a date into whole seconds from now, and refuses anything under one. */
const SOONEST_TIMER_MS = 2000

// A pending request's trigger reads back differently on each platform, so the time rides along.
const dataSchema = z.object({ path: z.string(), fireAt: z.number() })

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

// Android shows its permission prompt only once the app has a channel.
const createChannel = async () => {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notification.channel', { ns: 'saved' }),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

const schedule: Notifier['schedule'] = async ({ id, title, body, path }, fireAt) => {
  const isDue = fireAt < Date.now() + SOONEST_TIMER_MS
  // Showing a notification at once leaves a pending one with the same id in place on Android.
  if (isDue) await Notifications.cancelScheduledNotificationAsync(id)
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { path, fireAt },
    },
    trigger: isDue
      ? { channelId: CHANNEL_ID }
      : {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
  })
}

// Android goes on listing alarms that a force stop has cancelled, and leaves alarms inexact that
// were set before the rider allowed exact ones. So they are set again whenever the app is opened.
let areAlarmsSet = false
AppState.addEventListener('change', (state) => {
  if (state === 'active') areAlarmsSet = false
})

const pending: Notifier['pending'] = async () => {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  const messages = requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...dataSchema.catch({ path: '/', fireAt: 0 }).parse(content.data),
  }))
  if (Platform.OS === 'android' && !areAlarmsSet) {
    areAlarmsSet = true
    const coming = messages.filter(({ fireAt }) => fireAt > Date.now() + SOONEST_TIMER_MS)
    await Promise.all(coming.map((message) => schedule(message, message.fireAt)))
  }
  return messages
}

export const phoneNotifier: Notifier = {
  capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,

  permission: async () => {
    await createChannel()
    return permissionOf(await Notifications.getPermissionsAsync())
  },

  requestPermission: async () => {
    await createChannel()
    const { granted } = await Notifications.requestPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },

  openSettings: () => Linking.openSettings(),

  openAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,

  pending,
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onOpen: (listener) => {
    const open = (response: Notifications.NotificationResponse | null) => {
      const data = dataSchema.safeParse(response?.notification.request.content.data)
      if (!data.success) return
      Notifications.clearLastNotificationResponse()
      listener(data.data.path)
    }
    open(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },
}
