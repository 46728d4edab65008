import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'
import { type ClientConfig, Pool } from 'pg'

import { migrate } from './migrate'
import type { Tables } from './tables'

/** The pool, or one transaction on it. */
export type Db = Kysely<Tables>

export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  application_name: 'halfpast',
  connectionTimeoutMillis: 10_000,
  query_timeout: 30_000,
  keepAlive: true,
})

// A broken connection fails the query that uses it. Unheard, its event would also end the process.
const ignore = () => {}

/** Connects on first use. Await `migrated()` before any query; after a failure it tries afresh. */
export const openDatabase = (url: string | undefined) => {
  const pool = async () => {
    if (!url) throw new Error('DATABASE_URL is not set')
    return new Pool(connectionTo(url))
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore))
  }
  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })

  let migration: Promise<void> | undefined
  const migrated = () =>
    (migration ??= migrate(db).catch((error: unknown) => {
      migration = undefined
      throw error
    }))

  return { db, migrated }
}
