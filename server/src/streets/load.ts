import { inRegion } from '@halfpast/contract/region'

import { GrowingArray } from '../timetable/gtfs/columns'
import { reasonOf } from '../util/reasonOf'
import { indexInSorted } from '../util/sorted'
import { graphOfWays } from './buildGraph'
import { scannerOf } from './extract'
import { type StreetGraph, toUnits } from './graph'
import { factsOf, isWalkable, TAGS_READ } from './walkable'
import { vertexAt, type WayFacts, type WaySet } from './ways'

const MISSING = -1

/**
 * Reads the walkable ways of an OpenStreetMap extract that touch the region. The file is read
 * twice, ways and then nodes, because most of an extract's nodes belong to buildings.
 */
const readWays = async (file: string): Promise<WaySet> => {
  const scan = scannerOf(file, TAGS_READ)
  const found: { facts: WayFacts; start: number; end: number }[] = []
  const refs = new GrowingArray<Float64Array>(Float64Array)
  await scan('way', (item) => {
    if (!item.tags || !isWalkable(item.tags)) return
    const start = refs.length
    for (const id of item.refs) refs.push(id)
    found.push({ facts: factsOf(item.tags), start, end: refs.length })
  })

  const ids = refs.filled().toSorted()
  const set: WaySet = { ways: [], lat: [], lon: [] }
  const vertexOfId = new Int32Array(ids.length).fill(MISSING)
  await scan('node', (item) => {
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

/** Takes seconds and a few hundred megabytes, so the server runs it in a process that then ends. */
export const loadStreetGraph = async (file: string): Promise<StreetGraph> => {
  try {
    return graphOfWays(await readWays(file))
  } catch (cause) {
    throw new Error(`Cannot read streets from ${file} as an .osm.pbf file: ${reasonOf(cause)}`, {
      cause,
    })
  }
}
