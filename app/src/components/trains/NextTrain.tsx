import { adelaideDate } from '@halfpast/contract/time'
import type { BetweenReply, PairRide } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { ApproachStrip } from '@/components/trains/ApproachStrip'
import { HeroTime } from '@/components/trains/HeroTime'
import { StruckTime } from '@/components/transit/CallClock'
import { useToday } from '@/hooks/plan/useToday'
import { useCall, useCountdown } from '@/hooks/useCall'
import { useOutdated } from '@/hooks/useFreshness'
import { openTrip } from '@/navigation/transit'
import { callMs, pairCall } from '@/utils/calls/call'
import { spokenCall } from '@/utils/calls/present'
import { runKey } from '@/utils/runs'
import { isDrawn, joined, rideWords } from '@/utils/trains/rideText'
import { relativeDayText } from '@/utils/trains/whenText'

export const NextTrain = ({ reply, ride }: { reply: BetweenReply; ride: PairRide }) => {
  const { t } = useTranslation('trains')
  const call = pairCall(ride)
  const shown = useCall(call)
  const countdown = useCountdown(call)
  const outdated = useOutdated()
  const today = useToday()
  const { last, stopping, times, towards, where } = rideWords(ride, reply, outdated)
  const isLater = ride === reply.later
  const aside = isLater && !countdown ? relativeDayText(adelaideDate(callMs(call)), today) : last
  const approach = outdated || isLater ? null : reply.approach
  const untracked = approach && ride.status === 'scheduled' && !where ? t('ride.untracked') : null
  const note = joined([stopping, isDrawn(ride) ? null : where, untracked])

  return (
    <Touchable
      aria-label={spokenCall(shown, [
        ride.route.name,
        times,
        countdown,
        aside,
        towards,
        joined([stopping, where, untracked]),
      ])}
      className="pb-3.5"
      onPress={() => openTrip(ride, { from: reply.from.id, to: reply.to.id })}
    >
      <HeroTime
        call={call}
        countdown={countdown}
      >
        {aside ? <Text weight="semibold">{aside}</Text> : null}
      </HeroTime>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <StruckTime call={call} />
        <Text weight="semibold">{times}</Text>
        {towards ? <Text className="shrink">{towards}</Text> : null}
        {note ? (
          <Text
            className={towards ? 'w-full' : 'shrink'}
            size="detail"
          >
            {note}
          </Text>
        ) : null}
      </View>
      {approach && (
        <ApproachStrip
          key={runKey(ride)}
          approach={approach}
          mode={ride.route.mode}
        />
      )}
    </Touchable>
  )
}
