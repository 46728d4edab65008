import { setTimeout } from 'node:timers/promises'
import { parseArgs } from 'node:util'

import { HOUR_MS, secFromMs } from '@halfpast/contract/time'
import { download } from '@halfpast/server/feed/download'
import { createPoller } from '@halfpast/server/feed/poll'
import { FEED_NAMES, FEED_PATHS } from '@halfpast/server/live/decode/message'
import { FEED_LIMITS, POLL_MS } from '@halfpast/server/live/service'
import { readSettings } from '@halfpast/server/settings'

import { recorderInto, startRecording } from './recording'

const ZIP_LIMITS = { timeoutMs: 300_000, maxBytes: 200_000_000 }
const MOST_HOURS = 7 * 24

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { hours: { type: 'string', default: '4' } },
})
const [folder] = positionals
const hours = Number(values.hours)
if (!folder || !(hours > 0 && hours <= MOST_HOURS)) {
  console.error(`Usage: npm run record -- NEW_FOLDER [--hours N], with N up to ${MOST_HOURS}`)
  process.exit(2)
}

const { feedUrl } = readSettings(process.env)
const zip = await download(`${feedUrl}/static/latest/google_transit.zip`, ZIP_LIMITS)
await startRecording(folder, zip)
const save = recorderInto(folder)
let saved = 0

const pollers = FEED_NAMES.map((feed) =>
  createPoller({
    intervalMs: POLL_MS[feed],
    task: async (signal) => {
      const bytes = await download(feedUrl + FEED_PATHS[feed], { ...FEED_LIMITS, signal })
      if (await save({ sec: secFromMs(Date.now()), feed, bytes })) saved++
    },
    onError: (error) => console.error(`${feed}: ${String(error)}`),
  }),
)

console.log(`Recording ${feedUrl} for ${hours} h. Ctrl-C stops early and keeps what is saved.`)
await Promise.all([setTimeout(hours * HOUR_MS), ...pollers.map(({ poll }) => poll())])
await Promise.all(pollers.map(({ stop }) => stop()))
console.log(`Saved ${saved} messages. Score them with: npx tsx bench/estimates.bench.ts ${folder}`)
