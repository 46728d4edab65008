import { useSchedule } from '@/hooks/reminders/useSchedule'
import { useNow } from '@/hooks/useNow'
import { comingReminders } from '@/reminders/planReminders'
import { useIssuedReminders } from '@/stores/issuedReminders'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'

/** The next reminders of an alert, saved or not. */
export const useComingReminders = (alert: DepartureAlert, limit: number) => {
  const query = useSchedule(alert)
  const now = useNow()
  const issued = useIssuedReminders((state) => state.issued).filter(
    ({ alertId }) => alertId === alert.id,
  )
  return {
    ...query,
    schedule: query,
    data: query.data && comingReminders(alert, query.data, { now, limit, issued }),
  }
}
