import { DatabaseError } from 'pg'

// SQLSTATE: connection, refused login, no such database, deadlock, resources, lock held, shutdown.
const PASSING_STATE = /^(08|28|3D|40|53|55P03|57)/
// pg gives these no code.
const LOST_CONNECTION = /^(Connection terminated|timeout ex|Query read timeout)|is not queryable/

/** Whether a query failed because of the database's condition, and not of what it asked. */
export const isOutage = (error: unknown): boolean => {
  if (error instanceof DatabaseError) return PASSING_STATE.test(error.code ?? '')
  if (error instanceof AggregateError) return error.errors.some(isOutage)
  return error instanceof Error && ('syscall' in error || LOST_CONNECTION.test(error.message))
}
