import { errorReplySchema } from '@halfpast/contract/errors'
import ky, { type Options } from 'ky'
import type { z } from 'zod'

import { ApiRefusal } from '@/api/failures'
import { SECOND_MS } from '@/constants/time'
import { setClockBy } from '@/stores/clock'
import { endSession, useSession } from '@/stores/session'

const TIMEOUT_MS = 8 * SECOND_MS
const BODY_TIMEOUT_MS = 15 * SECOND_MS

let serverUrl = ''

/** Called by each entry point before anything runs, the background task included. */
export const connectApi = (url: string) => {
  serverUrl = url.replace(/\/+$/, '')
}

export const apiUrl = (path: string) => `${serverUrl}${path}`

/** ky's timeout ends with the headers, and on Android a body that is cut off never settles. */
const readBody = (response: Response) =>
  new Promise<unknown>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The reply was cut off')), BODY_TIMEOUT_MS)
    void response
      .json()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })

interface RequestOptions extends Omit<Options, 'headers' | 'searchParams'> {
  searchParams?: Record<string, string | number | boolean | undefined>
  /** Sends the session's token. A 401 then ends the session, which brings up Sign-in where the rider is. */
  asUser?: boolean
  /** With `asUser`, in place of the session's. */
  token?: string | null
}

/** Given `searchParams`, ky would build each request twice. */
const queryOf = (params: RequestOptions['searchParams'] = {}) => {
  const given = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  )
  return given.length > 0 ? `?${new URLSearchParams(given).toString()}` : ''
}

/** The one way to call the server. The reply is checked against `schema`, and sets the app's clock. */
export const request = async <Reply>(
  schema: z.ZodType<Reply>,
  path: string,
  { asUser, searchParams, token = useSession.getState().token, ...options }: RequestOptions = {},
) => {
  const sentAt = Date.now()
  const response = await ky(apiUrl(path) + queryOf(searchParams), {
    ...(asUser && { headers: { authorization: `Bearer ${token}` } }),
    retry: 0,
    throwHttpErrors: false,
    timeout: TIMEOUT_MS,
    ...options,
  })
  setClockBy({ headers: response.headers, receivedAt: Date.now(), sentAt })

  const body = response.status === 204 ? undefined : await readBody(response)
  if (response.ok) return schema.parse(body)

  const refusal = new ApiRefusal(response.status, errorReplySchema.parse(body))
  if (asUser && refusal.status === 401) await endSession(token)
  throw refusal
}
