import { isTightChange } from '@halfpast/contract/change'
import type { OnwardService } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { DetailLine } from '@/components/stop/DetailLine'
import { RouteMark } from '@/components/stop/RouteMark'
import { CallClock } from '@/components/transit/CallClock'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openTrip } from '@/navigation/transit'

export const OnwardRow = ({ service }: { service: OnwardService }) => {
  const { t } = useTranslation('trip')
  const distanceText = useDistanceText()
  const { call, headsign, route, spareSec, stopId, stopName, walkMeters } = service
  const minutes = Math.floor(spareSec / 60)
  const spare = minutes < 1 ? t('onward.tight') : t('onward.spare', { minutes })
  const walk =
    walkMeters > 0 ? t('onward.walk', { distance: distanceText(walkMeters), stop: stopName }) : null

  return (
    <Touchable
      className="flex-row items-center gap-3 py-2"
      onPress={() => openTrip(service, { call, from: stopId })}
    >
      <RouteMark route={route} />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text
            className="flex-1"
            weight="medium"
          >
            {headsign}
          </Text>
          <CallClock call={service} />
        </View>
        <DetailLine call={service}>
          <Text
            size="detail"
            tone={isTightChange(spareSec) ? 'warn' : 'ink'}
            weight="medium"
          >
            {spare}
          </Text>
          {walk ? ` · ${walk}` : null}
        </DetailLine>
      </View>
    </Touchable>
  )
}
