import { decodePolyline } from '@halfpast/contract/geo'
import type { Itinerary } from '@halfpast/contract/plan'
import { useState } from 'react'
import { View } from 'react-native'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useLegSources } from '@/hooks/plan/useLegSources'
import { cameraAround } from '@/utils/map/features'
import { riderSource } from '@/utils/map/sources'

const framing = ({ id, legs }: Itinerary) => ({
  camera: cameraAround(
    legs.flatMap(({ from, polyline, to }) => [from, ...decodePolyline(polyline), to]),
  ),
  id,
})

export const ItineraryMap = ({ enlarged, option }: { enlarged: boolean; option: Itinerary }) => {
  const sources = [riderSource(useRiderLocation().position), ...useLegSources(option.legs)]
  // Framed anew for another option or size, but never by a refresh, which would undo the rider's panning.
  const [frame, setFrame] = useState(() => framing(option))
  if (frame.id !== option.id) setFrame(framing(option))

  return (
    <View
      onLayout={() => setFrame(framing(option))}
      style={{ height: enlarged ? '80%' : '32%' }}
    >
      <MapCanvas
        camera={frame.camera}
        sources={sources}
      />
    </View>
  )
}
