import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'

test('5. Late status: a delay of 300 s shows "late 5 min"', async () => {
  const stack = await startStack({
    feeds: feedsOf({ at: '08:00', updates: [{ stops: 'A 08:15', tripId: 't1' }] }),
    zip: await gtfsZipOf(`
      route 222
           A      B
        t1 08:10  08:30`),
  })
  onTestFinished(stack.close)
  expect((await stack.get('/departures?stopId=A')).departures).toMatchObject([
    { delaySec: 300, status: 'late' },
  ])

  const app = await openApp(stack, { path: '/stop/A' })
  await app.see(/^late 5 min$/)
})
