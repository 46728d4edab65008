import type { LatLon } from '@halfpast/contract/geo'
import type { StopDetail } from '@halfpast/contract/network'
import { useWindowDimensions, View } from 'react-native'

import { NearbyDepartures } from '@/components/map/NearbyDepartures'
import { NearbyHead } from '@/components/map/NearbyHead'
import { useCard } from '@/hooks/map/useCard'
import { OutdatedContext } from '@/hooks/useFreshness'
import { freshnessOf } from '@/utils/freshness'

const ROOM_FOR_THREE_ROWS = 720

interface Props {
  stop: StopDetail
  rider: LatLon | null
  inView: boolean
}

/** The card shows no age while it is live, so it has no `LiveScope`, which changes with every reply. */
const LiveContent = ({ inView, rider, rows, stop }: Props & { rows: number }) => {
  const board = useCard(stop.id, inView)
  const { data, outdated } = board
  const freshness = data && freshnessOf(data, outdated)

  return (
    <OutdatedContext value={outdated}>
      <NearbyHead
        alert={data?.alert}
        lastKnown={outdated ? freshness : undefined}
        liveNotice={freshness?.notice}
        rider={rider}
        stop={stop}
        substitute={data?.substitute}
      />
      <NearbyDepartures
        board={board}
        rows={rows}
      />
    </OutdatedContext>
  )
}

export const NearbyBoard = (props: Props) => {
  const { fontScale, height } = useWindowDimensions()

  return (
    <View className="border-line bg-raised rounded-2xl border px-3.5 pb-1 shadow-md">
      <LiveContent
        rows={height / fontScale >= ROOM_FOR_THREE_ROWS ? 3 : 2}
        {...props}
      />
    </View>
  )
}
