import type { LatLon } from '@halfpast/contract/geo'
import type { Area } from '@halfpast/contract/map'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useAreaStops } from '@/hooks/map/useAreaStops'
import { useAreaVehicles } from '@/hooks/map/useAreaVehicles'
import { useStopSource } from '@/hooks/map/useStopSource'
import { useVehicleSource } from '@/hooks/map/useVehicleSource'
import type { MapViewProps } from '@/platform/map'
import { riderSource } from '@/utils/map/sources'

const STATIONS_FROM_ZOOM = 10

interface Props extends Pick<MapViewProps, 'camera' | 'covered' | 'onSettle'> {
  area: Area
}

/** All that a refresh draws again. */
const WithVehicles = ({ area, sources, ...view }: Props & Pick<MapViewProps, 'sources'>) => {
  const markers = useVehicleSource(useAreaVehicles(area))

  return (
    <MapCanvas
      sources={[...sources, markers]}
      {...view}
    />
  )
}

export const NetworkMap = ({ rider, ...view }: Props & { rider: LatLon | null }) => {
  const stopRings = useStopSource(useAreaStops(view.area), STATIONS_FROM_ZOOM)

  return (
    <WithVehicles
      sources={[stopRings, riderSource(rider)]}
      {...view}
    />
  )
}
