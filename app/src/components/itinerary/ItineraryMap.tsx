import { decodePolyline } from '@halfpast/contract/geo'
import type { Itinerary } from '@halfpast/contract/plan'
import { useState } from 'react'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useLegSources } from '@/hooks/plan/useLegSources'
import { cameraAround } from '@/utils/map/features'
import { riderSource } from '@/utils/map/sources'

interface Props {
  option: Itinerary
  covered: { top: number; bottom: number }
}

const framing = ({ covered, option: { id, legs } }: Props) => ({
  camera: cameraAround(
    legs.flatMap(({ from, polyline, to }) => [from, ...decodePolyline(polyline), to]),
  ),
  covered,
  id,
  legs,
})

export const ItineraryMap = (props: Props) => {
  // Drawn anew for another option or size, but never by a refresh, which would undo the rider's panning.
  const [{ camera, covered, id, legs }, setFrame] = useState(() => framing(props))
  if (id !== props.option.id || covered.bottom !== props.covered.bottom) setFrame(framing(props))

  return (
    <MapCanvas
      camera={camera}
      covered={covered}
      sources={[riderSource(useRiderLocation().position), ...useLegSources(legs)]}
    />
  )
}
