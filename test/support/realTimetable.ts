import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { importTimetable } from '@halfpast/server/timetable/importTimetable'

import { TIMETABLE_FILE } from '../../dev/sample/folder'

/** Adelaide Metro's timetable from a folder of real data. */
export const realTimetable = async (dataDir: string) =>
  importTimetable(await readFile(join(dataDir, TIMETABLE_FILE)), 'real')
