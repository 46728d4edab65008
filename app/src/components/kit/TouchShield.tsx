import { View } from 'react-native'

/** Lies over its parent and takes every touch. A phone would otherwise flatten an empty view away. */
export const TouchShield = () => (
  <View
    className="absolute inset-0"
    collapsable={false}
  />
)
