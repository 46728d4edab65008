import { inCity, inRegion } from '@halfpast/contract/region'
import type { Timetable } from '@halfpast/server/timetable/timetable'

import { randomFor } from '../../dev/simulator/random'

/** Seeded pairs of stops with a regular service. A third start in the city, and a third end there. */
export const stopPairsOf = (timetable: Timetable, seed: string, count: number) => {
  const random = randomFor(seed)
  const { stops, routes } = timetable
  const served = [...stops.keys()].filter((index) => {
    const stop = stops[index]!
    return (
      inRegion(stop) &&
      stop.members.includes(index) &&
      stop.routes.some((route) => routes[route]!.kind === 'regular')
    )
  })
  const city = served.filter((stop) => inCity(stops[stop]!))
  const oneOf = (among: number[]) => among[Math.floor(random.between(0, among.length))]!
  return Array.from({ length: count }, (_, index) => {
    const from = oneOf(index % 3 === 1 ? city : served)
    const to = oneOf((index % 3 === 2 ? city : served).filter((stop) => stop !== from))
    return { from, to, share: random.between(0, 1) }
  })
}

/** Doors within some 250 m of such pairs, at times spread over a span. Every fourth is arrive-by. */
export const doorQueriesOf = (
  timetable: Timetable,
  seed: string,
  count: number,
  fromSec: number,
  toSec: number,
) => {
  const random = randomFor(`doors ${seed}`)
  const doorNear = (stop: number) => {
    const { name, lat, lon } = timetable.stops[stop]!
    return {
      name,
      lat: lat + random.between(-0.002, 0.002),
      lon: lon + random.between(-0.002, 0.002),
    }
  }
  return stopPairsOf(timetable, seed, count).map(({ from, to, share }, index) => ({
    origin: doorNear(from),
    destination: doorNear(to),
    atSec: Math.floor(fromSec + share * (toSec - fromSec)),
    arriveBy: index % 4 === 3,
  }))
}
