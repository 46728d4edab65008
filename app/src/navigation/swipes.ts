import { createMemoryStore } from '@/stores/memory'

/** How many screens have been swiped away. */
export const useSwipes = createMemoryStore({ count: 0 })

/** The stack's `screenListeners`. It reports a swipe as a POP, which the app itself never sends. */
export const SWIPE_LISTENERS = {
  beforeRemove: ({ data }: { data: { action: { type: string } } }) => {
    if (data.action.type === 'POP') useSwipes.setState(({ count }) => ({ count: count + 1 }))
  },
}
