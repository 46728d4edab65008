import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { cn } from 'tailwind-variants'

import { IconButton } from '@/components/kit/IconButton'

interface Props {
  pages: ReactNode[]
  shownAt: number
  onShow: (index: number) => void
  /** Stands beside the page dots. */
  status: ReactNode
}

/** Options side by side. A swipe moves between them, and so do two buttons. */
export const Pager = ({ onShow, pages, shownAt, status }: Props) => {
  const { t } = useTranslation('plan')
  const { width } = useWindowDimensions()
  const scroller = useRef<ScrollView>(null)
  const turnTo = (index: number, animated = true) =>
    scroller.current?.scrollTo({ animated, x: index * width })

  return (
    <>
      <View className="min-h-11 flex-row items-center pr-1 pl-4">
        <View className="flex-1 items-start">{status}</View>
        {pages.length > 1 && (
          <>
            <IconButton
              disabled={shownAt === 0}
              icon="chevron-left"
              label={t('itinerary.previous')}
              onPress={() => turnTo(shownAt - 1)}
            />
            <View
              accessible
              aria-label={t('itinerary.position', { count: pages.length, number: shownAt + 1 })}
              className="flex-row gap-1.5"
              role="img"
            >
              {pages.map((_, index) => (
                <View
                  key={index}
                  className={cn(
                    'h-1.5 rounded-full',
                    index === shownAt ? 'bg-accent w-4' : 'bg-faint w-1.5 opacity-50',
                  )}
                />
              ))}
            </View>
            <IconButton
              disabled={shownAt === pages.length - 1}
              icon="chevron-right"
              label={t('itinerary.next')}
              onPress={() => turnTo(shownAt + 1)}
            />
          </>
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        ref={scroller}
        className="flex-1"
        horizontal
        onContentSizeChange={() => turnTo(shownAt, false)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          const index = Math.round(contentOffset.x / layoutMeasurement.width)
          if (index in pages) onShow(index)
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
            {Math.abs(index - shownAt) <= 1 && page}
          </View>
        ))}
      </ScrollView>
    </>
  )
}
