import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { CallClock } from '@/components/transit/CallClock'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useCountdown } from '@/hooks/useCall'
import type { Call } from '@/utils/calls/call'

/** `day` names the day of a call that is not today's. */
export const NextTime = ({ call, day }: { call: Call; day: string | null }) => {
  const countdown = useCountdown(call)
  return (
    <View className="max-w-[45%] items-end">
      <CallClock call={call}>{countdown}</CallClock>
      {day && !countdown ? (
        <Text
          size="detail"
          tone="faint"
        >
          {day}
        </Text>
      ) : (
        <StatusLabel call={call} />
      )}
    </View>
  )
}
