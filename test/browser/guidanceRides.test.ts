import { isRide } from '@halfpast/contract/plan'
import { clockTime } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { fixesAlong } from '../../dev/browser/replay'
import { moved, startGuidance } from '../guidance/screen'
import { feedsOf } from '../support/realtime'

const MINUTE = 60_000
const GLENELG = { lat: -34.9822, lon: 138.5165 }

const skipTo = ({ app, stack }, iso, minutes = 0) =>
  app.advance(Date.parse(iso) + minutes * MINUTE - stack.clock.now())
const report = async ({ app, stack }, ...updates) => {
  await stack.setFeeds(feedsOf({ at: stack.clock.now() + 1000, updates }))
  await app.advance(16_000)
}
const late = (leg, minutes) => ({ stops: `${leg.fromStopId} +${minutes * 60}`, tripId: leg.tripId })
const clockAfter = (iso, minutes) => clockTime(Date.parse(iso) + minutes * MINUTE)
const pending = ({ page }) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('preview.notifications.pending') ?? '[]'))

test('the first walk shows its ride and the time to spare, and warns about a later ride', async () => {
  const guide = await startGuidance({ location: GLENELG })
  const { app, legs, spoken } = guide
  const [first, second] = legs.filter(isRide)
  await app.see(`to ${first.headsign}`)
  await app.see(clockAfter(first.startAt, 0))

  await report(guide, late(first, 25))
  await app.see('late 25 min')
  const spare = await app.page.getByText(/^\d+ min to spare$/).textContent()
  const planned = (Date.parse(legs[0].startAt) - guide.stack.clock.now()) / MINUTE
  expect(Math.abs(Number.parseInt(spare) - (planned + 25))).toBeLessThan(2)
  await app.see(
    `You will reach ${second.from.name} too late for the ${clockAfter(second.startAt, 0)}`,
  )
  await app.checkAccess()

  await report(guide, late(first, 0), { cancelled: true, tripId: second.tripId })
  await app.see(`is cancelled. It was to leave ${second.from.name}`)
  expect((await spoken()).filter((line) => /too late|cancelled/.test(line))).toHaveLength(2)
})

test('a rider who lingers is warned, then offered a new plan', async () => {
  const guide = await startGuidance()
  const { app, legs, spoken } = guide

  await skipTo(guide, legs[0].startAt)
  await app.moveTo(moved(legs[0].from, 1, 0))
  await app.see('No time to spare')
  await expect.poll(spoken).toContain('There is no time to spare for the Gawler train.')

  await app.advance(2 * MINUTE)
  await app.moveTo(moved(legs[0].from, 2, 0))
  await app.see(`At walking pace you will miss the ${clockAfter(legs[1].startAt, 0)} Gawler train.`)
  await app.see('Find a new plan')
})

test('a pocketed phone catches up, and is notified before the stop', async () => {
  const guide = await startGuidance({ location: GLENELG })
  const { app, legs, spoken } = guide
  const last = legs.findLast(isRide)
  await expect.poll(() => pending(app)).toHaveLength(legs.filter(isRide).length)

  const aboard = fixesAlong(last, 700)[5]
  await skipTo(guide, new Date(aboard.atMs).toISOString())
  await app.moveTo(aboard)
  await app.see(`Ride to ${last.to.name}`)
  expect((await spoken()).join()).not.toMatch(/has left|will miss/)

  await report(guide, { stops: `${last.toStopId} +360`, tripId: last.tripId })
  await app.see(`Arrives ${clockAfter(last.endAt, 6)}`)
  const times = async () => (await pending(app)).map(({ fireAt }) => fireAt)
  await expect.poll(times).toEqual([expect.closeTo(Date.parse(last.endAt) + 3 * MINUTE, -5)])

  await app.setOffline(true)
  await skipTo(guide, last.endAt, 4)
  await app.tap(new RegExp(`^Get off soon at ${last.to.name}.*${clockAfter(last.endAt, 6)}`))
  await app.see(`Ride to ${last.to.name}`)
  expect(app.requests).not.toContain('POST /walk')
})

test('getting off early gives a walk to the destination, and no notification', async () => {
  const guide = await startGuidance()
  const { app, legs } = guide
  const [, train, lastWalk] = legs
  const early = fixesAlong(train, 700).at(-3)
  await skipTo(guide, new Date(early.atMs).toISOString())
  await app.moveTo(early)
  await app.see('I got off')

  const asked = app.page.waitForRequest(
    (each) => each.url().endsWith('/walk') && each.method() === 'POST',
  )
  for (const east of [20, 40, 60, 80, 100, 120, 140]) {
    await app.advance(15_000)
    await app.moveTo(moved(early, east, 0))
    await app.page.evaluate(() => new Promise(requestAnimationFrame))
  }
  expect((await asked).postDataJSON().to).toEqual({ lat: lastWalk.to.lat, lon: lastWalk.to.lon })
  await app.see(/to go$/)
  await expect.poll(() => pending(app)).toEqual([])
})

test('27 km from the start, it offers a new plan by the same modes, and no walk', async () => {
  const { app, legs, travel } = await startGuidance({ modeChip: /^Train only/ })
  const far = moved(legs[0].from, -9000, -25_400)

  await travel(legs[0], [far, far, far, far])
  await app.see('You are too far away to walk')
  await app.see(/^27\.\d km from /)
  await app.checkAccess()
  expect(app.requests).not.toContain('POST /walk')

  await app.tap('Find a new plan')
  await app.page.getByRole('radio', { checked: true, name: /^Train only/ }).waitFor()
  await app.see(/^Plan from Noarlunga station/)
})

test('with the voice off the first instruction is shown, and a double tap is one step', async () => {
  const preferences = JSON.stringify({ state: { voice: false }, version: 1 })
  const { app, spoken } = await startGuidance({
    storage: { 'halfpast.store.preferences': preferences },
  })
  await app.see(/^Head (north|south|east|west)/)

  for (const [name, next] of [
    ['I’m there', 'Take the Gawler train'],
    ['I’m on board', /^Ride to /],
    ['I got off', /to go$/],
    ['I’m there', 'You have arrived'],
  ]) {
    await app.advance(10_000)
    await app.page.getByRole('button', { name }).dblclick({ delay: 40 })
    await app.see(next)
  }
  expect(await spoken()).toEqual([])
})

test('ending Guidance takes its notification back', async () => {
  const { app } = await startGuidance()
  await expect.poll(() => pending(app)).toHaveLength(1)
  await app.tap('End')
  await expect.poll(() => pending(app)).toEqual([])
})
