import type { PressableProps } from 'react-native'
import { cn } from 'tailwind-variants'

import { Icon, type IconName } from '@/components/kit/Icon'
import type { Tone } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName
  /** What a screen reader says. */
  label: string
  tone?: Tone
  /** Stands over the map. */
  floating?: boolean
}

export const IconButton = ({ className, floating, icon, label, tone, ...props }: Props) => (
  <Touchable
    aria-label={label}
    className={cn(
      'size-11 items-center justify-center rounded-xl',
      floating && 'border-line bg-raised border shadow-md',
      className,
    )}
    {...props}
  >
    <Icon
      name={icon}
      size={22}
      tone={tone}
    />
  </Touchable>
)
