import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'

import { Banner } from '@/components/kit/Banner'
import { EmptyState } from '@/components/kit/EmptyState'
import { RouteCard } from '@/components/saved/RouteCard'
import {
  type DeletedRoute,
  deleteRoute,
  moveRoute,
  restoreRoute,
  useSavedRoutes,
} from '@/stores/savedRoutes'
import type { SavedRoute } from '@/utils/saved/savedRoute'

/** Without it the list claims every pan, and a card can never be swiped. */
const DRAG_SLOP = 12

export const RouteList = () => {
  const { t } = useTranslation('saved')
  const routes = useSavedRoutes((state) => state.routes)
  const [deleted, setDeleted] = useState<DeletedRoute>()
  const [isDragging, setIsDragging] = useState(false)
  // For the scroll view's own gesture, which a quick drag would otherwise lose to.
  const scrollGesture = { enabled: !isDragging }

  const deletionText = ({ alerts, route }: DeletedRoute) =>
    t('routes.deleted', { count: alerts.length, label: route.label })

  const remove = (route: SavedRoute) => {
    const deletion = deleteRoute(route)
    setDeleted(deletion)
    AccessibilityInfo.announceForAccessibility(deletionText(deletion))
  }

  const undo = () => {
    if (deleted) restoreRoute(deleted)
    setDeleted(undefined)
  }

  return (
    <>
      <DraggableFlatList
        {...scrollGesture}
        activationDistance={DRAG_SLOP}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        data={routes}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            action={{ label: t('routes.plan'), onPress: () => router.navigate('/plan') }}
            body={t('routes.emptyHint')}
            icon="bookmark"
            title={t('routes.empty')}
          />
        }
        maxToRenderPerBatch={3}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={({ data, to }) => {
          setIsDragging(false)
          if (data[to]) moveRoute(data[to].id, to)
        }}
        renderItem={({ drag, isActive, item }) => (
          <RouteCard
            isDragged={isActive}
            onDelete={() => remove(item)}
            onDrag={drag}
            route={item}
          />
        )}
        windowSize={3}
      />
      {deleted && (
        <View className="px-4 py-2">
          <Banner
            action={{ label: t('routes.undo'), onPress: undo }}
            icon="trash-2"
            text={deletionText(deleted)}
          />
        </View>
      )}
    </>
  )
}
