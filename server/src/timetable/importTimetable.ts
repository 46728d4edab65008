import { runOnce } from '../workers/pool'
import { readShapes, type ShapeRows } from './gtfs/readShapes'
import { packTimetable, readSchedule } from './gtfs/readTimetable'
import type { GtfsFiles } from './gtfs/table'
import { unzipGtfs } from './gtfs/unzip'

const SHAPES_TASK = new URL('./readShapes.task.ts', import.meta.url)
/** A smaller file is read sooner than a thread starts. */
const WORTH_A_THREAD_BYTES = 4 * 2 ** 20

/** Shapes are half of a feed, and depend on no other file. */
const readShapesAlongside = async (files: GtfsFiles) => {
  const bytes = files.get('shapes.txt')
  if (!bytes || bytes.length < WORTH_A_THREAD_BYTES) return readShapes(files)
  return runOnce<GtfsFiles, ShapeRows>(SHAPES_TASK, new Map([['shapes.txt', bytes]]))
}

export const importTimetable = async (zip: Uint8Array, version: string) => {
  const files = await unzipGtfs(zip)
  const [shapes, schedule] = await Promise.all([
    readShapesAlongside(files),
    Promise.resolve(files).then(readSchedule),
  ])
  return packTimetable(schedule, shapes, version)
}
