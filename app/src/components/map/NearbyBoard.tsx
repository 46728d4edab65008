import type { LatLon } from '@halfpast/contract/geo'
import type { Stop } from '@halfpast/contract/network'
import { View } from 'react-native'

import { NearbyDepartures } from '@/components/map/NearbyDepartures'
import { NearbyHead } from '@/components/map/NearbyHead'
import { LiveScope } from '@/components/transit/LiveScope'
import { useBoard } from '@/hooks/stop/useBoard'

interface Props {
  stop: Stop
  rider: LatLon | null
  /** Only the card in view and its neighbours poll. */
  polling: boolean
  rows: number
  width: number
}

export const NearbyBoard = ({ polling, rider, rows, stop, width }: Props) => {
  const board = useBoard(stop.id, polling)

  return (
    <LiveScope query={board}>
      <View
        className="border-line bg-raised rounded-2xl border px-3.5 pb-1 shadow-md"
        style={{ width }}
      >
        <NearbyHead
          alerts={board.data?.alerts}
          rider={rider}
          stop={stop}
        />
        <NearbyDepartures
          board={board}
          rows={rows}
        />
      </View>
    </LiveScope>
  )
}
