import {
  contactSchema,
  devicesSchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  type UserProfile,
  type ProfileChange,
  userProfileSchema,
  signedInSchema,
  signInMethodsSchema,
} from '@halfpast/contract/accounts'
import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { queryOptions } from '@tanstack/react-query'
import { z } from 'zod'

import { apiUrl, request } from '@/api/client'
import { isRequestAtFault, PasskeyFailure } from '@/api/failures'
import { queryClient } from '@/api/queryClient'
import type { Passkeys } from '@/platform/passkeys'
import { trueNow } from '@/stores/clock'
import { forgetCodeRequest, noteCodeRequest } from '@/stores/codeRequest'
import { forgetDrafts } from '@/stores/drafts'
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
  queryFn: () => request(userProfileSchema, '/me', { asUser: true }).catch(failAsOffline),
  queryKey: [ACCOUNT_KEY, 'profile'],
})

export const contactQuery = queryOptions({
  queryFn: () => request(contactSchema, '/contact'),
  queryKey: ['contact'],
})

export const signInMethodsQuery = queryOptions({
  queryFn: () => request(signInMethodsSchema, '/auth/methods'),
  queryKey: ['signInMethods'],
  staleTime: HOUR_MS,
})

export const devicesQuery = queryOptions({
  queryFn: () => request(devicesSchema, '/me/devices', { asUser: true }),
  queryKey: [ACCOUNT_KEY, 'devices'],
})

export const privacyPolicyUrl = () => apiUrl('/privacy')

const showProfile = (profile: UserProfile) =>
  queryClient.setQueryData(profileQuery.queryKey, profile)

export const changeProfile = async (json: ProfileChange) =>
  showProfile(await request(userProfileSchema, '/me', { asUser: true, json, method: 'PATCH' }))

const signIn = async (path: string, json: unknown) => {
  const { profile, token } = await request(signedInSchema, path, { json, method: 'POST' })
  showProfile(profile)
  forgetCodeRequest()
  await beginSession(token)
}

/** The server answers only once its mail server has, which can take far longer than other calls. */
export const sendCode = (email: string) => {
  noteCodeRequest(email, trueNow())
  return request(z.unknown(), '/auth/email-code', {
    json: { email },
    method: 'POST',
    timeout: MINUTE_MS,
  })
}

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
  if (json === null || json === 'exists') return json
  showProfile(await request(userProfileSchema, path, { asUser: true, json, method: 'POST' }))
  void queryClient.invalidateQueries(devicesQuery)
  return 'added'
}

/** Asks for a change that has no reply, and then brings all that the account shows up to date. */
export const act = async (method: string, path: string) => {
  await request(z.unknown(), path, { asUser: true, method })
  void queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] })
}

export const removePasskey = (id: string) => act('DELETE', `/me/passkeys/${id}`)
export const signOutOthers = () => act('POST', '/auth/sign-out-others')

export const deleteAccount = async () => {
  const { userId } = await queryClient.ensureQueryData(profileQuery)
  await request(z.unknown(), '/me', { asUser: true, method: 'DELETE' })
  forgetDrafts(userId)
  await endSession()
}
