import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryKey } from '@tanstack/react-query'
import { z } from 'zod'

import { RECENT_ORDER_KEY, SHELF_PREFIXES, storageKeyOf, type Shelf } from '@/api/offline/keys'
import { splitVersion1Replies } from '@/api/offline/version1'

const MOST_RECENT_REPLIES = 40

const orderSchema = z.array(z.string())

interface Kept<Reply> {
  reply: Reply
  /** By the phone's clock. */
  keptAt: number
}

const upgraded = splitVersion1Replies().catch(() => {})

let lastChange = upgraded

const inTurn = (change: () => Promise<void>) => {
  const done = lastChange.then(change)
  lastChange = done.catch(() => {})
  return done
}

const readValue = <Value>(key: string, schema: z.ZodType<Value>) =>
  AsyncStorage.getItem(key)
    .then((text) => (text === null ? null : schema.parse(JSON.parse(text))))
    .catch(() => null)

const removeOthers = async (shelf: Shelf, wanted: string[]) => {
  const stored = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(
    stored.filter((key) => key.startsWith(SHELF_PREFIXES[shelf]) && !wanted.includes(key)),
  )
}

/** A screen that polls writes one key over and over. */
let newestKey: string | null = null

const makeRoomFor = async (key: string) => {
  if (key === newestKey) return
  const before = (await readValue(RECENT_ORDER_KEY, orderSchema)) ?? []
  const order = [...new Set([key, ...before])].slice(0, MOST_RECENT_REPLIES)
  if (!before.includes(key)) await removeOthers('recent', order)
  if (before[0] !== key) await AsyncStorage.setItem(RECENT_ORDER_KEY, JSON.stringify(order))
  newestKey = key
}

/**
 * Each reply is a value of its own, so a screen reads only what it shows, and none nears the 2 MB that
 * Android can read back. One that is lost or damaged is null, and is simply fetched again.
 */
export const readKept = async <Reply>(
  shelf: Shelf,
  queryKey: QueryKey,
  reply: z.ZodType<Reply>,
): Promise<Kept<Reply> | null> => {
  await upgraded
  return readValue(storageKeyOf(shelf, queryKey), z.object({ reply, keptAt: z.number() }))
}

/** On a full disk the reply still serves from memory. */
export const writeKept = (shelf: Shelf, queryKey: QueryKey, kept: Kept<unknown>) =>
  inTurn(async () => {
    const key = storageKeyOf(shelf, queryKey)
    if (shelf === 'recent') await makeRoomFor(key)
    await AsyncStorage.setItem(key, JSON.stringify(kept))
  }).catch(() => {})

export const emptyShelf = (shelf: Shelf, except: QueryKey[] = []) =>
  inTurn(() =>
    removeOthers(
      shelf,
      except.map((queryKey) => storageKeyOf(shelf, queryKey)),
    ),
  )

export const emptyAllShelves = async () => {
  await emptyShelf('pinned')
  await emptyShelf('recent')
  await inTurn(() => {
    newestKey = null
    return AsyncStorage.removeItem(RECENT_ORDER_KEY)
  })
}
