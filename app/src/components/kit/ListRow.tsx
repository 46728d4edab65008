import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text, type Tone } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

interface Props {
  title: string
  detail?: string
  icon?: IconName
  leading?: ReactNode
  /** Takes the chevron's place. Put a control here only on a row without `onPress`. */
  trailing?: ReactNode
  tone?: Tone
  onPress?: () => void
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-2'

export const ListRow = ({ detail, icon, leading, onPress, title, tone, trailing }: Props) => {
  const content = (
    <>
      {icon ? (
        <Icon
          name={icon}
          tone={tone ?? 'faint'}
        />
      ) : (
        leading
      )}
      <View className="flex-1">
        <Text
          tone={tone}
          weight="medium"
        >
          {title}
        </Text>
        {detail ? (
          <Text
            size="detail"
            tone="faint"
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && (
          <Icon
            name="chevron-right"
            size={18}
            tone="faint"
          />
        ))}
    </>
  )
  return onPress ? (
    <Touchable
      className={ROW}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  )
}
