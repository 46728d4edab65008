import { encodePolyline, METERS_PER_DEGREE_LAT, metersPerDegreeLon } from '@halfpast/contract/geo'
import { CITY_CENTRE } from '@halfpast/contract/region'
import { rideKey } from '@halfpast/contract/rideTimes'

import { advance } from '@/utils/guidance/advance'
import { beginJourney } from '@/utils/guidance/progress'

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
  stopsBetween: [],
  to: end('Stop C', at(2200, 200)),
  toCall: 2,
  toStopId: 'C',
  tripId: 'bus',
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

/** Runs north from C, for a rider who changes there. */
export const tram = {
  ...bus,
  arrival: scheduled('08:30'),
  departure: scheduled('08:20'),
  endAt: time('08:30'),
  from: bus.to,
  kind: 'tram',
  polyline: encodePolyline([at(2200, 200), at(2200, 5200)]),
  startAt: time('08:20'),
  to: end('Stop D', at(2200, 5200)),
  tripId: 'tram',
}

export const toWork = [walkToStop, bus, walkToWork]
export const withChange = [walkToStop, bus, tram]

export const busTrip = { stops: [at(200, 200), at(1200, 200), at(2200, 200)] }

const iso = (ms) => new Date(ms).toISOString()

/** A reply of `/plan/times`, from pairs of a ride and how it is running. */
export const timesOf = (...rides) => ({
  rides: Object.fromEntries(
    rides.map(([leg, { lateMin = 0, ...rest }]) => {
      const [departure, arrival] = [leg.departure, leg.arrival].map((call) => ({
        ...call,
        expectedAt: iso(Date.parse(call.scheduledAt) + lateMin * 60_000),
      }))
      const [startAt, endAt] = [departure.expectedAt, arrival.expectedAt]
      const times = { arrival, betweenMin: [], departure, disruption: null, endAt, startAt }
      return [rideKey(leg), { ...times, hasLeft: false, ...rest }]
    }),
  ),
})

export const fix = (east, north, clock = '08:01', accuracyMeters = 5) => ({
  ...at(east, north),
  accuracyMeters,
  atMs: Date.parse(time(clock)),
  heading: null,
})

/** A fix each second, from a point, at so many metres a second east and north. */
export const moving = ([east, north], [eastMps, northMps], clock, seconds) =>
  Array.from({ length: seconds + 1 }, (_, second) => ({
    ...fix(east + eastMps * second, north + northMps * second),
    atMs: Date.parse(time(clock)) + second * 1000,
  }))

export const after = (fixes, legs = toWork) => fixes.reduce(advance, beginJourney(legs))
export const thrice = (one) => [one, one, one]
export const boarded = [fix(200, 195, '08:06'), fix(600, 200, '08:10')]
