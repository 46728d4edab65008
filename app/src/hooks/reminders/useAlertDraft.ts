import { useState } from 'react'

import { type RouteRide, useRouteRides } from '@/hooks/reminders/useRouteRides'
import { type DepartureAlert, departureAlertSchema } from '@/utils/alerts/departureAlert'
import { scheduleKey } from '@/utils/alerts/ride'

/** An alert that version 1.0 set on a saved route keeps its one route until it is edited. */
const onItsRide = (alert: DepartureAlert) =>
  alert.savedRouteId && alert.toStopId ? { ...alert, anyRoute: true } : alert

/** The alert in the editor. Only the first value of `opened` counts. */
export const useAlertDraft = (opened: DepartureAlert) => {
  const [initial] = useState(() => onItsRide(opened))
  const [draft, setDraft] = useState(initial)
  const [lead, setLead] = useState(String(initial.leadMin))
  const [isChoosing, setIsChoosing] = useState(false)
  const [isPicked, setIsPicked] = useState(false)
  const change = (patch: Partial<DepartureAlert>) => setDraft({ ...draft, ...patch })

  const typed = { ...draft, leadMin: Number(lead) }
  const { error } = departureAlertSchema.safeParse(typed)
  const sound = error ? { ...draft, days: initial.days } : typed
  const { choices, instead, isSearching } = useRouteRides(sound, isChoosing)
  const isReplaced = !isPicked && instead !== undefined

  return {
    alert: isReplaced ? { ...typed, ...instead } : typed,
    change,
    choices,
    /** The ride that gave way, because it does not run in the window. */
    idleRide: isReplaced ? typed : null,
    isChanged: JSON.stringify(typed) !== JSON.stringify(initial),
    isChoosing,
    isSearching: isSearching && !isPicked,
    lead,
    pick: (ride: RouteRide) => {
      setIsChoosing(false)
      setIsPicked(true)
      if (scheduleKey(ride) !== scheduleKey(draft)) change({ ...ride, serviceTime: null })
    },
    setIsChoosing,
    setLead,
    wrongFields: error?.issues.map(({ path }) => path[0]) ?? [],
  }
}

export type AlertDraft = ReturnType<typeof useAlertDraft>
