import { z } from 'zod'

import type { PendingMessage } from '@/platform/notifier'
import { createPersistedStore } from '@/stores/persisted'

const messageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  fireAt: z.number(),
})

/** What a `PushGateway` has accepted, since it cannot be asked. Times are by the phone's clock. */
export const usePushedReminders = createPersistedStore({
  name: 'pushedReminders',
  schema: z.object({ messages: z.array(messageSchema).default([]) }),
})

export const notePushed = (id: string, message: PendingMessage | null) =>
  usePushedReminders.change((state) => {
    state.messages = state.messages.filter((other) => other.id !== id)
    if (message) state.messages.push(message)
  })
