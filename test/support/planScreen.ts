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
