import { expect, test } from 'vitest'

import { NORWOOD, pendingTimes, routeLabels, SAVED, startMonday } from '../saved/screens'
import { openApp } from '../support/browser'
import { chooseEnd, optionCards } from '../support/planScreen'

const drag = async ({ page }, locator, across, down) => {
  const box = await locator.boundingBox()
  const [x, y] = [box.x + box.width - 20, box.y + box.height / 2]
  await page.mouse.move(x, y)
  await page.mouse.down()
  if (down)
    await page
      .locator('.bg-accent-soft', { has: locator.page().getByTestId('drag-handle') })
      .waitFor()
  await page.mouse.move(x + across, y + down, { steps: 8 })
  await page.mouse.up()
}

test('routes are dragged into order, and swiped away, and each deletion can be undone', async () => {
  const app = await openApp(await startMonday(), { path: '/saved', storage: SAVED })
  await app.see('08:20')

  await drag(app, app.page.getByTestId('drag-handle').first(), 0, 280)
  await expect.poll(() => routeLabels(app)).toEqual(['Beach', 'Work'])

  await drag(app, app.page.getByRole('button', { name: /^Work/ }), -240, 0)
  await app.see('Deleted Work and its alert.')
  await expect.poll(() => pendingTimes(app)).toEqual([])
  await app.tap('Edit Beach')
  await app.tap('Delete route')
  await app.tap('Alerts')
  await app.see('Deleted Beach.')
  await app.checkAccess()
  await app.screenshot('saved-undo')

  await app.page.getByRole('button', { name: 'Undo' }).last().click()
  await app.gone('Deleted Work')
  await app.tap('Undo')
  await expect.poll(() => pendingTimes(app, '2027-03-01')).toEqual(['08:10'])
  await app.restart('/saved')
  await expect.poll(() => routeLabels(app)).toEqual(['Beach', 'Work'])
})

test('every gesture has a button, which works offline on a small phone', async () => {
  const size = { width: 320, height: 568 }
  const app = await openApp(await startMonday(), {
    path: '/saved',
    storage: SAVED,
    size,
    colorScheme: 'dark',
  })
  await app.see('08:20')
  await app.setOffline(true)

  await app.tap('Edit Work')
  for (const label of ['  ', 'x'.repeat(41)]) {
    await app.page.getByRole('textbox', { name: 'Label' }).fill(label)
    await app.tap('Save')
    await app.see('Give it a label of 1 to 40 characters.')
  }
  await app.checkAccess()
  await app.screenshot('saved-edit-small-dark')
  await app.page
    .getByRole('textbox', { name: 'Label' })
    .fill(' The office on $t(title) & {{count}} ')
  await app.tap('Save')

  await app.tap(/^Edit The office/)
  await app.tap('Move down')
  await expect
    .poll(() => routeLabels(app))
    .toEqual(['Beach', 'The office on $t(title) & {{count}}'])
  await app.screenshot('saved-routes-small-dark')

  await app.tap(/^Edit The office/)
  await app.tap('Delete route and its alert')
  await expect.poll(() => routeLabels(app)).toEqual(['Beach'])
})

test('settings outlast a restart, and clearing local data cancels the reminders', async () => {
  const app = await openApp(await startMonday(), { path: '/settings', storage: SAVED })
  const voice = app.page.getByRole('switch', { name: 'Voice guidance' })
  await expect.poll(() => pendingTimes(app, '2027-03-01')).toEqual(['08:10'])
  await voice.click()
  await app.restart('/settings')
  await expect.poll(() => voice.isChecked()).toBe(true)
  await app.checkAccess()
  await app.screenshot('settings')

  await app.tap('Clear local data')
  await app.tap('Clear everything')
  await app.see('Local data cleared.')
  expect(await pendingTimes(app)).toEqual([])
  expect(await app.page.getByRole('radio', { name: /Metric/ }).isChecked()).toBe(true)
  expect(await app.page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/Norwood|H20/)
})

test('clearing leaves no deletion to undo, and nothing that was typed', async () => {
  const app = await openApp(await startMonday(), { path: '/saved', storage: SAVED })
  await app.tap('Edit Work')
  await app.tap('Delete route and its alert')
  await app.see('Deleted Work')
  await app.tap('Plan')
  await chooseEnd(app.page, 'to', 'Glenelg')
  await app.tap('Map')
  await app.tap(/^Ask/)
  await app.page.getByRole('textbox').fill('to my doctor')
  await app.tap('Back')

  for (const name of ['Settings', 'Clear local data', 'Clear everything']) await app.tap(name)
  await app.see('Local data cleared.')
  await app.tap('Back')
  await app.tap(/^Ask/)
  expect(await app.page.getByRole('textbox').inputValue()).toBe('')
  for (const name of ['Back', 'Plan', 'Saved']) await app.tap(name)
  await app.see('Save a trip from any itinerary.')
  expect(await app.page.getByText('Undo').count()).toBe(0)
  expect(await app.page.getByLabel(/^To: Glenelg/i).count()).toBe(0)
  expect(await pendingTimes(app)).toEqual([])
})

test('an alert set right after saving a route belongs to that route', async () => {
  const app = await openApp(await startMonday(), { path: '/plan', location: NORWOOD })
  await chooseEnd(app.page, 'to', 'Currie St')
  await optionCards(app.page).first().click()
  await app.tap('Save route')
  await app.page.getByRole('textbox', { name: 'Label' }).fill('Work')
  await app.tap('Save')

  await app.tap('Set alert')

  await app.see(/the first ride of Work/)
})
