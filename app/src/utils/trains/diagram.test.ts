import { expect, test } from 'vitest'

import { diagramScale, spaceOut } from './diagram'

const train = (heading, row) => ({ at: { lane: 0, row }, heading, soon: { lane: 0, row } })

test('a train close behind another is drawn further back, on its own rail only', () => {
  const spaced = spaceOut([
    train('down', 2.9),
    train('down', 3),
    train('up', 3),
    train('up', 3),
    train('up', 8),
  ])
  expect(spaced.map(({ at, heading }) => `${heading} ${at.row}`)).toEqual([
    'down 3',
    'down 2.35',
    'up 3',
    'up 3.65',
    'up 8',
  ])
})

test('rows grow with large text, as far as the names still fit across the screen', () => {
  expect([320, 425, 800].map((width) => diagramScale(1.5, width).rowHeight)).toEqual([48, 60, 72])
})
