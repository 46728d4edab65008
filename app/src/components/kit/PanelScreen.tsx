import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { Deferred } from '@/components/kit/Deferred'
import { IconButton } from '@/components/kit/IconButton'
import { Touchable } from '@/components/kit/Touchable'
import { MOTION_MS } from '@/constants/motion'
import { useTextScale } from '@/hooks/useTextScale'
import { goBack } from '@/navigation/goBack'

/** The shares of the screen at which the panel rests. */
const [LOW, MIDDLE, HIGH] = [0.3, 0.58, 0.86]
/** On a shorter screen the middle one would leave room for only a row or two. */
const ROOMY_HEIGHT = 560
/** A flick counts as this much more of a drag. */
const FLICK_SEC = 0.15
const DRAG_SLOP = 8
const BACK_BUTTON_ROOM = 64

interface Props {
  /** Draws what lies behind, given the heights that the back button and the panel cover. */
  backdrop: (covered: { top: number; bottom: number }) => ReactNode
  /** Stays at the top of the panel, and drags it. */
  header?: ReactNode
  footer?: ReactNode
  /** The share of the screen at which it opens, for content that needs more than usual. */
  middle?: number
  /** Brings its own list and gutter. */
  children: ReactNode
}

/** A screen whose content stands on a panel over a map. Its grabber is dragged or tapped. */
export const PanelScreen = ({ backdrop, children, footer, header, middle = MIDDLE }: Props) => {
  const { t } = useTranslation(['map', 'common'])
  const { bottom, top } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const isRoomy = height / useTextScale() >= ROOMY_HEIGHT
  const [share, setShare] = useState(isRoomy ? middle : HIGH)
  const tallest = height - top - BACK_BUTTON_ROOM
  const resting = Math.min(share * height, tallest)
  const shown = useSharedValue(resting)
  const size = useAnimatedStyle(() => ({ height: shown.get() }))

  useEffect(() => shown.set(withTiming(resting, { duration: MOTION_MS })), [resting, shown])

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationY }) => shown.set(clamp(resting - translationY, LOW * height, tallest)))
    .onEnd(({ velocityY }) => {
      const aim = (shown.get() - velocityY * FLICK_SEC) / height
      const nearest = [LOW, middle, HIGH].reduce((best, each) =>
        Math.abs(each - aim) < Math.abs(best - aim) ? each : best,
      )
      if (nearest === share) shown.set(withTiming(resting, { duration: MOTION_MS }))
      else scheduleOnRN(setShare, nearest)
    })

  const [next, label] =
    share === HIGH ? [LOW, t('panel.lower')] : [share === LOW ? middle : HIGH, t('panel.raise')]

  return (
    <View className="bg-canvas flex-1 justify-end">
      <Deferred>
        {backdrop({ bottom: Math.min(share, middle) * height, top: top + BACK_BUTTON_ROOM / 2 })}
      </Deferred>
      <View
        className="absolute left-3"
        style={{ top: top + 12 }}
      >
        <IconButton
          floating
          icon="arrow-left"
          label={t('common:back')}
          onPress={goBack}
        />
      </View>
      <Animated.View style={size}>
        <View
          className="border-line bg-canvas flex-1 rounded-t-3xl border-t shadow-md"
          style={{ paddingBottom: bottom }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <Touchable
                aria-label={label}
                className="-mt-6 h-11 w-24 items-center justify-end self-center pb-2"
                onPress={() => setShare(next)}
              >
                <View className="bg-faint/50 h-1 w-9 rounded-full" />
              </Touchable>
              {header}
            </View>
          </GestureDetector>
          <View className="flex-1 overflow-hidden">
            <Deferred>{children}</Deferred>
          </View>
          {footer && share !== LOW ? <View className="gap-2 px-4 pt-2 pb-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </View>
  )
}
