import type { LatLon } from '@halfpast/contract/geo'
import type { Place } from '@halfpast/contract/network'
import { t } from 'i18next'

const hereName = () => t('currentLocation', { ns: 'plan' })

export const currentLocationAt = (position: LatLon): Place => ({
  ...position,
  name: hereName(),
  stopId: null,
})

export const isCurrentLocation = ({ name }: Place) => name === hereName()

export const barePlace = ({ lat, lon, name, stopId }: Place): Place => ({ lat, lon, name, stopId })

export type OnPlace = (place: Place) => void
