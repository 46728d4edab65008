import { expect, test } from 'vitest'

import { searchStations } from './stationSearch'

const list = {
  lines: [
    { id: 'g', name: 'Gawler' },
    { id: 'o', name: 'Outer Harbor' },
  ],
  stations: Object.entries({
    Elizabeth: 'g',
    'Gawler Oval': 'g',
    'Outer Harbor': 'o',
    'St Clair': 'o',
  }).map(([name, line]) => ({ lineIds: [line], mode: 'train', name })),
}

test.each([
  ['  ELIZ ', ['Elizabeth']],
  ['elizabeth railway station', ['Elizabeth']],
  ['St. Clair', ['St Clair']],
  ['st', ['St Clair']],
  ['gawler', ['Gawler Oval', 'Elizabeth']],
  ['outer harbour', ['Outer Harbor', 'St Clair']],
  ['(x', []],
])('"%s"', (text, names) => {
  expect(searchStations(list, text, () => false).map(({ name }) => name)).toEqual(names)
})
