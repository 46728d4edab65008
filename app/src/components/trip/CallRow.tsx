import type { TripStop } from '@halfpast/contract/live'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { STATUS_TONES, statusText } from '@/utils/statusText'
import { callTimes } from '@/utils/trip/tripText'

interface Props {
  stop: TripStop
  name: string
  track: ReactNode
  /** What the rider does here. */
  action: 'getOn' | 'getOff' | undefined
  outdated: boolean
  /** Puts the timetable's time under the live one, to leave room for a long name. */
  stacksTimes: boolean
  onPress?: () => void
}

const ROW = 'min-h-12 flex-row items-center gap-2.5'

export const CallRow = ({ action, name, onPress, outdated, stacksTimes, stop, track }: Props) => {
  const { t } = useTranslation('trip')
  const { disrupted, passed, skipped } = stop
  const times = callTimes(stop, action === 'getOff' ? 'arrival' : 'departure')
  const { status, time, was } = times
  const cancelled = status === 'cancelled'
  const liveTone = status === 'on_time' ? 'ink' : STATUS_TONES[status]
  const tags = [
    action && !cancelled ? ({ label: t(action), tone: 'accent' } as const) : null,
    skipped ? ({ label: statusText(times), tone: 'bad' } as const) : null,
    disrupted && !skipped ? ({ label: t('disrupted'), tone: 'warn' } as const) : null,
  ].filter((tag) => tag !== null)
  const state = passed
    ? [t('passed')]
    : [was && t('timetabled', { time: was }), !skipped && statusText(times)]
  const label = [name, ...tags.map((tag) => tag.label), time, ...state].filter(Boolean).join(', ')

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
        <Text
          className="tabular-nums"
          struck={cancelled}
          tone={passed || outdated || cancelled ? 'faint' : liveTone}
          weight={passed ? 'regular' : 'medium'}
        >
          {time}
        </Text>
        {was && !passed ? (
          <Text
            className="tabular-nums"
            size="detail"
            struck
            tone="faint"
          >
            {was}
          </Text>
        ) : null}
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
