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
  onPress?: () => void
}

const ROW = 'min-h-12 flex-row items-center gap-2.5'

export const CallRow = ({ action, name, onPress, outdated, stop, track }: Props) => {
  const { t } = useTranslation('trip')
  const { disrupted, passed, skipped } = stop
  const times = callTimes(stop, action === 'getOff' ? 'arrival' : 'departure')
  const { status, time, was } = times
  const cancelled = status === 'cancelled'
  const liveTone = status === 'on_time' ? 'ink' : STATUS_TONES[status]
  const label = [
    name,
    action && t(action),
    disrupted && t('disrupted'),
    time,
    passed ? t('passed') : statusText(times),
    was && t('timetabled', { time: was }),
  ]
    .filter(Boolean)
    .join(', ')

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
        {action && !cancelled && <Tag label={t(action)} />}
        {skipped && (
          <Tag
            label={statusText(times)}
            tone="bad"
          />
        )}
        {disrupted && !skipped && (
          <Tag
            label={t('disrupted')}
            tone="warn"
          />
        )}
      </View>
      <View className="max-w-[45%] flex-row flex-wrap items-baseline justify-end gap-x-2">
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
        <Text
          className="tabular-nums"
          struck={cancelled}
          tone={passed || outdated || cancelled ? 'faint' : liveTone}
          weight={passed ? 'regular' : 'medium'}
        >
          {time}
        </Text>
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
