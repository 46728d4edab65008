import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { ServiceAlert } from '@halfpast/contract/live'
import type { Stop } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Freshness } from '@/components/transit/Freshness'
import { useDistanceText } from '@/hooks/useDistanceText'
import { useFreshness, useOutdated } from '@/hooks/useFreshness'
import { openStop } from '@/navigation/transit'

interface Props {
  stop: Stop
  rider: LatLon | null
  alerts: ServiceAlert[] | undefined
}

export const NearbyHead = ({ alerts, rider, stop }: Props) => {
  const { t } = useTranslation()
  const distance = useDistanceText()
  const outdated = useOutdated()
  const liveNotice = useFreshness()?.notice
  const notice = alerts?.find(({ active }) => active)?.header ?? (liveNotice ? t(liveNotice) : null)

  return (
    <Touchable
      className="flex-row items-center gap-2 py-2.5"
      onPress={() => openStop(stop.id)}
    >
      <View className="flex-1">
        <Text weight="semibold">{stop.name}</Text>
        {notice !== null && (
          <Text
            numberOfLines={2}
            size="caption"
            tone="warn"
          >
            {notice}
          </Text>
        )}
      </View>
      {outdated && <Freshness />}
      {!outdated && rider && (
        <Text
          size="detail"
          tone="faint"
        >
          {distance(metersBetween(rider, stop))}
        </Text>
      )}
      <Icon
        name="chevron-right"
        size={18}
        tone="faint"
      />
    </Touchable>
  )
}
