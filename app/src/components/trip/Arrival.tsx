import type { TripReply, TripStop } from '@halfpast/contract/live'
import { HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { CallClock, StruckTime } from '@/components/transit/CallClock'
import { LineColors } from '@/components/transit/LineColors'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { Boarding } from '@/components/trip/Boarding'
import { useCall } from '@/hooks/useCall'
import { useClock } from '@/hooks/useNow'
import { arrivalCall } from '@/utils/calls/call'
import { dayText } from '@/utils/timeText'
import { likelyText, sourceText, stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  stop: TripStop
  /** Where the rider gets on, if they said. */
  board: TripStop | undefined
}

const NAME_THE_DAY_FROM_MS = 4 * HOUR_MS

/** The one number of the screen, and how far to trust it. */
export const Arrival = ({ board, stop, trip }: Props) => {
  const { t } = useTranslation('trip')
  const dueMs = Date.parse(stop.scheduledArrivalAt)
  const day = useClock((now) =>
    Math.abs(dueMs - now) > NAME_THE_DAY_FROM_MS ? dayText(dueMs) : null,
  )
  const source = useClock((now) => sourceText(trip, now))
  const arrival = arrivalCall(stop)
  const { cancelled, live } = useCall(arrival)
  const coming = !cancelled && !stop.passed
  const likely = live ? likelyText(stop) : null
  const tense = stop.passed ? 'arrived' : 'arrives'

  return (
    <LineColors color={trip.route.color}>
      <Card
        accessible
        className="py-3.5"
      >
        <Text
          tone="faint"
          weight="medium"
        >
          {t(cancelled ? 'wasDue' : tense, { stop: stopName(trip, stop) })}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <CallClock
              call={arrival}
              size="hero"
            />
            <StruckTime
              call={arrival}
              size="heading"
            />
            {day ? <Text weight="medium">{day}</Text> : null}
          </View>
          <StatusLabel call={arrival} />
        </View>
        {likely ? <Text>{likely}</Text> : null}
        {coming && (
          <Text
            className="pt-0.5"
            size="detail"
            tone="faint"
          >
            {source}
          </Text>
        )}
        {board && !board.passed && board.status !== 'cancelled' && (
          <Boarding
            stop={board}
            trip={trip}
          />
        )}
      </Card>
    </LineColors>
  )
}
