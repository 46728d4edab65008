import { shallow } from 'zustand/shallow'

import type { Notifier, PendingMessage } from '@/platform/notifier'
import type { PushGateway } from '@/platform/pushGateway'
import { toPhoneTime } from '@/stores/clock'

export interface Delivery {
  notifier: Notifier
  pushGateway?: PushGateway | undefined
}

/** Makes the phone hold exactly the wanted messages, apart from those with an id in `untouched`. */
export const matchPhone = async (
  { notifier, pushGateway }: Delivery,
  wanted: PendingMessage[],
  untouched: string[],
) => {
  const pending = new Map((await notifier.pending()).map((message) => [message.id, message]))
  const staying = new Set([...untouched, ...wanted.map(({ id }) => id)])

  // Cancelling comes first, so that a full phone never chooses what to drop.
  await Promise.all([...pending.keys()].filter((id) => !staying.has(id)).map(notifier.cancel))

  const changed = wanted.filter(
    (message) =>
      !shallow({ ...message, fireAt: toPhoneTime(message.fireAt) }, pending.get(message.id)),
  )
  if (changed.length === 0) return

  const token = await pushGateway?.register().catch(() => null)
  await Promise.all(
    changed.map(({ fireAt, ...message }) => {
      const locally = () => notifier.schedule(message, toPhoneTime(fireAt))
      return pushGateway && token ? pushGateway.schedule(message, fireAt).catch(locally) : locally()
    }),
  )
}
