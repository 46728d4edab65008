import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { scheduleQuery } from '@/api/schedule'
import { Text } from '@/components/kit/Text'
import { RoutePill } from '@/components/transit/RoutePill'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import type { Ride } from '@/utils/alerts/ride'
import { distinctBy } from '@/utils/distinctBy'
import { routeTitle } from '@/utils/saved/routeText'

const MOST_PILLS = 3

interface Props {
  ride: Ride & Partial<Pick<DepartureAlert, 'isReturn' | 'savedRouteId'>>
}

export const RideSummary = ({ ride }: Props) => {
  const { t } = useTranslation('saved')
  const { isReturn = false, stopName: stop, towards } = ride
  const saved = useSavedRoute(ride.savedRouteId)
  const { data: schedule } = useQuery({ ...scheduleQuery(ride), enabled: false })
  const routes = distinctBy([ride, ...(schedule?.variants ?? [])], ({ route }) => route.name)

  return (
    <View className="shrink grow gap-1">
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        {routes.slice(0, MOST_PILLS).map(({ route }) => (
          <RoutePill
            key={route.name}
            route={route}
          />
        ))}
        {routes.length > MOST_PILLS && (
          <Text
            size="detail"
            tone="faint"
          >
            {t('alerts.moreRoutes', { count: routes.length - MOST_PILLS })}
          </Text>
        )}
        {towards ? (
          <Text
            className="shrink"
            weight="semibold"
          >
            {t('alerts.towards', { towards })}
          </Text>
        ) : null}
      </View>
      <Text
        size="detail"
        tone="faint"
      >
        {saved
          ? t('alerts.firstRideOf', { stop, label: routeTitle({ ...saved, isReturn }) })
          : t('routes.from', { stop })}
      </Text>
    </View>
  )
}
