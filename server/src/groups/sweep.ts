import { deleteExpiredCodes } from '../accounts/emailCodes'
import { deleteExpiredChallenges } from '../accounts/passkeys'
import { deleteExpiredSessions } from '../accounts/sessions'
import type { Db } from '../database/database'
import { deleteExpiredPosts } from './feed'

/** Deletes all that has expired. Any number of servers may run it at once. */
export const sweep = async (db: Db, now: Date) => {
  await deleteExpiredPosts(db, now)
  await deleteExpiredCodes(db, now)
  await deleteExpiredChallenges(db, now)
  await deleteExpiredSessions(db, now)
}
