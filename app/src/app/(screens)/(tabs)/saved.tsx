import { router, useLocalSearchParams } from 'expo-router'
import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AlertList } from '@/components/alerts/AlertList'
import { PermissionBanner } from '@/components/alerts/PermissionBanner'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { Segmented } from '@/components/kit/Segmented'
import { Skeleton } from '@/components/kit/Skeleton'
import { DeletedRoutes } from '@/components/saved/DeletedRoutes'
import { RouteList } from '@/components/saved/RouteList'
import { StorageBanner } from '@/components/saved/StorageBanner'
import { Advert } from '@/components/shell/Advert'
import { useStoresRead } from '@/stores/persisted'

const LISTS = ['routes', 'alerts'] as const

const SavedScreen = () => {
  const { t } = useTranslation('saved')
  const chosen = useLocalSearchParams().show === 'alerts' ? 'alerts' : 'routes'
  const showsAlerts = useDeferredValue(chosen) === 'alerts'
  const isRead = useStoresRead()

  return (
    <Screen
      advert={<Advert placement="saved" />}
      header={
        <Header
          tab
          title={t('title')}
        />
      }
      scroll={false}
    >
      <View className="gap-3 px-4 pt-1 pb-3">
        <Segmented
          label={t('show.label')}
          onChange={(show) => router.setParams({ show })}
          options={LISTS.map((value) => ({ value, label: t(`show.${value}`) }))}
          value={chosen}
        />
        <StorageBanner />
        {showsAlerts && <PermissionBanner />}
        {!isRead && (
          <Skeleton
            height={112}
            rows={3}
          />
        )}
      </View>
      {isRead && (showsAlerts ? <AlertList /> : <RouteList />)}
      <DeletedRoutes />
    </Screen>
  )
}

export default SavedScreen
