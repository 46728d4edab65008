import { afterAll, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { groupOf, newRider, newRiders, post } from '../groups/riders'
import { enterCode, openAs, tapThrough } from '../groups/screens'
import { openApp } from '../support/browser'

const server = await startCommunity()
afterAll(server.close)

const TEXT = 'Cheap watches at my shop'

test(
  'three different users report a post, and members no longer see it',
  { timeout: 240_000 },
  async () => {
    const [moderator, ...reporters] = await newRiders(server, 4)
    const author = await newRider(server, 'Sam')
    const id = await groupOf([moderator, author, ...reporters], 'GAWC')
    await post(author, id, TEXT)

    const phones = []
    for (const { email } of reporters) {
      const app = await openApp(server, { path: `/group/${id}` })
      await enterCode(app, server, email)
      await app.see(TEXT)
      await tapThrough(app, 'Options for the post by Sam', 'Report post', 'Report')
      await app.gone('Report this post?')
      phones.push(app)
    }
    for (const app of phones) {
      await app.see('No posts in the last 24 hours')
      await app.gone(TEXT)
    }

    const review = await openAs(server, moderator, `/group/${id}`)
    await review.see('Hidden from members until you review it')
    await review.screenshot('groups-review')
    await tapThrough(review, 'Review', 'Restore post')
    await phones[0].see(TEXT)
  },
)
