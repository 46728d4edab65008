import { writeFileSync } from 'node:fs'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { accuracyReplySchema } from '@halfpast/contract/accuracy'
import { DAY_MS, MINUTE_MS } from '@halfpast/contract/time'
import { noExperience } from '@halfpast/server/live/learn/experience'
import { openExperience } from '@halfpast/server/live/learn/store'
import { expect, onTestFinished, test, vi } from 'vitest'

import { gtfsZipOf } from '../support/network'
import { startStack } from '../support/stack'
import { morningOf, NETWORK, watchMorning } from './railway'

vi.mock('node:fs/promises', { spy: true })

const newCache = async () => {
  const cacheDir = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(cacheDir, { recursive: true }))
  const log = { warn: vi.fn() }
  const open = (clock = Date) => openExperience({ cacheDir, clock, log })
  return { cacheDir, file: join(cacheDir, 'experience.jsonl.gz'), log, open }
}

const usedCache = async () => {
  const cache = await newCache()
  const { experience, close } = await cache.open()
  await watchMorning(experience, '2027-03-01')
  await close()
  return { ...cache, experience }
}

test('GET /accuracy scores each source, across a restart, for 7 days', async () => {
  const { cacheDir } = await newCache()
  const options = { zip: await gtfsZipOf(NETWORK), settings: { CACHE_DIR: cacheDir } }
  const first = await startStack({ ...options, at: '2027-03-02T05:58:00+10:30' })
  expect(await first.get('/accuracy')).toEqual({ from: '2027-02-24', to: '2027-03-02', modes: [] })
  // Every train loses 5 minutes before B, and the agency has it 2 minutes later still.
  const polls = morningOf('2027-03-02', {
    hopSec: ({ call }) => (call === 1 ? 480 : 180),
    agency: () => 120,
  })
  await first.setFeeds((nowSec) => polls.find(({ sec }) => sec >= nowSec).feeds)
  for (const { sec } of polls.slice(0, 70)) await first.advance(sec * 1000 - first.clock.now())
  const reply = accuracyReplySchema.parse(await first.get('/accuracy'))
  await first.close()

  const [{ mode, score, horizons }] = reply.modes
  const { timetable, agency, halfpast, likely } = horizons[0]
  expect([mode, score.agency]).toEqual(['train', 0])
  expect(timetable).toMatchObject({ count: halfpast.count, accurate: 0 })
  expect(timetable.meanErrorSec).toBeCloseTo(260, -1.3)
  expect(agency.meanErrorSec).toBeCloseTo(130, -1.3)
  expect(halfpast.meanErrorSec).toBeLessThan(60)
  expect(likely.coverage).toBeGreaterThan(0.5)

  const second = await startStack({ ...options, at: '2027-03-08T12:00:00+10:30' })
  expect((await second.get('/accuracy')).modes).toEqual(reply.modes)
  await second.advance(DAY_MS)
  expect((await second.get('/accuracy')).modes).toEqual([])
  await second.close()
})

test('what was learnt comes back whole', async () => {
  const { open, experience, log } = await usedCache()
  const again = await open()
  await again.close()

  expect(again.experience).toEqual(experience)
  expect(log.warn).not.toHaveBeenCalled()
})

test('it is saved every 10 minutes, so a crash loses little', async () => {
  const { open, file } = await newCache()
  let nowMs = 0
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const { experience, close } = await open({ now: () => nowMs })
  await watchMorning(experience, '2027-03-01')
  nowMs = 10 * MINUTE_MS
  await vi.runOnlyPendingTimersAsync()

  expect((await vi.waitFor(() => readFile(file), 10_000)).length).toBeGreaterThan(1000)
  await close()
})

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -100)],
  ['with one bit changed', (bytes) => bytes.map((byte, at) => (at === 500 ? byte ^ 1 : byte))],
  ['empty', () => ''],
  ['of another version', () => gzipSync('{"version":0,"date":"","tallies":[]}')],
])('a file that is %s is logged, and learning starts afresh', async (_, damage) => {
  const { open, file, log } = await usedCache()
  await writeFile(file, damage(await readFile(file)))
  const { experience, close } = await open()
  await close()

  expect(experience).toEqual(noExperience())
  expect(log.warn).toHaveBeenCalledOnce()
})

test('a save that fails is logged, and leaves the last file whole', async () => {
  const { open, file, log } = await usedCache()
  const saved = await readFile(file)
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    writeFileSync(path, 'half')
    throw new Error('ENOSPC')
  })
  const { experience, close } = await open()
  await watchMorning(experience, '2027-03-02')
  await close()

  expect(log.warn).toHaveBeenCalledOnce()
  expect(await readFile(file)).toEqual(saved)
})
