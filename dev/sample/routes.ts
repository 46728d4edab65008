import type { LatLon } from '@halfpast/contract/geo'

import { RAIL, ROAD, TRAM } from './tracks'

export type Waypoint = LatLon & { name: string; suburb: string }
export type SampleMode = 'train' | 'tram' | 'bus'

type Service = {
  everyMin: number
  /** The first departure, in minutes after the start of the day. */
  offsetMin: number
  /** What vehicles show on the way out and on the way back. A loop has only the first. */
  signs: [string, string?]
  /** Stations that the route runs through without stopping. */
  skips?: RegExp
  /** The route that the same vehicle becomes when it gets back. */
  becomes?: string
}

export type SampleRoute = Service & {
  id: string
  mode: SampleMode
  color: string
  path: Waypoint[]
}

/** Reads the notation of tracks.ts. */
export const pathOf = (...stretches: string[]): Waypoint[] =>
  stretches
    .flatMap((stretch) => stretch.split(';'))
    .map((row) => {
      const [south, east, ...words] = row.trim().split(' ')
      const [name = '', suburb = name] = words.join(' ').split(', ')
      return { lat: -34 - Number(south) / 1000, lon: 138 + Number(east) / 1000, name, suburb }
    })

const inwards = (stretch: string) => stretch.split(';').toReversed().join(';')

const routeBy =
  (mode: SampleMode) =>
  (id: string, color: string, stretches: string[], service: Service): SampleRoute => ({
    id,
    mode,
    color,
    path: pathOf(...(mode === 'train' ? [RAIL.city] : []), ...stretches),
    ...service,
  })

const train = routeBy('train')
const tram = routeBy('tram')
const bus = routeBy('bus')

const every = (everyMin: number, offsetMin: number, out: string, back = 'City'): Service => ({
  everyMin,
  offsetMin,
  signs: [out, back],
})

const south = [RAIL.goodwood, RAIL.woodlands]
const port = [RAIL.woodville, RAIL.alberton]
const north = [ROAD.kingWilliam, ROAD.oConnell]

export const SAMPLE_ROUTES: SampleRoute[] = [
  train('GAWC', 'C23B33', [RAIL.salisbury, RAIL.gawler, RAIL.gawlerCentral], {
    ...every(30, 0, 'Gawler Central'),
    skips: /North Adelaide|Ovingham|Dudley Park|Islington|Kilburn|Dry Creek/,
  }),
  train('GAW', 'C23B33', [RAIL.salisbury, RAIL.gawler], every(30, 6, 'Gawler')),
  train('SALIS', 'C23B33', [RAIL.salisbury], every(30, 26, 'Salisbury')),
  train('SEAFRD', 'FE5000', [...south, RAIL.noarlunga, RAIL.seaford], every(20, 2, 'Seaford')),
  train('NOAR', 'FE5000', [...south, RAIL.noarlunga], every(60, 12, 'Noarlunga')),
  train('FLNDRS', 'FE5000', [...south, RAIL.flinders], every(30, 7, 'Flinders')),
  train('BEL', '509E2F', [RAIL.goodwood, RAIL.belair], every(30, 16, 'Belair')),
  train('OUTHA', '007DC3', [...port, RAIL.osborne, RAIL.outerHarbor], every(30, 4, 'Outer Harbor')),
  train('OSBORN', '007DC3', [...port, RAIL.osborne], every(60, 19, 'Osborne')),
  train('PTDOCK', '007DC3', [...port, RAIL.portDock], every(30, 26, 'Port Dock')),
  train('GRNG', '007DC3', [RAIL.woodville, RAIL.grange], every(30, 11, 'Grange')),

  tram(
    'GLNELG',
    'DB0032',
    [inwards(TRAM.northTerrace), TRAM.glenelg],
    every(10, 0, 'Glenelg', 'Royal Adelaide Hospital'),
  ),
  tram(
    'FESTVL',
    '007CBA',
    [TRAM.festival, TRAM.glenelg],
    every(30, 8, 'Glenelg', 'Festival Plaza'),
  ),
  tram(
    'BTANIC',
    'FFA300',
    [inwards(TRAM.botanic), TRAM.northTerrace, TRAM.portRoad],
    every(15, 3, 'Entertainment Centre', 'Botanic Gardens'),
  ),

  bus(
    'G10',
    '990000',
    [inwards(ROAD.marion), ...north, ROAD.prospect],
    every(15, 1, 'Blair Athol', 'Marion Centre'),
  ),
  bus('222', '633293', [...north, ROAD.mainNorth, ROAD.mawson], every(15, 5, 'Mawson Interchange')),
  bus(
    '228',
    '633293',
    [...north, ROAD.mainNorth, ROAD.paraHills, ROAD.elizabeth],
    every(30, 12, 'Elizabeth'),
  ),
  bus('500', 'F99D1E', [ROAD.grenfell, ROAD.oBahn], every(15, 2, 'Tea Tree Plaza')),
  bus('541', 'F99D1E', [ROAD.grenfell, ROAD.oBahn, ROAD.fairview], every(30, 9, 'Fairview Park')),
  bus(
    '560',
    '633293',
    [ROAD.montague, ROAD.elizabeth],
    every(30, 10, 'Elizabeth', 'Tea Tree Plaza'),
  ),
  bus(
    'J1',
    'F99D1E',
    [inwards(ROAD.grenfell), ROAD.airport, ROAD.harbourTown],
    every(15, 6, 'Airport and Glenelg'),
  ),
  bus(
    'H20',
    '243E8C',
    [inwards(ROAD.anzac), ROAD.grenfell, ROAD.parade, ROAD.glynburn],
    every(20, 3, 'Paradise', 'Glenelg'),
  ),
  bus(
    'H22',
    '243E8C',
    [inwards(ROAD.henley), ROAD.grenfell, ROAD.parade, ROAD.wattlePark],
    every(20, 14, 'Wattle Park', 'Henley Beach'),
  ),
  bus('150', '243E8C', [ROAD.portRoad], { ...every(20, 8, 'Port Adelaide'), becomes: '174' }),
  bus('174', '243E8C', [ROAD.grenfell, ROAD.payneham], every(20, 0, 'Paradise')),
  bus('98C', '243E8C', [ROAD.cityLoop], { everyMin: 30, offsetMin: 0, signs: ['City Loop'] }),
]
