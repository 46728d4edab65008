import type { RouteBadge } from '@halfpast/contract/network'
import type { RouteLiveReply } from '@halfpast/contract/routeMap'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { failureTitle } from '@/api/failures'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { RoutePill } from '@/components/transit/RoutePill'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { openRouteGroup } from '@/navigation/groups'

interface Props {
  route: RouteBadge
  headsign: string
  live: LiveQuery<RouteLiveReply>
  onSwap?: () => void
  children: ReactNode
}

export const RouteHead = ({
  children,
  headsign,
  live: { data, error, outdated },
  onSwap,
  route,
}: Props) => {
  const { t } = useTranslation(['route', 'stop', 'common'])

  const summary = () => {
    if (!data) return error ? failureTitle(error) : t('common:loading')
    if (outdated || !data.liveAvailable) return null
    const count = data.vehicles.length
    return count === 0 ? t('noneTracked') : t(`running.${route.mode}`, { count })
  }
  const words = summary()

  return (
    <View className="border-line gap-2 border-b px-4 pb-2">
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <RoutePill route={route} />
          <View className="shrink grow basis-36">
            <Text
              numberOfLines={2}
              role="heading"
              weight="semibold"
            >
              {t('to', { headsign })}
            </Text>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              {words !== null && (
                <Text
                  size="detail"
                  tone="faint"
                >
                  {words}
                </Text>
              )}
              <Freshness />
            </View>
          </View>
        </View>
        <IconButton
          icon="users"
          label={t('stop:openGroup')}
          onPress={() => openRouteGroup(route.id)}
        />
        {onSwap && (
          <IconButton
            icon="arrow-up-down"
            label={t('swap')}
            onPress={onSwap}
          />
        )}
      </View>
      <LiveBanner />
      {children}
    </View>
  )
}
