export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface AlertMessage {
  id: string
  title: string
  body: string
  /** The screen that a tap opens. */
  path: string
}

export interface PendingMessage extends AlertMessage {
  /** Epoch milliseconds. */
  fireAt: number
}

/** Of a phone's pending notifications, reminders leave this many to Guidance. */
export const GUIDANCE_SLOTS = 4

/** The phone's local notifications. Its times are by the phone's clock, right or wrong. */
export interface Notifier {
  /** How many notifications may be pending at once. */
  capacity: number
  permission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  /** Opens the place where a refused permission can be given. */
  openSettings: () => Promise<void>
  /** Present where notifications may come late until the rider allows exact alarms. */
  openAlarmSettings?: () => Promise<void>
  pending: () => Promise<PendingMessage[]>
  /** Replaces a pending message with the same id. One whose time has come is shown at once. */
  schedule: (message: AlertMessage, fireAt: number) => Promise<void>
  cancel: (id: string) => Promise<void>
  /** Reports each tapped notification, also the one that started the app. Returns its undoing. */
  onOpen: (listener: (path: string) => void) => () => void
}
