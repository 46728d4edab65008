import type { RouteBadge } from '@halfpast/contract/network'
import type { RouteDirection, RouteLiveReply } from '@halfpast/contract/routeMap'

import { PanelScreen } from '@/components/kit/PanelScreen'
import { RouteAlerts } from '@/components/route/RouteAlerts'
import { RouteHead } from '@/components/route/RouteHead'
import { RouteMap } from '@/components/route/RouteMap'
import { RouteStops } from '@/components/route/RouteStops'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { nearestStopIndex } from '@/utils/route/rows'

interface Props {
  route: RouteBadge
  direction: RouteDirection
  live: LiveQuery<RouteLiveReply>
  onSwap?: () => void
}

export const RouteView = ({ direction, live, onSwap, route }: Props) => {
  const { exact: rider } = useRiderLocation()
  const nearest = nearestStopIndex(direction.stops, rider)

  return (
    <PanelScreen
      backdrop={(covered) => (
        <RouteMap
          covered={covered}
          direction={direction}
          live={live.data}
          rider={rider}
          route={route}
        />
      )}
      header={
        <RouteHead
          headsign={direction.headsign}
          live={live}
          onSwap={onSwap}
          route={route}
        >
          <RouteAlerts
            alertIds={live.data?.alertIds}
            routeId={route.id}
          />
        </RouteHead>
      }
    >
      <RouteStops
        // The list opens at the nearest stop, once for each direction.
        key={`${direction.headsign} ${nearest === undefined}`}
        live={live.data}
        nearest={nearest}
        route={route}
        stops={direction.stops}
      />
    </PanelScreen>
  )
}
