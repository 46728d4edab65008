import { afterAll, test } from 'vitest'

import { startCommunity } from '../groups/realServer'
import { chooseName, enterCode, expectDraft, field, write } from '../groups/screens'
import { openApp } from '../support/browser'

const server = await startCommunity()
afterAll(server.close)

test('a second post within 30 s is rejected with a wait message', async () => {
  const app = await openApp(server, { path: '/groups' })
  await enterCode(app, server, 'ann@example.com')
  await chooseName(app, 'Ann')
  await app.tap('Not now')
  await field(app, 'Search groups by route').fill('gawler')
  await app.tap('Create group for route Gawler')

  await write(app, 'Held at Dry Creek')
  await app.tap('Accept and post')
  await expectDraft(app, '')
  await app.see('Held at Dry Creek')

  await app.advance(5000)
  await write(app, 'Moving again')
  await app.see(/^Wait \d+ s before posting again\.$/)
  await expectDraft(app, 'Moving again')
  await app.screenshot('groups-wait')

  await app.advance(25_000)
  await app.tap('Post')
  await expectDraft(app, '')
  await app.see('Moving again')
})
