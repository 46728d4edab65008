import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { AppMark } from '@/components/shell/AppMark'

interface Props {
  /** Without one, the app's mark. */
  icon?: IconName
  title: string
  body: string
  children: ReactNode
}

/** One step of signing in. Its opening is short, so that the field stays above the keyboard. */
export const Step = ({ body, children, icon, title }: Props) => (
  <View className="gap-3">
    <View className="flex-row gap-3 py-3">
      {icon ? (
        <View className="bg-accent-soft size-12 items-center justify-center rounded-2xl">
          <Icon
            name={icon}
            size={24}
            tone="accent"
          />
        </View>
      ) : (
        <AppMark />
      )}
      <View className="flex-1 gap-0.5">
        <Heading>{title}</Heading>
        <Text tone="faint">{body}</Text>
      </View>
    </View>
    {children}
  </View>
)
