import { router } from 'expo-router'

export const openLine = (id: string) => router.navigate({ params: { id }, pathname: '/line/[id]' })

/** Edits the pair with this key, or else makes a new one. */
export const openPairEditor = (pair?: string) =>
  router.navigate({ params: { pair }, pathname: '/stations' })
