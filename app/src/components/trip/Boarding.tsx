import type { TripReply, TripStop } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Text } from '@/components/kit/Text'
import { useCall, useWait } from '@/hooks/useCall'
import { stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  stop: TripStop
}

export const Boarding = ({ stop, trip }: Props) => {
  const { t } = useTranslation('trip')
  const { time } = useCall(stop)
  const wait = useWait(stop)

  return (
    <View className="gap-2.5 pt-2.5">
      <Divider />
      <View className="flex-row gap-3">
        <Text
          className="flex-1"
          size="detail"
          weight="medium"
        >
          {t('leaves', { stop: stopName(trip, stop), time })}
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
