import { errorReplySchema, type ErrorReply } from '@halfpast/contract/errors'
import ky, { type Options } from 'ky'
import type { z } from 'zod'

import { SECOND_MS } from '@/constants/time'

const TIMEOUT_MS = 8 * SECOND_MS
const BODY_TIMEOUT_MS = 15 * SECOND_MS

/** The server understood the request and said no. Every other failure is "No connection". */
export class ApiRefusal extends Error {
  readonly status: number
  readonly code: string
  readonly body: ErrorReply

  constructor(status: number, body: ErrorReply) {
    super(body.error.message)
    this.status = status
    this.code = body.error.code
    this.body = body
  }
}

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

export const request = async <Reply>(schema: z.ZodType<Reply>, path: string, options?: Options) => {
  const response = await ky(apiUrl(path), {
    retry: 0,
    throwHttpErrors: false,
    timeout: TIMEOUT_MS,
    ...options,
  })
  if (response.status >= 500) throw new Error(`The server answered ${response.status}`)

  const body = response.status === 204 ? undefined : await readBody(response)
  if (!response.ok) throw new ApiRefusal(response.status, errorReplySchema.parse(body))
  return schema.parse(body)
}
