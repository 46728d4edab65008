import { adelaideDate } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { Countdown } from '@/components/stop/Countdown'
import { DetailLine } from '@/components/stop/DetailLine'
import { RouteMark } from '@/components/stop/RouteMark'
import { CallClock, StruckTime } from '@/components/transit/CallClock'
import { useToday } from '@/hooks/plan/useToday'
import { useCall } from '@/hooks/useCall'
import { useDistanceText } from '@/hooks/useDistanceText'
import { openTrip } from '@/navigation/transit'
import { callMs } from '@/utils/calls/call'
import { spokenCall } from '@/utils/calls/present'
import { dayName } from '@/utils/plan/wording'
import { departureNotes, type ListedDeparture } from '@/utils/stop/board'
import { limitedText, standsOut, stoppingText } from '@/utils/trains/stoppingText'

interface Props {
  departure: ListedDeparture
  countsDown: boolean
  /** One line of text, for a card on the map. */
  brief?: boolean
}

export const DepartureRow = ({ brief, countsDown, departure }: Props) => {
  const { t } = useTranslation('stop')
  const { call, headsign, route, stopId } = departure
  const shown = useCall(departure)
  const today = useToday()
  const notes = departureNotes(departure, useDistanceText())
  const { cancelled, time, was } = shown
  const stopping = cancelled ? null : departure.stopping
  const pattern = stopping && stoppingText(stopping, route.mode)
  const limited = limitedText(stopping)
  // It takes the room of the struck time, which the status repeats.
  const isBold = stopping !== null && standsOut(stopping)
  const date = adelaideDate(callMs(departure))
  const day = date > today ? dayName(date, today) : null
  const details = [countsDown ? time : day, ...notes].filter(Boolean).join(' · ')
  const numberOfLines = brief ? 1 : undefined
  const tag = brief ? null : limited
  const destination = (
    <Text
      className={tag ? 'shrink' : 'flex-1'}
      numberOfLines={numberOfLines}
      struck={cancelled}
      tone={cancelled ? 'faint' : 'ink'}
      weight="medium"
    >
      {headsign}
    </Text>
  )

  return (
    <Touchable
      aria-label={spokenCall(shown, [
        t('ride', { headsign, route: route.name }),
        t('leaves', { time }),
        day,
        ...notes,
        limited,
        pattern,
      ])}
      className="flex-row items-center gap-3 py-2"
      onPress={() => openTrip(departure, { call, from: stopId })}
    >
      <RouteMark route={route} />
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          {tag ? (
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              {destination}
              <Tag
                label={tag}
                tone="faint"
              />
            </View>
          ) : (
            destination
          )}
          <CallClock call={departure}>{countsDown ? <Countdown /> : null}</CallClock>
        </View>
        <DetailLine
          call={departure}
          numberOfLines={numberOfLines}
        >
          {countsDown && was && !isBold ? (
            <>
              <StruckTime call={departure} />{' '}
            </>
          ) : null}
          {details && pattern ? `${details} · ` : details}
          {isBold ? (
            <Text
              size="detail"
              tone="faint"
              weight="semibold"
            >
              {pattern}
            </Text>
          ) : (
            pattern
          )}
        </DetailLine>
      </View>
    </Touchable>
  )
}
