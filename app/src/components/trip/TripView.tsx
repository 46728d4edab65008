import type { TripReply } from '@halfpast/contract/live'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Screen } from '@/components/kit/Screen'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { Arrival } from '@/components/trip/Arrival'
import { Boarding } from '@/components/trip/Boarding'
import { CallList } from '@/components/trip/CallList'
import { Onward } from '@/components/trip/Onward'
import { TripMap } from '@/components/trip/TripMap'
import { TripWarnings } from '@/components/trip/TripWarnings'
import { Trust } from '@/components/trip/Trust'
import { VehicleFacts } from '@/components/trip/VehicleFacts'
import { useRideEnds } from '@/hooks/trip/useRideEnds'
import { useOutdated } from '@/hooks/useFreshness'
import { setAlertOn } from '@/navigation/saved'
import { subjectOfTrip } from '@/utils/alerts/subject'
import { arrivalAt } from '@/utils/trip/arrival'
import type { RideParams } from '@/utils/trip/ride'
import { stopName, tripSubtitle, tripTitle } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  ride: RideParams
}

export const TripView = ({ ride, trip }: Props) => {
  const { t } = useTranslation('trip')
  const [showsMap, setShowsMap] = useState(false)
  const outdated = useOutdated()
  const { choose, ends, hasDestination } = useRideEnds(trip, ride)
  const board = trip.stops[ends.board ?? -1]
  const destination = trip.stops[ends.alight]
  const willArrive = destination && arrivalAt(destination).tense === 'arrives'

  const header = (
    <>
      <Header
        subtitle={tripSubtitle(trip)}
        title={tripTitle(trip, ends)}
        trailing={
          <>
            {outdated && <Freshness />}
            <IconButton
              className={showsMap ? 'bg-accent-soft' : undefined}
              icon="map"
              label={t(showsMap ? 'hideMap' : 'showMap')}
              onPress={() => setShowsMap(!showsMap)}
              tone={showsMap ? 'accent' : 'ink'}
            />
          </>
        }
      />
      {destination && (
        <Arrival
          stop={destination}
          trip={trip}
        />
      )}
      {showsMap && (
        <TripMap
          ends={ends}
          trip={trip}
        />
      )}
    </>
  )

  return (
    <Screen
      footer={
        <Button
          icon="bell"
          label={t('setAlert')}
          onPress={() => setAlertOn(subjectOfTrip(trip, ends))}
        />
      }
      header={header}
    >
      {willArrive && (
        <Trust
          stop={destination}
          trip={trip}
        />
      )}
      {board && !board.passed && board.status !== 'cancelled' && (
        <Boarding
          stop={board}
          trip={trip}
        />
      )}
      <TripWarnings
        ends={ends}
        trip={trip}
      />
      {!outdated && <VehicleFacts vehicle={trip.vehicle} />}
      {willArrive && !hasDestination && (
        <Text
          size="detail"
          tone="faint"
        >
          {t('chooseStop')}
        </Text>
      )}
      <CallList
        ends={ends}
        onAlight={choose}
        trip={trip}
      />
      {willArrive && (
        <Onward
          call={ends.alight}
          stop={stopName(trip, destination)}
          trip={trip}
        />
      )}
    </Screen>
  )
}
