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

/** A refusal with its HTTP status. The server throws it, and sends it as an `ErrorReply`. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly status: number
  readonly code: string
  readonly retryAfterSec: number | undefined

  constructor(status: number, code: string, message: string, retryAfterSec?: number) {
    super(message)
    this.status = status
    this.code = code
    this.retryAfterSec = retryAfterSec
  }
}
