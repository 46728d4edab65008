import { CITY_CENTRE } from '@halfpast/contract/region'

import { MapCanvas } from '@/components/map/MapCanvas'
import { useLegSources } from '@/hooks/plan/useLegSources'
import { useThemeColor } from '@/hooks/useThemeColor'
import type { Fix } from '@/platform/fixes'
import type { MapCamera } from '@/platform/map'
import { locate, pathOf } from '@/utils/guidance/path'
import type { Progress } from '@/utils/guidance/progress'
import { pathSource, riderSource } from '@/utils/map/sources'

/** Keeps the rider low on the screen, with the way ahead in view under the instruction. */
const COVERED = { bottom: 0, top: 200 }

export const GuidanceMap = ({ fix, progress }: { fix: Fix | null; progress: Progress }) => {
  const { aboard, alongMeters, legIndex, legs } = progress
  const leg = legs[legIndex] ?? legs.at(-1)
  const center = fix ?? leg?.from ?? CITY_CENTRE
  const color = useThemeColor('accent')
  const underfoot =
    leg?.kind === 'walk' && !leg.approximate ? [{ color, points: pathOf(leg.polyline).points }] : []
  const camera: MapCamera = {
    center,
    heading:
      (aboard ? null : fix?.heading) ?? (leg && locate(leg.polyline, center, alongMeters).bearing),
    pitch: aboard ? 40 : 60,
    zoom: aboard ? 14.5 : 17.5,
  }

  return (
    <MapCanvas
      buildings
      camera={camera}
      covered={COVERED}
      sources={[
        ...useLegSources(legs),
        pathSource('underfoot', underfoot, 'wide'),
        riderSource(fix),
      ]}
    />
  )
}
