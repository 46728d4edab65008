import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { useStopRoutes } from '@/hooks/stop/useStopRoutes'
import { openRouteGroup, stopGroupsSheet } from '@/navigation/groups'

export const BoardActions = ({ stopId }: { stopId: string }) => {
  const { t } = useTranslation('stop')
  const routes = useStopRoutes(stopId)
  const onlyRoute = routes.data?.length === 1 ? routes.data[0] : undefined

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="bell"
        label={t('setAlert')}
        onPress={() => router.push({ params: { stopId }, pathname: '/alert' })}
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
