import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Card } from '@/components/kit/Card'
import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { SwipeToDelete } from '@/components/saved/SwipeToDelete'
import { TripSummary } from '@/components/saved/TripSummary'
import { useComingTrips } from '@/hooks/saved/useComingTrips'
import { useKeptJourneys } from '@/hooks/saved/useKeptJourneys'
import { useLabelQuestion } from '@/hooks/saved/useLabelQuestion'
import type { SavedTimes } from '@/hooks/saved/useSavedTimes'
import { editRouteSheet, openSavedRoute } from '@/navigation/saved'
import { moveRoute, patchRoute } from '@/stores/savedRoutes'
import { routeTitle } from '@/utils/saved/routeText'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

interface Props {
  route: DirectedRoute
  times: SavedTimes
  isDragged: boolean
  onDrag: () => void
  onDelete: () => void
}

export const RouteCard = ({ isDragged, onDelete, onDrag, route, times }: Props) => {
  const { t } = useTranslation('saved')
  const { destination, id, isReturn, label, origin, sortIndex } = route
  const [kept] = useKeptJourneys([route])
  const coming = useComingTrips(route, times, kept)

  const naming = useLabelQuestion(label, (typed) => patchRoute(id, { label: typed }))
  const edit = () => editRouteSheet.open({ ...naming, onDelete, route })
  const open = () => openSavedRoute(route)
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
          <Card className={cn('p-0', isDragged && 'bg-accent-soft')}>
            <Touchable
              accessibilityActions={actions.map(({ name }) => ({
                name,
                label: t(`routes.${name}`),
              }))}
              className="gap-2 px-4 py-3"
              onAccessibilityAction={({ nativeEvent }) =>
                actions.find(({ name }) => name === nativeEvent.actionName)?.run()
              }
              onLongPress={isSwiping ? undefined : onDrag}
              onPress={isSwiping ? undefined : open}
            >
              <View>
                <Text
                  className="pr-28"
                  size="heading"
                  weight="semibold"
                >
                  {routeTitle(route)}
                </Text>
                <Text
                  size="detail"
                  tone="faint"
                >
                  {t('routes.journey', { origin: origin.name, destination: destination.name })}
                </Text>
              </View>
              <TripSummary
                coming={coming}
                route={route}
              />
            </Touchable>
            <View className="absolute top-0.5 right-1 flex-row">
              <IconButton
                icon="arrow-up-down"
                label={t('routes.turn', { label })}
                onPress={() => patchRoute(id, { isTurned: !isReturn })}
              />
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
