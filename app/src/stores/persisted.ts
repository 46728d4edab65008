import AsyncStorage from '@react-native-async-storage/async-storage'
import { type Draft, produce } from 'immer'
import type { z } from 'zod'
import { create } from 'zustand'
import { persist, type PersistStorage } from 'zustand/middleware'

import { useClearings } from '@/stores/memory'
import { type Migration, openStoredState, type SetAside } from '@/stores/storedState'

const KEY_PREFIX = 'halfpast.store.'

type Health = 'saved' | 'unreadable' | 'unsaved'

/** By store name. A store is absent until its first read has ended. */
const useHealth = create<Record<string, Health>>(() => ({}))

const stores = new Map<string, { settle: () => Promise<void>; reset: () => void }>()

interface Definition<Schema extends z.ZodObject> {
  name: string
  /** Every field needs a default. Keep records in top-level arrays: each is checked on its own. */
  schema: Schema
  /** The first turns version 1 into version 2, and so on. Never edit or remove one. */
  migrations?: Migration[]
}

/** A store of plain data that is kept on the phone. Its actions are functions that call `change`. */
export const createPersistedStore = <Schema extends z.ZodObject>({
  name,
  schema,
  migrations = [],
}: Definition<Schema>) => {
  type State = z.output<Schema>
  type Recipe = (draft: Draft<State>) => unknown

  const defaults = schema.parse({})
  let setAside: SetAside[] = []
  let hasRead = false
  let changesBeforeRead: Recipe[] = []
  let writing = Promise.resolve()

  const report = (health: Health) => {
    if (useHealth.getState()[name] !== health) useHealth.setState({ [name]: health })
  }

  const storage: PersistStorage<unknown> = {
    getItem: async (key) => {
      const text = await AsyncStorage.getItem(key)
      if (text === null) return null
      const stored = openStoredState(text, schema, migrations)
      setAside = stored.setAside
      return stored
    },
    setItem: (key, value) => {
      if (!hasRead) return
      writing = AsyncStorage.setItem(key, JSON.stringify({ ...value, setAside })).then(
        () => report('saved'),
        () => report('unsaved'),
      )
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  }

  const store = create<State>()(
    persist(() => defaults, {
      name: KEY_PREFIX + name,
      version: migrations.length + 1,
      storage,
      skipHydration: true,
      // Changes made before the read are dropped here, and made again on what was read.
      merge: (stored) => ({ ...defaults, ...(stored as Partial<State>) }),
    }),
  )

  const change = (recipe: Recipe) => {
    if (!hasRead) changesBeforeRead.push(recipe)
    store.setState((state) => produce(state, (draft) => void recipe(draft)))
  }

  store.persist.onFinishHydration(() => {
    hasRead = true
    changesBeforeRead.splice(0).forEach(change)
    report('saved')
  })

  const read = async () => {
    await store.persist.rehydrate()
    if (!hasRead) report('unreadable')
  }
  let reading = read()

  stores.set(name, {
    settle: async () => {
      const health = useHealth.getState()[name]
      if (health === 'unreadable') reading = read()
      if (health === 'unsaved') store.setState(store.getState())
      await reading
      await writing
    },
    reset: () => {
      setAside = []
      changesBeforeRead = []
      hasRead = true
      store.setState(store.getInitialState(), true)
    },
  })

  return Object.assign(store, { change, storeName: name })
}

/** Waits until every store is read and written, trying a failed one again. False if one fails. */
export const settleStores = async () => {
  await Promise.all([...stores.values()].map(({ settle }) => settle()))
  return Object.values(useHealth.getState()).every((health) => health === 'saved')
}

/** Whether what a store holds is what the phone holds, rather than defaults standing in for it. */
export const wasRead = ({ storeName }: { storeName: string }) =>
  (useHealth.getState()[storeName] ?? 'unreadable') !== 'unreadable'

/** Empties every store: those in memory, and those on the phone even if no screen has loaded them. */
export const clearStores = async () => {
  await settleStores()
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)))
  for (const { reset } of stores.values()) reset()
  useClearings.setState((count) => count + 1)
  await settleStores()
}

/** False while a store is still being read, when an empty list does not yet mean "nothing saved". */
export const useStoresRead = () =>
  useHealth((health) => [...stores.keys()].every((name) => name in health))

/** What has gone wrong with the phone's storage, for the banner that offers `settleStores`. */
export const useStorageProblem = () =>
  useHealth((health) => Object.values(health).find((each) => each !== 'saved') ?? null)
