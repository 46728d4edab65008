import { ActivityIndicator, type PressableProps } from 'react-native'
import { cn } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useThemeColor } from '@/hooks/useThemeColor'

const LOOKS = {
  danger: { ground: 'bg-bad-soft', tone: 'bad' },
  plain: { ground: 'min-h-11 px-2', tone: 'accent' },
  primary: { ground: 'bg-accent', tone: 'canvas' },
  soft: { ground: 'bg-accent-soft', tone: 'accent' },
} as const

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  icon?: IconName
  variant?: keyof typeof LOOKS
  busy?: boolean
}

export const Button = ({
  busy = false,
  className,
  disabled,
  icon,
  label,
  variant = 'primary',
  ...props
}: Props) => {
  const { ground, tone } = LOOKS[variant]
  const color = useThemeColor(tone)

  return (
    <Touchable
      aria-busy={busy}
      className={cn(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        ground,
        className,
      )}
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
        className="shrink text-center"
        tone={tone}
        weight="semibold"
      >
        {label}
      </Text>
    </Touchable>
  )
}
