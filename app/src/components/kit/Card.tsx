import { View, type ViewProps } from 'react-native'
import { cn } from 'tailwind-variants'

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={cn('bg-surface rounded-2xl p-4', className)}
    {...props}
  />
)
