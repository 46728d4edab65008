import {
  contactSchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  type Profile,
  type ProfileChange,
  profileSchema,
  signedInSchema,
} from '@halfpast/contract/accounts'
import { queryOptions } from '@tanstack/react-query'
import { z } from 'zod'

import { request } from '@/api/client'
import { isRequestAtFault, PasskeyFailure } from '@/api/failures'
import { queryClient } from '@/api/queryClient'
import type { Passkeys } from '@/platform/passkeys'
import { beginSession, endSession, useSession } from '@/stores/session'

/** The first part of the key of every query whose reply belongs to the signed-in user. */
export const ACCOUNT_KEY = 'account'

useSession.subscribe(({ token }, before) => {
  if (before.token && !token) queryClient.removeQueries({ queryKey: [ACCOUNT_KEY] })
})

const failOnPhone = (cause: unknown) => {
  throw new PasskeyFailure('The passkey prompt failed', { cause })
}

/** Groups' lists say "No connection" when the server is in trouble too. */
export const failAsOffline = (cause: unknown) => {
  throw isRequestAtFault(cause) ? cause : new Error('Groups cannot be reached', { cause })
}

export const profileQuery = queryOptions({
  queryFn: () => request(profileSchema, '/me', { asUser: true }).catch(failAsOffline),
  queryKey: [ACCOUNT_KEY, 'profile'],
})

export const contactQuery = queryOptions({
  queryFn: () => request(contactSchema, '/contact'),
  queryKey: ['contact'],
})

const showProfile = (profile: Profile) => queryClient.setQueryData(profileQuery.queryKey, profile)

export const changeProfile = async (json: ProfileChange) =>
  showProfile(await request(profileSchema, '/me', { asUser: true, json, method: 'PATCH' }))

const signIn = async (path: string, json: unknown) => {
  const { profile, token } = await request(signedInSchema, path, { json, method: 'POST' })
  showProfile(profile)
  await beginSession(token)
}

export const sendCode = (email: string) =>
  request(z.unknown(), '/auth/email-code', { json: { email }, method: 'POST' })

export const signInWithCode = (email: string, code: string) =>
  signIn('/auth/verify', { code, email })

export const signInWithPasskey = async (passkeys: Passkeys) => {
  const path = '/auth/passkey/assert'
  const options = await request(passkeyRequestOptionsSchema, `${path}/options`, { method: 'POST' })
  const assertion = await passkeys.assert(options).catch(failOnPhone)
  if (assertion) await signIn(path, assertion)
}

export const addPasskey = async (passkeys: Passkeys) => {
  const path = '/auth/passkey/register'
  const options = await request(passkeyCreationOptionsSchema, `${path}/options`, {
    asUser: true,
    method: 'POST',
  })
  const json = await passkeys.create(options).catch(failOnPhone)
  if (json) showProfile(await request(profileSchema, path, { asUser: true, json, method: 'POST' }))
}

/** Works offline too: the phone forgets the only copy of the token, which then expires unused. */
export const signOut = () => {
  request(z.unknown(), '/auth/sign-out', { asUser: true, method: 'POST' }).catch(() => {})
  return endSession()
}

export const deleteAccount = async () => {
  await request(z.unknown(), '/me', { asUser: true, method: 'DELETE' })
  await endSession()
}
