import { CITY_CENTRE } from '@halfpast/contract/region'
import { useState } from 'react'

import { PlaceSearch } from '@/components/place/PlaceSearch'
import { PointPicker } from '@/components/place/PointPicker'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { WHERE_TO } from '@/navigation/plan'
import { usePlacePicker } from '@/stores/placePicker'

const PlaceScreen = () => {
  // Opened by a link, the picker asks what the Map's search bar does.
  const { end, onPick } = usePlacePicker(({ question }) => question ?? WHERE_TO)
  const location = useRiderLocation()
  const [typed, setTyped] = useState('')
  const [onMap, setOnMap] = useState(false)

  return onMap ? (
    <PointPicker
      onBack={() => setOnMap(false)}
      onPick={onPick}
      rider={location.position}
      start={location.position ?? CITY_CENTRE}
    />
  ) : (
    <PlaceSearch
      end={end}
      location={location}
      onPick={onPick}
      onType={setTyped}
      onUseMap={() => setOnMap(true)}
      typed={typed}
    />
  )
}

export default PlaceScreen
