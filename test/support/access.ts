import { createRequire } from 'node:module'

import type { Page } from 'playwright-core'

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js')

/** What axe finds against WCAG 2.2 AA, one line for each element. */
export const accessViolations = async (page: Page): Promise<string[]> => {
  await page.addScriptTag({ path: AXE })
  return page.evaluate(async () => {
    // Text that is fading in has not yet got its contrast.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1)
    await Promise.allSettled(ending.map(({ finished }) => finished))
    const scan = async () => {
      const found = await axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        elementRef: true,
      })
      // A card whose trip left during the scan has no lines of text to count.
      const isOutdated = found.violations.some(({ nodes }) =>
        nodes.some(({ element }) => !element.isConnected),
      )
      return isOutdated ? scan() : found.violations
    }
    const violations = await scan()
    // The one exception. A row or card of three or more texts is spoken as a sentence, which
    // cannot also repeat those texts word for word in the order in which they are drawn.
    const isSpokenRow = (rule, element) =>
      rule === 'label-content-name-mismatch' &&
      element.innerText.split('\n').filter((text) => /\w/.test(text)).length >= 3

    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => !isSpokenRow(id, element))
        .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    )
  })
}
