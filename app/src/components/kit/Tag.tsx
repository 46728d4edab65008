import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { SOFT_GROUND, type SoftTone } from '@/components/kit/softGround'
import { Text } from '@/components/kit/Text'

interface Props {
  label: string
  tone?: SoftTone
  /** In the full accent, to stand out from other tags. */
  solid?: boolean
}

export const Tag = ({ label, solid, tone = 'accent' }: Props) => (
  <View className={cn('rounded-lg px-2 py-0.5', solid ? 'bg-accent' : SOFT_GROUND[tone])}>
    <Text
      size="caption"
      tone={solid ? 'canvas' : tone}
      weight="medium"
    >
      {label}
    </Text>
  </View>
)
