import { placesAndRoutes } from '@halfpast/server/places/places'
import { loadGazetteer } from '@halfpast/server/places/read/loadGazetteer'
import { expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { fileOf, placesOn } from './support'

const ROUTES = {
  GAW: ['train', 'Gawler to City', 'Travels via Elizabeth'],
  GAWC: ['train', 'Gawler Central to City'],
  OUTHA: ['train', 'Outer Harbor to City'],
  GLNELG: ['tram', 'Glenelg to Royal Adelaide Hospital'],
  GA1: ['', 'City to Gawler', 'Train substitute service', 'substitute'],
  G10A: ['', 'City to Blair Athol'],
  G10: ['', 'Marion to Blair Athol'],
  190: ['', 'Glenelg to City', 'via stop 28 Unley Rd'],
  650: ['', 'Modbury High School', '', 'school'],
  C1: ['', 'Tea Tree Plaza to City', 'via O-Bahn'],
}

const timetable = timetableOf(`
  stop A "Stop G10 Grenfell St" at=-34.924,138.602 code=13279 suburb=Adelaide
  stop B "Stop 5 Reservoir Rd" at=-34.83,138.69 suburb=Modbury
  stop C "Stop 6 Jetty Rd" at=-34.98,138.51 suburb=Glenelg
  stop train "Gawler Railway Station" at=-34.6,138.74
  stop tram "Moseley Square" at=-34.98,138.512
${Object.entries(ROUTES)
  .map(
    ([id, [mode]]) =>
      `  route ${id} ${mode}\n    A  ${id === 'C1' ? 'B' : mode || 'C'}\n    08:00  08:20`,
  )
  .join('\n')}
`)
for (const route of timetable.routes) {
  const [, longName, description = '', kind = 'regular'] = ROUTES[route.id]
  Object.assign(route, { longName, description, kind })
}
const places = placesOn(timetable)
const idsOf = (routes) => routes.map(({ id }) => id).join()

test.each([
  ['G10', 'G10,G10A'],
  [' g 10 ', 'G10,G10A'],
  ['190 bus', '190'],
  ['route #190 to glenelg', '190'],
  ['650', '650'],
  ['gawler line', 'GAWC'],
  ['Gawler', 'GAWC'],
  ['gawler li', 'GAWC'],
  ['the gawlre train line', 'GAWC'],
  ['elizabeth train', 'GAWC'],
  ['outer harbour line', 'OUTHA'],
  ['gawler replacement bus', 'GA1'],
  ['trams', 'GLNELG'],
  ['glenelg line', 'GLNELG'],
  ['obahn', 'C1'],
  ['O Bahn buses', 'C1'],
  ...['', 'bus', '19', '28', 'glenelg', '190 glenelg', 'stop g10', '13279'].map((text) => [
    text,
    '',
  ]),
])('"%s" names the routes "%s"', (text, ids) => {
  expect(idsOf(places.routesNamedBy(text))).toBe(ids)
})

test('a suburb matches the public routes that stop there before a school bus of its name', () => {
  expect(idsOf(places.routesMatching('modbury'))).toBe('C1,650')
})

test('a route is not listed with streets that only sound like it', async () => {
  const placesFile = await fileOf(`name,kind,locality,lat,lon
Bus Exit Road,street,Cleland,-34.96,138.69
Lines Court,street,Gawler West,-34.6,138.73`)
  const withStreets = placesOn(timetable, await loadGazetteer({ placesFile }))
  expect(placesAndRoutes(withStreets, '190 bus')).toMatchObject({
    places: [],
    routes: [{ name: '190', title: 'Glenelg to City' }],
  })
  expect(placesAndRoutes(withStreets, 'gawler line')).toMatchObject({
    places: [],
    routes: [{ lineId: 'gawler', title: 'Gawler line' }],
  })
})
