import type { Health } from '@halfpast/contract/health'
import type { FastifyBaseLogger } from 'fastify'
import { sql } from 'kysely'

import { openDatabase, PATIENCE_MS } from './database'

const CHECK_EVERY_MS = 5000

const outOfPatience = () => new Promise((resolve) => setTimeout(resolve, PATIENCE_MS).unref())

/** The server's database, kept under watch. The log says when it goes down, and when it is back. */
export const createDatabaseService = (url: string | undefined, log: FastifyBaseLogger) => {
  const { db, migrated } = openDatabase(url)
  let state: NonNullable<Health['database']> = url ? 'connecting' : 'unset'
  let hasTables = false

  const reportOutage = (error: unknown) => {
    if (state !== 'down') log.error({ cause: String(error) }, 'PostgreSQL is unavailable')
    state = 'down'
  }

  const check = async () => {
    await migrated()
    hasTables = true
    await sql`select 1`.execute(db)
    if (state === 'down') log.info('PostgreSQL is back')
    state = 'up'
  }
  let checking: Promise<void> | undefined
  const checked = () =>
    (checking ??= check()
      .catch(reportOutage)
      .finally(() => (checking = undefined)))

  const timer = url ? setInterval(checked, CHECK_EVERY_MS) : undefined
  if (url) void checked()
  else log.warn('Accounts and groups are unavailable, since DATABASE_URL is not set')

  return {
    db,
    reportOutage,
    /** As last seen, so that asking never waits for the database. */
    state: () => state,
    /** Whether the migrations have run. It waits for them only as long as a rider would. */
    isReady: async () => {
      if (url && !hasTables) await Promise.race([checked(), outOfPatience()])
      return hasTables
    },
    close: async () => {
      clearInterval(timer)
      await checking
      await db.destroy()
    },
  }
}

export type DatabaseService = ReturnType<typeof createDatabaseService>
