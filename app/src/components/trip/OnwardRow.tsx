import { isTightChange } from '@halfpast/contract/change'
import type { OnwardService } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { CallClock } from '@/components/transit/CallClock'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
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
      className="gap-1 py-2.5"
      onPress={() => openTrip(service, { call, from: stopId })}
    >
      <View className="flex-row items-center gap-2.5">
        <RoutePill route={route} />
        <Text className="flex-1">{headsign}</Text>
        <CallClock call={service} />
      </View>
      <View className="flex-row items-start gap-3">
        <Text
          className="flex-1"
          size="detail"
          tone="faint"
        >
          <Text
            size="detail"
            tone={isTightChange(spareSec) ? 'warn' : 'ink'}
            weight="medium"
          >
            {spare}
          </Text>
          {walk ? ` · ${walk}` : null}
        </Text>
        <StatusLabel call={service} />
      </View>
    </Touchable>
  )
}
