import { afterAll, expect, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { groupOf, newRider, post, textsOf } from '../groups/riders'
import { expectDraft, field, openAs, tapThrough, write } from '../groups/screens'

const server = await startCommunity()
afterAll(server.close)

test('a rider joins from a route, hears a post live, blocks its author and leaves', async () => {
  const [ann, bob] = [await newRider(server, 'Ann'), await newRider(server, 'Bob')]
  const id = await groupOf([ann], 'GAWC')
  const app = await openAs(server, bob, '/groups?routeId=GAW')
  await app.see('1 member')
  await app.screenshot('groups-join')
  await app.checkAccess()
  await app.tap('Join group Gawler')
  await app.see('No posts in the last 24 hours')

  await post(ann, id, 'Signal fault at Salisbury', { tag: 'delay' })
  await app.see('Signal fault at Salisbury')
  await app.tap('Crowded')
  await write(app, 'Standing room only from Mawson Lakes')
  await app.see('Bob (you)')
  await app.screenshot('groups-feed')
  await app.checkAccess()

  await tapThrough(app, 'Options for the post by Ann', 'Block Ann', 'Block')
  await app.gone('Signal fault at Salisbury')
  await app.goto('/settings')
  await tapThrough(app, 'Blocked riders', 'Unblock Ann')
  await app.gone('Blocked riders')

  await app.goto('/groups?routeId=GAWC')
  await app.see('Signal fault at Salisbury')
  await app.tap('Back')
  await app.see('Your groups')
  await app.screenshot('groups-list')
  await tapThrough(app, /Gawler line/, 'Group options', 'Leave group', 'Leave')
  await app.see('Find the group for your line')
})

test('on a small phone, a moderator removes a post and a member, who is shut out at once', async () => {
  const [ann, bob] = [
    await newRider(server, 'Ann'),
    await newRider(server, 'Bartholomew Featherstone'),
  ]
  const id = await groupOf([ann, bob], 'OUTHA')
  await post(bob, id, `Buy now at https://example.com/${'x'.repeat(60)}`, { tag: 'cancelled' })
  const member = await openAs(server, bob, `/group/${id}`)
  await member.see('Buy now')
  const app = await openAs(server, ann, `/group/${id}`, {
    colorScheme: 'dark',
    size: { width: 320, height: 568 },
  })
  await app.see('Buy now')
  await field(app, 'Your update').fill('Very late. '.repeat(26))
  await app.see('5 characters too many')
  await app.screenshot('groups-feed-small')
  await app.checkAccess()

  await tapThrough(app, /Options for the post/, 'Remove post', 'Remove')
  await member.gone('Buy now')
  await tapThrough(app, 'Group options', 'Members and rules')
  await app.see('Joined')
  await app.gone('Leave group')
  await app.screenshot('groups-members')
  await app.checkAccess()
  await tapThrough(app, /^Remove Bartholomew/, 'Remove member')
  await member.see("You're not a member of this group")
})

test('a post whose reply is lost keeps its draft, and the retry does not post twice', async () => {
  const ann = await newRider(server)
  const id = await groupOf([ann], 'BEL')
  const app = await openAs(server, ann, `/group/${id}`)
  await app.page.route('**/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback()
    await route.fetch()
    return route.abort()
  })
  await write(app, 'Stopped at Lynton')
  await app.see('No connection')
  await expectDraft(app, 'Stopped at Lynton')

  await app.page.unrouteAll()
  await app.advance(31_000)
  await app.tap('Post')
  await expectDraft(app, '')
  expect(await textsOf(ann, id)).toEqual(['Stopped at Lynton'])
})

test('offline, a feed says so, and catches up when the connection returns', async () => {
  const ann = await newRider(server)
  const id = await groupOf([ann], 'SEAFRD')
  const app = await openAs(server, ann, '/groups')
  await app.see('Seaford line')
  await app.setOffline(true)
  await app.tap(/Seaford line/)
  await app.see('No connection')
  await app.see('Retry')
  await post(ann, id, 'Missed while offline')
  await app.setOffline(false)
  await app.see('Missed while offline')
})
