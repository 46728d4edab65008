import { View } from 'react-native'
import Animated, { css } from 'react-native-reanimated'
import { tv } from 'tailwind-variants'

import { Touchable } from '@/components/kit/Touchable'
import { MOTION_MS } from '@/constants/motion'

const { thumb, track } = tv({
  slots: {
    thumb: 'bg-canvas size-6 rounded-full',
    track: 'bg-faint w-13 items-start rounded-full p-1',
  },
  variants: { on: { true: { track: 'bg-accent' } } },
})()

const THUMB_TRAVEL = 20

const motion = css.create({
  slide: { transitionDuration: MOTION_MS, transitionProperty: 'transform' },
})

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
    <View className={track({ on: value })}>
      <Animated.View
        style={[motion.slide, { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] }]}
      >
        <View className={thumb()} />
      </Animated.View>
    </View>
  </Touchable>
)
