import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useState } from 'react'

import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useNow } from '@/hooks/useNow'
import type { PlanForm } from '@/utils/plan/journey'
import { journeyOf } from '@/utils/plan/places'

/** A position wanders this far while its owner stands still. */
const GPS_DRIFT_METERS = 40

/** Each new position is a new search, so one is taken at most once a minute. */
const useSteadyPosition = (position: LatLon | null) => {
  const minute = useNow(MINUTE_MS)
  const [{ at, movedIn }, setSteady] = useState({ at: position, movedIn: 0 })
  if (!at || !position) {
    if (at !== position) setSteady({ at: position, movedIn: 0 })
  } else if (movedIn !== minute && metersBetween(at, position) > GPS_DRIFT_METERS) {
    setSteady({ at: position, movedIn: minute })
  }
  return at
}

/** A form as a journey, once both of its ends are known. */
export const useJourney = (form: PlanForm) => {
  const { position, status } = useRiderLocation()
  const journey = journeyOf(form, useSteadyPosition(position))
  const locationProblem = status === 'found' || status === 'finding' ? null : status

  return { journey, locationProblem }
}

export type LocationProblem = ReturnType<typeof useJourney>['locationProblem']
