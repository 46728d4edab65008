import { STATUS_CODES } from 'node:http'

import { ApiError, type ErrorReply } from '@halfpast/contract/errors'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import { traceOf } from './logging'

const snakeCase = (text: string) => text.toLowerCase().replaceAll(' ', '_')

/** Null for an error that is the server's own fault. */
const refusalOf = (error: FastifyError | ApiError) => {
  if (error instanceof ApiError) return error
  const { statusCode = 500, message, validation } = error
  if (statusCode < 400 || statusCode >= 500) return null
  return new ApiError(
    statusCode,
    validation ? 'invalid_request' : snakeCase(STATUS_CODES[statusCode] ?? 'Bad Request'),
    message,
  )
}

/** Sends any error as `{ error: { code, message } }`. */
export const sendError = (
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const refusal = refusalOf(error)
  if (!refusal) {
    request.log.error(
      { method: request.method, route: request.routeOptions.url, ...traceOf(error) },
      'A request failed',
    )
  }
  const { status, code, message, retryAfterSec } =
    refusal ?? new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.')
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec)
  const body: ErrorReply = { error: { code, message, retryAfterSec } }
  reply.code(status).header('cache-control', 'no-store').send(body)
}
