import { GLIDE_SEC } from '@halfpast/contract/trains'
import { useEffect } from 'react'
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

type Offset = { x: number; y: number }

const CATCH_UP_MS = 600
const GLIDE = { duration: GLIDE_SEC * 1000, easing: Easing.linear }
/** A smaller gap between where a train is drawn and where it is closes during the glide. */
const CATCH_UP_FROM = 16

const useGlidingValue = (now: number, soon: number) => {
  const value = useSharedValue(now)
  const still = useReducedMotion()

  useEffect(() => {
    if (still) value.set(now)
    else if (Math.abs(value.get() - now) < CATCH_UP_FROM) value.set(withTiming(soon, GLIDE))
    else
      value.set(withSequence(withTiming(now, { duration: CATCH_UP_MS }), withTiming(soon, GLIDE)))
  }, [now, soon, still, value])

  return value
}

/** Moves steadily from where a train is to where it should be by the next refresh. */
export const useGlide = (now: Offset, soon: Offset) => {
  const x = useGlidingValue(now.x, soon.x)
  const y = useGlidingValue(now.y, soon.y)
  return useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }))
}
