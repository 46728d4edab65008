import type { TripStop } from '@halfpast/contract/live'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { CallClock, StruckTime } from '@/components/transit/CallClock'
import { useCall } from '@/hooks/useCall'
import { departureCall } from '@/utils/calls/call'
import { spokenCall } from '@/utils/calls/present'
import { arrivalAt } from '@/utils/trip/arrival'

interface Props {
  stop: TripStop
  name: string
  track: ReactNode
  /** What the rider does here. */
  action: 'getOn' | 'getOff' | undefined
  /** Puts the timetable's time under the live one, to leave room for a long name. */
  stacksTimes: boolean
  onPress?: () => void
}

const ROW = 'min-h-12 flex-row items-center gap-2.5'

export const CallRow = ({ action, name, onPress, stacksTimes, stop, track }: Props) => {
  const { t } = useTranslation('trip')
  const { disrupted, passed, skipped } = stop
  const call = action === 'getOff' ? arrivalAt(stop).call : departureCall(stop)
  const shown = useCall(call)
  const { cancelled, statusTone, statusWords, time, timeTone, was } = shown
  // No status stands beside the time, so a moved one takes its colour.
  const comingTone = was ? statusTone : timeTone
  const tags = [
    action && !cancelled ? ({ label: t(action), tone: 'accent' } as const) : null,
    skipped ? ({ label: statusWords, tone: 'bad' } as const) : null,
    disrupted && !skipped ? ({ label: t('disrupted'), tone: 'warn' } as const) : null,
  ].filter((tag) => tag !== null)
  const parts = [name, ...tags.map((tag) => tag.label), time]
  const label = passed
    ? [...parts, t('passed')].join(', ')
    : spokenCall(shown, [...parts, was && t('timetabled', { time: was })])

  const content = (
    <>
      {track}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
        <Text
          className="shrink"
          struck={skipped}
          tone={passed || cancelled ? 'faint' : 'ink'}
          weight={action ? 'semibold' : 'regular'}
        >
          {name}
        </Text>
        {tags.map((tag) => (
          <Tag
            key={tag.tone}
            {...tag}
          />
        ))}
      </View>
      <View
        className={
          stacksTimes
            ? 'items-end py-1'
            : 'max-w-[45%] flex-row-reverse flex-wrap items-baseline gap-x-2'
        }
      >
        <CallClock
          call={call}
          className="tabular-nums"
          tone={passed ? 'faint' : comingTone}
          weight={passed ? 'regular' : 'medium'}
        />
        {!passed && (
          <StruckTime
            call={call}
            className="tabular-nums"
          />
        )}
      </View>
    </>
  )

  return onPress ? (
    <Touchable
      aria-label={label}
      className={ROW}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={label}
      className={ROW}
      role="group"
    >
      {content}
    </View>
  )
}
