import { type LatLon, metersBetween } from '@halfpast/contract/geo'
import type { Itinerary } from '@halfpast/contract/plan'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useState } from 'react'

import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useLiveRoute } from '@/hooks/saved/useLiveRoute'
import { useNow } from '@/hooks/useNow'
import { arriveMs, departMs, ridesOf } from '@/utils/plan/options'
import type { DirectedRoute } from '@/utils/saved/savedRoute'

const SET_OUT_METERS = 200
/** Time enough for a rider who got on to be seen moving. */
const PULLING_AWAY_MS = 2 * MINUTE_MS
const RUNNING_LATE_MS = 15 * MINUTE_MS

interface Shown {
  options: Itinerary[]
  /** Where the rider was when the first of them became the one to take. */
  from: LatLon | null
}

const mayBeOn = ({ from, options: [trip] }: Shown, position: LatLon | null, nowMs: number) => {
  const ride = trip && ridesOf(trip)[0]
  if (!ride) return false
  if (from && position && metersBetween(from, position) > SET_OUT_METERS)
    return nowMs < arriveMs(trip) + RUNNING_LATE_MS
  return nowMs > departMs(trip) && nowMs < Date.parse(ride.startAt) + PULLING_AWAY_MS
}

const keyOf = (options: Itinerary[]) => options.map(({ departAt, id }) => id + departAt).join()

/** A saved route's coming trips, or the ones shown before them while the rider may be on their way. */
export const useOpenedRoute = (route: DirectedRoute) => {
  const { position, status } = useRiderLocation()
  const now = useNow()
  const [shown, setShown] = useState<Shown>({ from: null, options: [] })
  const [trip] = shown.options

  // A phone that has just been woken on the bus has yet to find itself.
  const isFinding = status === 'finding' && shown.from && trip && now < arriveMs(trip)
  const isUnderWay = isFinding || mayBeOn(shown, position, now)
  const coming = useLiveRoute(route, !isUnderWay)
  if (isUnderWay) return { ...coming, options: shown.options }

  const { lead, options } = coming
  const hasSameLead = trip?.id === lead?.id
  const from = (hasSameLead ? shown.from : null) ?? position
  if (from !== shown.from || keyOf(options) !== keyOf(shown.options)) setShown({ from, options })
  return coming
}
