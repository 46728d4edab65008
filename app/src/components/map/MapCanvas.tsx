import { Afterwards } from '@/components/kit/Afterwards'
import { useIsDark } from '@/hooks/useThemeColor'
import type { MapViewProps } from '@/platform/map'
import { usePlatform } from '@/platform/platform'

/** A map that fills its parent. It is slow to start, so the rest of its screen comes first. */
export const MapCanvas = (props: Omit<MapViewProps, 'dark'>) => {
  const { MapView } = usePlatform()
  return (
    <Afterwards>
      <MapView
        dark={useIsDark()}
        {...props}
      />
    </Afterwards>
  )
}
