import type { TripReply, TripStop } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { CallClock } from '@/components/transit/CallClock'
import { useCall, useWait } from '@/hooks/useCall'
import { stopName } from '@/utils/trip/tripText'

export const Boarding = ({ stop, trip }: { trip: TripReply; stop: TripStop }) => {
  const { t } = useTranslation('trip')
  const { time } = useCall(stop)
  const wait = useWait(stop)

  return (
    <Card
      accessible
      className="flex-row gap-3 py-3"
    >
      <Text
        className="flex-1"
        weight="medium"
      >
        {t('leaves', { stop: stopName(trip, stop), time })}
      </Text>
      {wait ? <CallClock call={stop}>{wait}</CallClock> : null}
    </Card>
  )
}
