import { View } from 'react-native'

import { useRouteTones } from '@/hooks/useRouteTones'

/** Marks a row as a line's without repeating its name. */
export const LineStripe = ({ color }: { color: string }) => (
  <View
    className="w-1.5 self-stretch rounded-full"
    style={{ backgroundColor: useRouteTones(color).stroke }}
  />
)
