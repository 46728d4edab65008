import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { RemindedDeparture } from '@/components/alerts/RemindedDeparture'
import { Failure } from '@/components/kit/Failure'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { LiveScope } from '@/components/transit/LiveScope'
import { TripView } from '@/components/trip/TripView'
import { useTrip } from '@/hooks/trip/useTrip'
import type { RideParams } from '@/utils/trip/ride'

const TripScreen = () => {
  const { t } = useTranslation('trip')
  const { date, id, ...ride } = useLocalSearchParams<{ id: string; date?: string } & RideParams>()
  const query = useTrip(id, date)

  if (query.data)
    return (
      <LiveScope query={query}>
        <TripView
          key={id}

          ride={ride}
          trip={query.data}
        />
      </LiveScope>
    )
  return (
    <Screen header={<Header title={t('untitled')} />}>
      {date && ride.from ? (
        <RemindedDeparture
          from={ride.from}
          run={{ serviceDate: date, tripId: id }}
        />
      ) : null}
      {query.error ? (
        <Failure
          error={query.error}
          onRetry={query.refetch}
        />
      ) : (
        <Skeleton rows={8} />
      )}
    </Screen>
  )
}

export default TripScreen
