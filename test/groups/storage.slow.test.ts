import { DAY_MS } from '@halfpast/contract/time'
import { openDatabase } from '@halfpast/server/database/database'
import { sweep } from '@halfpast/server/groups/sweep'
import { sql } from 'kysely'
import { afterAll, beforeEach, expect, test } from 'vitest'

import { newPasskey } from './authenticator'
import { startReal } from './realServer'
import { groupOf, newRider, newRiders, post } from './riders'

const server = await startReal()
const { db, migrated } = openDatabase(server.databaseUrl)
await migrated()
const tables = (await db.introspection.getTables()).map(({ name }) => name)
beforeEach(() => sql`truncate ${sql.join(tables.map((name) => sql.table(name)))}`.execute(db))
afterAll(async () => {
  await db.destroy()
  await server.close()
})

/** Every row in the database, as "table (values)". */
const dump = async () => {
  const selects = tables.map(
    (name) => sql`select ${name} || ' ' || r::text as line from ${sql.table(name)} r`,
  )
  const { rows } = await sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.execute(db)
  return rows.map(({ line }) => line)
}
const tablesOfRows = async () => (await dump()).map((line) => line.split(' ')[0])

test('codes and tokens are stored only as hashes, and so is the address of someone with no account', async () => {
  const { token, call } = await newRider(server)
  await call('POST /auth/email-code', { email: 'visitor@example.com' })
  const stored = (await dump()).join('\n')
  expect(stored).toContain('sign_in_codes')
  for (const secret of [token, server.codeFor('visitor@example.com'), 'visitor']) {
    expect(stored).not.toMatch(new RegExp(`\\b${secret}\\b|${Buffer.from(secret).toString('hex')}`))
  }
})

test('deleting an account leaves no row about it', async () => {
  const [ann, bob] = await newRiders(server, 2)
  const [own, other] = [await groupOf([ann, bob]), await groupOf([bob, ann])]
  await post(ann, other, 'By Ann')
  await ann.call(`POST /posts/${(await post(bob, own, 'By Bob')).body.id}/report`)
  await ann.call(`PUT /me/blocks/${bob.userId}`)
  await bob.call(`PUT /me/blocks/${ann.userId}`)
  await bob.call(`DELETE /groups/${other}/members/${ann.userId}`)
  await ann.call(
    'POST /auth/passkey/register',
    newPasskey().create((await ann.call('POST /auth/passkey/register/options')).body),
  )
  await ann.call('POST /auth/passkey/register/options')
  await ann.call('POST /auth/email-code', { email: ann.email })
  expect(new Set(await tablesOfRows())).toEqual(new Set(tables))

  await ann.call('DELETE /me')
  expect((await dump()).join('\n')).not.toMatch(new RegExp(`${ann.userId}|${ann.email}|By Ann`))
  expect(new Set(await tablesOfRows())).toEqual(
    new Set(['users', 'sessions', 'groups', 'memberships', 'posts']),
  )
})

test('expired posts, codes, challenges and tokens are deleted', async () => {
  const ann = await newRider(server)
  await post(ann, await groupOf([ann]), 'Old news')
  await ann.call('POST /auth/email-code', { email: ann.email })
  await ann.call('POST /auth/passkey/assert/options')
  const leftAfter = async (ms) => {
    await sweep(db, new Date(server.clock.now() + ms))
    return tablesOfRows()
  }
  expect(await leftAfter(0)).toEqual([
    'groups',
    'memberships',
    'passkey_challenges',
    'posts',
    'sessions',
    'sign_in_codes',
    'users',
  ])
  expect(await leftAfter(DAY_MS + 1)).toEqual(['groups', 'memberships', 'sessions', 'users'])
  expect(await leftAfter(90 * DAY_MS)).toEqual(['groups', 'memberships', 'users'])
})

const submit = async (form) =>
  (
    await fetch(`${server.url}/delete-account`, { method: 'POST', body: new URLSearchParams(form) })
  ).text()

test('the web page deletes an account, only with a code that was sent for that', async () => {
  const { email, call } = await newRider(server)
  await call('POST /auth/email-code', { email })
  expect(await submit({ email, code: server.codeFor(email) })).toContain('That code is wrong')
  expect((await call('GET /me')).outcome).toBe('ok')

  await submit({ email: email.toUpperCase() })
  expect(server.inbox.messages.at(-1)?.text).toContain('delete your Halfpast account')
  expect(await submit({ email, code: server.codeFor(email) })).toContain('Account deleted')
  expect(await dump()).toEqual([])
})

test('the web page shows what was typed as text', async () => {
  const page = await submit({ email: '"><b>kim' })
  expect(page).toContain('value="&quot;&gt;&lt;b&gt;kim"')
  expect(page).toContain('Enter an e-mail address')
})
