import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Appear } from '@/components/kit/Appear'
import { Icon, type IconName } from '@/components/kit/Icon'
import { SOFT_GROUND, type SoftTone } from '@/components/kit/softGround'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

interface Props {
  title: string
  icon: IconName
  tone?: SoftTone
  children: ReactNode
}

/** One line that opens to show more. */
export const Fold = ({ children, icon, title, tone = 'faint' }: Props) => {
  const [open, setOpen] = useState(false)
  return (
    <View className={cn('rounded-xl px-3.5', SOFT_GROUND[tone])}>
      <Touchable
        aria-expanded={open}
        className="flex-row items-center gap-3 py-2.5"
        onPress={() => setOpen(!open)}
      >
        <Icon
          name={icon}
          size={18}
          tone={tone}
        />
        <Text
          className="flex-1"
          size="detail"
          weight="medium"
        >
          {title}
        </Text>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          size={18}
        />
      </Touchable>
      {open && (
        <Appear>
          <View className="gap-3 pb-3">{children}</View>
        </Appear>
      )}
    </View>
  )
}
