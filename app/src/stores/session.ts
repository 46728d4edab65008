import { create } from 'zustand'

import type { SecureStorage } from '@/platform/secureStorage'

const TOKEN_KEY = 'halfpast.session'

/** `token` is undefined until secure storage has been read, and null when signed out. */
export const useSession = create<{ token?: string | null; storage?: SecureStorage }>(() => ({}))

export const restoreSession = async (storage: SecureStorage) => {
  if (useSession.getState().storage) return
  useSession.setState({ storage })
  useSession.setState({ token: await storage.get(TOKEN_KEY).catch(() => null) })
}

export const beginSession = async (token: string) => {
  useSession.setState({ token })
  await useSession.getState().storage?.set(TOKEN_KEY, token)
}

/** A late refusal of an older token must not end the session that replaced it. */
export const endSession = async (token = useSession.getState().token) => {
  if (token !== useSession.getState().token) return
  useSession.setState({ token: null })
  await useSession.getState().storage?.remove(TOKEN_KEY)
}
