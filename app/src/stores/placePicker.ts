import type { Place } from '@halfpast/contract/network'
import { router } from 'expo-router'
import { create } from 'zustand'

import { goBack } from '@/utils/goBack'
import type { JourneyEndName } from '@/utils/plan/journey'

export interface PlaceQuestion {
  end: JourneyEndName
  /** Null stands for the rider's current location. */
  onPick: (place: Place | null) => void
}

export const usePlacePicker = create<{ question: PlaceQuestion | null }>(() => ({ question: null }))

/** Opens the picker, which stays open until `onPick` leads somewhere else. */
export const askForPlace = (question: PlaceQuestion) => {
  usePlacePicker.setState({ question })
  router.push('/place')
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
