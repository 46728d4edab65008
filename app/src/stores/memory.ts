import { create } from 'zustand'

/** How many times local data has been cleared since the app started. */
export const useClearings = create(() => 0)

/** A store that lasts until the app is closed, or local data is cleared. */
export const createMemoryStore = <State extends object>(initial: State) => {
  const store = create(() => initial)
  useClearings.subscribe(() => store.setState(initial, true))
  return store
}
