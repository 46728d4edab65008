import { decodePolyline } from '@halfpast/contract/geo'
import { isRide, type Leg } from '@halfpast/contract/plan'

import { useIsDark, useThemeColor } from '@/hooks/useThemeColor'
import type { MapSource } from '@/platform/map'
import { collectionOf, pointFeature } from '@/utils/map/features'
import { pathSource, ringSource } from '@/utils/map/sources'
import { routeTones } from '@/utils/routeTones'

/** A journey on the map: rides in their colours, walks dotted, or dashed where no streets are known. */
export const useLegSources = (legs: Leg[]): MapSource[] => {
  const dark = useIsDark()
  const accent = useThemeColor('accent')
  const canvas = useThemeColor('canvas')
  const ink = useThemeColor('ink')
  const walks = (approximate: boolean) =>
    legs
      .filter((leg) => leg.kind === 'walk' && leg.approximate === approximate)
      .map(({ polyline }) => ({ color: accent, points: decodePolyline(polyline) }))
  const rides = legs.filter(isRide).map(({ polyline, route }) => ({
    color: routeTones(route.color, dark).stroke,
    points: decodePolyline(polyline),
  }))

  return [
    pathSource('leg-walks', walks(false), 'dotted'),
    pathSource('leg-guesses', walks(true), 'dashed'),
    pathSource('leg-rides', rides),
    ringSource(
      'leg-starts',
      legs.map(({ from }) => from),
      dark,
    ),
    {
      data: collectionOf(legs.slice(-1).map(({ to }) => pointFeature(to))),
      id: 'leg-end',
      layers: [
        {
          id: 'leg-end',
          paint: {
            'circle-color': canvas,
            'circle-radius': 3,
            'circle-stroke-color': ink,
            'circle-stroke-width': 5,
          },
          type: 'circle',
        },
      ],
    },
  ]
}
