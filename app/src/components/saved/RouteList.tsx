import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, type ViewToken } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'

import { EmptyState } from '@/components/kit/EmptyState'
import { RouteCard } from '@/components/saved/RouteCard'
import { useKeptJourneys } from '@/hooks/saved/useKeptJourneys'
import { useSavedTimes } from '@/hooks/saved/useSavedTimes'
import { deleteRoute, moveRoute, useSavedRoutes } from '@/stores/savedRoutes'
import { deletionText } from '@/utils/saved/routeText'
import { directed, type SavedRoute } from '@/utils/saved/savedRoute'

/** Without it the list claims every pan, and a card can never be swiped. */
const DRAG_SLOP = 12

/** Cards that only scroll past are not planned. */
const IN_VIEW = { itemVisiblePercentThreshold: 25, minimumViewTime: 150 }

export const RouteList = () => {
  const { t } = useTranslation('saved')
  const routes = useSavedRoutes((state) => state.routes)
  const [viewedIds, setViewedIds] = useState<string[]>([])
  const inView = routes
    .filter(({ id }) => viewedIds.includes(id))
    .map((route) => directed(route, route.isTurned))
  const times = useSavedTimes('list', inView, useKeptJourneys(inView))
  const noteViewed = ({ viewableItems }: { viewableItems: ViewToken<SavedRoute>[] }) =>
    setViewedIds(viewableItems.map(({ item }) => item.id))

  const [isDragging, setIsDragging] = useState(false)
  // For the scroll view's own gesture, which a quick drag would otherwise lose to.
  const scrollGesture = { enabled: !isDragging }

  const remove = (route: SavedRoute) =>
    AccessibilityInfo.announceForAccessibility(deletionText(deleteRoute(route)))

  return (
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
      onViewableItemsChanged={noteViewed}
      renderItem={({ drag, isActive, item }) => (
        <RouteCard
          isDragged={isActive}
          onDelete={() => remove(item)}
          onDrag={drag}
          route={directed(item, item.isTurned)}
          times={times}
        />
      )}
      viewabilityConfig={IN_VIEW}
      windowSize={3}
    />
  )
}
