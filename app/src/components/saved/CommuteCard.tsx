import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { TripSummary } from '@/components/saved/TripSummary'
import { useLiveRoute } from '@/hooks/saved/useLiveRoute'
import { openSavedRoute } from '@/navigation/saved'
import { routeTitle } from '@/utils/saved/routeText'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

interface Props {
  route: DirectedRoute
  inView: boolean
  onTurn: () => void
}

/** A saved route on the map. */
export const CommuteCard = ({ inView, onTurn, route }: Props) => {
  const { t } = useTranslation('saved')
  const coming = useLiveRoute(route, inView)

  return (
    <View className="bg-accent-soft rounded-2xl shadow-md">
      <Touchable
        className="gap-1 px-4 py-3"
        onPress={() => openSavedRoute(route)}
      >
        <Text
          className="pr-9"
          numberOfLines={1}
          size="heading"
          weight="semibold"
        >
          {routeTitle(route)}
        </Text>
        <TripSummary
          coming={coming}
          route={route}
        />
      </Touchable>
      <IconButton
        className="absolute top-0.5 right-1"
        icon="arrow-up-down"
        label={t('routes.turn', { label: route.label })}
        onPress={onTurn}
      />
    </View>
  )
}
