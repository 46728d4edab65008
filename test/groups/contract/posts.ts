import { randomUUID } from 'node:crypto'

import { postSchema } from '@halfpast/contract/groups'
import { DAY_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { type Backend, feedOf, follow, groupOf, newRiders, post, signIn, textsOf } from '../riders'

export const postContract = (backend: Backend) => {
  test('the feed is newest first, and drops posts older than 24 hours', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann, bob])
    const { body } = await post(ann, id, 'First', { tag: 'delay' })
    expect(postSchema.parse(body)).toMatchObject({
      userId: ann.userId,
      tag: 'delay',
      state: 'visible',
    })
    await backend.advance(1000)
    await post(bob, id, 'Second')
    expect(await textsOf(ann, id)).toEqual(['Second', 'First'])
    await backend.advance(DAY_MS)
    expect(await textsOf(ann, id)).toEqual(['Second'])
  })

  test('one post each 30 s, across all groups', async () => {
    const [ann] = await newRiders(backend, 1)
    const [first, second] = [await groupOf([ann]), await groupOf([ann])]
    await post(ann, first, 'One')
    await backend.advance(29_000)
    const { outcome, body } = await post(ann, second, 'Two')
    expect([outcome, body.error.retryAfterSec]).toEqual(['429 posting_too_fast', 1])
    await backend.advance(1000)
    expect((await post(ann, second, 'Two')).outcome).toBe('ok')
  })

  test('a retry gives the first post back', async () => {
    const [ann] = await newRiders(backend, 1)
    const id = await groupOf([ann])
    const draft = { draftId: randomUUID() }
    const { body } = await post(ann, id, 'Once', draft)
    expect((await post(ann, id, 'Once', draft)).body).toEqual(body)
    await backend.advance(60_000)
    await post(ann, id, 'Once', draft)
    expect(await textsOf(ann, id)).toEqual(['Once'])
  })

  test('other words or another tag under a used draft id are a new post', async () => {
    const [ann] = await newRiders(backend, 1)
    const id = await groupOf([ann])
    const draft = { draftId: randomUUID() }
    await post(ann, id, 'Stopped', draft)
    expect((await post(ann, id, 'Moving', draft)).outcome).toBe('429 posting_too_fast')
    for (const tag of [null, null, 'info']) {
      await backend.advance(30_000)
      await post(ann, id, 'Moving', { ...draft, tag })
    }
    expect(await textsOf(ann, id)).toEqual(['Moving', 'Moving', 'Stopped'])
  })

  test('posting needs a name and the rules', async () => {
    const ann = await signIn(backend)
    const id = await groupOf([ann])
    expect((await post(ann, id, 'Hello')).outcome).toBe('403 name_required')
    await ann.call('PATCH /me', { displayName: 'Ann' })
    expect((await post(ann, id, 'Hello')).outcome).toBe('403 rules_required')
  })

  test('a post has 1 to 280 characters as a person counts them', async () => {
    const [ann] = await newRiders(backend, 1)
    const id = await groupOf([ann])
    for (const text of [' \n\u200B', 'a'.repeat(281), '👨‍👩‍👧‍👦'.repeat(281)]) {
      expect((await post(ann, id, text)).outcome).toBe('400 invalid_request')
    }
    expect((await post(ann, id, '👨‍👩‍👧‍👦'.repeat(280))).body.text).toBe('👨‍👩‍👧‍👦'.repeat(280))
  })

  test('text stays text', async () => {
    const [ann] = await newRiders(backend, 1)
    const id = await groupOf([ann])
    await post(ann, id, `\uFEFF<b>it's</b>\r\n"late"; -- $1 \\ %\0\uD800 `)
    expect(await textsOf(ann, id)).toEqual([`<b>it's</b>\n"late"; -- $1 \\ %`])
  })

  test('three members other than the author hide a post, until the moderator restores it', async () => {
    const [moderator, author, ...others] = await newRiders(backend, 5)
    const id = await groupOf([moderator, author, ...others])
    const postId = (await post(author, id, 'Disputed')).body.id
    const report = (rider) => rider.call(`POST /posts/${postId}/report`)

    expect((await report(author)).outcome).toBe('400 own_post')
    for (const rider of [others[0], others[0], others[1]]) await report(rider)
    expect(await feedOf(others[0], id)).toMatchObject([{ reportCount: 2, reportedByMe: true }])
    await report(others[2])
    expect(await feedOf(author, id)).toEqual([])
    expect(await feedOf(moderator, id)).toMatchObject([{ state: 'reported', reportCount: 3 }])

    await moderator.call(`POST /posts/${postId}/restore`)
    for (const rider of others) await report(rider)
    expect(await feedOf(author, id)).toMatchObject([{ state: 'visible', reportCount: 0 }])
  })

  test('the moderator sees that a hidden post waits, and its author what became of it', async () => {
    const [moderator, author, ...others] = await newRiders(backend, 5)
    const id = await groupOf([moderator, author, ...others])
    const postId = (await post(author, id, 'Disputed')).body.id
    const told = () =>
      Promise.all(
        [moderator, author, others[0]].map(async ({ call }) => [
          (await call('GET /groups')).body.groups[0].reviewCount,
          ...(await call(`GET /groups/${id}/posts`)).body.withheld.map(({ state }) => state),
        ]),
      )

    for (const rider of others) await rider.call(`POST /posts/${postId}/report`)
    expect(await told()).toEqual([[1], [0, 'reported'], [0]])
    await moderator.call(`DELETE /posts/${postId}`)
    expect(await told()).toEqual([[0], [0, 'removed'], [0]])
    await author.call(`DELETE /posts/${postId}`)
    expect(await told()).toEqual([[0], [0], [0]])
  })

  test('a member deletes their own post, which does not shorten the wait for the next', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann, bob])
    const postId = (await post(bob, id, 'Wrong group')).body.id
    const { heard } = await follow(backend, ann, id)
    expect((await bob.call(`DELETE /posts/${postId}`)).outcome).toBe('ok')
    expect((await bob.call(`GET /groups/${id}/posts`)).body).toEqual({ posts: [], withheld: [] })
    expect((await post(bob, id, 'Again')).outcome).toBe('429 posting_too_fast')
    await expect.poll(() => heard.at(-1), { timeout: 15_000 }).toBe('post.removed')
  })

  test('a removed post is gone for good', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann, bob])
    const draft = { draftId: randomUUID() }
    const postId = (await post(bob, id, 'Spam', draft)).body.id
    await ann.call(`DELETE /posts/${postId}`)
    await backend.advance(60_000)
    await post(bob, id, 'Spam', draft)
    expect((await ann.call(`POST /posts/${postId}/restore`)).outcome).toBe('404 no_such_post')
    expect(await textsOf(ann, id)).toEqual([])
  })

  test('a block hides posts from the blocker alone, until it is lifted', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const id = await groupOf([ann, bob, cat])
    await post(cat, id, 'Hello')
    await bob.call(`PUT /me/blocks/${cat.userId}`)
    expect([await textsOf(ann, id), await textsOf(bob, id)]).toEqual([['Hello'], []])
    await bob.call(`DELETE /me/blocks/${cat.userId}`)
    expect(await textsOf(bob, id)).toEqual(['Hello'])
  })
}
