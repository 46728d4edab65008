import { decodePolyline, type LatLon } from '@halfpast/contract/geo'
import type { RouteBadge } from '@halfpast/contract/network'
import type { RouteDirection, RouteLiveReply } from '@halfpast/contract/routeMap'
import { useState } from 'react'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useStopSource } from '@/hooks/map/useStopSource'
import { useVehicleSource } from '@/hooks/map/useVehicleSource'
import { useRouteTones } from '@/hooks/useRouteTones'
import type { MapViewProps } from '@/platform/map'
import { cameraAround } from '@/utils/map/features'
import { pathSource, riderSource } from '@/utils/map/sources'

/** Further out, the rings would hide the line. */
const STOPS_FROM_ZOOM = 12
const STATIONS_FROM_ZOOM = 9.5

interface Props extends Pick<MapViewProps, 'covered'> {
  route: RouteBadge
  direction: RouteDirection
  live: RouteLiveReply | undefined
  rider: LatLon | null
}

export const RouteMap = ({
  covered,
  direction: { polylines, stops },
  live,
  rider,
  route,
}: Props) => {
  const { stroke } = useRouteTones(route.color)
  const stopRings = useStopSource(
    stops,
    route.mode === 'train' ? STATIONS_FROM_ZOOM : STOPS_FROM_ZOOM,
  )
  const markers = useVehicleSource(live)
  const [camera] = useState(() => cameraAround(stops))
  const paths = pathSource(
    'route',
    polylines.map((line) => ({ color: stroke, points: decodePolyline(line) })),
  )

  return (
    <MapCanvas
      camera={camera}
      covered={covered}
      sources={[paths, stopRings, riderSource(rider), markers]}
    />
  )
}
