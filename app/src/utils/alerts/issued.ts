import { MINUTE_MS } from '@halfpast/contract/time'
import { z } from 'zod'

import { SECOND_MS } from '@/constants/time'
import type { Service } from '@/utils/alerts/services'
import { runKey } from '@/utils/runs'

/** A new timetable that renames a trip often retimes it a little too. */
export const RETIMED_WITHIN_MS = 3 * MINUTE_MS

/** A reminder that was handed to the phone. */
export const issuedSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  tripId: z.string(),
  serviceDate: z.string(),
  scheduledAt: z.number(),
  fireAt: z.number(),
})
export type Issued = z.infer<typeof issuedSchema>

/** A phone may show a notification a little early, or while a sync is under way. */
const FIRING_MS = 5 * SECOND_MS

export const hasFired = ({ fireAt }: Issued, now: number) => fireAt <= now + FIRING_MS

/** Surest first. */
const MATCHES: ((issued: Issued, service: Service) => boolean)[] = [
  (a, b) => a.scheduledAt === b.scheduledAt && a.tripId === b.tripId,
  (a, b) => a.scheduledAt === b.scheduledAt,
  (a, b) => Math.abs(a.scheduledAt - b.scheduledAt) <= RETIMED_WITHIN_MS,
  (a, b) => a.tripId === b.tripId && a.serviceDate === b.serviceDate,
]

/**
 * One alert's issued reminders, by the run that each is about now. A new timetable renames trips
 * and hands their ids to others, so a run is known first by its time and only then by its id.
 */
export const issuedByRun = (issued: Issued[], services: Service[]) => {
  const byRun = new Map<string, Issued>()
  const unmatched = new Set(issued)

  for (const isMatch of MATCHES) {
    for (const each of unmatched) {
      const run = services.find((service) => isMatch(each, service) && !byRun.has(runKey(service)))
      if (!run) continue
      byRun.set(runKey(run), each)
      unmatched.delete(each)
    }
  }
  return byRun
}
