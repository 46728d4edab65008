import { afterAll, beforeAll, expect, test } from 'vitest'

import { SAVED } from '../saved/screens'
import { openApp } from '../support/browser'
import { optionCards } from '../support/planScreen'
import { startStack } from '../support/stack'

let stack
beforeAll(async () => {
  stack = await startStack()
})
afterAll(() => stack.close())

const openAssistant = async (options = {}) => {
  const app = await openApp(stack, { path: '/assistant', ...options })
  const box = app.page.getByLabel('Your question')
  const ask = async (text) => {
    await box.fill(text)
    await app.tap('Ask')
  }
  return { ...app, ask, box }
}

test('an example gives a trip, and its chips correct it', async () => {
  const app = await openAssistant({ colorScheme: 'dark' })
  await app.see('Where would you like to go?')
  await app.screenshot('assistant-welcome')
  await app.checkAccess()

  await app.tap('Airport to Norwood by 9 tomorrow')
  await app.see('Arrive by 09:00 tomorrow')
  await app.see(/The latest you can go is by bus: you leave at 0[78]:\d\d tomorrow\./)
  await app.screenshot('assistant-dark')
  await app.checkAccess()

  await app.tap('Priority: Fastest')
  await app.tap('Fewer transfers')
  await app.see(/^The fewest transfers are by bus/)

  await app.tap('To Norwood')
  await app.page.getByLabel('Search places').fill('ttp')
  await app.tap(/^Tea Tree Plaza/)
  await app.see('To Tea Tree Plaza')
  await optionCards(app.page).first().waitFor()
})

test('an ambiguous place offers choices, and a distance is given both ways', async () => {
  const app = await openAssistant({ size: { width: 320, height: 568 } })
  await app.ask('how far is jetty road')
  await app.see('Which “jetty road” do you mean?')
  await app.screenshot('assistant-choices')
  await app.checkAccess()

  await app.tap('Jetty Road Glenelg')
  await app.see(/^Jetty Road is 9\.6 km away in a straight line, and about 12(\.4)? km on foot/)
  await optionCards(app.page).first().waitFor()
  await app.screenshot('assistant-distance')
})

test('with location denied, the origin is asked for and can be typed', async () => {
  const app = await openAssistant({ location: null })
  await app.ask('train to adelaide oval')
  await app.see(/Location is off.* Where are you starting from\?/)

  await app.ask('Elizabeth station')
  await app.see('From Elizabeth Railway Station')
  await app.see(/^Going only by train, you arrive at \d\d:\d\d\. Otherwise, by bus/)
  const topOfQuestion = async () =>
    (await app.page.getByText('Elizabeth station', { exact: true }).boundingBox()).y
  await expect.poll(topOfQuestion).toBeLessThan(100)
  await app.screenshot('assistant-follow-up')
})

test('an answer completes the question', async () => {
  const app = await openAssistant()
  const chips = () => app.page.getByRole('group', { name: 'What I understood' }).last().innerText()
  const answer = async (question, reply, words) => {
    await app.ask(question)
    await app.see(reply)
    await app.ask(words)
    await optionCards(app.page).first().waitFor()
  }

  await answer('from Elizabeth', 'Where are you going?', 'to Glenelg')
  expect(await chips()).toMatch(/From Elizabeth.*To Glenelg.*Leave now/s)

  await answer('from the airport', 'Where are you going?', 'Glenelg by 5pm, least walking')
  expect(await chips()).toMatch(/From Adelaide Airport.*To Glenelg.*Less walking.*Arrive by 17:00/s)

  await answer('to Westfield', 'Which “westfield” do you mean?', 'Marion')
  expect(await chips()).toMatch(/From here.*To Westfield Marion/s)
})

test("a flight's margin is on the time's chip, and a walk is answered as a walk", async () => {
  const app = await openAssistant()
  await app.ask('from norwood for a 11am flight')
  await app.see(/you leave at 08:\d\d/)
  await app.screenshot('assistant-flight')
  await app.tap('Arrive by 09:30, 90 min early')
  await app.tap('Leave now')
  await app.tap('Show trips')
  await app.see('Leave now')
  await app.see(/you arrive at 0[89]:\d\d/)

  await app.ask('how long to walk to the zoo')
  await app.see(/^It takes 2\d min to walk to Adelaide Zoo: /)
  expect(await optionCards(app.page).count()).toBe(0)
  await app.screenshot('assistant-walk')
  await app.tap('Compare ways to get there')
  await optionCards(app.page).first().waitFor()
})

test('lines, routes and saved routes are known by name', async () => {
  const app = await openAssistant({ colorScheme: 'dark', storage: SAVED })
  await app.ask('work')
  await app.see('From Norwood')
  await app.see('To Currie St')

  await app.ask('take me home')
  await app.see('Save a route as “home”, and I will know where that is. Where are you going?')

  await app.ask('any delays on the gawler line')
  await app.page.getByRole('button', { name: /^Gawler, Minor delays/ }).waitFor()
  await app.screenshot('assistant-line')
  await app.checkAccess()

  await app.ask('next 174 bus')
  await app.see(/^Open the route/)
  await app.screenshot('assistant-route')
  await app.tap(/^174 /)
  await app.page.waitForURL(/\/route\/174/)
})

test('what cannot be answered gets a reason, and markup stays text', async () => {
  const app = await openAssistant()
  await app.ask('   ')
  await app.see('Type where you want to go.')

  await app.ask('a'.repeat(501))
  await app.see('That is 501 characters. Keep it to 500.')
  expect(await app.box.inputValue()).toHaveLength(501)

  await app.ask('<img src=x onerror="alert(1)"><b>hi</b> $t(title) {{said}}')
  await app.see('<img src=x onerror="alert(1)"><b>hi</b> $t(title) {{said}}')
  await app.see(/^I could not find a trip in that/)
  expect(await app.page.locator('img[src=x]').count()).toBe(0)
  await app.screenshot('assistant-no-trip')

  await app.ask('how do I get to Sydney')
  await app.see('Outside the supported area.')

  await app.ask('norwood to qwertyville')
  await app.see('I could not find “qwertyville”. Where are you going?')
  expect(app.requests).not.toContain('POST /plan')

  await app.ask('train from the airport to tea tree plaza')
  await app.see('No trips by train alone.')
  await app.tap('Show all modes')
  await optionCards(app.page).first().waitFor()
})

test('offline, the question stays and can be tried again', async () => {
  const app = await openAssistant()
  await app.box.waitFor()
  await app.setOffline(true)
  await app.ask('to glenelg')
  await app.see('No connection')

  await app.setOffline(false)
  await app.tap('Retry')
  await optionCards(app.page).first().waitFor()
})
