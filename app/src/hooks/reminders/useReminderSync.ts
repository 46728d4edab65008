import { focusManager, onlineManager } from '@tanstack/react-query'
import { type Href, router } from 'expo-router'
import { useEffect } from 'react'

import { onSearch } from '@/api/savedPlan'
import { onSchedule } from '@/api/schedule'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { type Platform, usePlatform } from '@/platform/platform'
import { dropUnusedReplies, renewRouteSchedules, SCHEDULE_POLL_MS } from '@/reminders/schedules'
import { checkReminders, syncReminders } from '@/reminders/syncReminders'
import { useAlerts } from '@/stores/alerts'
import { useClockOffset } from '@/stores/clock'

const openPath = (path: string) => router.navigate(path as Href)

const watchReminders = (platform: Platform) => {
  const check = () => {
    if (focusManager.isFocused()) checkReminders(platform).catch(platform.reportCrash)
  }
  const sync = () => void syncReminders(platform).catch(platform.reportCrash)
  const timer = setInterval(check, SCHEDULE_POLL_MS)
  const subscriptions = [
    ...[useAlerts, focusManager, onlineManager].map((each) => each.subscribe(check)),
    onSchedule(sync),
    useClockOffset.subscribe(sync),
  ]
  check()

  return () => {
    clearInterval(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}

/** It does nothing at the start, where reading every kept timetable would hold up the first screen. */
const watchSavedRoutes = ({ reportCrash }: Platform) => {
  const keepRoutes = () => {
    if (focusManager.isFocused()) renewRouteSchedules().catch(reportCrash)
  }
  const timer = setInterval(keepRoutes, SCHEDULE_POLL_MS)
  const unsubscribe = onSearch(keepRoutes)

  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}

/** Keeps the phone's notifications right while the app is open, and follows a tapped one. */
export const useReminderSync = () => {
  const platform = usePlatform()
  const { permission } = useNotificationPermission()

  useEffect(() => {
    dropUnusedReplies().catch(platform.reportCrash)
  }, [platform])

  useEffect(() => platform.notifier.onOpen(openPath), [platform])

  useEffect(() => watchSavedRoutes(platform), [platform])

  useEffect(() => (permission ? watchReminders(platform) : undefined), [platform, permission])
}
