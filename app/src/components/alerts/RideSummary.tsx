import type { WatchedRide } from '@halfpast/contract/schedule'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { RoutePill } from '@/components/transit/RoutePill'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'

interface Props {
  ride: WatchedRide
  savedRouteId?: string | null
}

export const RideSummary = ({ ride, savedRouteId }: Props) => {
  const { t } = useTranslation('saved')
  const label = useSavedRoute(savedRouteId)?.label
  const stop = ride.stopName

  return (
    <View className="shrink grow gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RoutePill route={ride.route} />
        <Text
          className="shrink"
          weight="semibold"
        >
          {t('alerts.towards', { towards: ride.towards })}
        </Text>
      </View>
      <Text
        size="detail"
        tone="faint"
      >
        {label ? t('alerts.firstRideOf', { stop, label }) : t('routes.from', { stop })}
      </Text>
    </View>
  )
}
