import { CITY_CENTRE } from '@halfpast/contract/region'
import { useState } from 'react'

import { PlaceSearch } from '@/components/place/PlaceSearch'
import { PointPicker } from '@/components/place/PointPicker'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { usePlacePicker, type PlaceQuestion } from '@/stores/placePicker'
import { planTo } from '@/stores/plan'
import { goBack } from '@/utils/goBack'

/** Opened by a link, the picker asks what the Map's search bar does. */
const WHERE_TO: PlaceQuestion = { end: 'destination', onPick: planTo }

const PlaceScreen = () => {
  const { end, onPick } = usePlacePicker(({ question }) => question ?? WHERE_TO)
  const location = useRiderLocation()
  const [typed, setTyped] = useState('')
  const [onMap, setOnMap] = useState(false)

  const answer: PlaceQuestion['onPick'] = (place) => {
    goBack()
    onPick(place)
  }

  return onMap ? (
    <PointPicker
      onBack={() => setOnMap(false)}
      onPick={answer}
      rider={location.position}
      start={location.position ?? CITY_CENTRE}
    />
  ) : (
    <PlaceSearch
      end={end}
      location={location}
      onPick={answer}
      onType={setTyped}
      onUseMap={() => setOnMap(true)}
      typed={typed}
    />
  )
}

export default PlaceScreen
