import type { RouteBadge } from '@halfpast/contract/network'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { MODE_ICONS } from '@/constants/modes'
import { useRouteTones } from '@/hooks/useRouteTones'

export const RoutePill = ({ route }: { route: Pick<RouteBadge, 'color' | 'mode' | 'name'> }) => {
  const { fill, onFill } = useRouteTones(route.color)
  return (
    <View
      className="min-w-12 flex-row items-center justify-center gap-1 rounded-lg px-2 py-0.5"
      style={{ backgroundColor: fill }}
    >
      {route.mode !== 'bus' && (
        <Icon
          color={onFill}
          name={MODE_ICONS[route.mode]}
          size={14}
        />
      )}
      <Text
        maxFontSizeMultiplier={1.4}
        size="detail"
        style={{ color: onFill }}
        weight="semibold"
      >
        {route.name}
      </Text>
    </View>
  )
}
