import { View, type ViewProps } from 'react-native'
import { cn } from 'tailwind-variants'

import { LineColors } from '@/components/transit/LineColors'

/** The part of a card that is in its line's full colour. */
export const SolidPanel = ({ className, color, ...view }: ViewProps & { color: string }) => (
  <LineColors
    color={color}
    solid
  >
    <View
      className={cn('bg-surface px-4', className)}
      {...view}
    />
  </LineColors>
)
