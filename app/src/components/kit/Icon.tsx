import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide'

import type { Tone } from '@/components/kit/Text'
import { useThemeColor } from '@/hooks/useThemeColor'

export type IconName = LucideIconName

interface Props {
  name: IconName
  size?: number
  tone?: Tone
  /** A route's colour, in place of a tone. */
  color?: string
}

export const Icon = ({ color, name, size = 20, tone = 'ink' }: Props) => {
  const toneColor = useThemeColor(tone)
  return (
    <Lucide
      aria-hidden
      color={color ?? toneColor}
      name={name}
      size={size}
    />
  )
}
