import { View, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

const chip = tv({
  slots: {
    frame: 'bg-surface flex-row items-center justify-center gap-1.5 rounded-xl py-1',
    small: 'text-faint text-center',
    words: 'text-center text-sm/tight',
  },
  variants: { chosen: { true: { frame: 'bg-ink', small: 'text-canvas', words: 'text-canvas' } } },
})

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  detail?: string
  icon?: IconName
}

/** One part of the question, with its value or its outcome under it. */
export const HeadChip = ({ className, detail, icon, label, ...props }: Props) => {
  const { frame, small, words } = chip({ chosen: props['aria-checked'] === true })
  return (
    <Touchable
      className={frame({ className })}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          size={16}
        />
      )}
      <View className="shrink">
        <Text
          className={words()}
          weight="medium"
        >
          {label}
        </Text>
        {detail ? (
          <Text
            className={small()}
            size="caption"
            weight="medium"
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  )
}
