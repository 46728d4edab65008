import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

interface Props {
  pages: ReactNode[]
  shownAt: number
  onTurn: (index: number) => void
}

/** Pages side by side, which a swipe turns. The page beyond the next is drawn after a turn. */
export const Pager = ({ onTurn, pages, shownAt }: Props) => {
  const [width, setWidth] = useState(useWindowDimensions().width)
  const scroller = useRef<ScrollView>(null)
  const scrolledTo = useRef(shownAt)
  const drawnAt = useDeferredValue(shownAt)

  useEffect(() => {
    if (scrolledTo.current === shownAt) return
    scrolledTo.current = shownAt
    scroller.current?.scrollTo({ animated: false, x: shownAt * width })
  }, [shownAt, width])

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      horizontal
      onContentSizeChange={() =>
        scroller.current?.scrollTo({ animated: false, x: scrolledTo.current * width })
      }
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const index = Math.round(contentOffset.x / layoutMeasurement.width)
        if (!(index in pages) || index === scrolledTo.current) return
        scrolledTo.current = index
        onTurn(index)
      }}
      pagingEnabled
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
    >
      {pages.map((page, index) => (
        <View
          key={index}
          accessibilityElementsHidden={index !== shownAt}
          className="h-full"
          importantForAccessibility={index === shownAt ? 'auto' : 'no-hide-descendants'}
          style={{ width }}
        >
          {Math.abs(index - drawnAt) <= 1 && page}
        </View>
      ))}
    </ScrollView>
  )
}
