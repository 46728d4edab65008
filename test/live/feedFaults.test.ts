import type { ServerResponse } from 'node:http'

import { vehiclesOf } from '@halfpast/server/boards/vehicles'
import { FEED_NAMES, FEED_PATHS } from '@halfpast/server/live/decode/message'
import { createLive } from '@halfpast/server/live/service'
import { expect, onTestFinished, test, vi } from 'vitest'

import { encodeFeed } from '../../dev/simulator/feeds'
import { timetableOf } from '../support/network'
import { feedsOf, pointOnTrip, secOf, type LiveDescription } from '../support/realtime'
import { serveOnLoopback } from '../support/staticFeed'
import { printedBoard } from './printed'

const NETWORK = `
  route 174
        A      B
    t1  08:30  08:50
    t2  08:40  09:00`
const timetable = timetableOf(NETWORK)

const AT_EIGHT: LiveDescription = {
  at: '08:00',
  updates: [
    { tripId: 't1', stops: 'A 08:34' },
    { tripId: 't2', cancelled: true },
  ],
  positions: [{ tripId: 't1', ...pointOnTrip(timetable, 't1', 0) }],
  alerts: [{ header: 'Works', routeIds: ['174'] }],
}
const LIVE_BOARD = ['t1 08:34 late 4', 't2 08:40 cancelled']

type Answer = (response: ServerResponse, bytes: Uint8Array) => unknown
const honestly: Answer = (response, bytes) => response.end(bytes)

/** The real live service, having read AT_EIGHT from a loopback feed. */
const startLive = async (timeoutMs?: number) => {
  let [nowSec, feeds, answer, current] = [secOf('08:00'), feedsOf(AT_EIGHT), honestly, timetable]
  const feed = await serveOnLoopback(({ url }, response) => {
    answer(response, feeds[FEED_NAMES.find((name) => FEED_PATHS[name] === url)!])
  })
  const log = { warn: vi.fn(), error: vi.fn() }
  const onSwap = vi.fn()
  const live = createLive({
    feedUrl: feed.url,
    clock: { now: () => nowSec * 1000 },
    timetable: { current: () => current, onSwap },
    log,
    timeoutMs,
  })
  onTestFinished(() => live.stop().then(feed.close))
  const swap = (next: typeof timetable) => onSwap.mock.calls[0]![0]((current = next))
  await swap(timetable)
  await live.refresh()

  const lookAt = async (time: string, served?: LiveDescription, how = honestly) => {
    nowSec = secOf(time)
    feeds = served ? feedsOf(served) : feeds
    answer = how
    await live.refresh()
    const view = live.current()
    return {
      board: printedBoard(view, 'A'),
      vehicles: vehiclesOf(view).vehicles.length,
      alerts: view.snapshot.alerts.length,
      liveAvailable: view.snapshot.liveAvailable,
    }
  }
  return { live, log, lookAt, swap }
}

test('a frozen feed loses its predictions, then its vehicles, keeps its cancellations, and recovers', async () => {
  const { lookAt } = await startLive()
  const board = ['t1 08:30 scheduled, last seen late 4', 't2 08:40 cancelled']

  expect(await lookAt('08:04')).toMatchObject({
    board: LIVE_BOARD,
    vehicles: 1,
    liveAvailable: true,
  })
  expect(await lookAt('08:06')).toMatchObject({ board, vehicles: 1, liveAvailable: false })
  expect(await lookAt('08:11')).toMatchObject({ board, vehicles: 0, liveAvailable: false })
  expect(await lookAt('08:12', { ...AT_EIGHT, at: '08:12' })).toMatchObject({
    board: LIVE_BOARD,
    vehicles: 1,
    liveAvailable: true,
  })
})

test.each<[string, Answer]>([
  ['hangs', () => {}],
  ['stalls halfway', (response, bytes) => response.write(bytes.subarray(0, 20))],
  ['answers 503', (response) => response.writeHead(503).end()],
  [
    'returns HTML',
    (response) => response.end('<!doctype html><title>Down for maintenance</title>'),
  ],
  ['is cut off', (response, bytes) => response.end(bytes.subarray(0, -3))],
  ['drops the connection', (response) => response.destroy()],
  ['has no bytes', (response) => response.end()],
])('a feed that %s is logged, and the last good data stays', async (_, fault) => {
  const { lookAt, log } = await startLive(2000)
  const next = { ...AT_EIGHT, at: '08:01', updates: [{ tripId: 't1', stops: 'A 08:39' }] }

  expect(await lookAt('08:01', next, fault)).toEqual({
    board: LIVE_BOARD,
    vehicles: 1,
    alerts: 1,
    liveAvailable: true,
  })
  expect(log.warn).toHaveBeenCalledTimes(3)
  expect(log.error).not.toHaveBeenCalled()
})

test('a feed that goes back in time is ignored', async () => {
  const { lookAt } = await startLive()
  const older = { at: '07:59', updates: [{ tripId: 't1', stops: 'A 08:31' }] }

  expect(await lookAt('08:01', older)).toMatchObject({ board: LIVE_BOARD, vehicles: 1 })
})

test('a feed stamped far ahead is not trusted, and does not shut out the next good one', async () => {
  const { lookAt } = await startLive()

  expect(await lookAt('08:01', { ...AT_EIGHT, at: '18:30' })).toMatchObject({
    liveAvailable: false,
  })
  expect(await lookAt('08:02', { ...AT_EIGHT, at: '08:02' })).toMatchObject({
    board: LIVE_BOARD,
    vehicles: 1,
    liveAvailable: true,
  })
})

test('a message with nothing in it withdraws nothing, and one that lists a cancelled run brings it back', async () => {
  const { lookAt } = await startLive()
  const reinstated = { at: '08:02', updates: [{ tripId: 't2', stops: 'A 08:40' }] }

  expect((await lookAt('08:01', { at: '08:01' })).board).toEqual(LIVE_BOARD)
  expect((await lookAt('08:02', reinstated)).board).toContain('t2 08:40 on_time')
})

test('a new timetable has the live data at once, under its own indexes', async () => {
  const { live, swap } = await startLive()
  const next = timetableOf(`
    route 100
          C      A      B
      t0  08:00  08:10  08:20
    ${NETWORK}`)
  await swap(next)

  expect(live.current().timetable).toBe(next)
  expect(printedBoard(live.current(), 'A')).toEqual(['t0 08:10 scheduled', ...LIVE_BOARD])
})

test('an unchanged alert moves on to its next period', async () => {
  const { live, lookAt } = await startLive()
  const activePeriod = [
    { start: secOf('07:00'), end: secOf('09:00') },
    { start: secOf('16:00'), end: secOf('18:00') },
  ]
  const bytes = encodeFeed(secOf('08:00'), [
    { alert: { headerText: { translation: [{ text: 'Peak detour' }] }, activePeriod } },
  ])
  for (const time of ['08:30', '16:30']) await lookAt(time, undefined, (reply) => reply.end(bytes))

  expect(live.current().snapshot.alerts).toMatchObject([
    { active: true, activeFrom: '2027-03-02T16:00:00+10:30' },
  ])
})
