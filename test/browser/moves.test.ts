import { afterAll, expect, test } from 'vitest'

import { openApp } from '../support/browser'
import { optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

const stack = await startStack()
afterAll(stack.close)

test('a move is drawn after the task of its tap, and until then the old screen takes no touch', async () => {
  const app = await openApp(stack)
  const atOnce = await app.page.getByRole('tab', { name: 'Trains' }).evaluate(async (tab) => {
    tab.click()
    await Promise.resolve()
    const { x, y } = tab.getBoundingClientRect()
    return {
      isReached: tab.contains(document.elementFromPoint(x + 20, y + 20)),
      selected: tab.ariaSelected,
    }
  })

  expect(atOnce).toEqual({ isReached: false, selected: 'false' })
  await app.see('All lines')
})

test('a second tap that was already on its way opens nothing more', async () => {
  const app = await openApp(stack)
  await app.page
    .getByRole('button', { name: /leaves/ })
    .first()
    .evaluate(async (row) => {
      row.click()
      await Promise.resolve()
      row.click()
    })

  await app.tap('Back')
  await app.see('Place, stop or route')
})

test('a destination leads to Plan with one search, and the map does not show on the way', async () => {
  const app = await openApp(stack)
  const mapTab = await app.page.getByRole('tab', { name: 'Map' }).elementHandle()
  await app.tap('Place, stop or route')
  await app.page.getByRole('textbox').fill('Elizabeth City')
  await mapTab.evaluate((tab) => {
    window.glimpses = 0
    new MutationObserver(() => {
      const { x, y } = tab.getBoundingClientRect()
      const isOnTop = tab.contains(document.elementFromPoint(x + 20, y + 20))
      if (isOnTop && tab.ariaSelected === 'true') window.glimpses++
    }).observe(document.body, { attributes: true, childList: true, subtree: true })
  })

  await app.tap(/^Elizabeth City/)
  await optionCards(app.page).first().waitFor()
  expect(await app.page.evaluate('glimpses')).toBe(0)
  expect(app.requests.filter((each) => each === 'POST /plan')).toHaveLength(1)
})
