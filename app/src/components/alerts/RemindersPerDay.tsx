import { Text } from '@/components/kit/Text'
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission'
import { useSchedule } from '@/hooks/reminders/useSchedule'
import { perDayText } from '@/utils/alerts/alertText'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'
import { remindersPerDay } from '@/utils/alerts/watched'

export const RemindersPerDay = ({ alert }: { alert: DepartureAlert }) => {
  const { permission } = useNotificationPermission()
  const { data: schedule } = useSchedule(alert)
  const perDay = schedule && remindersPerDay(alert, schedule)
  if (!perDay || !alert.enabled || permission === 'denied') return null

  return (
    <Text
      aria-live="polite"
      className="text-center"
      size="detail"
      weight="medium"
    >
      {perDayText(perDay)}
    </Text>
  )
}
