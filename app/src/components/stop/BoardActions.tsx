import type { RouteBadge, StopDetail } from '@halfpast/contract/network'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { openRouteGroup, stopGroupsSheet } from '@/navigation/groups'

/** With a `route` chosen on the board, neither action asks for it again. */
export const BoardActions = ({ route, stop }: { stop: StopDetail; route?: RouteBadge }) => {
  const { t } = useTranslation('stop')
  const { id: stopId, routes } = stop
  const onlyRoute = route ?? (routes.length === 1 ? routes[0] : undefined)

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="bell"
        label={t('setAlert')}
        onPress={() =>
          router.navigate({ params: { routeId: route?.id, stopId }, pathname: '/alert' })
        }
        variant="soft"
      />
      <Button
        className="grow"
        icon="users"
        label={t('openGroup')}
        onPress={() =>
          onlyRoute ? openRouteGroup(onlyRoute.id) : stopGroupsSheet.open({ stopId })
        }
        variant="soft"
      />
    </View>
  )
}
