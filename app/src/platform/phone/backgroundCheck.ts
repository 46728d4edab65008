import * as BackgroundTask from 'expo-background-task'
import * as TaskManager from 'expo-task-manager'

import type { Platform } from '@/platform/platform'
import { renewRouteSchedules } from '@/reminders/schedules'
import { checkReminders } from '@/reminders/syncReminders'

const TASK_NAME = 'check-reminders'
const INTERVAL_MIN = 15

/** Call at the top level of an entry point: the system runs the task without drawing the app. */
export const startBackgroundCheck = (platform: Platform) => {
  TaskManager.defineTask(TASK_NAME, async () => {
    const { Failed, Success } = BackgroundTask.BackgroundTaskResult
    try {
      if (!(await checkReminders(platform))) return Failed
      await renewRouteSchedules()
      return Success
    } catch (error) {
      platform.reportCrash(error)
      return Failed
    }
  })
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN }).catch(
    platform.reportCrash,
  )
}
