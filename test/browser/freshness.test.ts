import { MINUTE_MS } from '@halfpast/contract/time'
import { test } from 'vitest'

import { NORWOOD, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { chooseEnd } from '../support/planScreen'

test("a board goes by the server's clock, and says how far its reply can be trusted", async () => {
  const stack = await startMonday()
  const app = await openApp(stack, { path: '/stop/A' })
  await app.see('08:20')
  await stack.advance(5000)

  for (const minutes of [4, -4]) {
    await app.page.clock.setSystemTime(stack.clock.now() + minutes * MINUTE_MS)
    await app.restart('/stop/A')
    await app.see(/^19 min$/)
  }

  const answerWith = async (change) => {
    const board = await stack.get('/departures?stopId=A')
    await app.page.route('**/departures?*', (route) =>
      route.fulfill({ json: { ...board, ...change(board) } }),
    )
    await app.restart('/stop/A')
  }

  await answerWith(() => ({ dataAt: '2027-03-01T07:56:00+10:30', liveAvailable: true }))
  await app.see('Live, 4 min old')

  await answerWith(({ departures: [first] }) => ({
    departures: [{ ...first, lastSeenLateSec: 420 }],
    liveAvailable: false,
  }))
  await app.see('Live data is unavailable')
  await app.see('last seen 7 min late')
  await app.checkAccess()
  await app.screenshot('stop-last-seen')

  await answerWith(() => ({ departures: [], timetableEnded: true }))
  await app.see('Our timetable has run out')
  await app.gone('No services')
  await app.screenshot('stop-timetable-ended')
})

test('a busy planner is not called a lost connection', async () => {
  const app = await openApp(await startMonday(), { path: '/plan', location: NORWOOD })
  const error = { code: 'planner_busy', message: 'The planner is busy.' }
  await app.page.route('**/plan', (route) => route.fulfill({ json: { error }, status: 503 }))
  await chooseEnd(app.page, 'to', 'Currie St')

  await app.see(error.message)
  await app.gone('No connection')
})
