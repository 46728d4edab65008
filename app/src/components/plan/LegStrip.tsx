import { isRide, type Leg } from '@halfpast/contract/plan'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { RoutePill } from '@/components/transit/RoutePill'
import { minutesOf } from '@/utils/plan/options'

const SHORTEST_WALK_MIN = 2

const Walk = ({ minutes }: { minutes: number }) => (
  <View className="flex-row items-center gap-0.5">
    <Icon
      name="footprints"
      size={14}
      tone="faint"
    />
    <Text
      size="detail"
      tone="faint"
    >
      {minutes}
    </Text>
  </View>
)

/** A journey at a glance: its rides, and its walks in minutes. A screen reader passes over it. */
export const LegStrip = ({ legs }: { legs: Leg[] }) => (
  <View
    aria-hidden
    className="shrink flex-row flex-wrap items-center gap-x-0.5 gap-y-1"
  >
    {legs
      .filter((leg) => isRide(leg) || legs.length === 1 || minutesOf(leg) >= SHORTEST_WALK_MIN)
      .map((leg, index) => (
        <View
          key={index}
          className="flex-row items-center gap-0.5"
        >
          {index > 0 && (
            <Icon
              name="chevron-right"
              size={14}
              tone="faint"
            />
          )}
          {isRide(leg) ? <RoutePill route={leg.route} /> : <Walk minutes={minutesOf(leg)} />}
        </View>
      ))}
  </View>
)
