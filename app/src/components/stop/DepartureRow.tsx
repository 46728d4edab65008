import type { Departure } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { CallClock, StruckTime } from '@/components/transit/CallClock'
import { RoutePill } from '@/components/transit/RoutePill'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { useCall, useWait } from '@/hooks/useCall'
import { openTrip } from '@/navigation/transit'
import { spokenCall } from '@/utils/calls/present'
import { departureNotes } from '@/utils/stop/board'

interface Props {
  departure: Departure
  /** One line of text, for a card on the map. */
  brief?: boolean
}

export const DepartureRow = ({ brief, departure }: Props) => {
  const { t } = useTranslation('stop')
  const { call, headsign, route, stopId } = departure
  const shown = useCall(departure)
  const wait = useWait(departure)
  const { cancelled, time, was } = shown
  const moved = wait !== null && was !== null
  const notes = departureNotes(departure)
  const details = (wait === null ? notes : [time, ...notes]).join(' · ')

  return (
    <Touchable
      aria-label={spokenCall(shown, [
        t('ride', { headsign, route: route.name }),
        t('leaves', { time }),
        ...notes,
      ])}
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
              {moved && <StruckTime call={departure} />}
              {moved ? ` ${details}` : details}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="items-end">
        <CallClock call={departure}>{wait}</CallClock>
        <StatusLabel call={departure} />
      </View>
    </Touchable>
  )
}
