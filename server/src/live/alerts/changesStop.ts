import type { ServiceAlert } from '@halfpast/contract/live'
import { secFromIso } from '@halfpast/contract/time'

/** Whether an alert closes or moves a stop at an instant. */
export const changesStop = (
  { kind, stopIds, activeFrom, activeTo }: ServiceAlert,
  stopId: string,
  sec: number,
) =>
  kind !== 'notice' &&
  stopIds.includes(stopId) &&
  secFromIso(activeFrom) <= sec &&
  (activeTo === null || sec <= secFromIso(activeTo))
