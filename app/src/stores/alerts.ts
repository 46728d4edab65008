import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'
import { type DepartureAlert, departureAlertSchema } from '@/utils/alerts/departureAlert'

export const useAlerts = createPersistedStore({
  name: 'alerts',
  schema: z.object({ alerts: z.array(departureAlertSchema).default([]) }),
})

/** Adds an alert, or replaces the one with its id. */
export const putAlert = (alert: DepartureAlert) =>
  useAlerts.change(({ alerts }) => {
    const index = alerts.findIndex(({ id }) => id === alert.id)
    alerts[index === -1 ? alerts.length : index] = departureAlertSchema.parse(alert)
  })

export const patchAlert = (
  id: string,
  patch: Partial<Pick<DepartureAlert, 'enabled' | 'lastFiredTripId'>>,
) =>
  useAlerts.change(({ alerts }) => {
    const alert = alerts.find((each) => each.id === id)
    if (alert) Object.assign(alert, patch)
  })

export const deleteAlert = (id: string) =>
  useAlerts.change((state) => {
    state.alerts = state.alerts.filter((alert) => alert.id !== id)
  })
