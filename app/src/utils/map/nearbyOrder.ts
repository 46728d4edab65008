import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import { STATION_FIRST_METERS, type NearbyStop } from '@halfpast/contract/network'

/** Nearest first, but a railway station close by leads, and stops for school buses alone come last. */
export const orderNearby = (stops: NearbyStop[], center: LatLon) => {
  const meters = (stop: NearbyStop) => metersBetween(center, stop)
  const rank = (stop: NearbyStop) =>
    stop.mode === 'train' && meters(stop) <= STATION_FIRST_METERS ? -1 : Number(stop.reserved)
  return [...stops].sort((a, b) => rank(a) - rank(b) || meters(a) - meters(b))
}
