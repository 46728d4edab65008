import type { Page } from 'playwright-core'

export const optionCards = (page: Page) =>
  page.getByRole('button', { name: /Leave \d\d:\d\d, arrive/ })

/** What each option's card says to a screen reader, in order. */
export const optionLabels = (page: Page) =>
  optionCards(page).evaluateAll((cards) =>
    cards.map((card) => card.getAttribute('aria-label') ?? ''),
  )

/** Each option as "08:05-08:36", in order. */
export const optionTimes = async (page: Page) =>
  (await optionLabels(page)).map((label) =>
    label
      .match(/\d\d:\d\d/g)
      ?.slice(0, 2)
      .join('-'),
  )

/** Fills one end of the Plan tab with the first search result that holds `text`. */
export const chooseEnd = async (page: Page, end: 'from' | 'to', text: string) => {
  await page.getByRole('button', { name: new RegExp(`^(${end}: |Where ${end}\\?)`, 'i') }).click()
  await page.getByLabel('Search places').fill(text)
  await page.getByRole('button', { name: text }).first().click()
}

/** Gives the page the status bar and home bar of a 390 × 844 phone. */
export const showPhoneBars = async (page: Page) => {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } })
}

/** How many options' cards end above the tab bar. */
export const wholeOptionsInView = async (page: Page) => {
  const { y } = await page.getByRole('tablist').boundingBox()
  const ends = await optionCards(page).evaluateAll((cards) =>
    cards.map((card) => card.getBoundingClientRect().bottom),
  )
  return ends.filter((end) => end <= y).length
}

/** How far the steps that Itinerary shows would have to scroll. */
export const stepsOverflow = (page: Page) =>
  page.getByTestId('steps').evaluateAll((lists) => {
    const shown = lists.find((list) => Math.abs(list.getBoundingClientRect().left) < 1)
    return shown.scrollHeight - shown.clientHeight
  })
