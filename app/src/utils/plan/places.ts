import type { LatLon } from '@halfpast/contract/geo'
import type { Place } from '@halfpast/contract/network'
import { t } from 'i18next'

import type { JourneyPlace } from '@/utils/plan/journey'

export const currentLocationAt = (position: LatLon): JourneyPlace => ({
  ...position,
  isHere: true,
  name: t('plan:currentLocation'),
  stopId: null,
})

export const barePlace = ({ lat, lon, name, stopId }: Place): Place => ({ lat, lon, name, stopId })

export type OnPlace = (place: Place) => void
