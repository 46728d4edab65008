import { loadGazetteer } from '@halfpast/server/places/read/loadGazetteer'
import { loadStreetGraph } from '@halfpast/server/streets/load'
import { expect, test } from 'vitest'

import { osmPbfOf } from '../../dev/sample/osmPbf'
import { timetableOf } from '../support/network'
import { fileOf, placesOn } from './support'

/** In steps of about 10 m, south and east of a point in Norwood. */
const at = (south, east) => ({ lat: -34.92 - south / 1e4, lon: 138.63 + east / 1e4 })
const line = (text) => text.split(',').map((pair) => at(...pair.trim().split(' ').map(Number)))

const timetable = timetableOf(`
  stop A "Stop 1" at=-34.921,138.631 suburb=Kensington
  stop B "Stop 2" at=-34.95,138.66 suburb=Burnside
  route 141
    A      B
    08:00  08:20
`)

const STREETS = [
  { name: 'High Street', points: line('0 0, 0 20, 0 40, 0 80, 0 100') },
  { name: 'Wattle Road', points: line('-20 20, 0 20, 18 20') },
  { name: 'Wattle Road', points: line('22 20, 40 20') },
  {
    tags: { highway: 'residential', junction: 'roundabout' },
    points: line('18 20, 20 22, 22 20, 20 18, 18 20'),
  },
  { name: 'Gum Avenue', points: line('20 22, 20 40') },
]

const EXTRACT = osmPbfOf(
  [
    ...STREETS,
    {
      name: 'Coles',
      tags: { shop: 'supermarket', building: 'yes' },
      points: line('2 2, 2 6, 6 6, 6 2, 2 2'),
    },
    {
      tags: { building: 'house', 'addr:housenumber': '2/90', 'addr:street': 'High Street' },
      points: line('2 88, 2 90, 4 90, 2 88'),
    },
  ],
  {
    nodes: [
      { ...at(5, 10), tags: { place: 'suburb', name: 'Norwood' } },
      {
        ...at(1, 30),
        tags: {
          amenity: 'cafe',
          name: 'Bean There',
          alt_name: 'Beanos',
          'addr:housenumber': '7;9a',
          'addr:street': 'High Street',
        },
      },
      { ...at(1, 35), tags: { amenity: 'shelter', public_transport: 'platform', name: 'Zone Q' } },
      { lat: -32.13, lon: 133.68, tags: { place: 'town', name: 'Ceduna' } },
      { lat: -32.12, lon: 133.68, tags: { amenity: 'pub', name: 'Oyster Bar' } },
    ],
    relations: [
      {
        tags: { boundary: 'administrative', admin_level: '9', name: 'Norwood' },
        lines: [line('-50 -50, -50 50, 50 50'), line('-50 -50, 50 -50, 50 50')],
      },
      {
        tags: { boundary: 'administrative', admin_level: '9', name: 'Marryatville' },
        lines: [line('-50 50, -50 400, 50 400, 50 50, -50 50')],
      },
      {
        tags: { boundary: 'administrative', admin_level: '6', name: 'Eastern Council' },
        lines: [line('-60 -60, -60 500, 60 500, 60 -60, -60 -60')],
      },
      {
        tags: { type: 'multipolygon', amenity: 'school', name: 'Gumnut Primary' },
        lines: [line('30 30, 30 40, 40 40'), line('40 40, 40 30, 30 30')],
      },
    ],
  },
)

const placesFrom = async (extract, csv?) => {
  const streetsFile = await fileOf(extract)
  const files = {
    streetsFile,
    streets: await loadStreetGraph(streetsFile),
    placesFile: csv && (await fileOf(csv)),
  }
  const places = placesOn(timetable, await loadGazetteer(files))
  return (text) => places.search(text).map(({ place }) => place)
}
const shown = ({ name, detail }) => `${name} (${detail})`

test.each([
  ['norwood', 'Norwood (Suburb)', at(5, 10)],
  ['marryatville', 'Marryatville (Suburb)', at(0, 225)],
  ['gum ave', 'Gum Avenue (Norwood)', at(20, 31)],
  ['beanos', 'Bean There (Cafe · Norwood)', at(1, 30)],
  ['coles norwood', 'Coles (Supermarket · Norwood)', at(4, 4)],
  ['gumnut school', 'Gumnut Primary (School · Norwood)', at(35, 35)],
  ['9a high st', '9A High Street (Norwood)', at(1, 30)],
  ['90 high st', '90 High Street (Marryatville)', at(3, 89)],
  ['ceduna', 'Ceduna (Suburb)', { lat: -32.13, lon: 133.68 }],
  ['cnr wattle and high', 'High Street & Wattle Road (Norwood)', at(0, 20)],
  ['Corner of High St & Wattle Rd, Norwood', 'High Street & Wattle Road (Norwood)', at(0, 20)],
  ['high/watle', 'High Street & Wattle Road (Norwood)', at(0, 20)],
  ['gum and wattle corner', 'Gum Avenue & Wattle Road (Norwood)', at(20, 21)],
])('in an extract, "%s" finds %s', async (text, first, { lat, lon }) => {
  const [place] = (await placesFrom(EXTRACT))(text)
  expect(shown(place)).toBe(first)
  expect(place).toMatchObject({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) })
})

test.each(['oyster bar', 'zone q', 'eastern council', 'cnr high and gum'])(
  'in an extract, "%s" finds nothing',
  async (text) => {
    expect((await placesFrom(EXTRACT))(text)).toEqual([])
  },
)

test('a street is listed once for each suburb, also when both files have it', async () => {
  const high = ['High Street (Norwood)', 'High Street (Marryatville)']
  expect((await placesFrom(EXTRACT))('high street').map(shown)).toEqual(high)
  const find = await placesFrom(
    EXTRACT,
    'name,kind,locality,lat,lon\nGum Avenue,street,Kent Town,-34.922,138.633',
  )
  expect(find('gum avenue').map(shown)).toEqual(['Gum Avenue (Kent Town)'])
})

test("where an extract names no suburbs, the nearest stop's stands in", async () => {
  const find = await placesFrom(osmPbfOf(STREETS))
  expect(find('gum ave kensington').map(shown)).toEqual(['Gum Avenue (Near Kensington)'])
})
