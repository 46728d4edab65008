import { afterAll, beforeAll, expect, test } from 'vitest'

import { openApp } from '../support/browser'
import { optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

let stack
beforeAll(async () => {
  stack = await startStack()
})
afterAll(() => stack.close())

const openSearch = async (options = {}) => {
  const app = await openApp(stack, options)
  await app.tap('Place, stop or route')
  return { ...app, box: app.page.getByLabel('Search places') }
}

test("the map's search leads to a stop's departures, and to Plan for a corner", async () => {
  const app = await openSearch()
  await app.box.fill('gawler')
  await app.see('Gawler line')
  await app.screenshot('search-line')
  await app.checkAccess()

  await app.tap('Departures from Gawler Railway Station')
  await app.page.waitForURL(/\/stop\/gawler/)
  await app.tap('Back')

  await app.box.fill('cnr pulteney and halifax')
  await app.tap(/^Halifax Street & Pulteney Street/)
  await optionCards(app.page).first().waitFor()
})

test('a route leads to Route', async () => {
  const app = await openSearch({ colorScheme: 'dark', size: { width: 320, height: 568 } })
  await app.box.fill('trains')
  await app.see('Show all 7 routes')
  await app.screenshot('search-dark')
  await app.tap('Show all 7 routes')
  expect(await app.page.getByRole('button', { name: / line / }).count()).toBe(7)

  await app.box.fill('174 bus')
  await app.tap(/^174 /)
  await app.page.waitForURL(/\/route\/174/)
})

test("the system's Back leaves the picker's map for its search, with the text kept", async () => {
  const app = await openApp(stack, { path: '/plan' })
  await app.tap('Where to?')
  await app.page.getByLabel('Search places').fill('174 bus')
  await app.see('Nothing found for “174 bus”')
  await app.tap('Choose on the map')
  await app.see('Choose this point')
  await app.page.goBack()
  await app.see('Nothing found for “174 bus”')

  await app.tap('Choose on the map')
  await app.see(/^Near /)
  await app.tap('Choose this point')
  await app.see('You’re already there')
})
