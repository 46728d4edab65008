import { z } from 'zod'

/** The body of every reply that is not a success. */
export const errorReplySchema = z.object({
  error: z.object({
    /** A stable snake_case name for programs, such as "not_found". */
    code: z.string(),
    /** A sentence that can be shown to a rider. */
    message: z.string(),
    /** With status 429 or 503: how long to wait before trying again. */
    retryAfterSec: z.int().optional(),
  }),
})
export type ErrorReply = z.infer<typeof errorReplySchema>

/** Why a request cannot be met. The server's HTTP layer has a status for each. */
export type RefusalKind =
  | 'invalid'
  | 'signed_out'
  | 'forbidden'
  | 'missing'
  | 'impossible'
  | 'too_often'
  | 'undelivered'
  | 'unavailable'

/** The server throws it, and sends it as an `ErrorReply`. */
export class Refusal extends Error {
  override readonly name = 'Refusal'
  readonly kind: RefusalKind
  readonly code: string
  readonly retryAfterSec: number | undefined

  constructor(kind: RefusalKind, code: string, message: string, retryAfterSec?: number) {
    super(message)
    this.kind = kind
    this.code = code
    this.retryAfterSec = retryAfterSec
  }
}
