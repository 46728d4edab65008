import { Pressable, type PressableProps } from 'react-native'
import { cn } from 'tailwind-variants'

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ className, ...props }: PressableProps) => (
  <Pressable
    className={cn('min-h-11 active:opacity-60', props.disabled && 'opacity-40', className)}
    role="button"
    {...props}
  />
)
