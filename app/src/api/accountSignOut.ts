import { queryOptions } from '@tanstack/react-query'
import { z } from 'zod'

import { request } from '@/api/client'
import { ApiRefusal } from '@/api/failures'
import { queryClient } from '@/api/queryClient'
import type { SecureStorage } from '@/platform/secureStorage'
import { endSession, useSession } from '@/stores/session'

/** Tokens that this phone has signed out of, and the server has yet to end. */
const WAITING_KEY = 'halfpast.signOuts'

const readWaiting = async (storage: SecureStorage) =>
  (await storage.get(WAITING_KEY))?.split(' ') ?? []

const changeWaiting = async (storage: SecureStorage, change: (tokens: string[]) => string[]) => {
  const tokens = change(await readWaiting(storage)).join(' ')
  await (tokens ? storage.set(WAITING_KEY, tokens) : storage.remove(WAITING_KEY))
}

const passIfEnded = (error: unknown) => {
  if (!(error instanceof ApiRefusal && error.status === 401)) throw error
}

/** A query, so that it runs at each start and is tried again until it succeeds. */
export const signOutDelivery = (storage: SecureStorage) =>
  queryOptions({
    queryFn: async () => {
      for (const token of await readWaiting(storage)) {
        await request(z.unknown(), '/auth/sign-out', { asUser: true, method: 'POST', token }).catch(
          passIfEnded,
        )
        await changeWaiting(storage, (tokens) => tokens.filter((other) => other !== token))
      }
      return null
    },
    queryKey: ['signOuts'],
  })

/** Signs the phone out at once, with or without a connection. */
export const signOut = async (storage: SecureStorage) => {
  const { token } = useSession.getState()
  if (!token) return
  await changeWaiting(storage, (tokens) => [...tokens, token]).finally(() => endSession(token))
  await queryClient.refetchQueries(signOutDelivery(storage))
}
