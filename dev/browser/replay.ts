import { bearingBetween, pointBetween } from '@halfpast/contract/geo'
import type { Leg } from '@halfpast/contract/plan'

import type { Fix } from '@/platform/fixes'
import { pathOf } from '@/utils/guidance/path'

/** The simulated positions of a rider who follows a leg exactly and on time. */
export const fixesAlong = (
  leg: Pick<Leg, 'endAt' | 'polyline' | 'startAt'>,
  everyMeters: number,
): Fix[] => {
  const { meters, segments } = pathOf(leg.polyline)
  const [startMs, endMs] = [Date.parse(leg.startAt), Date.parse(leg.endAt)]
  const strides = Math.max(1, Math.ceil(meters / everyMeters))

  return Array.from({ length: strides + 1 }, (_, stride) => stride / strides).flatMap((share) => {
    const segment = segments.findLast(({ length, start }) => length > 0 && start <= share * meters)
    if (!segment) return []
    const { from, length, start, to } = segment
    const { lat, lon } = pointBetween(from, to, (share * meters - start) / length)
    return {
      accuracyMeters: 5,
      atMs: startMs + share * (endMs - startMs),
      heading: bearingBetween(from, to),
      lat,
      lon,
    }
  })
}
