import type { ViewProps } from 'react-native'
import Animated, { css } from 'react-native-reanimated'

import { MOTION_MS } from '@/constants/motion'

const motion = css.create({
  fadeIn: { animationDuration: MOTION_MS, animationName: css.keyframes({ from: { opacity: 0 } }) },
})

/** Fades its content in when it mounts. */
export const Appear = ({ children, style }: Pick<ViewProps, 'children' | 'style'>) => (
  <Animated.View style={[motion.fadeIn, style]}>{children}</Animated.View>
)
