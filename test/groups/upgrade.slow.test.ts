import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { Client } from 'pg'
import { afterAll, expect, test } from 'vitest'

import { createDatabase, dropDatabase } from '../../dev/database'
import { startReal } from './realServer'
import { callerOf } from './riders'
import { groupId, pendingCode, riders } from './version1/replies.json'

const name = `halfpast_test_${randomUUID().slice(0, 8)}`
const url = await createDatabase(name)
const client = new Client(url)
await client.connect()
await client.query(await readFile(new URL('version1/database.sql', import.meta.url), 'utf8'))
await client.end()

const server = await startReal({ settings: { DATABASE_URL: url } })
afterAll(async () => {
  await server.close()
  await dropDatabase(name)
})
const [moderator, , removed] = riders.map(({ token }) => callerOf(server.url, token))

test("version 1's tokens get every reply that version 1 gave them", async () => {
  for (const { token, replies } of riders) {
    for (const [path, reply] of Object.entries(replies)) {
      expect((await callerOf(server.url, token)(`GET ${path}`)).body).toMatchObject(reply)
    }
  }
})

test('its passkeys are listed, and its removals hold', async () => {
  expect((await moderator('GET /me/devices')).body.passkeys).toMatchObject([{ createdAt: null }])
  expect((await removed(`POST /groups/${groupId}/members`)).outcome).toBe('403 removed')
})

test('the codes that it sent still count, and the newest still works', async () => {
  const stranger = callerOf(server.url)
  expect((await stranger('POST /auth/email-code', pendingCode)).outcome).toBe('429 too_many_codes')
  expect((await stranger('POST /auth/verify', pendingCode)).outcome).toBe('ok')
})
