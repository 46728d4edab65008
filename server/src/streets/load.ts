import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'

import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'
import { OSMTransform } from 'osm-pbf-parser-node'

import { streetGraphOf } from './buildGraph'
import type { Street } from './edges'
import type { StreetGraph } from './graph'
import { isFootpath, isWalkable, type Tags, TAGS_READ } from './walkable'

type OsmNode = { type: 'node'; id: number } & LatLon
type OsmWay = { type: 'way'; refs: number[]; tags?: Tags }
type OsmItem = OsmNode | OsmWay | { type?: 'relation' }

const scan = (file: string, visit: (item: OsmItem) => void) =>
  pipeline(
    createReadStream(file),
    new OSMTransform({ withTags: { node: false, way: [...TAGS_READ], relation: false } }),
    async (batches: AsyncIterable<OsmItem[]>) => {
      for await (const batch of batches) batch.forEach(visit)
    },
  )

/**
 * Reads the walkable ways of an OpenStreetMap extract that touch the region. The file is read
 * twice, ways and then nodes, because most of an extract's nodes belong to buildings.
 */
const readStreets = async (file: string): Promise<Street[]> => {
  const ways: Required<OsmWay>[] = []
  const nodes = new Map<number, LatLon | null>()
  await scan(file, (item) => {
    if (item.type !== 'way' || !item.tags || !isWalkable(item.tags)) return
    ways.push({ ...item, tags: item.tags })
    for (const id of item.refs) nodes.set(id, null)
  })
  await scan(file, (item) => {
    if (item.type === 'node' && nodes.has(item.id)) nodes.set(item.id, item)
  })

  return ways.flatMap(({ refs, tags }) => {
    // An extract cut at a boundary lacks some nodes. Joining across the gap would invent a street.
    const pieces: LatLon[][] = [[]]
    for (const id of refs) {
      const point = nodes.get(id)
      if (point) pieces.at(-1)!.push(point)
      else pieces.push([])
    }
    return pieces
      .filter((points) => points.some((point) => inRegion(point)))
      .map((points) => ({
        name: tags.name,
        stairs: tags.highway === 'steps',
        footpath: isFootpath(tags),
        points,
      }))
  })
}

/** Takes seconds and a few hundred megabytes, so run it on a worker thread that then ends. */
export const loadStreetGraph = async (file: string): Promise<StreetGraph> => {
  try {
    return streetGraphOf(await readStreets(file))
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause)
    throw new Error(`Cannot read streets from ${file} as an .osm.pbf file: ${reason}`, { cause })
  }
}
