import { decodePolyline } from '@halfpast/contract/geo'
import type { TripReply } from '@halfpast/contract/live'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useNow } from '@/hooks/useNow'
import { useRouteTones } from '@/hooks/useRouteTones'
import { useIsDark } from '@/hooks/useThemeColor'
import { openStop } from '@/navigation/transit'
import { cameraAround } from '@/utils/map/features'
import { pathSource, ringSource } from '@/utils/map/sources'
import { vehicleSource } from '@/utils/map/vehicleSource'
import { stretchAhead, type RideEnds } from '@/utils/trip/ride'

const SHARE_OF_SCREEN = 0.32

export const TripMap = ({ ends, trip }: { ends: RideEnds; trip: TripReply }) => {
  const { polyline, route, stops, vehicle } = trip
  const { stroke } = useRouteTones(route.color)
  const { height } = useWindowDimensions()
  const dark = useIsDark()
  const now = useNow()
  const vehicles = vehicle ? [{ ...vehicle, updatedAtMs: Date.parse(vehicle.updatedAt) }] : []
  // Set once, so that a refresh never takes the map from under the rider's finger.
  const [camera] = useState(() => cameraAround([...vehicles, ...stretchAhead(stops, ends)]))

  const rings = stops
    .filter(({ skipped }) => !skipped)
    .map(({ lat, lon, stationId }) => ({ id: stationId, lat, lon }))
  const sources = [
    pathSource('trip', [{ color: stroke, points: decodePolyline(polyline) }]),
    {
      ...ringSource('trip-stops', rings, dark),
      onPress: ({ id }: Record<string, unknown>) => openStop(String(id)),
    },
    vehicleSource(vehicles, now),
  ]

  return (
    <View
      className="bg-surface mx-4 mt-1 mb-2 overflow-hidden rounded-2xl"
      style={{ height: height * SHARE_OF_SCREEN }}
    >
      <MapCanvas
        camera={camera}
        sources={sources}
      />
    </View>
  )
}
