import type { Itinerary } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'

import { useTextScale } from '@/hooks/useTextScale'
import { axisOf } from '@/utils/plan/axis'

const GUTTERS = 32
const CARD_PADDING = 32
export const TICK_LABEL_WIDTH = 46

/** Give `onLayout` to the view that holds the cards. Until then it is taken to fill the page. */
export const useAxis = (options: Itinerary[]) => {
  const { width } = useWindowDimensions()
  const fontScale = useTextScale()
  const [cardWidth, setCardWidth] = useState(width - GUTTERS)
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setCardWidth(layout.width)
  }
  return { axis: axisOf(options, cardWidth - CARD_PADDING, TICK_LABEL_WIDTH * fontScale), onLayout }
}
