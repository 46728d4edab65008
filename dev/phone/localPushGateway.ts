import type { Notifier } from '@/platform/notifier'
import type { PushGateway } from '@/platform/pushGateway'
import { toPhoneTime } from '@/stores/clock'

/** A gateway with no service behind it: alerts become the device's own notifications. */
export const createLocalPushGateway = (notifier: Notifier): PushGateway => ({
  register: async () => ((await notifier.permission()) === 'granted' ? 'this-device' : null),
  schedule: (alert, fireAt) => notifier.schedule(alert, toPhoneTime(fireAt)),
})
