import { Image } from 'expo-image'
import { View } from 'react-native'

import icon from '@/assets/icon.png'
import { MOTION_MS } from '@/constants/motion'

/** Decoration, which a screen reader passes over. */
export const AppMark = () => (
  <View
    aria-hidden
    className="size-12 overflow-hidden rounded-xl"
  >
    <Image
      source={icon}
      style={{ flex: 1 }}
      transition={MOTION_MS}
    />
  </View>
)
