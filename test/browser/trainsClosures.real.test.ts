import { DAY_MS } from '@halfpast/contract/time'
import { afterAll, beforeAll, describe, test } from 'vitest'

import { openApp } from '../support/browser'
import { startStack } from '../support/stack'
import { storedPair } from '../trains/openRailway'

const data = process.env.REAL_DATA_DIR
const GAWLER_CLOSED = 'Buses GA1 and GA2 replace trains until the last service on Mon 5 Oct.'

describe.skipIf(!data)("the real timetable's closures (skipped without REAL_DATA_DIR)", () => {
  let stack
  beforeAll(async () => {
    stack = await startStack({
      data,
      at: '2026-10-03T10:00:00+09:30',
      settings: { STREETS_FILE: undefined, PLACES_FILE: undefined },
    })
  })
  afterAll(() => stack.close())
  const openPair = async (...names) =>
    openApp(stack, { path: '/trains', location: null, storage: await storedPair(stack, ...names) })

  test('the nearest station, its line and its board all lead to the buses', async () => {
    const app = await openApp(stack, { path: '/trains', location: { lat: -34.808, lon: 138.613 } })
    await app.see(/from Zone C Mawson Interchange/)
    await app.screenshot('trains-nearest-closed')
    await app.tap(/^Gawler, Closed/)
    await app.tap('Buses from Mawson Lakes')
    await app.see('Replacement buses')
    await app.see(GAWLER_CLOSED)
    await app.see(/from Stop Temp Mawson Interchange/)
    await app.screenshot('stop-closed')
  })

  test('a pair lists its buses, and other lines their coming works', async () => {
    const app = await openPair('Mawson Lakes', 'Adelaide')
    await app.see(GAWLER_CLOSED)
    await app.see('Outer Harbor and Port Dock')
    await app.see(
      'Bus G1 replaces trains from 20:45 on Fri 9 Oct until the last service on Sun 11 Oct.',
    )
    await app.screenshot('trains-closed')
    await app.tap(/^GA2, .* From Zone C Mawson Interchange/)
    await app.see('Arrives at Stop D North Tce - North side')
    await app.screenshot('trip-substitute')
  })

  test('a pair with a change is told of the closure', async () => {
    const app = await openPair('Salisbury', 'Brighton')
    await app.see(/Buses GA1 and GA2 replace Gawler trains .* Zone A Salisbury Interchange/)
    await app.see('Change at Adelaide.')
  })

  test('a week later, city-bound buses only set down at Croydon', async () => {
    await stack.advance(7 * DAY_MS)
    const app = await openPair('Croydon', 'Adelaide')
    await app.see(/City-bound buses only set down at Croydon/)
    await app.see('Plan this trip')
  })
})
