import type { RouteBadge } from '@halfpast/contract/network'
import type { RouteLiveReply, RouteStop } from '@halfpast/contract/routeMap'
import { useWindowDimensions, View } from 'react-native'

import { Afterwards } from '@/components/kit/Afterwards'
import { Deferred } from '@/components/kit/Deferred'
import { LongList } from '@/components/kit/LongList'
import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { LiveStop, RouteLiveContext } from '@/components/route/LiveStop'
import { LineColors } from '@/components/transit/LineColors'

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
  const { height, width } = useWindowDimensions()
  const renderItem = ({ index, item }: { index: number; item: RouteStop }) => (
    <View style={{ minHeight: ROW_HEIGHT }}>
      <Deferred>
        <LiveStop
          index={index}
          isNearest={index === nearest}
          stop={item}
          stops={stops}
        />
      </Deferred>
    </View>
  )

  return (
    <LineColors color={route.color}>
      <RouteLiveContext value={live}>
        <Afterwards>
          <LongList
            ListHeaderComponent={
              <View className="px-4 pt-1">
                <ApproximateLocation />
              </View>
            }
            data={stops}
            drawDistance={2 * ROW_HEIGHT}
            estimatedItemSize={ROW_HEIGHT}
            estimatedListSize={{ height: height / 2, width }}
            extraData={renderItem}
            initialScrollIndex={Math.max(0, (nearest ?? 0) - ROWS_ABOVE_NEAREST)}
            keyExtractor={({ key }) => key}
            recycleItems
            renderItem={renderItem}
          />
        </Afterwards>
      </RouteLiveContext>
    </LineColors>
  )
}
