import { expect, onTestFinished, test } from 'vitest'

import { openApp } from '../support/browser'
import { gtfsZipOf } from '../support/network'
import { chooseEnd, optionLabels } from '../support/planScreen'
import { startStack } from '../support/stack'

const NETWORK = `
  stop A "Quandong" at=-34.85,138.55
  stop B "Bilby" at=-34.85,138.6
  stop C "Wombat Works" at=-34.85,138.65
  route GAWC train
    A      B      C
    08:10  08:20  08:45  every=30 until=09:10
  route 100
    B      C
    08:25  08:33
  route 200
    A      C
    08:12  08:40
`

test('4. With the mode set to train, no result has a bus leg', async () => {
  const stack = await startStack({ zip: await gtfsZipOf(NETWORK) })
  onTestFinished(stack.close)
  const app = await openApp(stack, { path: '/plan', location: { lat: -34.85, lon: 138.55 } })
  const routesRidden = async () =>
    new Set((await optionLabels(app.page)).join().match(/\w+(?= from )/g))

  await chooseEnd(app.page, 'to', 'Wombat Works')
  await expect.poll(routesRidden).toEqual(new Set(['Gawler', '100', '200']))

  await app.tap(/^Train only/)
  await expect.poll(routesRidden).toEqual(new Set(['Gawler']))
})
