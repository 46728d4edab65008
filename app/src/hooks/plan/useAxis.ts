import type { Itinerary } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'

import { useShared } from '@/hooks/useShared'
import { useTextScale } from '@/hooks/useTextScale'
import { axisOf } from '@/utils/plan/axis'

const GUTTERS = 32
export const TICK_LABEL_WIDTH = 52

/** Give `onLayout` to the view that holds the cards. Until then it is taken to fill the page. */
export const useAxis = (options: Itinerary[]) => {
  const fontScale = useTextScale()
  const [width, setWidth] = useState(useWindowDimensions().width - GUTTERS)
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width)
  }
  return { axis: useShared(axisOf(options, width, TICK_LABEL_WIDTH * fontScale)), onLayout }
}
