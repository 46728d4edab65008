import type { TripReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { openStop } from '@/navigation/transit'
import { sortAlerts, type RideEnds } from '@/utils/trip/ride'
import { stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  ends: RideEnds
}

export const TripWarnings = ({ ends, trip }: Props) => {
  const { t } = useTranslation('trip')
  const {
    cancelled,
    route: { mode },
    stops,
  } = trip
  const board = stops[ends.board ?? 0]
  const alight = stops[ends.alight]
  const otherDepartures = board && {
    label: t('nextDepartures'),
    onPress: () => openStop(board.stationId),
  }

  return (
    <>
      {cancelled && (
        <Banner
          action={otherDepartures}
          icon="circle-x"
          text={t('cancelled', { mode })}
          tone="bad"
        />
      )}
      {!cancelled && ends.board !== null && board?.skipped && (
        <Banner
          action={otherDepartures}
          icon="circle-x"
          text={t('skipsBoard', { mode, stop: stopName(trip, board) })}
          tone="bad"
        />
      )}
      {!cancelled && alight?.skipped && (
        <Banner
          icon="circle-x"
          text={t('skipsAlight', { mode, stop: stopName(trip, alight) })}
          tone="bad"
        />
      )}
      <LiveBanner />
      <ServiceAlerts {...sortAlerts(trip, ends)} />
    </>
  )
}
