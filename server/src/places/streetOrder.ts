import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import { inCity } from '@halfpast/contract/region'

import { listIn } from '../util/listIn'
import type { Hit } from './hits'
import { LOCAL_METERS } from './match'

const LEAD_POINTS = 0.01

/**
 * Of streets with one name, puts those near the rider first, and then the city's. A street is
 * lifted just past a better-known namesake, so the assistant still asks which is meant.
 */
export const liftLocalStreets = (hits: Hit[], near: LatLon) => {
  const byStreet = new Map<string, Hit[]>()
  for (const hit of hits) if (hit.streetKey) listIn(byStreet, hit.streetKey).push(hit)

  const standingOf = ({ place }: Hit) =>
    metersBetween(near, place) <= LOCAL_METERS ? 2 : Number(inCity(place))
  for (const namesakes of byStreet.values()) {
    namesakes.sort((a, b) => standingOf(a) - standingOf(b) || a.score - b.score)
    let toBeat = -Infinity
    for (const hit of namesakes) toBeat = hit.score = Math.max(hit.score, toBeat + LEAD_POINTS)
  }
}
