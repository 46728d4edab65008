import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MapControls } from '@/components/map/MapControls'
import { Nearby } from '@/components/map/Nearby'
import { NetworkMap } from '@/components/map/NetworkMap'
import { WhereTo } from '@/components/map/WhereTo'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useHomeView } from '@/hooks/map/useHomeView'
import { useRiderSpot } from '@/hooks/map/useRiderSpot'

const SEARCH_BAR_HEIGHT = 68
const USUAL_CARDS_HEIGHT = 240

const MapTab = () => {
  const { top } = useSafeAreaInsets()
  const rider = useRiderLocation()
  const spot = useRiderSpot(rider)
  const { goTo, settle, view } = useHomeView(spot)
  const [cardsHeight, setCardsHeight] = useState(USUAL_CARDS_HEIGHT)

  return (
    <View
      className="bg-surface flex-1 gap-2"
      style={{ paddingTop: top + 16 }}
    >
      {view && (
        <NetworkMap
          area={view.area}
          camera={view.camera}
          covered={{ bottom: cardsHeight, top: top + SEARCH_BAR_HEIGHT }}
          onSettle={settle}
          rider={rider.exact}
        />
      )}
      <View className="mb-auto">
        <WhereTo />
      </View>
      <MapControls
        onLocate={spot ? () => goTo(spot) : undefined}
        status={rider.status}
      />
      <View onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}>
        <Nearby
          center={view?.center ?? null}
          rider={rider.exact}
          sighting={rider.sighting}
        />
      </View>
    </View>
  )
}

export default MapTab
