import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

export const Caution = ({
  size = 'detail',
  text,
}: {
  text: string
  size?: 'caption' | 'detail'
}) => (
  <View className="shrink flex-row items-center gap-1">
    <Icon
      name="triangle-alert"
      size={13}
      tone="warn"
    />

    <Text
      className="shrink"
      size={size}
      tone="warn"
      weight="medium"
    >
      {text}
    </Text>
  </View>
)
