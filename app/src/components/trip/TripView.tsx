import type { TripReply } from '@halfpast/contract/live'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/kit/Button'
import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Screen } from '@/components/kit/Screen'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { Arrival } from '@/components/trip/Arrival'
import { CallList } from '@/components/trip/CallList'
import { Onward } from '@/components/trip/Onward'
import { TripMap } from '@/components/trip/TripMap'
import { TripWarnings } from '@/components/trip/TripWarnings'
import { VehicleFacts } from '@/components/trip/VehicleFacts'
import { useOutdated } from '@/hooks/useFreshness'
import { alertParams, rideEnds, type RideParams } from '@/utils/trip/ride'
import { stopName, tripSubtitle, tripTitle } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  ride: RideParams
}

export const TripView = ({ ride, trip }: Props) => {
  const { t } = useTranslation('trip')
  const [chosenCall, setChosenCall] = useState<number>()
  const [showsMap, setShowsMap] = useState(false)
  const outdated = useOutdated()
  const linked = rideEnds(trip.stops, ride)
  const ends = { ...linked, alight: chosenCall ?? linked.alight }
  const destination = trip.stops[ends.alight]
  const willArrive = destination && !destination.passed && destination.status !== 'cancelled'

  const header = (
    <>
      <Header
        subtitle={tripSubtitle(trip)}
        title={tripTitle(trip)}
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
          onPress={() => router.push({ params: alertParams(trip, ends), pathname: '/alert' })}
        />
      }
      header={header}
    >
      {destination && (
        <Arrival
          board={trip.stops[ends.board ?? -1]}
          stop={destination}
          trip={trip}
        />
      )}
      <TripWarnings
        ends={ends}
        trip={trip}
      />
      {!outdated && <VehicleFacts vehicle={trip.vehicle} />}
      {willArrive && !ride.to && (
        <Text
          size="detail"
          tone="faint"
        >
          {t('chooseStop')}
        </Text>
      )}
      <CallList
        ends={ends}
        onAlight={setChosenCall}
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
