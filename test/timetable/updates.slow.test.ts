import { cp, readFile, writeFile } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { join } from 'node:path'

import { DAY_MS, HOUR_MS } from '@halfpast/contract/time'
import { describe, expect, test } from 'vitest'

import {
  A_TO_B,
  cutOff,
  failure,
  htmlPage,
  scratchFolder,
  startFeed,
  startServer,
  zipOfVersion,
} from '../server/faultyFeed'
import { gtfsZipOf, zipOf } from '../support/network'

const ZIP = 'google_transit.zip'

test('the zip is downloaded only when the version changes', async () => {
  const feed = await startFeed()
  const server = await startServer(feed.url)
  await server.context.timetable.refresh()
  expect(feed.asked.filter((name) => name === ZIP)).toHaveLength(1)

  await feed.publish(2)
  await server.context.timetable.refresh()
  expect(await server.version()).toBe('2')
})

test('no broken download replaces the last good timetable, in memory or on disk', async () => {
  const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
  const server = await startServer(feed.url, cacheDir)
  const badRow = await gtfsZipOf('route 100\n A B\n 08:00 07:00')
  const truncated = (await zipOfVersion(2)).subarray(0, 400)
  const faults = [
    ...[htmlPage, failure, cutOff, ''].map((answer) => ({ 'version.txt': answer })),
    ...[htmlPage, failure, cutOff, '', truncated, await zipOf({}), badRow].map((answer) => ({
      [ZIP]: answer,
    })),
  ]
  for (const fault of faults) {
    Object.assign(await feed.publish(2), fault)
    await server.context.timetable.refresh()
    expect(await server.version()).toBe('1')
  }
  expect(server.log().match(/Could not update the timetable/g)).toHaveLength(faults.length)
  expect(server.log()).toContain("stop_times.txt, line 3: the trip's times run backwards")
  expect(await (await startServer(feed.url, cacheDir)).version()).toBe('1')

  await feed.publish(2)
  await server.context.timetable.refresh()
  expect(await server.version()).toBe('2')
})

test('a version that is published ahead waits for its first day, also over a restart', async () => {
  const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
  const server = await startServer(feed.url, cacheDir)
  const answers = await feed.publish(2)
  answers[ZIP] = await gtfsZipOf(`
    service next days=daily from=2027-03-03 add=2027-01-26
    route 100 service=next
      A      B
      08:00  08:30`)
  await server.context.timetable.refresh()
  expect(await server.version()).toBe('1')
  expect(server.log()).toContain('version 2 does not cover 2027-03-02')
  await server.context.timetable.refresh()
  expect(feed.asked.filter((name) => name === ZIP)).toHaveLength(2)
  const restarted = await startServer(feed.url, cacheDir)
  await restarted.context.timetable.refresh()
  expect(await restarted.version()).toBe('1')

  server.advance(DAY_MS)
  await server.context.timetable.refresh()
  expect(await server.version()).toBe('2')
})

test("a version that starts today waits for last night's services to end", async () => {
  const feed = await startFeed()
  const publish = async (version, dates) => {
    const answers = await feed.publish(version)
    answers[ZIP] = await gtfsZipOf(`
      service season days=daily ${dates}
      route 100 service=season
              A      B
        last  24:20  24:45
      route COACH regional service=season
              C      D
              22:00  31:00`)
  }
  await publish(1, 'to=2027-03-02')
  const { advance, app, context, version } = await startServer(feed.url)
  await publish(2, 'from=2027-03-03')

  advance(Date.parse('2027-03-03T00:05:00+10:30') - context.clock.now())
  await context.timetable.refresh()
  expect((await app.inject('/departures?stopId=A')).json().departures).toMatchObject([
    { tripId: 'last', serviceDate: '2027-03-02' },
  ])

  advance(2 * HOUR_MS)
  await context.timetable.refresh()
  expect(await version()).toBe('2')
})

test('with no feed and no cache the server answers 503, until it gets a timetable by itself', async () => {
  const feed = await startFeed()
  feed.answers['version.txt'] = failure
  const server = await startServer(feed.url)
  for (const url of ['/health', '/stops', '/departures?stopId=A', '/vehicles', '/trains/lines']) {
    const reply = await server.app.inject(url)
    expect([reply.statusCode, reply.json().error.code]).toEqual([503, 'no_timetable'])
  }
  await feed.publish(1)
  await expect.poll(server.version, { timeout: 30_000 }).toBe('1')
})

test('under load, every board and plan comes whole from one timetable or the next', async () => {
  const feed = await startFeed()
  const { app, context } = await startServer(feed.url)
  const seen = new Set<string>()
  const look = async () => {
    const [departure] = (await app.inject('/departures?stopId=A')).json().departures
    const [journey] = (await app.inject({ method: 'POST', url: '/plan', body: A_TO_B })).json()
      .itineraries
    const { tripId } = journey.legs.find((leg) => leg.tripId)
    seen.add(`${departure.tripId} ${departure.scheduledAt.slice(11, 16)}`)
    seen.add(`${tripId} ${journey.departAt.slice(11, 16)}`)
  }
  const done = new AbortController()
  const riders = Array.from({ length: 4 }, async () => {
    while (!done.signal.aborted) await look()
  })
  await look()
  await feed.publish(2)
  await context.timetable.refresh()
  await look()
  done.abort()
  await Promise.all(riders)
  expect(seen).toEqual(new Set(['100-0801 08:01', '100-0802 08:02']))
})

describe('the cache', () => {
  test('spares a restart the download, and the network altogether', async () => {
    const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
    await startServer(feed.url, cacheDir)
    expect(await (await startServer(feed.url, cacheDir)).version()).toBe('1')
    feed.answers['version.txt'] = cutOff
    expect(await (await startServer(feed.url, cacheDir)).version()).toBe('1')
    expect(feed.asked.filter((name) => name === ZIP)).toHaveLength(1)
  })

  test('is served while a new zip drips in, and then gives way to it', async () => {
    const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
    await startServer(feed.url, cacheDir)
    const zip = await zipOfVersion(2)
    const dripping: ServerResponse[] = []
    const answers = await feed.publish(2)
    answers[ZIP] = (response) => response.write(zip.subarray(0, 9), () => dripping.push(response))

    const restarted = await startServer(feed.url, cacheDir)
    await expect.poll(() => dripping, { timeout: 30_000 }).toHaveLength(1)
    expect((await restarted.app.inject('/departures?stopId=A')).json().departures).toHaveLength(1)
    expect(await restarted.version()).toBe('1')

    dripping[0]!.end(zip.subarray(9))
    await expect.poll(restarted.version, { timeout: 30_000 }).toBe('2')
  })

  test('that version 1.0 wrote opens whole, with no download', async () => {
    const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
    await cp(new URL('cachedByVersion1', import.meta.url), cacheDir, {
      recursive: true,
    })
    const label = join(cacheDir, 'timetable.json')
    await writeFile(label, (await readFile(label, 'utf8')).replace('http://feed.invalid', feed.url))
    const { app, context } = await startServer(feed.url, cacheDir)
    await context.timetable.refresh()

    expect((await app.inject('/departures?stopId=A')).json().departures).toMatchObject([
      { tripId: 'cached', headsign: 'Gawler', scheduledAt: '2027-03-02T08:00:00+10:30' },
    ])
    expect((await app.inject('/health')).json().timetable).toMatchObject({
      version: '1',
      droppedRecords: 0,
    })
    expect(feed.asked).not.toContain(ZIP)
  })

  test.each(['timetable.zip', 'timetable.json'])(
    'is passed over when %s is damaged',
    async (file) => {
      const [feed, cacheDir] = [await startFeed(), await scratchFolder()]
      await startServer(feed.url, cacheDir)
      await writeFile(join(cacheDir, file), 'junk')
      const restarted = await startServer(feed.url, cacheDir)
      expect(await restarted.version()).toBe('1')
      expect(restarted.log()).toContain('Could not read the cached timetable')
    },
  )

  test('that cannot be written does not keep the timetable from riders', async () => {
    const notAFolder = join(await scratchFolder(), 'file')
    await writeFile(notAFolder, '')
    const server = await startServer((await startFeed()).url, notAFolder)
    expect(await server.version()).toBe('1')
    expect(server.log()).toContain('Could not cache the timetable')
  })
})
