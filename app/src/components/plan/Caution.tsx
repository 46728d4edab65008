import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

export const Caution = ({ text }: { text: string }) => (
  <View className="flex-row gap-1.5">
    <View className="pt-[3px]">
      <Icon
        name="triangle-alert"
        size={14}
        tone="warn"
      />
    </View>
    <Text
      className="flex-1"
      size="detail"
      tone="warn"
      weight="medium"
    >
      {text}
    </Text>
  </View>
)
