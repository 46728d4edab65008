import type { LatLon } from '@halfpast/contract/geo'

import { sharedArray } from '../../workers/shared'
import type { Faults } from '../timetable'
import { groupRows, rowsInSequence, type Groups } from './columns'
import { noFaults } from './faults'
import { mostRowsIn, readTable, type GtfsFiles } from './table'
import { parseDistance, parseLat, parseLon, parseWhole } from './values'

/** `distance` is the feed's `shape_dist_traveled`, or NaN. */
export type MeasuredPoint = LatLon & { distance: number }

/** A path whose points are made only when they are asked for, since all of them together would fill the heap. */
export type Path = { length: number; points: () => MeasuredPoint[] }

/** shapes.txt as columns, in the file's order. A column may be longer than the rows in it. */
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
  const room = mostRowsIn(files, 'shapes.txt')
  let count = 0
  const shapes = sharedArray(Int32Array, room)
  const sequences = sharedArray(Int32Array, room)
  const lats = sharedArray(Float64Array, room)
  const lons = sharedArray(Float64Array, room)
  const distances = sharedArray(Float32Array, room)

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
      shapes[count] = shape
      sequences[count] = order
      lats[count] = pointLat
      lons[count] = pointLon
      distances[count] = along
      count++
    }
  })

  return {
    indexById,
    byShape: groupRows(shapes.subarray(0, count), indexById.size),
    sequence: sequences,
    lat: lats,
    lon: lons,
    distance: distances,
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
