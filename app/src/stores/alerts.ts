import { z } from 'zod'

import { createPersistedStore } from '@/stores/persisted'
import {
  type DepartureAlert,
  departureAlertSchema,
  settingsKey,
} from '@/utils/alerts/departureAlert'

export const useAlerts = createPersistedStore({
  name: 'alerts',
  schema: z.object({ alerts: z.array(departureAlertSchema).default([]) }),
})

/** Adds an alert, unless it replaces the one with its id or with the very same settings. */
export const putAlert = (given: DepartureAlert) =>
  useAlerts.change(({ alerts }) => {
    const alert = departureAlertSchema.parse(given)
    const known =
      alerts.find(({ id }) => id === alert.id) ??
      alerts.find((other) => settingsKey(other) === settingsKey(alert))
    if (known) Object.assign(known, alert, { id: known.id })
    else alerts.push(alert)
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
