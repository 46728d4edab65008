import { encodePolyline, METERS_PER_DEGREE_LAT, metersPerDegreeLon } from '@halfpast/contract/geo'
import { CITY_CENTRE } from '@halfpast/contract/region'

/** A point so many metres east and north of the city centre. */
export const at = (east, north) => ({
  lat: CITY_CENTRE.lat + north / METERS_PER_DEGREE_LAT,
  lon: CITY_CENTRE.lon + east / metersPerDegreeLon(CITY_CENTRE.lat),
})

export const time = (clock) => `2027-03-02T${clock}:00+10:30`

const end = (name, point) => ({ code: null, name, ...point })
const step = (turn, street, meters, point, bearing) => ({ bearing, meters, point, street, turn })
const scheduled = (clock) => ({
  delaySec: 0,
  expectedAt: null,
  scheduledAt: time(clock),
  status: 'scheduled',
})

//        A ------- B ------- C      the bus runs east from A to C
//        |                   |
//  home -+                   work
export const walkToStop = {
  approximate: false,
  endAt: time('08:06'),
  from: end('Home', at(0, 0)),
  kind: 'walk',
  meters: 400,
  polyline: encodePolyline([at(0, 0), at(200, 0), at(200, 200)]),
  startAt: time('08:00'),
  steps: [
    step('depart', 'Grote St', 200, at(0, 0), 90),
    step('left', 'West Tce', 200, at(200, 0), 0),
    step('arrive', null, 0, at(200, 200), 0),
  ],
  to: end('Stop A', at(200, 200)),
}

export const bus = {
  arrival: scheduled('08:16'),
  departure: scheduled('08:08'),
  endAt: time('08:16'),
  from: walkToStop.to,
  fromCall: 0,
  fromStopId: 'A',
  headsign: 'Norwood',
  kind: 'bus',
  polyline: encodePolyline([at(200, 200), at(2200, 200)]),
  route: { name: 'H20' },
  startAt: time('08:08'),
  stayAboard: false,
  to: end('Stop C', at(2200, 200)),
  toCall: 2,
  toStopId: 'C',
}

export const walkToWork = {
  approximate: false,
  endAt: time('08:19'),
  from: bus.to,
  kind: 'walk',
  meters: 200,
  polyline: encodePolyline([at(2200, 200), at(2200, 0)]),
  startAt: time('08:16'),
  steps: [
    step('depart', 'Osmond Tce', 200, at(2200, 200), 180),
    step('arrive', null, 0, at(2200, 0), 180),
  ],
  to: end('Work', at(2200, 0)),
}

const call = (stopId, east, clock) => ({
  ...at(east, 200),
  ...scheduled(clock),
  expectedArrivalAt: null,
  scheduledArrivalAt: time(clock),
  skipped: false,
  stopId,
})

export const busTrip = {
  cancelled: false,
  stops: [call('A', 200, '08:08'), call('B', 1200, '08:12'), call('C', 2200, '08:16')],
}
