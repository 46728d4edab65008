import { buffer } from 'node:stream/consumers'

import { metersBetween } from '@halfpast/contract/geo'
import { TIME_ZONE } from '@halfpast/contract/time'
import { ZipFile } from 'yazl'

import { SAMPLE_ROUTES, type SampleRoute, type Waypoint } from './routes'
import { stopOf, type Direction, type SampleStop } from './stops'

export const SAMPLE_VERSION = '1'

const MODES = {
  train: { routeType: 2, metersPerSec: 21, secPerStop: 50, layoverSec: 480 },
  tram: { routeType: 0, metersPerSec: 9, secPerStop: 55, layoverSec: 300 },
  bus: { routeType: 3, metersPerSec: 8.5, secPerStop: 50, layoverSec: 660 },
}
const FIRST_MIN = 4 * 60
const LAST_MIN = 28 * 60
/** From midnight to the end of the service day, every route runs hourly. */
const NIGHT_MIN = 24 * 60
const RUN_ON_SEC = 60
const DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday']

type Row = Record<string, string | number>
type Call = { stop: SampleStop; afterSec: number }
type Course = {
  id: string
  route: SampleRoute
  direction: Direction
  sign: string
  path: Waypoint[]
  calls: Call[]
}

const courseOf = (route: SampleRoute, direction: Direction, sign: string): Course => {
  const { metersPerSec, secPerStop } = MODES[route.mode]
  const path = direction === 'out' ? route.path : route.path.toReversed()
  let sec = 0
  const calls = path.flatMap((point, index) => {
    sec += metersBetween(path[index - 1] ?? point, point) / metersPerSec
    if (!point.name || route.skips?.test(point.name)) return []
    if (index > 0) sec += secPerStop
    return { stop: stopOf(route.mode, path, index, direction), afterSec: Math.round(sec) }
  })
  return { id: `${route.id}-${direction}`, route, direction, sign, path, calls }
}

/** What one vehicle runs: out and back, and then the same on the route that it becomes. */
const blockOf = (route: SampleRoute): Course[] => {
  const [outSign, backSign] = route.signs
  const out = courseOf(route, 'out', outSign)
  if (!backSign) return [out]
  const back = courseOf(route, 'in', backSign)
  const onward = SAMPLE_ROUTES.filter(({ id }) => id === route.becomes).flatMap(blockOf)
  if (onward[0]) back.calls.at(-1)!.stop = onward[0].calls[0]!.stop
  return [out, back, ...onward]
}

const gtfsTime = (sec: number) =>
  [sec / 3600, (sec / 60) % 60, sec % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':')

const tripsOf = (block: Course[]) => {
  const { id, everyMin, offsetMin, mode } = block[0]!.route
  const trips: { id: string; blockId: string; course: Course; startSec: number }[] = []
  for (let min = FIRST_MIN; min < LAST_MIN; min += min < NIGHT_MIN ? everyMin : 60) {
    let startSec = (min + offsetMin) * 60
    for (const [index, course] of block.entries()) {
      const clock = gtfsTime(startSec).slice(0, 5).replace(':', '')
      trips.push({ id: `${course.id}-${clock}`, blockId: `${id}-${min}`, course, startSec })
      const waitSec = block[index + 1]?.route === course.route ? MODES[mode].layoverSec : RUN_ON_SEC
      startSec += Math.ceil(course.calls.at(-1)!.afterSec / 60) * 60 + waitSec
    }
  }
  return trips
}

const stopRows = (courses: Course[]): Row[] => {
  const called = courses.flatMap(({ calls }) => calls.map(({ stop }) => stop))
  const parents = new Set(called.flatMap(({ parent }) => parent ?? []))
  const stops = new Map([...called, ...parents].map((stop) => [stop.id, stop]))
  return [...stops.values()].map((stop, index) => ({
    stop_id: stop.id,
    stop_code: parents.has(stop) ? '' : 16_490 + index,
    stop_name: stop.name,
    stop_desc: parents.has(stop) ? '' : `${stop.name}, ${stop.suburb}`,
    stop_lat: stop.lat.toFixed(6),
    stop_lon: stop.lon.toFixed(6),
    location_type: parents.has(stop) ? 1 : '',
    parent_station: stop.parent?.id ?? '',
  }))
}

const sampleTables = (): Record<string, Row[]> => {
  const blocks = SAMPLE_ROUTES.filter(
    ({ id }) => !SAMPLE_ROUTES.some(({ becomes }) => becomes === id),
  ).map(blockOf)
  const trips = blocks.flatMap(tripsOf)
  return {
    agency: [
      {
        agency_name: 'Sample network',
        agency_url: 'https://example.com',
        agency_timezone: TIME_ZONE,
      },
    ],
    calendar: [
      {
        service_id: 'daily',
        ...Object.fromEntries(DAYS.map((day) => [day, 1])),
        start_date: '20260101',
        end_date: '20451231',
      },
    ],
    routes: SAMPLE_ROUTES.map(({ id, mode, color, signs }) => ({
      route_id: id,
      route_short_name: id,
      route_long_name: signs.join(' to '),
      route_type: MODES[mode].routeType,
      route_color: color,
    })),
    stops: stopRows(blocks.flat()),
    trips: trips.map(({ id, blockId, course }) => ({
      route_id: course.route.id,
      service_id: 'daily',
      trip_id: id,
      trip_headsign: course.sign,
      direction_id: course.direction === 'out' ? 0 : 1,
      block_id: blockId,
      shape_id: course.id,
    })),
    stop_times: trips.flatMap(({ id, course, startSec }) =>
      course.calls.map(({ stop, afterSec }, index) => ({
        trip_id: id,
        arrival_time: gtfsTime(startSec + afterSec),
        departure_time: gtfsTime(startSec + afterSec),
        stop_id: stop.id,
        stop_sequence: index + 1,
      })),
    ),
    shapes: blocks.flat().flatMap(({ id, path }) =>
      path.map(({ lat, lon }, index) => ({
        shape_id: id,
        shape_pt_lat: lat.toFixed(6),
        shape_pt_lon: lon.toFixed(6),
        shape_pt_sequence: index + 1,
      })),
    ),
  }
}

const csvOf = (rows: Row[]) =>
  [Object.keys(rows[0]!), ...rows.map((row) => Object.values(row))]
    .map((cells) => `"${cells.join('","')}"\n`)
    .join('')

/** The sample network as a GTFS zip. */
export const sampleZip = () => {
  const zip = new ZipFile()
  for (const [table, rows] of Object.entries(sampleTables())) {
    zip.addBuffer(Buffer.from(csvOf(rows)), `${table}.txt`)
  }
  zip.end()
  return buffer(zip.outputStream)
}
