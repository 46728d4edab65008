import type { LatLon } from '@halfpast/contract/geo'
import type { Place } from '@halfpast/contract/network'
import { t } from 'i18next'

import type { EndChoice, Journey, JourneyPlace, PlanForm } from '@/utils/plan/journey'

export const currentLocationAt = (position: LatLon): JourneyPlace => ({
  ...position,
  isHere: true,
  name: t('plan:currentLocation'),
  stopId: null,
})

export const barePlace = ({ lat, lon, name, stopId }: Place): Place => ({ lat, lon, name, stopId })

export type OnPlace = (place: Place) => void

/** Null until both ends are known. */
export const journeyOf = (form: PlanForm, rider: LatLon | null): Journey | null => {
  const placeOf = (end: EndChoice) => (end === 'here' ? rider && currentLocationAt(rider) : end)
  const origin = placeOf(form.origin)
  const destination = placeOf(form.destination)
  return origin && destination && { ...form, destination, origin }
}
