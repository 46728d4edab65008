import type { LatLon } from '@halfpast/contract/geo'
import type { Area } from '@halfpast/contract/map'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useArea } from '@/hooks/map/useArea'
import { useStopSource } from '@/hooks/map/useStopSource'
import { useVehicleSource } from '@/hooks/map/useVehicleSource'
import type { MapViewProps } from '@/platform/map'
import { riderSource } from '@/utils/map/sources'

const STATIONS_FROM_ZOOM = 10

interface Props extends Pick<MapViewProps, 'camera' | 'covered' | 'onSettle'> {
  area: Area
  rider: LatLon | null
}

export const NetworkMap = ({ area, camera, covered, onSettle, rider }: Props) => {
  const { stops, vehicles } = useArea(area)
  const stopRings = useStopSource(stops, STATIONS_FROM_ZOOM)
  const markers = useVehicleSource(vehicles)

  return (
    <MapCanvas
      camera={camera}
      covered={covered}
      onSettle={onSettle}
      sources={[stopRings, riderSource(rider), markers]}
    />
  )
}
