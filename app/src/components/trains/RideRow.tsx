import { clockTime } from '@halfpast/contract/time'
import type { PairRide } from '@halfpast/contract/trains'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useClock } from '@/hooks/useNow'
import { openTrip } from '@/utils/links'
import { rideLabel, rideState } from '@/utils/trains/rideText'
import { waitText } from '@/utils/trains/whenText'

interface Props {
  ride: PairRide
  detail: string
  /** The stops or stations at each end. */
  ends: { from: string; to: string }
  outdated: boolean
}

export const RideRow = ({ detail, ends, outdated, ride }: Props) => {
  const departMs = Date.parse(ride.departAt)
  const times = `${clockTime(departMs)} – ${clockTime(Date.parse(ride.arriveAt))}`
  const cancelled = ride.status === 'cancelled'
  const wait = useClock((now) => (cancelled ? null : waitText(departMs, now, outdated)))
  const tone = cancelled || outdated || ride.status === 'scheduled' ? 'faint' : 'ink'

  return (
    <>
      <Divider />
      <Touchable
        aria-label={rideLabel(ride, [times, wait, detail], outdated)}
        className="gap-0.5 py-2.5"
        onPress={() => openTrip(ride, ends)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          {ride.route.mode === 'bus' && <RoutePill route={ride.route} />}
          <Text
            className="grow tabular-nums"
            size="heading"
            struck={cancelled}
            tone={tone}
            weight="semibold"
          >
            {times}
          </Text>
          {wait ? (
            <Text
              size="heading"
              tone={tone}
              weight="semibold"
            >
              {wait}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-start gap-3">
          <Text
            className="flex-1"
            size="detail"
            tone="faint"
          >
            {detail}
          </Text>
          <StatusLabel
            outdated={outdated}
            service={rideState(ride)}
          />
        </View>
      </Touchable>
    </>
  )
}
