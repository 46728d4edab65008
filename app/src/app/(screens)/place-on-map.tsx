import { CITY_CENTRE } from '@halfpast/contract/region'

import { PointPicker } from '@/components/place/PointPicker'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { usePlaceQuestion } from '@/hooks/place/usePlaceQuestion'
import { goBack } from '@/navigation/goBack'

/** A screen of its own, so that the system's Back returns to the search. */
const PlaceOnMapScreen = () => {
  const { onPick } = usePlaceQuestion()
  const { position, rough, status } = useRiderLocation()

  return (
    <PointPicker
      onPick={(place) => {
        goBack()
        onPick(place)
      }}
      rider={position}
      start={(status !== 'outside' && rough) || CITY_CENTRE}
    />
  )
}

export default PlaceOnMapScreen
