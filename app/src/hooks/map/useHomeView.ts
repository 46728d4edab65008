import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { areaAround } from '@halfpast/contract/map'
import { CITY_CENTRE } from '@halfpast/contract/region'
import { useEffect, useState } from 'react'

import { SECOND_MS } from '@/constants/time'
import { useInFront } from '@/hooks/useInFront'

const STREET_ZOOM = 15
const WAIT_FOR_RIDER_MS = 2 * SECOND_MS
/** Further than a train goes between two fixes, so the rider has been away from the map. */
const ELSEWHERE_METERS = 1000

const viewAt = (center: LatLon) => ({
  area: areaAround(center),
  camera: { center, zoom: STREET_ZOOM },
  center,
})

/**
 * Opens at the rider's `spot`, and then moves only when asked or when they come back to it from
 * elsewhere. With no spot, or after a short wait, it opens at the city centre and goes to their
 * first fix. Under another screen it stays shut.
 */
export const useHomeView = (spot: LatLon | null | undefined) => {
  const [view, setView] = useState<ReturnType<typeof viewAt> | null>(null)
  const goTo = (point: LatLon) => setView(viewAt(point))

  const isWaiting = useInFront() && !view
  if (spot && (isWaiting || view?.camera.center === CITY_CENTRE)) goTo(spot)
  else if (spot === null && isWaiting) goTo(CITY_CENTRE)

  const [lastSpot, setLastSpot] = useState(spot)
  if (spot && spot !== lastSpot) {
    setLastSpot(spot)
    if (view && lastSpot && metersBetween(spot, lastSpot) > ELSEWHERE_METERS) goTo(spot)
  }

  useEffect(() => {
    if (!isWaiting) return undefined
    const timer = setTimeout(() => setView(viewAt(CITY_CENTRE)), WAIT_FOR_RIDER_MS)
    return () => clearTimeout(timer)
  }, [isWaiting])

  // Mapbox also reports a rest after each redraw, which must not draw the screen again.
  const settle = (center: LatLon, spanDegrees: number) => {
    const area = areaAround(center, spanDegrees)
    if (view && (area.level !== view.area.level || metersBetween(center, view.center) > 1))
      setView({ ...view, area, center })
  }

  return { goTo, settle, view }
}
