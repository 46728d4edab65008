import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/kit/Text'
import { useComingReminders } from '@/hooks/reminders/useComingReminders'
import { useNow } from '@/hooks/useNow'
import { whenText } from '@/utils/alerts/alertText'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'

export const NextReminder = ({ alert }: { alert: DepartureAlert }) => {
  const { t } = useTranslation(['saved', 'common'])
  const { data, error } = useComingReminders(alert, 1)
  const now = useNow(MINUTE_MS)
  const next = data?.[0]
  const absence = data ? 'alerts.none' : 'common:loading'

  return (
    <Text
      size="detail"
      tone={next ? 'accent' : 'faint'}
      weight="medium"
    >
      {next
        ? t('alerts.next', { time: whenText(next.fireAt, now) })
        : t(error ? 'alerts.waiting' : absence)}
    </Text>
  )
}
