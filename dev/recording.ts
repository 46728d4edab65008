/**
 * A recording is a folder with the timetable's zip, and a file for each new message of a live
 * feed, named after the epoch second at which it was fetched: "1804100415.positions".
 */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { FEED_NAMES, type FeedName } from '@halfpast/server/live/decode/message'

const TIMETABLE_FILE = 'google_transit.zip'

export type Message = { sec: number; feed: FeedName; bytes: Uint8Array }

export const startRecording = async (folder: string, zip: Uint8Array) => {
  await mkdir(folder, { recursive: true })
  // Messages already there would not fit another timetable, so a used folder is refused.
  await writeFile(join(folder, TIMETABLE_FILE), zip, { flag: 'wx' })
}

/** Gives a function that saves a message if it is new, and says whether it was. */
export const recorderInto = (folder: string) => {
  const latest = new Map<FeedName, Uint8Array>()
  return async ({ sec, feed, bytes }: Message) => {
    const previous = latest.get(feed)
    if (previous && Buffer.compare(previous, bytes) === 0) return false
    await writeFile(join(folder, `${sec}.${feed}`), bytes)
    latest.set(feed, bytes)
    return true
  }
}

export const recordedZip = (folder: string) => readFile(join(folder, TIMETABLE_FILE))

/** In the order that they were fetched. */
export const recordedMessages = async function* (folder: string): AsyncGenerator<Message> {
  for (const file of (await readdir(folder)).toSorted()) {
    const feed = FEED_NAMES.find((name) => file.endsWith(`.${name}`))
    if (feed) yield { sec: Number.parseInt(file), feed, bytes: await readFile(join(folder, file)) }
  }
}
