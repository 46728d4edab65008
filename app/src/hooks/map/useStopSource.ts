import type { LatLon } from '@halfpast/contract/geo'

import { useIsDark } from '@/hooks/useThemeColor'
import { openStop } from '@/navigation/transit'
import type { MapSource } from '@/platform/map'
import { ringSource } from '@/utils/map/sources'

/** Stops as rings, each of which leads to its Stop. */
export const useStopSource = (
  stops: (LatLon & { id: string })[] | undefined,
  fromZoom: number,
): MapSource => {
  const dark = useIsDark()
  return {
    ...ringSource('stops', stops ?? [], dark, fromZoom),
    onPress: ({ id }) => openStop(String(id)),
  }
}
