import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { inRegion, OUTSIDE_REGION_MESSAGE } from '@halfpast/contract/region'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Header } from '@/components/kit/Header'
import { ListRow } from '@/components/kit/ListRow'
import { Screen } from '@/components/kit/Screen'
import { MapCanvas } from '@/components/map/MapCanvas'
import { usePointName } from '@/hooks/place/usePointName'
import { rememberPlace } from '@/stores/recentPlaces'
import { riderSource } from '@/utils/map/sources'
import { barePlace, type OnPlace } from '@/utils/plan/places'

interface Props {
  start: LatLon
  rider: LatLon | null
  onPick: OnPlace
}

const SAME_SPOT_METERS = 8

/** Its point is the middle of the map. */
const Pin = () => (
  <View
    aria-hidden
    className="pointer-events-none absolute inset-x-0 bottom-1/2 items-center"
  >
    <View className="bg-accent size-8 items-center justify-center rounded-full shadow-md">
      <View className="bg-canvas size-2.5 rounded-full" />
    </View>
    <View className="bg-accent h-4 w-0.5" />
  </View>
)

export const PointPicker = ({ onPick, rider, start }: Props) => {
  const { t } = useTranslation('plan')
  const [camera] = useState({ center: start, zoom: 14.5 })
  const [point, setPoint] = useState(start)
  const supported = inRegion(point)
  const { isNaming, named } = usePointName(supported ? point : null)
  const place = named ?? { ...point, name: t('picker.point'), stopId: null }

  const choose = () => {
    onPick(barePlace(place))
    if (named) rememberPlace(named)
  }

  return (
    <Screen
      footer={
        <>
          <ListRow
            detail={named?.detail}
            icon="map-pin"
            title={supported ? place.name : OUTSIDE_REGION_MESSAGE}
          />
          <Button
            busy={isNaming}
            disabled={!supported}
            label={t('picker.choose')}
            onPress={choose}
          />
        </>
      }
      header={
        <Header
          subtitle={t('picker.dragHint')}
          title={t('picker.onMap')}
        />
      }
      scroll={false}
    >
      <MapCanvas
        camera={camera}
        onSettle={(center) => {
          if (metersBetween(center, point) > SAME_SPOT_METERS) setPoint(center)
        }}
        sources={[riderSource(rider)]}
      />
      <Pin />
    </Screen>
  )
}
