import type { ErrorReply } from '@halfpast/contract/errors'
import { t } from 'i18next'

/** The server said why it will not or cannot answer. Every other failure is "No connection". */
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

/** The phone, and not the server, failed to make or use a passkey. */
export class PasskeyFailure extends Error {}

/** The request itself was refused, so sending it again is of no use. */
export const isRequestAtFault = (error: unknown): error is ApiRefusal =>
  error instanceof ApiRefusal && error.status < 500

/** What stands in place of data that could not be had. */
export const failureTitle = (error: unknown) =>
  error instanceof ApiRefusal ? error.message : t('offline')

/** What to tell the rider about a failed action, or null if it hasn't failed. */
export const failureText = (error: Error | null) => {
  if (!error) return null
  if (error instanceof ApiRefusal) return error.message
  return t(error instanceof PasskeyFailure ? 'groups:signIn.passkeyFailed' : 'groups:failed')
}
