import { usePreferences } from '@/stores/preferences'
import { distanceText } from '@/utils/distanceText'

/** Writes a distance in the rider's units. */
export const useDistanceText = () => {
  const units = usePreferences((preferences) => preferences.units)
  return (meters: number) => distanceText(meters, units)
}
