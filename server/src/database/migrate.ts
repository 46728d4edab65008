import { type Kysely, type Migration, Migrator, type RawBuilder } from 'kysely'

import { accountsAndGroups } from './migrations/0001-accounts-and-groups'
import { codesPasskeysAndRemovals } from './migrations/0002-codes-passkeys-and-removals'
import type { Tables } from './tables'

const migration = (statements: RawBuilder<unknown>): Migration => ({
  up: async (db) => {
    await statements.execute(db)
  },
})

/** Run in the order of their names. A released one never changes: add another. */
const MIGRATIONS = {
  '0001-accounts-and-groups': migration(accountsAndGroups),
  '0002-codes-passkeys-and-removals': migration(codesPasskeysAndRemovals),
}

/** Kysely runs them in one transaction under an advisory lock, so servers may start together. */
export const migrate = async (db: Kysely<Tables>) => {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
