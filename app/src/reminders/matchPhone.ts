import { shallow } from 'zustand/shallow'

import type { Notifier, PendingMessage } from '@/platform/notifier'
import type { PushGateway } from '@/platform/pushGateway'
import { isReminderId } from '@/reminders/messages'
import { toPhoneTime } from '@/stores/clock'
import { notePushed, usePushedReminders } from '@/stores/pushedReminders'

export interface Delivery {
  notifier: Notifier
  pushGateway?: PushGateway | undefined
}

const pushed = () => usePushedReminders.getState().messages

const heldBy = async ({ notifier }: Delivery) =>
  new Map([...pushed(), ...(await notifier.pending())].map((message) => [message.id, message]))

/** A gateway that cannot be reached is asked again by the next sync. */
const withdraw = async ({ notifier, pushGateway }: Delivery, id: string) => {
  await notifier.cancel(id)
  if (!pushed().some((message) => message.id === id)) return
  await Promise.resolve(pushGateway?.cancel?.(id)).then(
    () => notePushed(id, null),
    () => {},
  )
}

const asHeld = (message: PendingMessage) => ({ ...message, fireAt: toPhoneTime(message.fireAt) })

/**
 * Makes the phone and its gateway hold exactly the wanted reminders, apart from those with an id in
 * `untouched`. Other kinds of notification are left alone.
 */
export const matchPhone = async (
  delivery: Delivery,
  wanted: PendingMessage[],
  untouched: string[],
) => {
  const { notifier, pushGateway } = delivery
  const held = await heldBy(delivery)
  const staying = new Set([...untouched, ...wanted.map(({ id }) => id)])

  // Cancelling comes first, so that a full phone never chooses what to drop.
  const unwanted = [...held.keys()].filter((id) => isReminderId(id) && !staying.has(id))
  await Promise.all(unwanted.map((id) => withdraw(delivery, id)))

  const changed = wanted.filter((message) => !shallow(asHeld(message), held.get(message.id)))
  if (changed.length === 0) return

  const token = await pushGateway?.register().catch(() => null)
  await Promise.all(
    changed.map(async ({ fireAt, ...message }) => {
      const locally = () => notifier.schedule(message, toPhoneTime(fireAt))
      if (!pushGateway || !token) return locally()
      await notifier.cancel(message.id)
      await pushGateway
        .schedule(message, fireAt)
        .then(() => notePushed(message.id, asHeld({ ...message, fireAt })), locally)
    }),
  )
}

/** Of every kind. */
export const cancelNotifications = async (delivery: Delivery) => {
  await Promise.all([...(await heldBy(delivery)).keys()].map((id) => withdraw(delivery, id)))
}
