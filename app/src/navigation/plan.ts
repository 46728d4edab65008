import type { Itinerary } from '@halfpast/contract/plan'
import { router } from 'expo-router'

import { defineSheet } from '@/navigation/defineSheet'
import { askForPlace, pickPlace } from '@/navigation/placePicker'
import { useOpenedOptions } from '@/stores/itinerary'
import type { PlaceQuestion } from '@/stores/placePicker'
import { changePlan, usePlanForm } from '@/stores/plan'
import {
  NOW,
  type Journey,
  type JourneyEndName,
  type PlanForm,
  type When,
} from '@/utils/plan/journey'

export const chooseEnd = (end: JourneyEndName) =>
  pickPlace(end, (place) => changePlan({ [end]: place ?? 'here' }))

/** Shows the Plan tab on a new journey, which starts here and now unless told otherwise. */
export const openPlan = ({
  destination = null,
  modeFilter = 'both',
  origin = 'here',
  priority = usePlanForm.getState().priority,
  when = NOW,
}: Partial<PlanForm>) => {
  changePlan({ destination, modeFilter, origin, priority, when })
  if (router.canDismiss()) router.dismissTo('/plan')
  else router.navigate('/plan')
}

export const replan = (journey: Journey) =>
  openPlan({ ...journey, origin: journey.origin.isHere ? 'here' : journey.origin })

export const WHERE_TO: PlaceQuestion = {
  end: 'destination',
  onPick: (place) =>
    openPlan(place ? { destination: place } : { destination: 'here', origin: null }),
  withServices: true,
}

export const askWhereTo = () => askForPlace(WHERE_TO)

export const openItinerary = (
  journey: Journey,
  options: Itinerary[],
  chosenId: string,
  move: 'navigate' | 'replace' = 'navigate',
) => {
  useOpenedOptions.setState({ opened: { chosenId, journey, options } })
  router[move]('/itinerary')
}

export interface WhenQuestion {
  initial: When
  /** A stop's board has only departures to ask about. */
  forBoard?: boolean
  onChoose: (when: When) => void
}

export const whenSheet = defineSheet<WhenQuestion>('/when')
