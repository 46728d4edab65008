import type { Faults, TimetableStop } from '../timetable'
import { noteFault } from './faults'
import { readTable, type GtfsFiles } from './table'
import { parseLat, parseLon, parseWhole, register } from './values'

const STATION = 1
const LAST_LOCATION_TYPE = 4

/** `stop_desc` is an address that ends with the suburb. */
const suburbOf = (address: string) => /,\s*([^,]+)$/.exec(address)?.[1] ?? null

/** Makes `stop` one of the stops that `station` stands for. */
export const joinStation = (stops: TimetableStop[], stop: number, station: number) => {
  const parent = stops[station]!
  const child = stops[stop]!
  child.station = station
  parent.members.push(stop)
  parent.suburb ??= child.suburb
}

/** Stops and stations. Their routes and modes are filled in once the patterns are known. */
export const readStops = (files: GtfsFiles, faults: Faults) => {
  const stops: TimetableStop[] = []
  const stopIndexById = new Map<string, number>()
  const children: { stop: number; parentId: string; line: number }[] = []

  readTable(files, 'stops.txt', faults, ({ required, optional }) => {
    const id = required('stop_id')
    const name = required('stop_name')
    const lat = required('stop_lat')
    const lon = required('stop_lon')
    const code = optional('stop_code')
    const description = optional('stop_desc')
    const locationType = optional('location_type')
    const parent = optional('parent_station')
    return (row, line) => {
      const type = parseWhole(locationType(row), 0, LAST_LOCATION_TYPE)
      // Entrances, path nodes and boarding areas.
      if (type > STATION) return
      const stop = stops.length
      const record: TimetableStop = {
        id: id(row),
        code: code(row),
        name: name(row),
        lat: parseLat(lat(row)),
        lon: parseLon(lon(row)),
        suburb: suburbOf(description(row)),
        zone: /\bZone [A-Z]\d?\b/.exec(name(row))?.[0] ?? null,
        mode: 'bus',
        station: stop,
        members: type === STATION ? [] : [stop],
        routes: [],
      }
      register(stopIndexById, record.id, 'stop')
      stops.push(record)
      if (type !== STATION && parent(row) !== '')
        children.push({ stop, parentId: parent(row), line })
    }
  })

  for (const { stop, parentId, line } of children) {
    const station = stopIndexById.get(parentId)
    if (station === undefined || station === stop)
      noteFault(faults, 'stops.txt', line, `there is no station "${parentId}"`)
    else joinStation(stops, stop, station)
  }
  return { stops, stopIndexById }
}
