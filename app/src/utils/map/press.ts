import { metersBetween, type LatLon } from '@halfpast/contract/geo'
import type { Feature } from 'geojson'

import type { MapLayer, MapSource } from '@/platform/map'

/** Half of a 44-point tap box. */
const THUMB_REACH = 22

/** What a renderer has drawn of some layers, up to `reach` points from the tap on each side. */
type FindDrawn = (layerIds: string[], reach: number) => Feature[] | Promise<Feature[]>

const isLabel = ({ layout }: MapLayer) => layout?.['text-field'] !== undefined

/**
 * Gives a tap to the label under it, or else to the nearest point in reach, of whichever source. A
 * thumb covers the stops on both sides of a road, and the bus between them.
 */
export const pressMap = async (sources: MapSource[], tap: LatLon, findDrawn: FindDrawn) => {
  const metersTo = ({ geometry }: Feature) => {
    const [lon = 0, lat = 0] = geometry.type === 'Point' ? geometry.coordinates : []
    return metersBetween(tap, { lat, lon })
  }
  const nearest = async (reach: number, isWanted: (layer: MapLayer) => boolean) => {
    const hits = await Promise.all(
      sources.map(async ({ layers, onPress }) => {
        const layerIds = layers.filter(isWanted).map(({ id }) => id)
        if (!onPress || layerIds.length === 0) return []
        return (await findDrawn(layerIds, reach)).map((feature) => ({ feature, onPress }))
      }),
    )
    return hits.flat().sort((a, b) => metersTo(a.feature) - metersTo(b.feature))[0]
  }

  const hit = (await nearest(1, isLabel)) ?? (await nearest(THUMB_REACH, () => true))
  hit?.onPress(hit.feature.properties ?? {})
}
