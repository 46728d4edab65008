import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import importTimetable from '@halfpast/server/timetable/importTimetable.task'

/** Adelaide Metro's timetable from a folder of real data, read on this thread. */
export const realTimetable = async (dataDir: string) =>
  importTimetable({
    zip: await readFile(join(dataDir, 'feed/static/latest/google_transit.zip')),
    version: 'real',
  })
