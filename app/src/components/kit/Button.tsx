import { ActivityIndicator, type PressableProps } from 'react-native'
import { tv, type VariantProps } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { LARGEST_TEXT_SCALE } from '@/hooks/useTextScale'
import { useThemeColor } from '@/hooks/useThemeColor'

const button = tv({
  slots: {
    frame: 'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
    words: 'shrink text-center',
  },
  variants: {
    /** A narrow one, with its label under its icon. */
    stacked: { true: { frame: 'min-w-12 flex-col gap-0.5 px-2 py-1', words: 'text-xs' } },
    variant: {
      danger: { frame: 'bg-bad-soft' },
      plain: { frame: 'min-h-11 px-2' },
      primary: { frame: 'bg-accent' },
      soft: { frame: 'bg-accent-soft' },
    },
  },
})

const TONES = { danger: 'bad', plain: 'accent', primary: 'canvas', soft: 'accent' } as const

interface Props extends Omit<PressableProps, 'children'>, VariantProps<typeof button> {
  label: string
  icon?: IconName
  busy?: boolean
}

export const Button = ({
  busy = false,
  className,
  disabled,
  icon,
  label,
  stacked,
  variant = 'primary',
  ...props
}: Props) => {
  const { frame, words } = button({ stacked, variant })
  const tone = TONES[variant]
  const color = useThemeColor(tone)

  return (
    <Touchable
      aria-busy={busy}
      className={frame({ className })}
      disabled={busy || disabled}
      {...props}
    >
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={color}
        />
      ) : (
        icon && (
          <Icon
            name={icon}
            size={18}
            tone={tone}
          />
        )
      )}
      <Text
        className={words()}
        maxFontSizeMultiplier={stacked ? 1.3 : LARGEST_TEXT_SCALE}
        tone={tone}
        weight="semibold"
      >
        {label}
      </Text>
    </Touchable>
  )
}
