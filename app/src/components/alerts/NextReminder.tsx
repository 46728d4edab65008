import { HOUR_MS, MINUTE_MS } from '@halfpast/contract/time'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { scheduleQuery } from '@/api/schedule'
import { Text } from '@/components/kit/Text'
import { useComingReminders } from '@/hooks/reminders/useComingReminders'
import { useNow } from '@/hooks/useNow'
import { whenText } from '@/utils/alerts/alertText'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { coversWeek } from '@/utils/alerts/services'

export const NextReminder = ({ alert }: { alert: DepartureAlert }) => {
  const { t } = useTranslation(['saved', 'common'])
  const { data, error } = useQuery({ ...scheduleQuery(alert), staleTime: HOUR_MS })
  const [next] = useComingReminders(alert, data, 1)
  const now = useNow(MINUTE_MS)
  const waiting = error || data ? 'alerts.waiting' : 'common:loading'

  return (
    <Text
      size="detail"
      tone={next ? 'accent' : 'faint'}
      weight="medium"
    >
      {next
        ? t('alerts.next', { time: whenText(next.fireAt, now) })
        : t(data && coversWeek(data) ? 'alerts.none' : waiting)}
    </Text>
  )
}
