import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { FEED_NAMES, FEED_PATHS } from '@halfpast/server/live/decode/message'
import { expect, onTestFinished, test } from 'vitest'

import { coverageOf, scoreOf } from '../../bench/replay/score'
import { replaySimulated } from '../../bench/replay/simulatedDay'
import { hindsightWitness, simulatorWitness } from '../../bench/replay/witnesses'
import { recordedMessages, recordedZip } from '../../dev/recording'
import { gtfsZipOf, timetableOf } from '../support/network'
import { feedsOf, secOf, TUESDAY } from '../support/realtime'
import { serveOnLoopback } from '../support/staticFeed'

const NETWORK = `
  route GAWC train
    A      B      C      D      E
    08:00  08:03  08:06  08:09  08:12  every=5 until=08:20`

test.each([
  [179, -30, 1],
  [179, -31, 0],
  [179, 90, 1],
  [179, 91, 0],
  [180, 150, 1],
  [899, -90, 1],
  [899, 271, 0],
])(
  'with %i s to go, a vehicle %i s later than estimated scores %i',
  (trueSec, laterSec, accuracy) => {
    const { buckets } = scoreOf(
      [{ askedSec: 0, trueSec, agency: 0, ours: trueSec - laterSec }],
      'ours',
    )

    expect(buckets.filter(({ count }) => count > 0)).toEqual([
      { count: 1, accuracy, errorSec: Math.abs(laterSec) },
    ])
  },
)

test('coverage counts both ends of the range', () => {
  expect(
    coverageOf([9, 10, 20, 21].map((trueSec) => ({ trueSec, likely: { fromSec: 10, toSec: 20 } }))),
  ).toBe(0.5)
})

test("arrivals read from a replay's positions are close to the simulator's own", async () => {
  const timetable = timetableOf(NETWORK)
  const [hindsight, truth] = [hindsightWitness(timetable), simulatorWitness(timetable, 7)]
  await replaySimulated(timetable, 7, secOf('07:55'), secOf('08:40'), hindsight)
  const errors = timetable.trips.ids.flatMap((_, trip) =>
    [1, 2, 3].flatMap((call) => {
      const run = { trip, serviceDate: TUESDAY }
      const seenSec = hindsight.arrivalSec(run, call)
      return seenSec === undefined ? [] : Math.abs(seenSec - truth.arrivalSec(run, call)!)
    }),
  )

  expect(errors.length).toBeGreaterThanOrEqual(9)
  expect(Math.max(...errors)).toBeLessThan(20)
})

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
