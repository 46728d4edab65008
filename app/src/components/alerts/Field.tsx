import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'

export const Field = ({ children, label }: { children: ReactNode; label: string }) => (
  <View className="gap-2">
    <Text
      size="detail"
      weight="medium"
    >
      {label}
    </Text>
    {children}
  </View>
)
