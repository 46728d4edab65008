import { useEffect, useRef } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, ScrollView } from 'react-native'

import { usePlanForm } from '@/stores/plan'

/**
 * Brings the best option back into view whenever the rider changes the question. A new priority
 * scrolls no further than that, so that its control stays under the finger.
 */
export const useTopOnChange = () => {
  const scrollerRef = useRef<ScrollView>(null)
  const headHeight = useRef(0)
  const offset = useRef(0)

  useEffect(
    () =>
      usePlanForm.subscribe(({ priority }, before) => {
        const y = priority === before.priority ? 0 : Math.min(offset.current, headHeight.current)
        if (y !== offset.current) scrollerRef.current?.scrollTo({ y })
      }),
    [],
  )

  return {
    onHeadLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      headHeight.current = nativeEvent.layout.height
    },
    scrollerRef,
    trackScroll: ({ contentOffset }: NativeScrollEvent) => {
      offset.current = contentOffset.y
    },
  }
}
