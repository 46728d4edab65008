import type { Place } from '@halfpast/contract/network'
import { router } from 'expo-router'
import { create } from 'zustand'

import { askForPlace, pickPlace, type PlaceQuestion } from '@/stores/placePicker'
import { NOW, type Journey, type JourneyEndName } from '@/utils/plan/journey'
import { isCurrentLocation } from '@/utils/plan/places'

/** A place, wherever the rider is, or nothing yet. */
export type EndChoice = Place | 'here' | null

export type PlanForm = Required<Omit<Journey, JourneyEndName>> & Record<JourneyEndName, EndChoice>

export const usePlanForm = create<PlanForm>(() => ({
  destination: null,
  modeFilter: 'both',
  origin: 'here',
  priority: 'fastest',
  when: NOW,
}))

export const changePlan = (change: Partial<PlanForm>) => usePlanForm.setState(change)

export const swapEnds = () =>
  usePlanForm.setState(({ destination, origin }) => ({ destination: origin, origin: destination }))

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
  openPlan({ ...journey, origin: isCurrentLocation(journey.origin) ? 'here' : journey.origin })

export const WHERE_TO: PlaceQuestion = {
  end: 'destination',
  onPick: (place) =>
    openPlan(place ? { destination: place } : { destination: 'here', origin: null }),
}

export const askWhereTo = () => askForPlace(WHERE_TO)
