import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { FEED_NAMES, FEED_PATHS } from '@halfpast/server/live/decode/message'
import { expect, onTestFinished, test } from 'vitest'

import { recordedMessages, recordedZip } from '../../dev/recording'
import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'
import { serveOnLoopback } from '../support/staticFeed'

const NETWORK = `
  route GAWC train
    A      B      C      D      E
    08:00  08:03  08:06  08:09  08:12  every=5 until=08:20`

test('the record command saves the timetable and each feed, and refuses a used folder', async () => {
  const [zip, feeds] = [await gtfsZipOf(NETWORK), feedsOf({ at: '08:00' })]
  const feed = await serveOnLoopback(({ url }, response) => {
    const name = FEED_NAMES.find((one) => FEED_PATHS[one] === url)
    response.end(name ? feeds[name] : zip)
  })
  const folder = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(folder, { recursive: true }).then(feed.close))
  const record = () =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'dev/record.ts', folder, '--hours', '0.0001'],
      {
        env: { FEED_URL: feed.url },
      },
    )
  await record()
  const saved: string[] = []
  for await (const message of recordedMessages(folder)) saved.push(message.feed)

  expect(saved.toSorted()).toEqual(FEED_NAMES.toSorted())
  expect(await recordedZip(folder)).toEqual(zip)
  await expect(record()).rejects.toThrow('already exists')
})
