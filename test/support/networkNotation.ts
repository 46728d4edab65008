/**
 * A network as a few lines of text. Only `route` and its rows are needed.
 *
 *   station P "Mawson Lakes Railway Station"
 *   stop A "Adelaide" at=-34.921,138.597 code=16490 suburb=Adelaide
 *   stop B parent=P                  # lies at its parent
 *   stop D near=A east=300 north=-50 # metres in a straight line
 *   service cup days=sun add=2027-03-08 remove=2027-03-07 from=2027-01-01 to=2027-06-30
 *
 *   route GAWC train                 # bus (default), train, tram, ferry, school, regional or a number
 *          A      B            C     # options: name= long= desc= color=, and any option of a trip
 *     t1   08:00  08:10/08:15  08:30:45  block=b1 headsign="Gawler Central" direction=1
 *     t2   24:20  -            24:45     days=fri
 *          09:00  09:10!on     09:30     service=cup
 *          C      B            A         # another row of stops, for the trips below it
 *          07:00  07:10        07:30     every=10 until=09:00
 *
 * A time is "HH:MM[:SS]" or "arrival/departure", and "-" runs through the stop. After it, "!on"
 * lets nobody on, "!off" lets nobody off, and "!book" needs a booking. A trip with no id is named
 * after its route and start, as "GAWC-0900". `days` takes a list such as "sat,sun" or "weekdays";
 * without it a trip runs every day. Stops with no position lie 2.5 km apart in the region, west to
 * east in order of first mention, in rows of twenty.
 */
import { METERS_PER_DEGREE_LAT, metersPerDegreeLon, type LatLon } from '@halfpast/contract/geo'
import { formatTime, parseTime } from '@halfpast/server/timetable/gtfs/values'
import { csvFormat } from 'd3-dsv'

type Options = Record<string, string | undefined>
type Line = { words: string[]; options: Options }
type Rows = Record<string, string | number | undefined>[]

const ROUTE_TYPES: Options = {
  tram: '0',
  train: '2',
  bus: '3',
  ferry: '4',
  regional: '701',
  school: '712',
}
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday']
const DAY_SETS: Options = { daily: 'mon,tue,wed,thu,fri,sat,sun', weekdays: 'mon,tue,wed,thu,fri' }
const GRID = { origin: { lat: -35, lon: 138.45 }, columns: 20, spacingMeters: 2500 }

const parseLine = (text: string): Line => {
  const line: Line = { words: [], options: {} }
  for (const [token, key, quoted, bare] of text.matchAll(/(?:(\w+)=)?(?:"([^"]*)"|(\S+))/g)) {
    if (token.startsWith('#')) break
    if (key) line.options[key] = quoted ?? bare
    else line.words.push(quoted ?? bare!)
  }
  return line
}

const isCall = (word: string) => word === '-' || /^\d+:\d\d/.test(word)
const secondsOf = (time: string) => parseTime(time.length > 5 ? time : `${time}:00`)
const gtfsDate = (date: string) => date.replaceAll('-', '')

const moved = ({ lat, lon }: LatLon, east: number, north: number) => ({
  lat: lat + north / METERS_PER_DEGREE_LAT,
  lon: lon + east / metersPerDegreeLon(lat),
})

const stopRows = (lines: Map<string, Line>): Rows => {
  const ids = [...lines.keys()]
  const placeOf = (id: string): LatLon => {
    const { at, parent, near = parent, east = 0, north = 0 } = lines.get(id)!.options
    const [lat = NaN, lon = NaN] = at?.split(',').map(Number) ?? []
    if (at) return { lat, lon }
    if (near) return moved(placeOf(near), Number(east), Number(north))
    const cell = ids.indexOf(id)
    return moved(
      GRID.origin,
      (cell % GRID.columns) * GRID.spacingMeters,
      -Math.floor(cell / GRID.columns) * GRID.spacingMeters,
    )
  }
  return Array.from(
    lines,
    ([
      id,
      {
        words: [kind, , name = id],
        options,
      },
    ]) => ({
      stop_id: id,
      stop_code: options.code,
      stop_name: name,
      stop_desc: options.suburb && `1 Main St, ${options.suburb}`,
      stop_lat: placeOf(id).lat,
      stop_lon: placeOf(id).lon,
      location_type: kind === 'station' ? 1 : '',
      parent_station: options.parent,
    }),
  )
}

const serviceRows = (services: Map<string, Options>) => ({
  'calendar.txt': [...services].flatMap(
    ([id, { days, from = '2020-01-01', to = '2040-12-31' }]) => {
      if (!days) return []
      const running = WEEKDAYS.map(
        (day) => [day, Number((DAY_SETS[days] ?? days).includes(day.slice(0, 3)))] as const,
      )
      return {
        service_id: id,
        ...Object.fromEntries(running),
        start_date: gtfsDate(from),
        end_date: gtfsDate(to),
      }
    },
  ),
  'calendar_dates.txt': [...services].flatMap(([id, { add, remove }]) =>
    [add, remove].flatMap((dates, kind) =>
      (dates?.split(',') ?? []).map((date) => ({
        service_id: id,
        date: gtfsDate(date),
        exception_type: kind + 1,
      })),
    ),
  ),
})

const callsOf = (cells: string[], stopIds: string[]) => {
  if (cells.length !== stopIds.length)
    throw new Error(`"${cells.join(' ')}" does not fit the stops ${stopIds.join(' ')}`)
  return cells.flatMap((cell, at) => {
    if (cell === '-') return []
    const [times = '', ...rules] = cell.split('!')
    const [arrival = 0, departure = arrival] = times.split('/').map(secondsOf)
    return { stopId: stopIds[at], arrival, departure, rules }
  })
}

/** One row of times is one trip, or several with `every`. */
const tripRows = (routeId: string, stopIds: string[], { words, options }: Line) => {
  const ownId = isCall(words[0]!) ? undefined : words[0]
  const calls = callsOf(words.filter(isCall), stopIds)
  const firstSec = calls[0]!.departure
  const headwaySec = Number(options.every ?? 1) * 60
  const count = options.until
    ? Math.floor((secondsOf(options.until) - firstSec) / headwaySec) + 1
    : 1
  return Array.from({ length: count }, (_, repeat) => {
    const shiftSec = repeat * headwaySec
    const start = formatTime(firstSec + shiftSec)
      .replace(/:00$/, '')
      .replaceAll(':', '')
    const id = ownId && !options.until ? ownId : `${ownId ?? routeId}-${start}`
    return {
      id,
      trip: {
        route_id: routeId,
        service_id: options.service ?? options.days ?? 'daily',
        trip_headsign: options.headsign,
        direction_id: options.direction,
        block_id: options.block,
        shape_id: options.shape,
      },
      stopTimes: calls.map(({ stopId, arrival, departure, rules }, at) => ({
        arrival_time: formatTime(arrival + shiftSec),
        departure_time: formatTime(departure + shiftSec),
        stop_id: stopId,
        stop_sequence: at + 1,
        pickup_type: Number(rules.includes('on')),
        drop_off_type: Number(rules.includes('off')),
        pickup_booking_rule_id: rules.includes('book') ? 1 : '',
      })),
    }
  })
}

export const gtfsFilesOf = (network: string): Record<string, string> => {
  const stops = new Map<string, Line>()
  const services = new Map<string, Options>()
  const routes = new Map<string, Rows[number]>()
  const trips = new Map<string, ReturnType<typeof tripRows>[number]>()
  let route = { id: '', options: {} as Options }
  let stopIds: string[] = []

  for (const line of network.split('\n').map(parseLine)) {
    const { words, options } = line
    const [keyword, id = '', type = 'bus'] = words
    if (keyword === undefined) continue
    if (keyword === 'stop' || keyword === 'station') stops.set(id, line)
    else if (keyword === 'service') services.set(id, options)
    else if (keyword === 'route') {
      route = { id, options }
      routes.set(
        id,
        routes.get(id) ?? {
          route_id: id,
          route_short_name: options.name ?? id,
          route_long_name: options.long,
          route_desc: options.desc,
          route_type: ROUTE_TYPES[type] ?? type,
          route_color: options.color,
        },
      )
    } else if (words.some(isCall)) {
      for (const rows of tripRows(route.id, stopIds, {
        words,
        options: { ...route.options, ...options },
      })) {
        trips.set(trips.has(rows.id) ? `${rows.id}-${trips.size}` : rows.id, rows)
      }
    } else {
      stopIds = words
      for (const stopId of words)
        stops.set(stopId, stops.get(stopId) ?? { words: ['stop', stopId], options: {} })
    }
  }
  for (const { trip } of trips.values())
    services.set(trip.service_id, services.get(trip.service_id) ?? { days: trip.service_id })

  const tables: Record<string, Rows> = {
    'stops.txt': stopRows(stops),
    'routes.txt': [...routes.values()],
    'trips.txt': Array.from(trips, ([id, { trip }]) => ({ trip_id: id, ...trip })),
    'stop_times.txt': [...trips].flatMap(([id, { stopTimes }]) =>
      Array.from(stopTimes, (row) => ({ trip_id: id, ...row })),
    ),
    ...serviceRows(services),
  }
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, `${csvFormat(rows)}\n`]),
  )
}
