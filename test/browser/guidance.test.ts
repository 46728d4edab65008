import { METERS_PER_DEGREE_LAT, metersPerDegreeLon } from '@halfpast/contract/geo'
import { validate } from '@mapbox/mapbox-gl-style-spec'
import { expect, onTestFinished, test } from 'vitest'

import { locate } from '@/utils/guidance/path'

import { fixesAlong } from '../../dev/browser/replay'
import { emptyFeeds } from '../../dev/simulator/feeds'
import { openApp } from '../support/browser'
import { drawnMap } from '../support/drawnMap'
import { chooseEnd, optionCards } from '../support/planScreen'
import { feedsOf } from '../support/realtime'
import { startStack } from '../support/stack'

const moved = ({ lat, lon }, east, north) => ({
  lat: lat + north / METERS_PER_DEGREE_LAT,
  lon: lon + east / metersPerDegreeLon(lat),
})

/** Starts guidance by train from the West End to Elizabeth. */
const startGuidance = async (options) => {
  const stack = await startStack({ feeds: emptyFeeds })
  onTestFinished(stack.close)
  const app = await openApp(stack, {
    location: { lat: -34.9262, lon: 138.5932 },
    path: '/plan',
    ...options,
  })
  await app.page.evaluate(() => {
    window.spoken = []
    speechSynthesis.speak = ({ text }) => window.spoken.push(text)
  })
  const reply = app.page.waitForResponse(
    (response) => response.url().endsWith('/plan') && response.request().method() === 'POST',
  )
  await chooseEnd(app.page, 'to', 'Elizabeth City Centre')
  const { legs } = (await (await reply).json()).itineraries[0]
  await optionCards(app.page).first().click()
  await app.tap('Start guidance')
  await app.see(/to go$/)

  const travel = async (leg, fixes = fixesAlong(leg, leg.kind === 'walk' ? 25 : 700)) => {
    for (const [index, fix] of fixes.entries()) {
      await app.moveTo(moved(fix, 6 * Math.sin(index * 2.4), 6 * Math.cos(index * 1.7)))
      await app.page.evaluate(() => new Promise(requestAnimationFrame))
    }
  }
  const goAstray = async () => {
    const wrong = [
      [90, 0],
      [0, -90],
      [-90, 0],
      [0, 90],
    ]
      .map(([east, north]) => moved(legs[0].from, east, north))
      .find((point) => locate(legs[0].polyline, point).offMeters > 60)
    await travel(legs[0], [wrong, wrong, wrong, wrong])
  }
  return {
    app,
    goAstray,
    legs,
    spoken: () => app.page.evaluate(() => window.spoken),
    stack,
    travel,
  }
}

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
