import { expect, test } from 'vitest'

import { searchStations } from './stationSearch'

const list = {
  lines: [
    { id: 'g', name: 'Gawler' },
    { id: 'o', name: 'Outer Harbor' },
  ],
  stations: [
    ['Adelaide', 'x', 'City', 'Adelaide Oval'],
    ['Adelaide Showground', 'x', 'Royal Show'],
    ['City South', 'tram'],
    ['East Grange', 'x', 'Grange'],
    ['Elizabeth', 'g'],
    ['Gawler Oval', 'g'],
    ['Grange', 'x'],
    ['Outer Harbor', 'o'],
    ['St Clair', 'o'],
    ['Glenelg East', 'tram'],
    ['Jetty Rd', 'tram', 'Jetty Road', 'Glenelg'],
    ['Moseley Square', 'tram', 'Glenelg'],
  ].map(([name, line, ...aliases]) => ({
    aliases,
    lineIds: [line],
    mode: line === 'tram' ? 'tram' : 'train',
    name,
  })),
}

test.each([
  ['  ELIZ ', ['Elizabeth']],
  ['elizabeth railway station', ['Elizabeth']],
  ['St. Clair', ['St Clair']],
  ['st', ['St Clair']],
  ['gawler', ['Gawler Oval', 'Elizabeth']],
  ['outer harbour', ['Outer Harbor', 'St Clair']],
  ['Grange', ['Grange', 'East Grange']],
  ['grange stn', ['Grange', 'East Grange']],
  ['gran', ['Grange', 'East Grange']],
  ['the city', ['Adelaide', 'City South']],
  ['glenelg', ['Moseley Square', 'Jetty Rd', 'Glenelg East']],
  ['showgrounds', ['Adelaide Showground']],
  ['(x', []],
])('"%s"', (text, names) => {
  expect(searchStations(list, text, () => false).map(({ station }) => station.name)).toEqual(names)
})
