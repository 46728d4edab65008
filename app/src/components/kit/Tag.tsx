import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { SOFT_GROUND, type SoftTone } from '@/components/kit/softGround'
import { Text } from '@/components/kit/Text'

export const Tag = ({ label, tone = 'accent' }: { label: string; tone?: SoftTone }) => (
  <View className={cn('rounded-lg px-2 py-0.5', SOFT_GROUND[tone])}>
    <Text
      size="caption"
      tone={tone}
      weight="medium"
    >
      {label}
    </Text>
  </View>
)
