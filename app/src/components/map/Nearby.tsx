import type { LatLon } from '@halfpast/contract/geo'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { failureTitle } from '@/api/failures'
import { Banner } from '@/components/kit/Banner'
import { Skeleton } from '@/components/kit/Skeleton'
import { NearbyRow } from '@/components/map/NearbyRow'
import { useStopsAround } from '@/hooks/map/useStopsAround'

export const Nearby = ({ center, rider }: { center: LatLon; rider: LatLon | null }) => {
  const { t } = useTranslation(['map', 'common'])
  const { data: stops, error, refetch } = useStopsAround(center)
  const retry = { label: t('common:retry'), onPress: () => void refetch() }

  if (stops?.[0])
    return (
      <NearbyRow
        key={stops[0].id}
        rider={rider}
        stops={stops}
      />
    )
  return (
    <View className="border-line bg-raised mx-3 mb-3 rounded-2xl border p-2 shadow-md">
      {stops && (
        <Banner
          icon="map-pin-off"
          text={t('noStops')}
        />
      )}
      {!stops && error && (
        <Banner
          action={retry}
          icon="wifi-off"
          text={failureTitle(error)}
        />
      )}
      {!stops && !error && <Skeleton rows={3} />}
    </View>
  )
}
