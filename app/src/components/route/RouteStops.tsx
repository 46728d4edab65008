import type { RouteBadge } from '@halfpast/contract/network'
import type { RouteLiveReply, RouteStop } from '@halfpast/contract/routeMap'
import { LegendList } from '@legendapp/list/react-native'
import { View } from 'react-native'

import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { StopRow } from '@/components/route/StopRow'
import { VehicleMark } from '@/components/route/VehicleMark'
import { Way } from '@/components/route/Way'
import { LineColors } from '@/components/transit/LineColors'
import { useReplyTime } from '@/hooks/map/useReplyTime'
import { vehicleFreshness, vehiclesIn } from '@/utils/map/vehicleSource'
import { nextCallAt } from '@/utils/route/rows'
import { runKey } from '@/utils/runs'

const ROW_HEIGHT = 54
/** So that a vehicle about to reach the nearest stop is in view. */
const ROWS_ABOVE_NEAREST = 2

interface Props {
  route: RouteBadge
  stops: RouteStop[]
  live: RouteLiveReply | undefined
  nearest: number | undefined
}

export const RouteStops = ({ live, nearest, route, stops }: Props) => {
  const now = useReplyTime(live)
  const vehicles = live ? vehiclesIn(live) : []
  const marksAt = ({ key, name }: RouteStop) =>
    vehicles.flatMap((vehicle, index) => {
      const freshness = vehicleFreshness(vehicle, now)
      if (live?.vehicleStops[index] !== key || freshness === 'hidden') return []
      return (
        <VehicleMark
          key={runKey(vehicle)}
          faded={freshness === 'faded'}
          stopName={name}
          vehicle={vehicle}
        />
      )
    })

  const renderItem = ({ index, item: stop }: { index: number; item: RouteStop }) => (
    <View className="flex-row pr-4 pl-2">
      <Way
        index={index}
        marks={marksAt(stop)}
        stops={stops}
      />
      <StopRow
        changed={live?.changedStops.includes(stop.key) ?? false}
        isNearest={index === nearest}
        next={live && nextCallAt(live, stop.key)}
        stop={stop}
      />
    </View>
  )

  return (
    <LineColors color={route.color}>
      <LegendList
        ListHeaderComponent={
          <View className="px-4 pt-1">
            <ApproximateLocation />
          </View>
        }
        data={stops}
        drawDistance={2 * ROW_HEIGHT}
        estimatedItemSize={ROW_HEIGHT}
        extraData={renderItem}
        initialScrollIndex={Math.max(0, (nearest ?? 0) - ROWS_ABOVE_NEAREST)}
        keyExtractor={({ key }) => key}
        recycleItems
        renderItem={renderItem}
        style={{ flex: 1 }}
      />
    </LineColors>
  )
}
