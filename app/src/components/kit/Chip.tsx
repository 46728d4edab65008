import type { PressableProps } from 'react-native'
import { tv } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

const chip = tv({
  slots: {
    frame:
      'border-line bg-canvas max-w-full min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl border px-3 py-1',
    words: 'shrink',
  },
  variants: { checked: { true: { frame: 'border-accent bg-accent' } } },
})

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  icon?: IconName
  /** Given, the chip is a checkbox; left out, a button. */
  checked?: boolean
}

export const Chip = ({ checked, className, icon, label, ...props }: Props) => {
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
      <Text
        className={words()}
        size="detail"
        tone={tone}
        weight="medium"
      >
        {label}
      </Text>
    </Touchable>
  )
}
