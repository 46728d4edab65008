import { randomUUID } from 'node:crypto'

import { MAX_SOCKETS_PER_USER } from '@halfpast/server/groups/socketRoutes'
import { afterAll, expect, test } from 'vitest'

import { createDatabase, dropDatabase } from '../../dev/database'
import { startReal } from './realServer'
import {
  callerOf,
  feedOf,
  follow,
  groupOf,
  newEmail,
  newRiders,
  newRouteId,
  post,
  textsOf,
} from './riders'

const name = `halfpast_test_${randomUUID().slice(0, 8)}`
const settings = { DATABASE_URL: await createDatabase(name) }
// Together, on an empty database, so that their migrations race too.
const servers = await Promise.all([startReal({ settings }), startReal({ settings })])
const [first, second] = servers
afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()))
  await dropDatabase(name)
})

/** Makes one call for each rider at once, alternating between the servers. */
const atOnce = (riders, send) =>
  Promise.all(
    riders.map((rider, index) =>
      send({ call: callerOf(servers[index % 2].url, rider?.token) }, index),
    ),
  )
const times = (count, rider?) => Array.from({ length: count }, () => rider)
const tally = (replies) => {
  const counts = {}
  for (const { outcome } of replies) counts[outcome] = (counts[outcome] ?? 0) + 1
  return counts
}

test('of 20 simultaneous posts, one is taken', async () => {
  const [ann] = await newRiders(first, 1)
  const id = await groupOf([ann])
  const replies = await atOnce(times(20, ann), (rider, index) => post(rider, id, `Post ${index}`))
  expect(tally(replies)).toEqual({ ok: 1, '429 posting_too_fast': 19 })
  expect(replies.find(({ outcome }) => outcome !== 'ok').headers.get('retry-after')).toBe('30')
  expect(await feedOf(ann, id)).toHaveLength(1)
})

test('simultaneous retries of one draft all get the one post', async () => {
  const [ann] = await newRiders(first, 1)
  const id = await groupOf([ann])
  const draft = { draftId: randomUUID() }
  expect(tally(await atOnce(times(10, ann), (rider) => post(rider, id, 'Once', draft)))).toEqual({
    ok: 10,
  })
  expect(await textsOf(ann, id)).toEqual(['Once'])
})

test('simultaneous creates give one group with one moderator', async () => {
  const riders = await newRiders(first, 8)
  const routeId = newRouteId()
  const replies = await atOnce(riders, ({ call }) => call('POST /groups', { routeId }))
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1)
  expect(replies.filter(({ body }) => body.role === 'moderator')).toHaveLength(1)
  expect((await riders[0].call(`GET /groups?routeId=${routeId}`)).body.groups).toMatchObject([
    { memberCount: 8 },
  ])
})

test("one member's three reports count once, and three members' hide the post", async () => {
  const [ann, ...others] = await newRiders(first, 4)
  const id = await groupOf([ann, ...others])
  const { body } = await post(ann, id, 'Disputed')
  const report = ({ call }) => call(`POST /posts/${body.id}/report`)
  await atOnce(times(3, others[0]), report)
  expect(await feedOf(ann, id)).toMatchObject([{ state: 'visible', reportCount: 1 }])
  await atOnce(others, report)
  expect(await feedOf(ann, id)).toMatchObject([{ state: 'reported', reportCount: 3 }])
})

test('when all but one leave or delete their accounts at once, the last one moderates', async () => {
  const [last, ...others] = await newRiders(first, 9)
  const id = await groupOf([...others, last])
  const replies = await atOnce(others, ({ call }, index) =>
    call(index % 3 ? `DELETE /groups/${id}/members/me` : 'DELETE /me'),
  )
  expect(tally(replies)).toEqual({ ok: 8 })
  expect((await last.call(`GET /groups/${id}`)).body).toMatchObject({
    role: 'moderator',
    memberCount: 1,
  })
})

test('a code works once, and the limit on sending holds', async () => {
  const email = newEmail()
  await callerOf(first.url)('POST /auth/email-code', { email })
  const proof = { email, code: first.codeFor(email) }
  expect(tally(await atOnce(times(4), ({ call }) => call('POST /auth/verify', proof)))).toEqual({
    ok: 1,
    '400 wrong_code': 3,
  })
  expect(
    tally(await atOnce(times(12), ({ call }) => call('POST /auth/email-code', { email }))),
  ).toEqual({ ok: 3, '429 too_many_codes': 9 })
})

test('a post and a removal on one server reach a socket on the other', async () => {
  const [ann, bob] = await newRiders(first, 2)
  const id = await groupOf([ann, bob])
  const { heard } = await follow(second, bob, id)
  await post(ann, id, 'Across')
  await ann.call(`DELETE /groups/${id}/members/${bob.userId}`)
  await expect
    .poll(() => heard, { timeout: 15_000 })
    .toEqual(['joined', 'post.created Across', 'notMember'])
})

test('a server turns away one socket too many of a user, until another of them closes', async () => {
  const [ann, bob] = await newRiders(first, 2)
  const id = await groupOf([ann, bob])
  const open = await Promise.all(times(MAX_SOCKETS_PER_USER).map(() => follow(first, ann, id)))
  const answerTo = async (rider) => {
    const { heard, stop } = await follow(first, rider, id)
    stop()
    return heard[0]
  }

  expect([await answerTo(ann), await answerTo(bob)]).toEqual(['dropped', 'joined'])
  for (const { stop } of open) stop()
  await expect.poll(() => answerTo(ann), { timeout: 15_000 }).toBe('joined')
})
