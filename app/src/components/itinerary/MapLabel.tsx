import type { Itinerary } from '@halfpast/contract/plan'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { useOutdated } from '@/hooks/useFreshness'
import { ridesOf } from '@/utils/plan/options'

/** Opposite the back button: a saved route's name, and the age of any live times. */
export const MapLabel = ({ option, title }: { option: Itinerary; title?: string }) => {
  const { top } = useSafeAreaInsets()
  const hasAge = useOutdated() || ridesOf(option).some(({ departure }) => departure.expectedAt)
  if (!title && !hasAge) return null

  return (
    <View
      className="border-line bg-raised absolute right-3 max-w-[70%] items-end rounded-xl border px-2.5 py-1 shadow-md"
      style={{ top: top + 12 }}
    >
      {title ? (
        <Text
          numberOfLines={1}
          size="detail"
          weight="semibold"
        >
          {title}
        </Text>
      ) : null}
      {hasAge && <Freshness />}
    </View>
  )
}
