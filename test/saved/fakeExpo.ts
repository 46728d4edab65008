import { vi } from 'vitest'

/**
 * Stands in for the native modules that the phone's notifier and background check call, in the
 * modules imported from now on. It follows their source, and has not been compared with a phone.
 */
export const installExpo = (OS: 'ios' | 'android', Version = 34) => {
  const system = {
    permission: { granted: true, canAskAgain: true },
    channels: [],
    /** What the library lists. A request fires only while its id is in `alarms`. */
    requests: new Map(),
    alarms: new Set(),
    shown: [],
    intents: [],
    tasks: new Map(),
    registered: new Map(),
    lastResponse: null,
    onTap: new Set(),
    onAppState: new Set(),
  }

  vi.doMock('react-native', () => ({
    Platform: { OS, Version },
    AppState: { addEventListener: (_, listener) => system.onAppState.add(listener) },
  }))
  vi.doMock('expo-linking', () => ({ sendIntent: async (name) => system.intents.push(name) }))
  vi.doMock('expo-task-manager', () => ({ defineTask: (name, run) => system.tasks.set(name, run) }))
  vi.doMock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name, options) => {
      if (!system.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`)
      system.registered.set(name, options)
    },
  }))
  vi.doMock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async (id) => system.channels.push(id),
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: async () => ({ granted: OS === 'ios' || system.channels.length > 0 }),
    getAllScheduledNotificationsAsync: async () => [...system.requests.values()],
    cancelScheduledNotificationAsync: async (id) => {
      system.requests.delete(id)
      system.alarms.delete(id)
    },
    scheduleNotificationAsync: async (request) => {
      if (request.trigger.type !== 'date') return system.shown.push(request)
      if (OS === 'ios' && request.trigger.date - Date.now() < 1000)
        throw new Error('time interval must be greater than 0')
      system.requests.set(request.identifier, request)
      system.alarms.add(request.identifier)
    },
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => (system.lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => {
      system.onTap.add(listener)
      return { remove: () => system.onTap.delete(listener) }
    },
  }))
  return system
}
