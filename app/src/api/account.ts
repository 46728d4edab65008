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
import type { Options } from 'ky'
import { z } from 'zod'

import { ApiRefusal, request } from '@/api/client'
import { queryClient } from '@/api/queryClient'
import type { Passkeys } from '@/platform/passkeys'
import { ACCOUNT_KEY, beginSession, endSession, useSession } from '@/stores/session'

/** The phone, and not the server, failed to make or use a passkey. */
export class PasskeyFailure extends Error {}

const failOnPhone = (cause: unknown) => {
  throw new PasskeyFailure('The passkey prompt failed', { cause })
}

/** A request with the token. A 401 ends the session, which brings up Sign-in where the rider is. */
export const requestAsUser = async <Reply>(
  schema: z.ZodType<Reply>,
  path: string,
  options?: Options,
) => {
  const { token } = useSession.getState()
  try {
    return await request(schema, path, {
      ...options,
      headers: { authorization: `Bearer ${token}` },
    })
  } catch (error) {
    if (error instanceof ApiRefusal && error.status === 401) await endSession(token)
    throw error
  }
}

export const profileQuery = queryOptions({
  queryFn: () => requestAsUser(profileSchema, '/me'),
  queryKey: [ACCOUNT_KEY, 'profile'],
})

export const contactQuery = queryOptions({
  queryFn: () => request(contactSchema, '/contact'),
  queryKey: ['contact'],
})

const showProfile = (profile: Profile) => queryClient.setQueryData(profileQuery.queryKey, profile)

export const changeProfile = async (json: ProfileChange) =>
  showProfile(await requestAsUser(profileSchema, '/me', { json, method: 'PATCH' }))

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
  const options = await requestAsUser(passkeyCreationOptionsSchema, `${path}/options`, {
    method: 'POST',
  })
  const json = await passkeys.create(options).catch(failOnPhone)
  if (json) showProfile(await requestAsUser(profileSchema, path, { json, method: 'POST' }))
}

/** Works offline too: the phone forgets the only copy of the token, which then expires unused. */
export const signOut = () => {
  requestAsUser(z.unknown(), '/auth/sign-out', { method: 'POST' }).catch(() => {})
  return endSession()
}

export const deleteAccount = async () => {
  await requestAsUser(z.unknown(), '/me', { method: 'DELETE' })
  await endSession()
}
