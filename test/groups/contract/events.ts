import { expect, test } from 'vitest'

import { type Backend, follow, groupOf, newRiders, post } from '../riders'

const soon = (heard: string[]) => expect.poll(() => heard, { timeout: 15_000 })

export const eventContract = (backend: Backend) => {
  test('members hear a post being made, hidden, restored and removed', async () => {
    const [ann, ...others] = await newRiders(backend, 4)
    const id = await groupOf([ann, ...others])
    const { heard } = await follow(backend, others[0], id)
    const expected = ['joined']
    const hears = (line: string) => {
      expected.push(line)
      return soon(heard).toEqual(expected)
    }

    const postId = (await post(ann, id, 'Late')).body.id
    await hears('post.created Late')
    for (const rider of others) await rider.call(`POST /posts/${postId}/report`)
    await hears('post.hidden')
    await ann.call(`POST /posts/${postId}/restore`)
    await hears('post.created Late')
    await ann.call(`DELETE /posts/${postId}`)
    await hears('post.removed')
    expect(heard).toHaveLength(5)
  })

  test('nothing arrives from another group or a blocked rider, and the longest post does', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const [id, otherId] = [await groupOf([ann, bob]), await groupOf([cat, ann])]
    await ann.call(`PUT /me/blocks/${bob.userId}`)
    const { heard } = await follow(backend, ann, id)
    const longest = '👩🏽‍❤️‍💋‍👨🏿'.repeat(280)
    await post(cat, otherId, 'Elsewhere')
    await post(bob, id, 'Blocked')
    await post(ann, id, longest)
    await soon(heard).toEqual(['joined', `post.created ${longest}`])
  })

  test('members hear the count and their own role whenever someone comes or goes', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const id = await groupOf([ann, bob])
    const heard: string[] = []
    backend.events(id, bob.token, {
      onEvent: (event) =>
        heard.push('role' in event ? `${event.role} of ${event.memberCount}` : event.type),
      onDrop: () => heard.push('dropped'),
      onEnd: (reason) => heard.push(reason),
    })
    await soon(heard).toEqual(['joined'])
    await cat.call(`POST /groups/${id}/members`)
    await cat.call(`POST /groups/${id}/members`)
    await ann.call('DELETE /me')
    await bob.call(`DELETE /groups/${id}/members/${cat.userId}`)
    await soon(heard).toEqual(['joined', 'member of 3', 'moderator of 2', 'moderator of 1'])
  })

  test('strangers and non-members are turned away', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann])
    expect((await follow(backend, { token: 'made-up' }, id)).heard).toEqual(['signedOut'])
    expect((await follow(backend, bob, id)).heard).toEqual(['notMember'])
  })

  test.each([
    ['leaving', 'notMember', ({ bob, id }) => bob.call(`DELETE /groups/${id}/members/me`)],
    [
      'removal',
      'notMember',
      ({ ann, bob, id }) => ann.call(`DELETE /groups/${id}/members/${bob.userId}`),
    ],
    ['signing out', 'signedOut', ({ bob }) => bob.call('POST /auth/sign-out')],
    ['deleting the account', 'signedOut', ({ bob }) => bob.call('DELETE /me')],
  ])('%s ends the subscription before the next post', async (_, reason, act) => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann, bob])
    const { heard } = await follow(backend, bob, id)
    await act({ ann, bob, id })
    await post(ann, id, 'After')
    await soon(heard).toEqual(['joined', reason])
  })
}
