import { afterAll, expect, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { feedOf, groupOf, newRider, newRiders, post } from '../groups/riders'
import { field, openAs, tapThrough, write } from '../groups/screens'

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
  await member.see(/The moderator removed your 08:\d\d post/)
  await tapThrough(app, 'Group options', 'Members and rules')
  await app.see('Joined')
  await app.gone('Leave group')
  await app.screenshot('groups-members')
  await app.checkAccess()
  await tapThrough(app, /^Remove Bartholomew/, 'Remove member')
  await member.see("You're not a member of this group")
  await member.see("The moderator removed you, so you can't rejoin.")

  await member.goto('/groups')
  await member.see('The moderator removed you from the group for Outer Harbor line.')
  await member.screenshot('groups-removed')
  await member.tap('Dismiss')
  await member.gone('The moderator removed you')
  await field(member, 'Search groups by route').fill('outer harbor')
  await member.see("you can't rejoin")
  await member.gone('Join group')
})

test('an open feed keeps its counts and roles true, and tells of a hidden post', async () => {
  const [ann, bob, cat, ...others] = await newRiders(server, 6)
  const id = await groupOf([ann, bob], 'BEL')
  const app = await openAs(server, bob, `/group/${id}`)
  await app.see('2 members')
  await ann.call(`DELETE /groups/${id}/members/me`)
  await app.see('1 member · You moderate')
  for (const rider of [cat, ...others]) await rider.call(`POST /groups/${id}/members`)
  await app.see('5 members · You moderate')
  await tapThrough(app, 'Group options', 'Leave group')
  await app.see('The longest-standing member becomes its moderator.')
  await app.tap('Cancel')

  const author = await openAs(server, cat, `/group/${id}`, { colorScheme: 'dark' })
  await write(author, 'Disputed')
  await app.see('Disputed')
  const [disputed] = await feedOf(bob, id)
  for (const rider of others) {
    await post(rider, id, 'Late\n\n'.repeat(40))
    await rider.call(`POST /posts/${disputed.id}/report`)
  }
  await app.tap('1 hidden post to review')
  await app.see('Hidden from members until you review it')
  await app.screenshot('groups-to-review')
  await app.checkAccess()
  expect((await app.page.getByText(/^Late/).first().boundingBox()).height).toBeLessThan(844 / 3)

  for (const rider of others) {
    const own = (await feedOf(rider, id)).find(({ userId }) => userId === rider.userId)
    await rider.call(`DELETE /posts/${own.id}`)
  }
  await author.see('was reported, and is hidden until the moderator reviews it')
  await author.gone('Disputed')
  await author.screenshot('groups-own-hidden')

  await app.goto('/groups')
  await app.see('1 hidden post to review')
  await app.screenshot('groups-list-review')
  await tapThrough(app, /Belair line/, 'Review', 'Restore post')
  await tapThrough(author, /Options for the post/, 'Delete post', 'Delete')
  for (const phone of [app, author]) await phone.see('No posts in the last 24 hours')
})

test('"Open group" shows its route whatever was left in the search, and a bad link says so plainly', async () => {
  const app = await openAs(server, await newRider(server), '/groups')
  for (const round of [1, 2]) {
    await field(app, 'Search groups by route').fill('grange')
    await app.see('Grange line')
    await tapThrough(app, 'Trains', /^Flinders/, /^Tonsley/, 'Open group')
    await app.page.getByRole('button', { name: 'Create group for route Flinders' }).waitFor()
    expect(await field(app, 'Search groups by route').inputValue(), `round ${round}`).toBe('')
  }

  await app.goto('/group/nope')
  await app.see('This group no longer exists')
  await app.goto(`/groups?routeId=${'x'.repeat(200)}`)
  await app.see('No route matches')
})
