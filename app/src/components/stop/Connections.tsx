import type { ConnectingStop } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { ListRow } from '@/components/kit/ListRow'
import { MODE_ICONS } from '@/constants/modes'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openStop } from '@/navigation/transit'

const MOST_ROUTES_NAMED = 8

const routeNames = ({ routes }: ConnectingStop) => {
  const names = routes
    .slice(0, MOST_ROUTES_NAMED)
    .map(({ name }) => name)
    .join(', ')
  return routes.length > MOST_ROUTES_NAMED
    ? `${names} +${routes.length - MOST_ROUTES_NAMED}`
    : names
}

export const Connections = ({ stops }: { stops: ConnectingStop[] }) => {
  const { t } = useTranslation('stop')
  const distance = useDistanceText()

  if (stops.length === 0) return null
  return (
    <View className="pt-2">
      <Heading>{t('connections')}</Heading>
      {stops.map((stop) => (
        <ListRow
          key={stop.id}
          detail={`${distance(stop.meters)} · ${routeNames(stop)}`}
          icon={MODE_ICONS[stop.routes[0]?.mode ?? 'bus']}
          onPress={() => openStop(stop.id)}
          title={stop.name}
        />
      ))}
    </View>
  )
}
