import type { ReactNode } from 'react'
import Animated, { css } from 'react-native-reanimated'

import { MOTION_MS } from '@/constants/motion'

const motion = css.create({
  fadeIn: { animationDuration: MOTION_MS, animationName: css.keyframes({ from: { opacity: 0 } }) },
})

/** Fades its content in when it mounts. */
export const Appear = ({ children }: { children: ReactNode }) => (
  <Animated.View style={motion.fadeIn}>{children}</Animated.View>
)
