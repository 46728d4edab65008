import { clockTimeSchema } from '@halfpast/contract/time'
import { z } from 'zod'

import { rideSchema, scheduleKey } from '@/utils/alerts/ride'

export const MIN_LEAD_MIN = 1
export const MAX_LEAD_MIN = 60

const WEEKDAYS = [1, 2, 3, 4, 5]
const WEEKEND = [6, 0]
export const WEEK = [...WEEKDAYS, ...WEEKEND]

export const DAY_PRESETS = [
  { name: 'weekdays', days: WEEKDAYS },
  { name: 'weekends', days: WEEKEND },
  { name: 'everyDay', days: WEEK },
] as const

export const dayPresetOf = (chosen: number[]) =>
  DAY_PRESETS.find(({ days }) => WEEK.every((day) => days.includes(day) === chosen.includes(day)))
    ?.name

export const WINDOW_PRESETS = {
  morning: { windowStart: '06:00', windowEnd: '09:00' },
  evening: { windowStart: '16:00', windowEnd: '19:00' },
}

const alertTimingSchema = z.object({
  leadMin: z.int().min(MIN_LEAD_MIN).max(MAX_LEAD_MIN),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1),
  windowStart: clockTimeSchema,
  windowEnd: clockTimeSchema,
  /** The timetable's time of the one service to be reminded of. Null for every service. */
  serviceTime: clockTimeSchema.nullable().default(null),
})
export type AlertTiming = z.infer<typeof alertTimingSchema>

export const NEW_ALERT = {
  leadMin: 10,
  days: WEEKDAYS,
  ...WINDOW_PRESETS.morning,
  serviceTime: null,
  savedRouteId: null,
  isReturn: false,
  enabled: true,
  lastFiredTripId: null,
}

export const departureAlertSchema = z.object({
  id: z.uuid(),
  savedRouteId: z.uuid().nullable(),
  /** It is on the saved route's way back. */
  isReturn: z.boolean().default(false),
  ...rideSchema.shape,
  ...alertTimingSchema.shape,
  enabled: z.boolean(),
  lastFiredTripId: z.string().nullable(),
})
export type DepartureAlert = z.infer<typeof departureAlertSchema>

/** The same for alerts that differ only in their id and state. */
export const settingsKey = (alert: DepartureAlert) =>
  JSON.stringify([scheduleKey(alert), alert.savedRouteId, alertTimingSchema.parse(alert)])
