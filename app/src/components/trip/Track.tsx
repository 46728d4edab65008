import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  /** The colour of the line on each side of the mark. Left out, there is none. */
  above?: string
  below?: string
  children?: ReactNode
}

/** One row's piece of the line that runs down the stop list. */
export const Track = ({ above, below, children }: Props) => (
  <View className="w-7 items-center self-stretch">
    <View
      className="w-1 flex-1"
      style={{ backgroundColor: above }}
    />
    {children}
    <View
      className="w-1 flex-1"
      style={{ backgroundColor: below }}
    />
  </View>
)
