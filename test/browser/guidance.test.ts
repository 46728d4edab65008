import { validate } from '@mapbox/mapbox-gl-style-spec'
import { expect, test } from 'vitest'

import { fixesAlong } from '../../dev/browser/replay'
import { startGuidance } from '../guidance/screen'
import { drawnMap } from '../support/drawnMap'
import { optionCards } from '../support/planScreen'
import { feedsOf } from '../support/realtime'

test('a walk with a wrong turn, a ride and a walk are shown and spoken', async () => {
  const { app, goAstray, legs, spoken, stack, travel } = await startGuidance()
  expect(legs.map(({ kind }) => kind)).toEqual(['walk', 'train', 'walk'])
  const [, train, lastWalk] = legs
  const map = drawnMap(app)
  await expect.poll(async () => (await map.camera()).pitch).toBeCloseTo(60)
  expect(validate(await map.style())).toEqual([])
  await app.checkAccess()

  const reroute = app.page.waitForResponse(
    (response) => response.url().endsWith('/walk') && response.request().method() === 'POST',
  )
  await goAstray()
  const { walk } = await (await reroute).json()
  await app.gone('You are off the path')
  await app.screenshot('guidance-walk')
  await travel({ ...legs[0], ...walk })
  await app.see('Take the Gawler train')

  await app.advance(Date.parse(train.startAt) - stack.clock.now())
  const ride = fixesAlong(train, 700)
  await travel(train, ride.slice(0, 2))
  await app.see(`${train.stopsBetween.length + 1} stops left`)
  await travel(train, ride.slice(2, -1))
  await app.see(`Get off at the next stop, ${train.to.name}`)
  await app.screenshot('guidance-ride')
  await travel(lastWalk)
  await app.see('You have arrived')

  const lines = await spoken()
  const beforeTrain = lines.slice(
    0,
    lines.findIndex((line) => line.startsWith('Take the Gawler train')),
  )
  expect(beforeTrain.filter((line) => line.startsWith('Head'))).toHaveLength(2)
  expect(beforeTrain.filter((line) => /^In \d+ metres/.test(line))).toHaveLength(
    walk.steps.length - 1,
  )
  expect(lines.filter((line) => line.startsWith('Get off'))).toHaveLength(1)
  expect(lines.join()).toMatch(/onto \w+ (Street|Terrace)/)
  expect(lines.join()).not.toMatch(/\b(St|Tce|Rd)\b/)
  expect(lines.at(-1)).toBe('You have arrived')
  expect(app.requests.filter((request) => request === 'POST /walk')).toHaveLength(1)
})

test('a failed reroute keeps the old path, and a cancellation offers a new plan', async () => {
  const { app, goAstray, legs, spoken, stack } = await startGuidance({ colorScheme: 'dark' })
  await app.tap('Voice')
  const saidBefore = await spoken()
  await app.setOffline(true)
  await goAstray()
  await app.see('The old path is still shown.')

  await app.setOffline(false)
  await stack.setFeeds(
    feedsOf({
      at: stack.clock.now() + 1000,
      updates: [{ cancelled: true, tripId: legs[1].tripId }],
    }),
  )
  await app.advance(16_000)
  await app.see('The Gawler train is cancelled')
  await app.gone('You are off the path')
  await app.checkAccess()
  await app.screenshot('guidance-cancelled')
  expect(await spoken()).toEqual(saidBefore)

  await app.tap('Find a new plan')
  await optionCards(app.page).first().waitFor()
})

test('a position too rough to follow is said to be so', async () => {
  const { app, legs } = await startGuidance()
  const { lat: latitude, lon: longitude } = legs[0].from

  await app.page.context().setGeolocation({ accuracy: 2000, latitude, longitude })
  await app.see(/too rough to follow/)
  await app.screenshot('guidance-rough')

  await app.moveTo(legs[0].from)
  await app.gone(/too rough to follow/)
})
