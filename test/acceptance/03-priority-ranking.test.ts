import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { chooseEnd, optionLabels } from '../support/planScreen'
import { startStack } from '../support/stack'

// Away from known streets a walk is 1.3 times the straight line, so these are 200 m and 900 m.
const NETWORK = `
  stop HOME "Quandong Corner" at=-34.85,138.55
  stop NEAR "Near stop" near=HOME east=153.6
  stop FAR "Far stop" near=HOME east=-692
  stop WORK "Wombat Works" at=-34.85,138.65
  route 100 days=tue
    NEAR      WORK
    08:12:34  08:40
  route 200 days=tue
    FAR       WORK
    08:21:33  08:32
`

test('3. Less walking lists the 200 m, 30 min itinerary above the 900 m, 22 min one', async () => {
  const stack = await startStack({ zip: await gtfsZipOf(NETWORK) })
  onTestFinished(stack.close)
  const app = await openApp(stack, { path: '/plan', location: { lat: -34.85, lon: 138.55 } })
  const quick = expect.stringMatching(/22 min.* 900 m walk/)
  const easy = expect.stringMatching(/30 min.* 200 m walk/)

  await chooseEnd(app.page, 'to', 'Wombat Works')
  await expect.poll(() => optionLabels(app.page)).toEqual([quick, easy])

  await app.tap('Less walking')
  await expect.poll(() => optionLabels(app.page)).toEqual([easy, quick])
})
