import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'

import type { LatLon } from '@halfpast/contract/geo'
import { inRegion } from '@halfpast/contract/region'
import { OSMTransform } from 'osm-pbf-parser-node'

import { GrowingArray } from '../timetable/gtfs/columns'
import { graphOfWays } from './buildGraph'
import { type StreetGraph, toUnits } from './graph'
import { factsOf, isWalkable, type Tags, TAGS_READ } from './walkable'
import { vertexAt, type WayFacts, type WaySet } from './ways'

const MISSING = -1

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

const indexInSorted = (values: ArrayLike<number>, value: number) => {
  let low = 0
  for (let high = values.length; low < high;) {
    const middle = (low + high) >> 1
    if (values[middle]! < value) low = middle + 1
    else high = middle
  }
  return values[low] === value ? low : -1
}

/**
 * Reads the walkable ways of an OpenStreetMap extract that touch the region. The file is read
 * twice, ways and then nodes, because most of an extract's nodes belong to buildings.
 */
const readWays = async (file: string): Promise<WaySet> => {
  const found: { facts: WayFacts; start: number; end: number }[] = []
  const refs = new GrowingArray<Float64Array>(Float64Array)
  await scan(file, (item) => {
    if (item.type !== 'way' || !item.tags || !isWalkable(item.tags)) return
    const start = refs.length
    for (const id of item.refs) refs.push(id)
    found.push({ facts: factsOf(item.tags), start, end: refs.length })
  })

  const ids = refs.filled().toSorted()
  const set: WaySet = { ways: [], lat: [], lon: [] }
  const vertexOfId = new Int32Array(ids.length).fill(MISSING)
  await scan(file, (item) => {
    if (item.type !== 'node') return
    const at = indexInSorted(ids, item.id)
    if (at < 0) return
    vertexOfId[at] = set.lat.push(toUnits(item.lat)) - 1
    set.lon.push(toUnits(item.lon))
  })

  for (const { facts, start, end } of found) {
    const left = Array.from(
      refs.values.subarray(start, end),
      (id) => vertexOfId[indexInSorted(ids, id)]!,
    )
    // An extract cut at a boundary lacks some nodes. Joining across the gap would invent a street.
    while (left.length > 1) {
      const gap = left.indexOf(MISSING)
      const vertices = left.splice(0, gap < 0 ? left.length : gap)
      left.shift()
      if (vertices.length > 1 && vertices.some((vertex) => inRegion(vertexAt(set, vertex)))) {
        set.ways.push({ vertices, ...facts })
      }
    }
  }
  return set
}

/** Takes seconds and a few hundred megabytes, so run it on a worker thread that then ends. */
export const loadStreetGraph = async (file: string): Promise<StreetGraph> => {
  try {
    return graphOfWays(await readWays(file))
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause)
    throw new Error(`Cannot read streets from ${file} as an .osm.pbf file: ${reason}`, { cause })
  }
}
