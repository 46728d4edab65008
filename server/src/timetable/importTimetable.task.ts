import { importTimetable } from './importTimetable'

export default ({ zip, version }: { zip: Uint8Array; version: string }) =>
  importTimetable(zip, version)
