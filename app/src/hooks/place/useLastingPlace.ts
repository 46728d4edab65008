import type { Place } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'

import { usePointName } from '@/hooks/place/usePointName'
import { isCurrentLocation } from '@/utils/plan/places'

/** A place under a name that stays true after the rider has moved, as "Current location" does not. */
export const useLastingPlace = (place: Place): Place => {
  const { t } = useTranslation('plan')
  const isHere = isCurrentLocation(place)
  const { named } = usePointName(isHere ? place : null)
  return isHere ? { ...place, name: named?.name ?? t('picker.point') } : place
}
