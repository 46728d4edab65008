import type { FoundRoute } from '@halfpast/contract/places'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { ListRow } from '@/components/kit/ListRow'
import { LineColors } from '@/components/transit/LineColors'
import { RoutePill } from '@/components/transit/RoutePill'
import { MODE_ICONS } from '@/constants/modes'
import { openRoute } from '@/navigation/transit'

/** Leaves room above the keyboard for the first places. */
const FIRST_ROUTES = 4

/** A line's pill would repeat its title. */
const LineMark = ({ route }: { route: FoundRoute }) => (
  <LineColors
    color={route.color}
    solid
  >
    <View className="bg-surface w-12 items-center rounded-lg py-1">
      <Icon
        name={MODE_ICONS[route.mode]}
        size={16}
      />
    </View>
  </LineColors>
)

export const RouteRows = ({ routes }: { routes: FoundRoute[] }) => {
  const { t } = useTranslation('plan')
  const [unfolded, setUnfolded] = useState<FoundRoute[]>()
  const shown = unfolded === routes ? routes : routes.slice(0, FIRST_ROUTES)

  return (
    <>
      {shown.map((route) => (
        <ListRow
          key={route.id}
          detail={route.detail}
          leading={route.lineId ? <LineMark route={route} /> : <RoutePill route={route} />}
          onPress={() => openRoute(route.id)}
          title={route.title}
        />
      ))}
      {shown.length < routes.length && (
        <Button
          className="self-start"
          label={t('picker.allRoutes', { total: routes.length })}
          onPress={() => setUnfolded(routes)}
          variant="plain"
        />
      )}
    </>
  )
}
