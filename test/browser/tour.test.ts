import { afterAll, beforeAll, expect, test } from 'vitest'

import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

const LARGE_TEXT = ':root { --text-xs: 16px; --text-sm: 19px; --text-base: 22px; --text-lg: 24px }'

let stack
beforeAll(async () => {
  stack = await startStack({ at: '2026-10-21T08:05:00+10:30', data: process.env.REAL_DATA_DIR })
})
afterAll(() => stack.close())

test.for([
  { colorScheme: 'light', name: 'wide', size: { height: 932, width: 430 } },
  { colorScheme: 'dark', name: 'narrow', size: { height: 640, width: 320 }, style: LARGE_TEXT },
])(
  'a new rider taps through every screen ($name)',
  { timeout: 400_000 },
  async ({ name, style, ...look }) => {
    const app = await openApp(stack, { location: { lat: -34.9215, lon: 138.5972 }, ...look })
    if (style) await app.page.addStyleTag({ content: style })
    const arriveAt = async (screen, text) => {
      await app.see(text)
      await app.page.getByRole('progressbar').first().waitFor({ state: 'hidden' })
      await app.checkAccess()
      await app.screenshot(`tour-${name}-${screen}`)
      expect(await app.page.evaluate(() => document.documentElement.scrollWidth)).toBe(
        look.size.width,
      )
    }

    await app.see(/on time|late|scheduled/)
    await app.tap('Trains')
    await arriveAt('trains', 'All lines')
    await app.tap(/^Gawler, /)
    await arriveAt('line', 'Salisbury')
    await app.tap(/^Mawson Lakes/)
    await arriveAt('stop', 'Connecting stops')
    await app.tap(/leaves .*live/)
    await arriveAt('trip', 'Arrives at')
    await app.tap('Set alert')
    await arriveAt('alert', 'Weekdays')
    await app.tap('Back')
    await app.tap('Back')
    await app.tap('Open group')
    await arriveAt('sign-in', 'E-mail me a code')

    await app.tap('Plan')
    await chooseEnd(app.page, 'from', 'Mawson Lakes')
    await chooseEnd(app.page, 'to', 'Central Market')
    await arriveAt('plan', /m walk/)
    await optionCards(app.page).first().click()
    await arriveAt('itinerary', 'Start guidance')
    await app.tap('Start guidance')
    await arriveAt('guidance', 'End')
    await app.tap('End')
    await app.tap('Back')

    await app.tap('Saved')
    await arriveAt('saved', 'Save a trip from any itinerary.')
    await app.tap('Map')
    await app.tap('Settings')
    await arriveAt('settings', 'Data credits')
    await app.tap('Back')
    await app.checkAccess()
    await app.screenshot(`tour-${name}-map`)
    await app.tap('Ask')
    await app.page.getByRole('textbox').fill('how do I get to the airport')
    await app.page.keyboard.press('Enter')
    await arriveAt('assistant', /m walk/)
  },
)

test("the router's own list of screens is not offered", async () => {
  const app = await openApp(stack, { path: '/_sitemap' })
  await expect.poll(() => app.page.innerText('body')).toContain('That link leads nowhere')
})
