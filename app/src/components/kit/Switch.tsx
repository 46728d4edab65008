import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Touchable } from '@/components/kit/Touchable'

interface Props {
  /** What a screen reader says. */
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export const Switch = ({ label, onChange, value }: Props) => (
  <Touchable
    aria-checked={value}
    aria-label={label}
    className="justify-center"
    onPress={() => onChange(!value)}
    role="switch"
  >
    <View
      className={cn(
        'w-13 rounded-full p-1',
        value ? 'bg-accent items-end' : 'bg-faint items-start',
      )}
    >
      <View className="bg-canvas size-6 rounded-full" />
    </View>
  </Touchable>
)
