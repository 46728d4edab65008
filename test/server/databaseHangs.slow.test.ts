import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { connect, createServer, type Socket } from 'node:net'
import { setTimeout } from 'node:timers/promises'

import { sql } from 'kysely'
import { Client } from 'pg'
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest'

import { createDatabase, dropDatabase } from '../../dev/database'
import { gtfsZipOf } from '../support/network'
import { startStack } from '../support/stack'

/** A way to PostgreSQL that can hold back every byte, and later let them all through. */
const startValve = async (databaseUrl: string) => {
  const url = new URL(databaseUrl)
  const { hostname, port } = url
  let held: (() => void)[] | undefined
  const relay = (from: Socket, to: Socket) =>
    from
      .on('data', (bytes) => (held ? held.push(() => to.write(bytes)) : to.write(bytes)))
      .on('error', () => {})
      .on('close', () => to.end())
  const server = createServer((client) => {
    const postgres = connect(Number(port || 5432), hostname)
    relay(client, postgres)
    relay(postgres, client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  url.host = `127.0.0.1:${server.address().port}`
  return {
    url: url.href,
    hang: () => void (held = []),
    resume: () => {
      for (const write of held ?? []) write()
      held = undefined
    },
    close: () => server.close(),
  }
}

const name = `halfpast_test_${randomUUID().replaceAll('-', '')}`
const databaseUrl = await createDatabase(name)
const valve = await startValve(databaseUrl)
const zip = await gtfsZipOf('route 100\n A B\n 08:10 08:20')
const start = () => startStack({ zip, settings: { DATABASE_URL: valve.url, LOG_LEVEL: 'silent' } })
const stack = await start()
afterAll(async () => {
  await stack.close()
  valve.close()
  await dropDatabase(name)
})

const databaseOf = async (server) => (await server.get('/health')).database
const isUp = (server) => expect.poll(() => databaseOf(server), { timeout: 30_000 }).toBe('up')
const askProfile = async (server) =>
  (await server.app.inject({ url: '/me', headers: { authorization: 'Bearer lapsed' } })).statusCode

beforeEach(() => {
  onTestFinished(valve.resume)
  return isUp(stack)
})

test('while PostgreSQL hangs, riders get 503, the log and /health say so, and boards go on', async () => {
  const logged = vi.spyOn(stack.app.log, 'error')
  valve.hang()
  const morePeopleThanConnections = Array.from({ length: 25 }, () => askProfile(stack))
  expect((await stack.get('/departures?stopId=A')).departures).toHaveLength(1)
  expect(new Set(await Promise.all(morePeopleThanConnections))).toEqual(new Set([503]))
  expect(await databaseOf(stack)).toBe('down')
  expect(logged.mock.calls).toEqual([[{ cause: expect.any(String) }, 'PostgreSQL is unavailable']])

  valve.resume()
  await isUp(stack)
  expect(await askProfile(stack)).toBe(401)
})

test('the 503 comes within 3 s, also from a server that started during the hang', async () => {
  valve.hang()
  const late = await start()
  onTestFinished(async () => {
    vi.useRealTimers()
    valve.resume()
    await late.close()
  })
  vi.useFakeTimers({ toFake: ['setTimeout'] })
  const statuses: number[] = []
  for (const server of [stack, late]) void askProfile(server).then((code) => statuses.push(code))
  for (let ms = 0; ms < 3000; ms += 10) await vi.advanceTimersByTimeAsync(10)
  expect(statuses).toEqual([503, 503])
})

test('a transaction that hangs half-way is undone, and no later query joins it', async () => {
  const { db } = stack.context.database
  await sql`create table marks (mark text)`.execute(db)
  const halfDone = db.transaction().execute(async (trx) => {
    await sql`insert into marks values ('first half')`.execute(trx)
    valve.hang()
    await sql`insert into marks values ('second half')`.execute(trx)
  })
  await expect(halfDone).rejects.toThrow(/terminated|not queryable/)
  valve.resume()
  expect((await sql`select * from marks`.execute(db)).rows).toEqual([])
})

test('a locked table gives 503, and leaves nothing waiting in PostgreSQL', async () => {
  const other = new Client(databaseUrl)
  await other.connect()
  onTestFinished(() => other.end())
  await other.query('begin; lock table sessions')
  expect(await askProfile(stack)).toBe(503)
  const waiting = "select from pg_locks where not granted and relation = 'sessions'::regclass"
  await expect.poll(async () => (await other.query(waiting)).rowCount, { timeout: 10_000 }).toBe(0)
})

test('riders who queue behind a locked table get their 503 with those ahead of them', async () => {
  const other = new Client(databaseUrl)
  await other.connect()
  onTestFinished(() => other.end())
  await other.query('begin; lock table sessions')
  const ask = (length) => Promise.all(Array.from({ length }, () => askProfile(stack)))
  const ahead = ask(10)
  await setTimeout(1000)
  const queued = ask(15)
  await ahead
  // Whoever were still waiting would now be served.
  await other.query('commit')
  expect(new Set(await queued)).toEqual(new Set([503]))
  expect(new Set(await ask(25))).toEqual(new Set([401]))
})
