import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely'
import { type ClientConfig, Pool, type PoolClient } from 'pg'

import { migrate } from './migrate'
import type { Tables } from './tables'

/** The pool, or one transaction on it. */
export type Db = Kysely<Tables>

/** How long a rider waits for a connection, and for one query or transaction on it. */
export const PATIENCE_MS = 2500
/** The same for work that no rider waits for, such as migrations. */
const BACKGROUND_PATIENCE_MS = 30_000

export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  application_name: 'halfpast',
  connectionTimeoutMillis: PATIENCE_MS,
  query_timeout: BACKGROUND_PATIENCE_MS,
  keepAlive: true,
})

// A broken connection fails the query that uses it. Unheard, its event would also end the process.
const ignore = () => {}

/**
 * A connection that is held too long is ended. A short `query_timeout` would hand it to the next rider
 * instead, still stuck and perhaps in the middle of a transaction. Those in the queue are turned away
 * with it, or each would wait as long again on a connection of their own.
 */
const poolOf = (url: string, holdMs: number): PostgresPool => {
  const deadlines = new WeakMap<PoolClient, NodeJS.Timeout>()
  const queue = new Set<(error: Error) => void>()
  const giveUp = (client: PoolClient) => {
    void client.end()
    for (const turnAway of queue) turnAway(new Error('timeout exceeded by a query ahead'))
    queue.clear()
  }

  // Without `lock_timeout`, PostgreSQL goes on waiting for a lock after its client has gone.
  const pool = new Pool({ ...connectionTo(url), lock_timeout: holdMs })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore))
    .on('acquire', (client) => {
      const deadline = setTimeout(() => giveUp(client), holdMs)
      deadlines.set(client, deadline)
    })
    .on('release', (_, client) => clearTimeout(deadlines.get(client)))

  return {
    connect: () =>
      new Promise((resolve, reject) => {
        queue.add(reject)
        void pool
          .connect()
          .then((client) => (queue.has(reject) ? resolve(client) : client.release()), reject)
          .finally(() => queue.delete(reject))
      }),
    end: () => pool.end(),
  }
}

const connect = (url: string | undefined, holdMs: number): Db =>
  new Kysely({
    dialect: new PostgresDialect({
      pool: async () => {
        if (!url) throw new Error('DATABASE_URL is not set')
        return poolOf(url, holdMs)
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })

/** Connects on first use. Await `migrated()` before any query; after a failure it tries afresh. */
export const openDatabase = (url: string | undefined) => {
  let migration: Promise<void> | undefined
  const migrateNow = async () => {
    const unhurried = connect(url, BACKGROUND_PATIENCE_MS)
    try {
      await migrate(unhurried)
    } catch (error) {
      migration = undefined
      throw error
    } finally {
      await unhurried.destroy()
    }
  }

  return { db: connect(url, PATIENCE_MS), migrated: () => (migration ??= migrateNow()) }
}
