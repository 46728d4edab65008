/** Draws the images of vehicle markers: `npx tsx dev/drawMapImages.ts`. */
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { launchChromium } from '../test/support/chromium'

const LUCIDE = new URL('../node_modules/@react-native-vector-icons/lucide/', import.meta.url)
const GLYPHS = { ferry: 'ship', train: 'train-front', tram: 'tram-front' }
const SIDE = 36

/** Mapbox reads the edge of a distance field at 0.75, and takes it to change by 1/8 a pixel. */
const distanceField = (corners: [number, number][]) => {
  const opacityAt = (x: number, y: number) => {
    let isInside = false
    let nearest = Infinity
    for (const [index, [x1, y1]] of corners.entries()) {
      const [x0, y0] = corners.at(index - 1)!
      const [dx, dy] = [x1 - x0, y1 - y0]
      const along = Math.min(1, Math.max(0, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy)))
      nearest = Math.min(nearest, Math.hypot(x - x0 - along * dx, y - y0 - along * dy))
      if (y0 > y !== y1 > y && x < x0 + ((y - y0) * dx) / dy) isInside = !isInside
    }
    return 0.75 + (isInside ? nearest : -nearest) / 8
  }
  const pixels = Array.from({ length: SIDE * SIDE }, (_, index) => {
    const [x, y] = [index % SIDE, Math.floor(index / SIDE)]
    return `<rect x="${x}" y="${y}" width="1" height="1" opacity="${opacityAt(x + 0.5, y + 0.5)}"/>`
  })
  return `<svg width="${SIDE}" height="${SIDE}" display="block">${pixels.join('')}</svg>`
}

const font = await readFile(new URL('fonts/Lucide.ttf', LUCIDE), 'base64')
const codes = JSON.parse(await readFile(new URL('glyphmaps/Lucide.json', LUCIDE), 'utf8'))
const images = [
  [
    'pointer',
    distanceField([
      [18, 6],
      [27, 28],
      [18, 24],
      [9, 28],
    ]),
  ],
  ...Object.entries(GLYPHS).map(([name, glyph]) => [name, `&#${codes[glyph]};`]),
]

const browser = await launchChromium()
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } })
for (const [name, body] of images) {
  await page.setContent(`
    <style>
      @font-face { font-family: Lucide; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0; color: white; font: ${SIDE}px/1 Lucide; -webkit-text-stroke: 0.5px }
    </style>
    ${body}`)
  await page.screenshot({
    path: fileURLToPath(new URL(`../app/src/assets/map/${name}.png`, import.meta.url)),
    omitBackground: true,
  })
}
await browser.close()
