import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { AlertCard } from '@/components/alerts/AlertCard'
import { EmptyState } from '@/components/kit/EmptyState'
import { LongList } from '@/components/kit/LongList'
import { useAlerts } from '@/stores/alerts'

export const AlertList = () => {
  const { t } = useTranslation('saved')
  const alerts = useAlerts((state) => state.alerts)

  return (
    <LongList
      data={alerts}
      estimatedItemSize={136}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={
        <EmptyState
          action={{ label: t('alerts.findStop'), onPress: () => router.navigate('/') }}
          body={t('alerts.emptyHint')}
          icon="bell"
          title={t('alerts.empty')}
        />
      }
      recycleItems={false}
      renderItem={({ item }) => <AlertCard alert={item} />}
    />
  )
}
