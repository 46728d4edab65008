import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { chooseEnd, optionCards, optionTimes } from '../support/planScreen'
import { fingerOn, openCommute, trainRuns } from './planCommute'

const openOption = async (rank, options) => {
  const { app, stack } = await openCommute(options)
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await optionCards(app.page).nth(rank).click()
  await app.see('Start guidance')
  const pageShown = () => app.page.getByRole('img', { name: /^Option/ }).getAttribute('aria-label')
  const leftEdgeOf = async (times) =>
    (await app.page.getByRole('heading', { name: times }).boundingBox()).x
  return { app, stack, pageShown, leftEdgeOf }
}

test('lists the steps with codes, headsigns and live times, and leads on', async () => {
  const { app } = await openOption(0)
  for (const text of [
    'Stop code 17533',
    'to City',
    'late 3 min',
    'Walk about 230 m · 3 min',
    'Wait 2 min',
    'Miss it and you arrive',
  ]) {
    await app.see(text)
  }
  await app.gone('Echidna Railway Station')
  await app.tap('2 stops · 15 min')
  await app.see('Echidna Railway Station')
  await app.screenshot('itinerary')
  await app.checkAccess()

  const leadsTo = async (control, address) => {
    await app.tap(control)
    await app.page.waitForURL(address)
    await app.page.goBack()
  }
  await leadsTo(/^Gawler to City/, /\/trip\/early\?.*from=RAIL&to=CITY/)
  await leadsTo('Set alert', /\/alert\?routeId=GAWC&stopId=RAIL&toStopId=CITY$/)
  await leadsTo('Start guidance', /\/guidance$/)
})

test('opens on the tapped option, and moves to others by swipe or button', async () => {
  const { app, pageShown, leftEdgeOf } = await openOption(1, { colorScheme: 'dark' })
  await expect.poll(() => leftEdgeOf('08:07 – 08:36')).toBe(16)

  const finger = await fingerOn(app.page)
  await finger('touchStart', { x: 350, y: 450 })
  for (const x of [320, 250, 150, 50]) await finger('touchMove', { x, y: 450 })
  // The finger rests before it lifts, since a browser's fling can carry on past the next page.
  await app.page.waitForTimeout(300)
  await finger('touchEnd')
  await expect.poll(pageShown).toBe('Option 3 of 5')
  await expect.poll(() => leftEdgeOf('08:09 – 08:44')).toBe(16)
  await app.see('Stop change - Stop 9 Quandong Rd')
  await app.checkAccess()

  await app.tap('Previous option')
  await expect.poll(pageShown).toBe('Option 2 of 5')
})

test('stays on live times once the rider is aboard, and says when the connection breaks', async () => {
  const { app, stack } = await openOption(0)
  await stack.setFeeds(trainRuns({ stops: 'MID +480, CITY +480' }))
  await app.advance(13 * MINUTE_MS)
  await app.see('a connection on this trip no longer works')
})

test('says when its service is cancelled, and offers the others', async () => {
  const { app, stack } = await openOption(0)
  await stack.setFeeds(trainRuns({ cancelled: true }))
  await app.advance(20_000)
  await app.see('A service on this trip is cancelled')
  await app.screenshot('itinerary-cancelled')
  await app.tap('See other options')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:09-08:44')
})
