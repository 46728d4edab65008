import { afterAll, expect, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { groupOf, newRider, post, textsOf } from '../groups/riders'
import { expectDraft, field, openAs, write } from '../groups/screens'

const server = await startCommunity()
afterAll(server.close)

const loseReplies = ({ page }) =>
  page.route('**/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback()
    await route.fetch()
    return route.abort()
  })

test('a post whose reply is lost keeps its draft over a restart, posts once, and holds up no other', async () => {
  const ann = await newRider(server)
  const id = await groupOf([ann], 'BEL')
  const app = await openAs(server, ann, `/group/${id}`)
  await loseReplies(app)
  await write(app, 'Stopped at Lynton')
  await app.see('No connection')
  await expectDraft(app, 'Stopped at Lynton')

  await app.page.unrouteAll()
  await app.advance(31_000)
  await app.restart(`/group/${id}`)
  await expectDraft(app, 'Stopped at Lynton')
  await app.tap('Post')
  await expectDraft(app, '')
  expect(await textsOf(ann, id)).toEqual(['Stopped at Lynton'])

  await app.advance(31_000)
  await loseReplies(app)
  await write(app, 'Still here')
  await app.see('No connection')
  await app.page.unrouteAll()
  await app.advance(31_000)
  await field(app, 'Your update').clear()
  await write(app, 'Moving again')
  await expectDraft(app, '')
  expect(await textsOf(ann, id)).toEqual(['Moving again', 'Still here', 'Stopped at Lynton'])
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

test('Retry after a long outage makes the feed live at once', async () => {
  const ann = await newRider(server)
  const id = await groupOf([ann], 'GRNG')
  const app = await openAs(server, ann, '/groups')
  let [isDown, attempts] = [true, 0]
  await app.page.route('**/posts', (route) => (isDown ? route.abort() : route.fallback()))
  await app.page.routeWebSocket('**/ws', (socket) => {
    attempts++
    return isDown ? socket.close() : socket.connectToServer()
  })
  await app.goto(`/group/${id}`)
  await app.see('No connection')
  // After so many, the next attempt is at least 15 s away.
  await expect.poll(() => app.advance(30_000).then(() => attempts)).toBeGreaterThan(8)
  // The fetch that follows the last attempt is itself tried twice.
  await app.page.waitForTimeout(2000)
  await app.see('Retry')

  isDown = false
  await app.tap('Retry')
  await app.see('No posts in the last 24 hours')
  await post(ann, id, 'Running again')
  await app.page.getByText('Running again').waitFor({ timeout: 8000 })
})
