import { readTimetable } from './gtfs/readTimetable'
import { unzipGtfs } from './gtfs/unzip'

export type TimetableZip = { zip: Uint8Array; version: string }

const importTimetable = async ({ zip, version }: TimetableZip) =>
  readTimetable(await unzipGtfs(zip), version)

export default importTimetable
