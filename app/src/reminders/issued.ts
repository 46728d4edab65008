import { MINUTE_MS } from '@halfpast/contract/time'
import { z } from 'zod'

import type { Service } from '@/reminders/services'

/** A new timetable that renames a trip often retimes it a little too. */
const RETIMED_WITHIN_MS = 3 * MINUTE_MS

/** A reminder that was handed to the phone. Once `fireAt` has passed, it counts as fired. */
export const issuedSchema = z.object({
  id: z.string(),
  alertId: z.string(),
  tripId: z.string(),
  serviceDate: z.string(),
  scheduledAt: z.number(),
  fireAt: z.number(),
})
export type Issued = z.infer<typeof issuedSchema>

export const runKey = ({ tripId, serviceDate }: Pick<Service, 'tripId' | 'serviceDate'>) =>
  `${serviceDate}/${tripId}`

/**
 * One alert's issued reminders, by the run that each is about today. A reminder whose trip has
 * gone from the timetable passes to the run that took its place.
 */
export const issuedByRun = (issued: Issued[], services: Service[]) => {
  const byRun = new Map(issued.map((each) => [runKey(each), each]))

  for (const each of issued) {
    const isSameRun = ({ tripId, serviceDate }: Service) =>
      tripId === each.tripId && serviceDate === each.serviceDate
    if (services.some(isSameRun)) continue

    const shift = ({ scheduledAt }: Service) => Math.abs(scheduledAt - each.scheduledAt)
    const [successor] = services
      .filter((service) => shift(service) <= RETIMED_WITHIN_MS && !byRun.has(runKey(service)))
      .sort((a, b) => shift(a) - shift(b))
    if (successor) byRun.set(runKey(successor), each)
  }
  return byRun
}
