import { useTranslation } from 'react-i18next'

import { ApiRefusal } from '@/api/failures'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { NextDeparture } from '@/components/saved/NextDeparture'
import type { ComingTrips } from '@/hooks/saved/useComingTrips'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

interface Props {
  route: DirectedRoute
  search: ComingTrips['search']
}

export const NoTrip = ({ route: { firstRide }, search: { data, error } }: Props) => {
  const { t } = useTranslation(['saved', 'common'])
  if (!error && data?.itineraries.length !== 0)
    return (
      <Skeleton
        height={68}
        rows={2}
      />
    )

  const failure = error instanceof ApiRefusal ? error.message : t('routes.unknown')
  const absence = t(data?.timetableEnded ? 'common:timetableEnded' : 'routes.noServices')
  return (
    <>
      {error && firstRide && <NextDeparture ride={firstRide} />}
      <Text
        size="detail"
        tone="faint"
      >
        {error ? failure : absence}
      </Text>
    </>
  )
}
