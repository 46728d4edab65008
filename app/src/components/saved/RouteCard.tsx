import { MINUTE_MS } from '@halfpast/contract/time'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Card } from '@/components/kit/Card'
import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { NextDeparture } from '@/components/saved/NextDeparture'
import { SwipeToDelete } from '@/components/saved/SwipeToDelete'
import { useLabelQuestion } from '@/hooks/saved/useLabelQuestion'
import { useSavedRoutePlan } from '@/hooks/saved/useSavedRoutePlan'
import { editRouteSheet } from '@/navigation/saved'
import { moveRoute, patchRoute } from '@/stores/savedRoutes'
import type { SavedRoute } from '@/utils/saved/savedRoute'

interface Props {
  route: SavedRoute
  isDragged: boolean
  onDrag: () => void
  onDelete: () => void
}

export const RouteCard = ({ isDragged, onDelete, onDrag, route }: Props) => {
  const { t } = useTranslation('saved')
  const { destination, firstRide, id, label, origin, sortIndex } = route
  // The best first ride changes through the day, and planning is what finds it.
  useSavedRoutePlan(id, MINUTE_MS)

  const naming = useLabelQuestion(label, (typed) => patchRoute(id, { label: typed }))
  const edit = () => editRouteSheet.open({ ...naming, onDelete, route })
  const open = () => router.push({ params: { savedRouteId: id }, pathname: '/itinerary' })
  const actions = [
    { name: 'rename', run: edit },
    { name: 'moveUp', run: () => moveRoute(id, sortIndex - 1) },
    { name: 'moveDown', run: () => moveRoute(id, sortIndex + 1) },
    { name: 'delete', run: onDelete },
  ] as const

  return (
    <View className="pb-3">
      <SwipeToDelete onDelete={onDelete}>
        {(isSwiping) => (
          <Card className={cn('flex-row p-0', isDragged && 'bg-accent-soft')}>
            <Touchable
              accessibilityActions={actions.map(({ name }) => ({
                name,
                label: t(`routes.${name}`),
              }))}
              className="flex-1 gap-0.5 py-3 pl-4"
              onAccessibilityAction={({ nativeEvent }) =>
                actions.find(({ name }) => name === nativeEvent.actionName)?.run()
              }
              onLongPress={isSwiping ? undefined : onDrag}
              onPress={isSwiping ? undefined : open}
            >
              <Text
                size="heading"
                weight="semibold"
              >
                {label}
              </Text>
              <Text
                size="detail"
                tone="faint"
              >
                {t('routes.journey', { origin: origin.name, destination: destination.name })}
              </Text>
              {firstRide ? (
                <NextDeparture ride={firstRide} />
              ) : (
                <Text size="detail">{t('routes.onFoot')}</Text>
              )}
            </Touchable>
            <View className="justify-between p-1">
              <IconButton
                icon="ellipsis"
                label={t('routes.options', { label })}
                onPress={edit}
              />
              <Pressable
                aria-hidden
                className="size-11 items-center justify-center"
                onPressIn={onDrag}
                tabIndex={-1}
                testID="drag-handle"
              >
                <Icon
                  name="grip-horizontal"
                  tone="faint"
                />
              </Pressable>
            </View>
          </Card>
        )}
      </SwipeToDelete>
    </View>
  )
}
