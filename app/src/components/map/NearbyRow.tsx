import type { LatLon } from '@halfpast/contract/geo'
import type { Stop } from '@halfpast/contract/network'
import { useState } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'

import { NearbyBoard } from '@/components/map/NearbyBoard'

const GAP = 8
const WIDEST_CARD = 420
/** The gutter, and enough of the next card to show that there is one. */
const BESIDE_CARD = 44
const ROOM_FOR_THREE_ROWS = 720

export const NearbyRow = ({ rider, stops }: { rider: LatLon | null; stops: Stop[] }) => {
  const window = useWindowDimensions()
  const [inView, setInView] = useState(0)
  const width = Math.min(window.width - BESIDE_CARD, WIDEST_CARD)
  const rows = window.height / window.fontScale >= ROOM_FOR_THREE_ROWS ? 3 : 2

  return (
    <ScrollView
      className="grow-0"
      contentContainerClassName="items-end gap-2 px-3 pb-3"
      decelerationRate="fast"
      horizontal
      onScroll={({ nativeEvent }) =>
        setInView(Math.round(nativeEvent.contentOffset.x / (width + GAP)))
      }
      scrollEventThrottle={100}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + GAP}
    >
      {stops.map((stop, index) => (
        <NearbyBoard
          key={stop.id}
          polling={Math.abs(index - inView) <= 1}
          rider={rider}
          rows={rows}
          stop={stop}
          width={width}
        />
      ))}
    </ScrollView>
  )
}
