import { isRide, type Leg } from '@halfpast/contract/plan'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { RoutePill } from '@/components/transit/RoutePill'
import { minutesOf } from '@/utils/plan/options'

/** A shorter walk is not worth its room. */
const SHORTEST_MIN = { atAnEnd: 2, inAChange: 5 }

const isShown = (leg: Leg, index: number, { length }: Leg[]) =>
  isRide(leg) ||
  length === 1 ||
  minutesOf(leg) >= SHORTEST_MIN[index === 0 || index === length - 1 ? 'atAnEnd' : 'inAChange']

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
    {legs.filter(isShown).map((leg, index, { length }) => (
      <View
        key={index}
        className="flex-row items-center gap-0.5"
      >
        {isRide(leg) ? <RoutePill route={leg.route} /> : <Walk minutes={minutesOf(leg)} />}
        {index < length - 1 && (
          <Icon
            name="chevron-right"
            size={14}
            tone="faint"
          />
        )}
      </View>
    ))}
  </View>
)
