import type { Schedule } from '@halfpast/contract/schedule'

import { useNow } from '@/hooks/useNow'
import { comingReminders } from '@/reminders/planReminders'
import { useIssuedReminders } from '@/stores/issuedReminders'
import type { DepartureAlert } from '@/utils/alerts/departureAlert'

/** The next reminders of an alert, saved or not. */
export const useComingReminders = (
  alert: DepartureAlert,
  schedule: Schedule | undefined,
  limit: number,
) => {
  const now = useNow()
  const issued = useIssuedReminders((state) => state.issued).filter(
    ({ alertId }) => alertId === alert.id,
  )
  return schedule ? comingReminders(alert, schedule, { now, limit, issued }) : []
}
