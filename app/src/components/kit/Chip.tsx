import { View, type PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

const chip = tv({
  slots: {
    frame:
      'border-line bg-canvas max-w-full min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl border px-3 py-1',
    words: 'text-center text-sm/tight',
  },
  variants: { checked: { true: { frame: 'border-ink bg-ink' } } },
})

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  /** A smaller second line. */
  detail?: string
  icon?: IconName
  /** Given, the chip is a checkbox; left out, a button. */
  checked?: boolean
}

export const Chip = ({ checked, className, detail, icon, label, ...props }: Props) => {
  const { frame, words } = chip({ checked })
  const tone = checked ? 'canvas' : 'ink'
  return (
    <Touchable
      aria-checked={checked}
      className={frame({ className })}
      role={checked === undefined ? 'button' : 'checkbox'}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          size={16}
          tone={tone}
        />
      )}
      <View className="shrink">
        <Text
          className={words()}
          size="detail"
          tone={tone}
          weight="medium"
        >
          {label}
        </Text>
        {detail ? (
          <Text
            className="text-center"
            size="caption"
            tone={checked ? tone : 'faint'}
            weight="medium"
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  )
}
