import { planReplySchema } from '@halfpast/contract/plan'
import { scheduleSchema } from '@halfpast/contract/schedule'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { createStore } from 'zustand'

/**
 * Server replies that saved routes and alerts depend on offline. Unlike the query cache, they are
 * never crowded out, and the background check can read them. Each has a storage key of its own,
 * because Android cannot read back a value of more than 2 MB. A lost one is simply fetched again.
 */
const createKeptReplies = <Reply>(name: string, replySchema: z.ZodType<Reply>) => {
  type Kept = { reply: Reply; keptAt: number }

  const prefix = `halfpast.kept.${name}.`
  const keptSchema = z.object({ reply: replySchema, keptAt: z.number() })
  /** Null where the phone holds none, and absent where it has not been asked. */
  const store = createStore<Record<string, Kept | null>>(() => ({}))

  const load = async (key: string) => {
    if (!(key in store.getState())) {
      const stored = await AsyncStorage.getItem(prefix + key)
        .then((text) => (text === null ? null : keptSchema.parse(JSON.parse(text))))
        .catch(() => null)
      store.setState((loaded) => ({ [key]: loaded[key] ?? stored }))
    }
    return store.getState()[key]
  }

  const keep = async (key: string, reply: Reply) => {
    const kept = { reply, keptAt: Date.now() }
    store.setState({ [key]: kept })
    await AsyncStorage.setItem(prefix + key, JSON.stringify(kept)).catch(() => null)
  }

  const keepOnly = async (keys: string[]) => {
    const wanted = new Set(keys.map((key) => prefix + key))
    const entries = Object.entries(store.getState()).filter(([key]) => wanted.has(prefix + key))
    store.setState(Object.fromEntries(entries), true)
    const stored = await AsyncStorage.getAllKeys()
    await AsyncStorage.multiRemove(
      stored.filter((key) => key.startsWith(prefix) && !wanted.has(key)),
    )
  }

  return { store, load, keep, keepOnly }
}

export type KeptReplies<Reply> = ReturnType<typeof createKeptReplies<Reply>>

/** By `rideKey`. */
export const keptSchedules = createKeptReplies('schedule', scheduleSchema)

/** By saved route. */
export const keptPlans = createKeptReplies('plan', planReplySchema)
