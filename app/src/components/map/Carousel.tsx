import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

const GAP = 8
const GUTTER = 12
const WIDEST_CARD = 420
/** The gutter, and enough of the next card to show that there is one. */
const BESIDE_CARD = 44
/** A card is in view once it reaches this far into the window. */
const IN_VIEW_FROM = 56

export interface CarouselCard {
  key: string
  /** A card that is not `inView` must not poll. */
  render: (inView: boolean) => ReactNode
}

/** A snapping row that draws only the cards in view and their neighbours. New cards rewind it. */
export const Carousel = ({ cards }: { cards: CarouselCard[] }) => {
  const window = useWindowDimensions()
  const row = useRef<ScrollView>(null)
  const width = Math.min(window.width - BESIDE_CARD, WIDEST_CARD)
  const indexAt = (x: number) => Math.floor(x / (width + GAP))
  const [first, setFirst] = useState(0)
  const [last, setLast] = useState(indexAt(window.width - IN_VIEW_FROM))
  const to = Math.min(cards.length, last + 2)
  const from = Math.max(0, Math.min(first, to) - 1)
  const roomFor = (undrawn: number) => GUTTER + undrawn * (width + GAP)
  const keys = cards.map(({ key }) => key).join()
  const drawnKeys = useRef(keys)

  useEffect(() => {
    if (keys !== drawnKeys.current) row.current?.scrollTo({ animated: false, x: 0 })
    drawnKeys.current = keys
  }, [keys])

  return (
    <ScrollView
      ref={row}
      className="grow-0"
      contentContainerClassName="items-end gap-2 pb-3"
      contentContainerStyle={{
        paddingLeft: roomFor(from),
        paddingRight: roomFor(cards.length - to),
      }}
      decelerationRate="fast"
      horizontal
      onScroll={({ nativeEvent: { contentOffset } }) => {
        setFirst(indexAt(contentOffset.x + IN_VIEW_FROM))
        setLast(indexAt(contentOffset.x + window.width - IN_VIEW_FROM))
      }}
      scrollEventThrottle={50}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + GAP}
    >
      {cards.slice(from, to).map(({ key, render }, index) => (
        <View
          key={key}
          style={{ width }}
        >
          {render(from + index >= first && from + index <= last)}
        </View>
      ))}
    </ScrollView>
  )
}
