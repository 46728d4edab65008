import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { NORWOOD, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { chooseEnd, optionTimes } from '../support/planScreen'

test('9. Offline, a board stays with its "as of" stamp, and Plan says "No connection"', async () => {
  const app = await openApp(await startMonday(), { path: '/stop/A', location: NORWOOD })
  await app.see('08:20')

  await app.setOffline(true)
  await app.advance(2 * MINUTE_MS)
  await app.see('as of 08:00')
  await app.see('08:20')

  await app.restart('/stop/A')
  await app.see('as of 08:00')
  await app.see('08:20')

  await app.tap('Back')
  await app.tap('Plan')
  await app.see('No connection')
  await app.page.getByRole('button', { name: 'Retry' }).waitFor()

  await app.setOffline(false)
  await chooseEnd(app.page, 'to', 'Currie St')
  await expect.poll(() => optionTimes(app.page)).toContain('08:20-08:40')
})
