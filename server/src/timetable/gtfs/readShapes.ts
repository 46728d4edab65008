import type { LatLon } from '@halfpast/contract/geo'

import { sharedCopy } from '../../workers/shared'
import type { Faults } from '../timetable'
import { GrowingArray, groupRows, rowsInSequence, type Groups } from './columns'
import { noFaults } from './faults'
import { readTable, type GtfsFiles } from './table'
import { parseDistance, parseLat, parseLon, parseWhole } from './values'

/** `distance` is the feed's `shape_dist_traveled`, or NaN. */
export type MeasuredPoint = LatLon & { distance: number }

/** A path whose points are made only when they are asked for, since all of them together would fill the heap. */
export type Path = { length: number; points: () => MeasuredPoint[] }

/** shapes.txt as columns, in the file's order. */
export type ShapeRows = {
  indexById: Map<string, number>
  byShape: Groups
  sequence: Int32Array
  lat: Float64Array
  lon: Float64Array
  distance: Float32Array
  faults: Faults
}

export const readShapes = (files: GtfsFiles): ShapeRows => {
  const faults = noFaults()
  const indexById = new Map<string, number>()
  const shapes = new GrowingArray(Int32Array)
  const sequences = new GrowingArray(Int32Array)
  const lats = new GrowingArray(Float64Array)
  const lons = new GrowingArray(Float64Array)
  const distances = new GrowingArray(Float32Array)

  readTable(files, 'shapes.txt', faults, ({ required, optional }) => {
    const shapeId = required('shape_id')
    const lat = required('shape_pt_lat')
    const lon = required('shape_pt_lon')
    const sequence = required('shape_pt_sequence')
    const distance = optional('shape_dist_traveled')
    return (row) => {
      const id = shapeId(row)
      const order = parseWhole(sequence(row))
      const pointLat = parseLat(lat(row))
      const pointLon = parseLon(lon(row))
      const along = parseDistance(distance(row))
      let shape = indexById.get(id)
      if (shape === undefined) indexById.set(id, (shape = indexById.size))
      shapes.push(shape)
      sequences.push(order)
      lats.push(pointLat)
      lons.push(pointLon)
      distances.push(along)
    }
  })

  return {
    indexById,
    byShape: groupRows(shapes.filled(), indexById.size),
    sequence: sharedCopy(Int32Array, sequences.filled()),
    lat: sharedCopy(Float64Array, lats.filled()),
    lon: sharedCopy(Float64Array, lons.filled()),
    distance: sharedCopy(Float32Array, distances.filled()),
    faults,
  }
}

/** The shapes that have at least two points, by id. */
export const pathsOf = ({ indexById, byShape, sequence, lat, lon, distance }: ShapeRows) => {
  const pointsOf = (rows: Int32Array) => {
    const points: MeasuredPoint[] = []
    for (const row of rows)
      points.push({ lat: lat[row]!, lon: lon[row]!, distance: distance[row]! })
    return points
  }
  const paths = new Map<string, Path>()
  for (const [id, shape] of indexById) {
    const rows = rowsInSequence(byShape, shape, sequence)
    if (rows.length > 1) paths.set(id, { length: rows.length, points: () => pointsOf(rows) })
  }
  return paths
}
