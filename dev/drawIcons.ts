/** Draws the app's icons and splash image from app/artwork/mark.svg: `npx tsx dev/drawIcons.ts`. */
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { launchChromium } from '../test/support/chromium'

const GROUND = 'linear-gradient(#7a5fe0, #6b4fd0 50%, #5c41bd)'

/** `share` is how much of the side the mark takes. Android's masks spare only the middle 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, share: 0.78, ground: GROUND },
  { name: 'adaptiveIcon', side: 1024, share: 0.52, ground: 'none' },
  { name: 'notificationIcon', side: 96, share: 1, ground: 'none' },
  { name: 'splash', side: 1024, share: 0.8, ground: 'none' },
]

const inApp = (path: string) => fileURLToPath(new URL(`../app/${path}`, import.meta.url))

const mark = await readFile(inApp('artwork/mark.svg'), 'utf8')
const browser = await launchChromium()
for (const { name, side, share, ground } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } })
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
      svg { width: ${side * share}px }
    </style>
    ${mark}`)
  await page.screenshot({
    path: inApp(`src/assets/${name}.png`),
    omitBackground: ground === 'none',
  })
}
await browser.close()
