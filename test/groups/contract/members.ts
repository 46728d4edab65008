import { groupSchema } from '@halfpast/contract/groups'
import { expect, test } from 'vitest'

import { type Backend, groupOf, newRiders, newRouteId, post, signIn, textsOf } from '../riders'

export const memberContract = (backend: Backend) => {
  test('a rail line has one group, whichever of its routes is named', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const group = groupSchema.parse((await ann.call('POST /groups', { routeId: 'SALIS' })).body)
    expect(group).toMatchObject({ routeId: 'GAWC', createdBy: ann.userId, role: 'moderator' })
    expect((await bob.call('GET /groups?routeId=GAWC')).body.groups).toEqual([
      { ...group, role: null },
    ])
    expect((await bob.call('GET /groups')).body.groups).toEqual([])

    await bob.call('POST /groups', { routeId: 'GAWC' })
    expect((await bob.call('GET /groups')).body.groups).toEqual([
      { ...group, role: 'member', memberCount: 2 },
    ])
  })

  test('joining twice counts once, and keeps the role', async () => {
    const [ann] = await newRiders(backend, 1)
    const { body } = await ann.call(`POST /groups/${await groupOf([ann])}/members`)
    expect(body).toMatchObject({ memberCount: 1, role: 'moderator' })
  })

  test('the longest-standing member takes over, and the last one out ends the group', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const routeId = newRouteId()
    const id = await groupOf([ann, bob, cat], routeId)
    const roleOf = async (rider) => (await rider.call(`GET /groups/${id}`)).body.role

    await ann.call(`DELETE /groups/${id}/members/me`)
    expect(await Promise.all([ann, bob, cat].map(roleOf))).toEqual([null, 'moderator', 'member'])
    await bob.call('DELETE /me')
    expect(await roleOf(cat)).toBe('moderator')
    await cat.call(`DELETE /groups/${id}/members/me`)
    expect((await cat.call(`GET /groups?routeId=${routeId}`)).body.groups).toEqual([])
  })

  test('a removed member cannot come back by joining, creating or having left first', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const routeId = newRouteId()
    const id = await groupOf([ann, bob, cat], routeId)
    await cat.call(`DELETE /groups/${id}/members/me`)
    for (const { userId, call } of [bob, cat]) {
      await ann.call(`DELETE /groups/${id}/members/${userId}`)
      expect((await call(`POST /groups/${id}/members`)).outcome).toBe('403 removed')
      expect((await call('POST /groups', { routeId })).outcome).toBe('403 removed')
    }
  })

  test('a removed member is told until they dismiss it, and someone who never joined is not', async () => {
    const [ann, bob, cat] = await newRiders(backend, 3)
    const id = await groupOf([ann, bob])
    for (const { userId } of [bob, cat]) await ann.call(`DELETE /groups/${id}/members/${userId}`)
    const nothing = { groups: [], removedFrom: [] }
    expect((await bob.call('GET /groups')).body).toMatchObject({
      groups: [],
      removedFrom: [{ id }],
    })
    expect((await cat.call('GET /groups')).body).toEqual(nothing)

    await bob.call(`DELETE /groups/${id}/removal-notice`)
    expect((await bob.call('GET /groups')).body).toEqual(nothing)
    expect((await bob.call(`GET /groups/${id}`)).body).toMatchObject({ role: null, removed: true })
    expect((await bob.call(`POST /groups/${id}/members`)).outcome).toBe('403 removed')
  })

  test('deleting an account removes its profile, memberships and posts', async () => {
    const [ann, bob] = await newRiders(backend, 2)
    const id = await groupOf([ann, bob])
    await post(bob, id, 'Late again')
    await bob.call('DELETE /me')
    expect(await textsOf(ann, id)).toEqual([])
    expect((await ann.call(`GET /groups/${id}`)).body.memberCount).toBe(1)
    expect((await bob.call('GET /me')).outcome).toBe('401 signed_out')
    expect((await signIn(backend, bob.email)).userId).not.toBe(bob.userId)
  })
}
