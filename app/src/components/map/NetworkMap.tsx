import type { LatLon } from '@halfpast/contract/geo'

import { MapCanvas } from '@/components/map/MapCanvas'
import { LIVE_POLL_MS } from '@/constants/time'
import { useAllStops } from '@/hooks/map/useAllStops'
import { useVehicles } from '@/hooks/map/useVehicles'
import { useNow } from '@/hooks/useNow'
import { useIsDark } from '@/hooks/useThemeColor'
import { openStop, openTrip } from '@/navigation/transit'
import type { MapSource, MapViewProps } from '@/platform/map'
import { riderSource, ringSource } from '@/utils/map/sources'
import { vehicleSource } from '@/utils/map/vehicleSource'

const STOPS_FROM_ZOOM = 13.5

type Props = Pick<MapViewProps, 'camera' | 'covered' | 'onSettle'> & { rider: LatLon | null }

export const NetworkMap = ({ rider, ...view }: Props) => {
  const dark = useIsDark()
  const allStops = useAllStops()
  const running = useVehicles()
  const now = useNow(LIVE_POLL_MS)

  const stops: MapSource = {
    ...ringSource('stops', allStops ?? [], dark, STOPS_FROM_ZOOM),
    onPress: ({ id }) => openStop(String(id)),
  }
  const vehicles: MapSource = {
    ...vehicleSource(running ?? [], now),
    onPress: ({ serviceDate, tripId }) =>
      openTrip({ serviceDate: String(serviceDate), tripId: String(tripId) }),
  }

  return (
    <MapCanvas
      sources={[stops, riderSource(rider), vehicles]}
      {...view}
    />
  )
}
