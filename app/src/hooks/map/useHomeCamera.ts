import type { LatLon } from '@halfpast/contract/geo'
import { CITY_CENTRE } from '@halfpast/contract/region'
import { useState } from 'react'

const STREET_ZOOM = 15

/** Starts at the city centre, goes to the rider's first fix, and then moves only when asked. */
export const useHomeCamera = (rider: LatLon | null) => {
  const [camera, setCamera] = useState({ center: CITY_CENTRE, zoom: STREET_ZOOM })
  const [center, setCenter] = useState(CITY_CENTRE)

  const goTo = (point: LatLon) => {
    setCamera({ center: point, zoom: STREET_ZOOM })
    setCenter(point)
  }
  if (rider && camera.center === CITY_CENTRE) goTo(rider)

  return { camera, center, goTo, setCenter }
}
