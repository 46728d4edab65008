import { clockTime, HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { useFreshness, useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { dayText, elapsedText } from '@/utils/timeText'

/** "Live, 12 s old" while data is live, and "as of 08:04" once it cannot be renewed. */
export const Freshness = () => {
  const { t } = useTranslation()
  const freshness = useFreshness()
  const outdated = useOutdated()

  const isAgeing = !outdated && freshness?.hasLiveData
  const now = useNow(isAgeing ? undefined : MINUTE_MS)
  if (!freshness) return null

  const { atMs } = freshness
  const stamp = t('asOf', { time: clockTime(atMs) })

  return outdated ? (
    <Tag
      // Yesterday's 08:04 must not pass for today's.
      label={now - atMs > 12 * HOUR_MS ? `${stamp}, ${dayText(atMs)}` : stamp}
      tone="warn"
    />
  ) : (
    <Text
      size="caption"
      tone="faint"
    >
      {isAgeing ? t('liveAge', { age: elapsedText(atMs, now) }) : t('fromTimetable')}
    </Text>
  )
}
