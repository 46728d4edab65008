import type { AlertMessage } from '@/platform/notifier'

/**
 * A service that delivers alerts. Without one, or when it gives no token or fails, the app falls
 * back on its `Notifier`.
 */
export interface PushGateway {
  /** The device's token, or null when it cannot be reached by this gateway. */
  register: () => Promise<string | null>
  /** Delivers the alert at `fireAt` (epoch milliseconds), replacing one with the same id. */
  schedule: (alert: AlertMessage, fireAt: number) => Promise<void>
  /** Withdraws an alert. One that became the phone's own notification is withdrawn without this. */
  cancel?: (id: string) => Promise<void>
}
