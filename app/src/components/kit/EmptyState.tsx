import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'

interface Props {
  icon: IconName
  title: string
  body?: string
  action?: { label: string; onPress: () => void }
  children?: ReactNode
}

export const EmptyState = ({ action, body, children, icon, title }: Props) => (
  <View className="items-center gap-3 px-4 py-10">
    <View className="bg-surface size-14 items-center justify-center rounded-2xl">
      <Icon
        name={icon}
        size={26}
        tone="faint"
      />
    </View>
    <Text
      className="text-center"
      size="heading"
      weight="semibold"
    >
      {title}
    </Text>
    {body ? (
      <Text
        className="text-center"
        tone="faint"
      >
        {body}
      </Text>
    ) : null}
    {action && (
      <Button
        className="mt-1"
        variant="soft"
        {...action}
      />
    )}
    {children}
  </View>
)
