import type { Place } from '@halfpast/contract/network'
import { router } from 'expo-router'
import { create } from 'zustand'

import type { JourneyEndName } from '@/utils/plan/journey'

export interface PlaceQuestion {
  end: JourneyEndName
  /** Called once the picker has closed. Null stands for the rider's current location. */
  onPick: (place: Place | null) => void
}

export const usePlacePicker = create<{ question: PlaceQuestion | null }>(() => ({ question: null }))

export const pickPlace = (end: JourneyEndName, onPick: PlaceQuestion['onPick']) => {
  usePlacePicker.setState({ question: { end, onPick } })
  router.push('/place')
}
