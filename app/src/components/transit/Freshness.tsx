import { clockTime, HOUR_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Tag } from '@/components/kit/Tag'
import { Text } from '@/components/kit/Text'
import { useClock } from '@/hooks/useNow'
import { ageText, dayText } from '@/utils/timeText'

interface Props {
  query: { dataUpdatedAt: number; outdated: boolean }
}

/** "Updated 6 s ago" while data is live, and "as of 08:04" once it is not. */
export const Freshness = ({ query: { dataUpdatedAt, outdated } }: Props) => {
  const { t } = useTranslation()
  const age = useClock((now) => ageText(dataUpdatedAt, now))
  // Yesterday's 08:04 must not pass for today's.
  const needsDay = useClock((now) => now - dataUpdatedAt > 12 * HOUR_MS)

  if (dataUpdatedAt === 0) return null
  if (!outdated)
    return (
      <Text
        size="caption"
        tone="faint"
      >
        {t('updated', { age })}
      </Text>
    )

  const stamp = t('asOf', { time: clockTime(dataUpdatedAt) })
  return (
    <Tag
      label={needsDay ? `${stamp}, ${dayText(dataUpdatedAt)}` : stamp}
      tone="warn"
    />
  )
}
