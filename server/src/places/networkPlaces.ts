import { metersBetween } from '@halfpast/contract/geo'

import type { TimetableStop } from '../timetable/timetable'
import { listIn } from '../util/listIn'
import { FAME } from './fame'
import { FAR_PLACES, type Landmark, LANDMARKS, namesOfSuburb } from './landmarks'
import { detailOf, type PlaceRecord, placeTableOf } from './table'

const landmarkRecord = ([name, locality, lat, lon, ...others]: Landmark): PlaceRecord => ({
  name,
  lat,
  lon,
  stopId: null,
  kind: 'landmark',
  detail: locality,
  names: [name, ...others],
  sort: '',
  locality: locality === 'Adelaide' ? 'Adelaide city CBD' : locality,
  fame: FAME.landmark,
})

const farRecord = (place: Landmark): PlaceRecord => ({
  ...landmarkRecord(place),
  kind: 'suburb',
  fame: FAME.suburb,
})

const sortOfStop = (stop: TimetableStop): Pick<PlaceRecord, 'kind' | 'sort' | 'fame'> => {
  if (stop.mode === 'train') return { kind: 'station', sort: 'Train station', fame: FAME.station }
  if (stop.mode === 'tram') return { kind: 'tram_stop', sort: 'Tram stop', fame: FAME.tramStop }
  if (stop.mode === 'ferry') return { kind: 'stop', sort: 'Ferry stop', fame: FAME.tramStop }
  if (stop.members.length > 1 && !stop.name.startsWith('Stop ')) {
    return { kind: 'stop', sort: 'Bus interchange', fame: FAME.interchange }
  }
  return { kind: 'stop', sort: 'Bus stop', fame: Math.round(Math.log2(1 + stop.routes.length)) }
}

const stopRecord = (stop: TimetableStop, names: string[]): PlaceRecord => {
  const { kind, sort, fame } = sortOfStop(stop)
  return {
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    stopId: stop.id,
    kind,
    detail: detailOf(`${sort} ${stop.code}`.trim(), stop.suburb),
    names: [...new Set(names)].filter(Boolean),
    sort: sort.endsWith('stop') ? sort : `${sort} stop`,
    locality: stop.suburb ?? '',
    fame,
  }
}

/** A station is found once by its name, and each of its stops by the code on its sign. */
const stopRecords = (all: TimetableStop[], stop: TimetableStop): PlaceRecord[] => [
  stopRecord(stop, [stop.name, stop.name.replace(' Railway Station', ' Station'), stop.code]),
  ...stop.members
    .map((member) => all[member]!)
    .filter((member) => member !== stop && member.code !== stop.code)
    .map((member) =>
      Object.assign(stopRecord(member, [member.code]), { sort: 'stop', locality: '' }),
    ),
]

/** A suburb's point is the stop nearest the middle of its services, which is never in a paddock or a lake. */
const suburbRecord = (name: string, stops: TimetableStop[]): PlaceRecord => {
  const routeCount = stops.reduce((sum, { routes }) => sum + routes.length, 0)
  const mean = (axis: 'lat' | 'lon') =>
    stops.reduce((sum, stop) => sum + stop[axis] * stop.routes.length, 0) / routeCount
  const middle = { lat: mean('lat'), lon: mean('lon') }
  const { lat, lon } = stops.reduce((nearest, stop) =>
    metersBetween(middle, stop) < metersBetween(middle, nearest) ? stop : nearest,
  )
  return {
    ...landmarkRecord([name, '', lat, lon]),
    names: namesOfSuburb(name),
    kind: 'suburb',
    detail: 'Suburb',
    fame: FAME.servedSuburb,
  }
}

/** What can be found with neither file: the landmarks, and the feed's stops and suburbs. */
export const networkPlacesOf = (all: TimetableStop[], shown: TimetableStop[]) => {
  const stopsBySuburb = new Map<string, TimetableStop[]>()
  for (const stop of shown) if (stop.suburb) listIn(stopsBySuburb, stop.suburb).push(stop)
  return placeTableOf([
    ...LANDMARKS.map(landmarkRecord),
    ...FAR_PLACES.map(farRecord),
    ...Array.from(stopsBySuburb, ([name, itsStops]) => suburbRecord(name, itsStops)),
    ...shown.flatMap((stop) => stopRecords(all, stop)),
  ])
}
