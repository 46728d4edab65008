import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { useState } from 'react'

import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import type { EndChoice, Journey, PlanForm } from '@/utils/plan/journey'
import { currentLocationAt } from '@/utils/plan/places'

/** A position wanders this far while its owner stands still. */
const GPS_DRIFT_METERS = 40

/** A form as a journey, once both of its ends are known. */
export const useJourney = (form: PlanForm) => {
  const { position, status } = useRiderLocation()
  const [steady, setSteady] = useState<LatLon | null>(position)
  const moved =
    steady && position ? metersBetween(steady, position) > GPS_DRIFT_METERS : steady !== position
  if (moved) setSteady(position)

  const placeOf = (end: EndChoice) => (end === 'here' ? steady && currentLocationAt(steady) : end)
  const origin = placeOf(form.origin)
  const destination = placeOf(form.destination)
  const journey: Journey | null = origin && destination && { ...form, destination, origin }
  const locationProblem = status === 'found' || status === 'finding' ? null : status

  return { journey, locationProblem }
}

export type LocationProblem = ReturnType<typeof useJourney>['locationProblem']
