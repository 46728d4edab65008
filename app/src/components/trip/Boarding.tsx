import type { TripReply, TripStop } from '@halfpast/contract/live'
import { clockTime } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Text } from '@/components/kit/Text'
import { useClock } from '@/hooks/useNow'
import { waitText } from '@/utils/trains/whenText'
import { stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  stop: TripStop
  outdated: boolean
}

export const Boarding = ({ outdated, stop, trip }: Props) => {
  const { t } = useTranslation('trip')
  const leavesMs = Date.parse(stop.expectedAt ?? stop.scheduledAt)
  const wait = useClock((now) => waitText(leavesMs, now, outdated))

  return (
    <View className="gap-2.5 pt-2.5">
      <Divider />
      <View className="flex-row gap-3">
        <Text
          className="flex-1"
          size="detail"
          weight="medium"
        >
          {t('leaves', { stop: stopName(trip, stop), time: clockTime(leavesMs) })}
        </Text>
        <Text
          size="detail"
          weight="semibold"
        >
          {wait}
        </Text>
      </View>
    </View>
  )
}
