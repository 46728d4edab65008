import { STATUS_CODES } from 'node:http'

import { Refusal, type ErrorReply, type RefusalKind } from '@halfpast/contract/errors'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import { traceOf } from './logging'

export const REFUSAL_STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  signed_out: 401,
  forbidden: 403,
  missing: 404,
  impossible: 422,
  too_often: 429,
  undelivered: 502,
  unavailable: 503,
}

type Answer = ErrorReply['error'] & { status: number }

const OUR_FAULT: Answer = {
  status: 500,
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
}

const snakeCase = (text: string) => text.toLowerCase().replaceAll(' ', '_')

const answerTo = (error: FastifyError | Refusal): Answer => {
  if (error instanceof Refusal) {
    const { kind, code, message, retryAfterSec } = error
    return { status: REFUSAL_STATUS[kind], code, message, retryAfterSec }
  }
  const { statusCode: status = 500, message } = error
  if (status < 400 || status >= 500) return OUR_FAULT
  return { status, code: snakeCase(STATUS_CODES[status] ?? 'Bad Request'), message }
}

/** Sends any error as `{ error: { code, message } }`. */
export const sendError = (
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const answer = answerTo(error)
  if (answer === OUR_FAULT) {
    request.log.error(
      { method: request.method, route: request.routeOptions.url, ...traceOf(error) },
      'A request failed',
    )
  }
  const { status, ...refusal } = answer
  if (refusal.retryAfterSec !== undefined) reply.header('retry-after', refusal.retryAfterSec)
  const body: ErrorReply = { error: refusal }
  reply.code(status).header('cache-control', 'no-store').send(body)
}
