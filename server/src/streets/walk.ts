import { encodePolyline, type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { Walk } from '@halfpast/contract/walk'

import { anchorOf } from './anchor'
import { stepsOf } from './directions'
import type { StreetGraph } from './graph'
import { approximateMeters, metersByStreet, needsNoStreet, streetsJoin } from './measure'
import { traceStreets } from './trace'

const straightWalk = (from: LatLon, to: LatLon, meters: number, approximate: boolean): Walk => ({
  meters,
  polyline: encodePolyline([from, to]),
  approximate,
  hasStairs: false,
  steps: stepsOf({ from, to, meters, leadInDm: 0, stretches: [] }),
})

/** The shortest walk, of any length. It is approximate unless streets cover both ends. */
export const walkBetween = (streets: StreetGraph | null, from: LatLon, to: LatLon): Walk => {
  const straight = metersBetween(from, to)
  const source = streets && anchorOf(streets, from)
  const target = streets && anchorOf(streets, to)
  if (!source || !target || !streetsJoin(streets, source, target)) {
    return straightWalk(from, to, approximateMeters(straight), true)
  }
  if (needsNoStreet(source, target, straight)) {
    return straightWalk(from, to, Math.round(straight), false)
  }

  const stretches = traceStreets(streets, source, target).filter(({ dm }) => dm > 0)
  const streetDm = stretches.reduce((sum, { dm }) => sum + dm, 0)
  const meters = metersByStreet(source, target, streetDm)
  const line = [from, source.at, ...stretches.flatMap(({ points }) => points.slice(1)), to]
  return {
    meters,
    polyline: encodePolyline(line),
    approximate: false,
    hasStairs: stretches.some(({ stairs }) => stairs),
    steps: stepsOf({ from, to, meters, leadInDm: source.offsetDm, stretches }),
  }
}
