import { useIsDark } from '@/hooks/useThemeColor'
import type { MapViewProps } from '@/platform/map'
import { usePlatform } from '@/platform/platform'

/** A map that fills its parent. */
export const MapCanvas = (props: Omit<MapViewProps, 'dark'>) => {
  const { MapView } = usePlatform()
  return (
    <MapView
      dark={useIsDark()}
      {...props}
    />
  )
}
