import type { LatLon } from '@halfpast/contract/geo'
import type { StopDetail } from '@halfpast/contract/network'
import { useWindowDimensions, View } from 'react-native'

import { NearbyDepartures } from '@/components/map/NearbyDepartures'
import { NearbyHead } from '@/components/map/NearbyHead'
import { LiveScope } from '@/components/transit/LiveScope'
import { useCard } from '@/hooks/map/useCard'

const ROOM_FOR_THREE_ROWS = 720

interface Props {
  stop: StopDetail
  rider: LatLon | null
  inView: boolean
}

export const NearbyBoard = ({ inView, rider, stop }: Props) => {
  const board = useCard(stop.id, inView)
  const { fontScale, height } = useWindowDimensions()

  return (
    <LiveScope query={board}>
      <View className="border-line bg-raised rounded-2xl border px-3.5 pb-1 shadow-md">
        <NearbyHead
          board={board.data}
          rider={rider}
          stop={stop}
        />
        <NearbyDepartures
          board={board}
          rows={height / fontScale >= ROOM_FOR_THREE_ROWS ? 3 : 2}
        />
      </View>
    </LiveScope>
  )
}
