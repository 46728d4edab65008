import type { Place } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'

import { usePointName } from '@/hooks/place/usePointName'
import type { JourneyPlace } from '@/utils/plan/journey'
import { barePlace } from '@/utils/plan/places'

/** A place under a name that stays true after the rider has moved, as "Current location" does not. */
export const useLastingPlace = (place: JourneyPlace): Place => {
  const { t } = useTranslation('plan')
  const { named } = usePointName(place.isHere ? place : null)
  return place.isHere ? { ...barePlace(place), name: named?.name ?? t('picker.point') } : place
}
