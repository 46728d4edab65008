import { View } from 'react-native'

import { Text } from '@/components/kit/Text'

export const PlaceholderAd = () => (
  <View className="bg-surface min-h-12 items-center justify-center">
    <Text
      size="caption"
      tone="faint"
    >
      Advertisement
    </Text>
  </View>
)
