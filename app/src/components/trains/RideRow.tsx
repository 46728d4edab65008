import type { PairRide } from '@halfpast/contract/trains'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { DetailLine } from '@/components/stop/DetailLine'
import { CallClock } from '@/components/transit/CallClock'
import { RoutePill } from '@/components/transit/RoutePill'
import { useCall, useWait } from '@/hooks/useCall'
import { openTrip } from '@/navigation/transit'
import { pairCall } from '@/utils/calls/call'
import { spokenCall } from '@/utils/calls/present'
import { timesText } from '@/utils/trains/rideText'

interface Props {
  ride: PairRide
  detail: string
  /** Stands beside the times. */
  towards?: string | null
  /** The stops or stations at each end. */
  ends: { from: string; to: string }
}

export const RideRow = ({ detail, ends, ride, towards = null }: Props) => {
  const call = pairCall(ride)
  const shown = useCall(call)
  const wait = useWait(call)
  const times = timesText(ride)

  return (
    <>
      <Divider />
      <Touchable
        aria-label={spokenCall(shown, [ride.route.name, times, towards, wait, detail])}
        className="py-2.5"
        onPress={() => openTrip(ride, ends)}
      >
        <View className="flex-row items-start gap-3">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            {ride.route.mode === 'bus' && <RoutePill route={ride.route} />}
            <CallClock call={call}>{times}</CallClock>
            {towards ? <Text size="detail">{towards}</Text> : null}
          </View>
          {wait ? <CallClock call={call}>{wait}</CallClock> : null}
        </View>
        <DetailLine call={call}>{detail}</DetailLine>
      </Touchable>
    </>
  )
}
