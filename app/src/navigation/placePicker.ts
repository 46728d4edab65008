import { router } from 'expo-router'

import { goBack } from '@/navigation/goBack'
import { usePlacePicker, type PlaceQuestion } from '@/stores/placePicker'
import type { JourneyEndName } from '@/utils/plan/journey'

/** Opens the picker, which stays open until `onPick` leads somewhere else. */
export const askForPlace = (question: PlaceQuestion) => {
  usePlacePicker.setState({ question })
  router.navigate('/place')
}

/** Opens the picker, and comes back to this screen with the answer. */
export const pickPlace = (end: JourneyEndName, onPick: PlaceQuestion['onPick']) =>
  askForPlace({
    end,
    onPick: (place) => {
      goBack()
      onPick(place)
    },
  })

/** Goes on from the picker's search to its map. */
export const pickOnMap = () => router.navigate('/place-on-map')
