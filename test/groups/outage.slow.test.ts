import { randomUUID } from 'node:crypto'
import { setTimeout as pause } from 'node:timers/promises'

import { expect, onTestFinished, test } from 'vitest'

import { createCluster } from './cluster'
import { startReal } from './realServer'
import { callerOf, follow, groupOf, newRiders, post, textsOf } from './riders'

const eventually = (read) => expect.poll(read, { timeout: 30_000 })

test('with no DATABASE_URL, transit works and groups say that they are unavailable', async () => {
  const server = await startReal({ database: false })
  onTestFinished(server.close)
  const call = callerOf(server.url)
  expect((await call('GET /departures?stopId=A')).outcome).toBe('ok')
  expect((await call('GET /groups')).outcome).toBe('503 groups_unavailable')
})

test(
  'restarts of PostgreSQL under load lose and repeat no post, and transit never notices',
  { timeout: 180_000 },
  async () => {
    const cluster = await createCluster()
    const server = await startReal({ settings: { DATABASE_URL: cluster.url } })
    const load = new AbortController()
    onTestFinished(async () => {
      load.abort()
      await server.close()
      await cluster.remove()
    })
    const stranger = callerOf(server.url)
    expect((await stranger('GET /groups')).outcome).toBe('503 groups_unavailable')
    await cluster.start()

    const riders = await newRiders(server, 8)
    const groupIds = await Promise.all(riders.map((rider) => groupOf([rider])))
    const acknowledged = riders.map((): string[] => [])
    const outcomes = { posts: new Set(), transit: new Set() }

    const keepPosting = async (rider, index) => {
      while (!load.signal.aborted) {
        const text = `Update ${acknowledged[index].length}`
        const draft = { draftId: randomUUID() }
        for (let outcome; outcome !== 'ok'; await pause(20)) {
          ;({ outcome } = await post(rider, groupIds[index], text, draft))
          outcomes.posts.add(outcome)
        }
        acknowledged[index].unshift(text)
      }
    }
    const keepReadingBoards = async () => {
      while (!load.signal.aborted) {
        outcomes.transit.add((await stranger('GET /departures?stopId=A')).outcome)
        await pause(100)
        await server.advance(30_000)
      }
    }
    const { heard } = await follow(server, riders[0], groupIds[0])
    const running = Promise.all([keepReadingBoards(), ...riders.map(keepPosting)])

    // "immediate" is a crash: nothing is flushed, and the next start recovers from the log.
    for (const mode of ['immediate', 'fast'] as const) {
      await eventually(() => heard.at(-1)).toMatch('post.created')
      await cluster.stop(mode)
      await eventually(() => heard.at(-1)).toBe('dropped')
      await cluster.start()
    }
    await eventually(() => heard.at(-1)).toMatch('post.created')
    load.abort()
    await running

    expect(
      await Promise.all(riders.map((rider, index) => textsOf(rider, groupIds[index]))),
    ).toEqual(acknowledged)
    outcomes.posts.delete('429 posting_too_fast')
    expect(outcomes).toEqual({
      posts: new Set(['ok', '503 groups_unavailable']),
      transit: new Set(['ok']),
    })
  },
)
