import type { Departure } from '@halfpast/contract/live'
import { clockTime } from '@halfpast/contract/time'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useClock } from '@/hooks/useNow'
import { openTrip } from '@/utils/links'
import { departureLabel, departureNotes, leavesAtMs } from '@/utils/stop/board'
import { clockOf, countdownText } from '@/utils/timeText'

interface Props {
  departure: Departure
  outdated: boolean
  /** One line of text, for a card on the map. */
  brief?: boolean
}

export const DepartureRow = ({ brief, departure, outdated }: Props) => {
  const { call, headsign, realtime, route, scheduledAt, status, stopId } = departure
  const countdown = useClock((now) => countdownText(leavesAtMs(departure), now))
  const time = clockTime(leavesAtMs(departure))
  const cancelled = status === 'cancelled'
  const counting = !cancelled && !outdated
  const moved = counting && (status === 'late' || status === 'early')
  const details = [...(counting ? [time] : []), ...departureNotes(departure)].join(' · ')

  return (
    <Touchable
      aria-label={departureLabel(departure, outdated)}
      className="flex-row items-center gap-3 py-2"
      onPress={() => openTrip(departure, { call, from: stopId })}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
        <RoutePill route={route} />
        <View className="shrink grow basis-22">
          <Text
            numberOfLines={brief ? 1 : undefined}
            struck={cancelled}
            tone={cancelled ? 'faint' : 'ink'}
          >
            {headsign}
          </Text>
          {details ? (
            <Text
              numberOfLines={brief ? 1 : undefined}
              size="detail"
              tone="faint"
            >
              {moved && (
                <Text
                  size="detail"
                  struck
                  tone="faint"
                >
                  {clockOf(scheduledAt)}
                </Text>
              )}
              {moved ? ` ${details}` : details}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="items-end">
        <Text
          struck={cancelled}
          tone={counting && realtime ? 'ink' : 'faint'}
          weight="semibold"
        >
          {counting ? countdown : time}
        </Text>
        <StatusLabel
          outdated={outdated}
          service={departure}
        />
      </View>
    </Touchable>
  )
}
