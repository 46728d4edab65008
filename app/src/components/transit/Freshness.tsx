import { clockTime, HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { useFreshness, useOutdated } from '@/hooks/useFreshness'
import { useClock } from '@/hooks/useNow'
import { dayText, elapsedText } from '@/utils/timeText'

/** "Live, 12 s old" while data is live, and "as of 08:04" once it cannot be renewed. */
export const Freshness = () => {
  const { t } = useTranslation()
  const freshness = useFreshness()
  const outdated = useOutdated()

  const label = useClock((now) => {
    if (!freshness) return null
    const { atMs, hasLiveData } = freshness
    if (!outdated)
      return hasLiveData ? t('liveAge', { age: elapsedText(atMs, now) }) : t('fromTimetable')
    const stamp = t('asOf', { time: clockTime(atMs) })
    // Yesterday's 08:04 must not pass for today's.
    return now - atMs > 12 * HOUR_MS ? `${stamp}, ${dayText(atMs)}` : stamp
  })
  if (label === null) return null

  return outdated ? (
    <Tag
      label={label}
      tone="warn"
    />
  ) : (
    <Text
      size="caption"
      tone="faint"
    >
      {label}
    </Text>
  )
}
