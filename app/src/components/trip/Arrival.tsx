import type { TripReply, TripStop } from '@halfpast/contract/live'
import { HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Text } from '@/components/kit/Text'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { Boarding } from '@/components/trip/Boarding'
import { useClock } from '@/hooks/useNow'
import { useRouteTones } from '@/hooks/useRouteTones'
import { dayText } from '@/utils/timeText'
import { callTimes, likelyText, sourceText, stopName } from '@/utils/trip/tripText'

interface Props {
  trip: TripReply
  stop: TripStop
  /** Where the rider gets on, if they said. */
  board: TripStop | undefined
  outdated: boolean
}

const NAME_THE_DAY_FROM_MS = 4 * HOUR_MS

/** The one number of the screen, and how far to trust it. */
export const Arrival = ({ board, outdated, stop, trip }: Props) => {
  const { t } = useTranslation('trip')
  const { tint } = useRouteTones(trip.route.color)
  const dueMs = Date.parse(stop.scheduledArrivalAt)
  const day = useClock((now) =>
    Math.abs(dueMs - now) > NAME_THE_DAY_FROM_MS ? dayText(dueMs) : null,
  )
  const source = useClock((now) => sourceText(trip, now))
  const arrival = callTimes(stop, 'arrival')
  const cancelled = arrival.status === 'cancelled'
  const coming = !cancelled && !stop.passed
  const live = !cancelled && !outdated && arrival.status !== 'scheduled'
  const likely = live ? likelyText(stop) : null
  const tense = stop.passed ? 'arrived' : 'arrives'

  return (
    <Card
      accessible
      className="py-3.5"
      style={{ backgroundColor: tint }}
    >
      <Text
        tone="faint"
        weight="medium"
      >
        {t(cancelled ? 'wasDue' : tense, { stop: stopName(trip, stop) })}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text
            size="hero"
            struck={cancelled}
            tone={live ? 'ink' : 'faint'}
            weight="semibold"
          >
            {arrival.time}
          </Text>
          {arrival.was ? (
            <Text
              aria-hidden
              size="heading"
              struck
              tone="faint"
            >
              {arrival.was}
            </Text>
          ) : null}
          {day ? <Text weight="medium">{day}</Text> : null}
        </View>
        <StatusLabel
          outdated={outdated}
          service={arrival}
        />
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
          outdated={outdated}
          stop={board}
          trip={trip}
        />
      )}
    </Card>
  )
}
