import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MapControls } from '@/components/map/MapControls'
import { Nearby } from '@/components/map/Nearby'
import { NetworkMap } from '@/components/map/NetworkMap'
import { WhereTo } from '@/components/map/WhereTo'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useHomeCamera } from '@/hooks/map/useHomeCamera'

const SEARCH_BAR_HEIGHT = 68
const USUAL_CARDS_HEIGHT = 240

const MapTab = () => {
  const { top } = useSafeAreaInsets()
  const rider = useRiderLocation()
  const { camera, center, goTo, setCenter } = useHomeCamera(rider.position)
  const [cardsHeight, setCardsHeight] = useState(USUAL_CARDS_HEIGHT)

  return (
    <View
      className="flex-1 gap-2"
      style={{ paddingTop: top + 16 }}
    >
      <NetworkMap
        camera={camera}
        covered={{ bottom: cardsHeight, top: top + SEARCH_BAR_HEIGHT }}
        onSettle={setCenter}
        rider={rider.position}
      />
      <View className="mb-auto">
        <WhereTo />
      </View>
      <MapControls
        onLocate={goTo}
        rider={rider}
      />
      <View onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}>
        <Nearby
          center={center}
          rider={rider.position}
        />
      </View>
    </View>
  )
}

export default MapTab
