import { METERS_PER_DEGREE_LAT, metersPerDegreeLon } from '@halfpast/contract/geo'
import { onTestFinished } from 'vitest'

import { locate } from '@/utils/guidance/path'

import { fixesAlong } from '../../dev/browser/replay'
import { emptyFeeds } from '../../dev/simulator/feeds'
import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

export const moved = ({ lat, lon }, east, north) => ({
  lat: lat + north / METERS_PER_DEGREE_LAT,
  lon: lon + east / metersPerDegreeLon(lat),
})

/** Starts guidance to Elizabeth: by one train from the West End, unless given a `location`. */
export const startGuidance = async ({ modeChip, ...options } = {}) => {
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
  if (modeChip) await app.tap(modeChip)
  await optionCards(app.page).first().click()
  await app.tap('Start guidance')
  await app.see(/to go$|^Wait at/)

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
