import type { PairRide } from '@halfpast/contract/trains'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { CallClock } from '@/components/transit/CallClock'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useCall, useWait } from '@/hooks/useCall'
import { openTrip } from '@/navigation/transit'
import { pairCall } from '@/utils/calls/call'
import { spokenCall } from '@/utils/calls/present'
import { clockOf } from '@/utils/timeText'

interface Props {
  ride: PairRide
  detail: string
  /** The stops or stations at each end. */
  ends: { from: string; to: string }
}

export const RideRow = ({ detail, ends, ride }: Props) => {
  const call = pairCall(ride)
  const shown = useCall(call)
  const wait = useWait(call)
  const times = `${shown.time} – ${clockOf(ride.arriveAt)}`

  return (
    <>
      <Divider />
      <Touchable
        aria-label={spokenCall(shown, [ride.route.name, times, wait, detail])}
        className="gap-0.5 py-2.5"
        onPress={() => openTrip(ride, ends)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          {ride.route.mode === 'bus' && <RoutePill route={ride.route} />}
          <CallClock
            call={call}
            className="grow tabular-nums"
            size="heading"
          >
            {times}
          </CallClock>
          {wait ? (
            <CallClock
              call={call}
              size="heading"
            >
              {wait}
            </CallClock>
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
          <StatusLabel call={call} />
        </View>
      </Touchable>
    </>
  )
}
