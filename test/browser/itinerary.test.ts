import { MINUTE_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import {
  chooseEnd,
  optionCards,
  optionTimes,
  showPhoneBars,
  stepsOverflow,
} from '../support/planScreen'
import { fingerOn, openCommute, trainRuns } from './planCommute'

const openOption = async (rank, options) => {
  const { app, stack } = await openCommute(options)
  await showPhoneBars(app.page)
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await optionCards(app.page).nth(rank).click()
  await app.see('Start guidance')
  const pageShown = () => app.page.getByText(/^\d of \d$/).textContent()
  const leftEdgeOf = async (step) =>
    (await app.page.getByTestId('steps').filter({ hasText: step }).boundingBox()).x
  return { app, stack, pageShown, leftEdgeOf }
}

test('lists the steps with codes, headsigns and live times, and leads on', async () => {
  const { app } = await openOption(0)
  for (const text of [
    'to City',
    'late 3 min',
    'Walk about 230 m · 3 min',
    '2 min to spare',
    'Tight: miss it and you arrive',
  ]) {
    await app.see(text)
  }
  await expect.poll(() => stepsOverflow(app.page)).toBe(0)
  await app.gone('Echidna Railway Station')
  await app.tap('2 stops · 15 min')
  await app.see('Echidna Railway Station')
  await app.see('stop code 17533')
  await app.screenshot('itinerary')
  await app.checkAccess()

  const leadsTo = async (control, address) => {
    await app.tap(control)
    await app.page.waitForURL(address)
    await app.page.goBack()
  }
  await leadsTo(/^Gawler to City/, /\/trip\/early\?.*from=RAIL&to=CITY/)
  await app.tap('Set alert')
  for (const text of ['Just the 08:07', 'from Numbat Railway', 'to Adelaide Railway'])
    await app.see(text)
  await app.page.goBack()
  await leadsTo('Start guidance', /\/guidance$/)
})

test('opens on the tapped option, and moves to others by swipe or button', async () => {
  const { app, pageShown, leftEdgeOf } = await openOption(1, { colorScheme: 'dark' })
  await expect.poll(() => leftEdgeOf('to Bilby Hill')).toBe(0)
  await app.see('Stop change - Stop 9 Quandong Rd')

  const finger = await fingerOn(app.page)
  await finger('touchStart', { x: 350, y: 450 })
  for (const x of [320, 250, 150, 50]) await finger('touchMove', { x, y: 450 })
  // The finger rests before it lifts, since a browser's fling can carry on past the next page.
  await app.page.waitForTimeout(300)
  await finger('touchEnd')
  await expect.poll(pageShown).toBe('3 of 5')
  await expect.poll(() => leftEdgeOf('08:27')).toBe(0)
  await app.checkAccess()

  await app.tap('Previous option')
  await expect.poll(pageShown).toBe('2 of 5')
  await expect.poll(() => leftEdgeOf('to Bilby Hill')).toBe(0)
})

test('counts down, offers the next when it is too late, and says that it has left only when it has', async () => {
  const { app } = await openOption(0)
  await app.see(/^Leave in [67] min/)

  await app.advance(9 * MINUTE_MS)
  await app.see('Too late to walk there')
  await app.see('Next trip')
  await app.screenshot('itinerary-too-late')

  await app.advance(3 * MINUTE_MS)
  await app.see('Already left')
  await app.tap('Next trip: leave 08:24, arrive 08:50')
  await app.page.getByRole('heading', { name: '08:24 – 08:50' }).waitFor()
})

test('tells a rider who is already at the stop when the vehicle leaves', async () => {
  const { app } = await openCommute({ location: { lat: -34.8, lon: 138.602 } })
  await chooseEnd(app.page, 'from', 'Quandong Rd')
  await chooseEnd(app.page, 'to', 'Wombat Works')
  await optionCards(app.page).first().click()
  await app.see('Start guidance')
  await app.advance(8.3 * MINUTE_MS)
  await app.see('Gawler leaves in 1 min')
})

test('stays on live times once the rider is aboard, and says when the connection breaks', async () => {
  const { app, stack } = await openOption(0)
  await stack.setFeeds(trainRuns({ stops: 'MID +480, CITY +480' }))
  await app.advance(13 * MINUTE_MS)
  await app.see('you would miss the Tram at Possum')
})

test('says when its service is cancelled, and offers the others', async () => {
  const { app, stack } = await openOption(0)
  await stack.setFeeds(trainRuns({ cancelled: true }))
  await app.advance(20_000)
  await app.see('The 08:07 Gawler from Numbat station is cancelled.')
  await app.screenshot('itinerary-cancelled')
  await app.tap('See other options')
  await expect.poll(async () => (await optionTimes(app.page))[0]).toBe('08:09-08:44')
})
