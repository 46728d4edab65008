import { healthSchema } from '@halfpast/contract/health'
import { DAY_MS } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { A_TO_B, startFeed, startServer } from '../server/faultyFeed'
import { gtfsZipOf } from '../support/network'
import { feedsOf } from '../support/realtime'

test('replies, /health and the log tell of dropped records, unmatched updates and a timetable that has run out', async () => {
  const feed = await startFeed()
  feed.answers['google_transit.zip'] = await gtfsZipOf(`
    stop A at=-34.9,138.5
    stop B at=-34.9,138.6
    service short days=daily to=2027-03-02
    route 100 service=short
                 A      B
      t          05:00  05:30  every=1 until=09:58
      backwards  10:00  09:00`)
  const publish = (...tripIds: string[]) => {
    const updates = tripIds.map((tripId) => ({ tripId, stops: 'A +300' }))
    feed.answers.trip_updates = feedsOf({ at: '07:55', updates }).tripUpdates
  }
  publish('new1', 'new2')
  const { app, context, log, advance } = await startServer(feed.url)
  const health = async () => healthSchema.parse((await app.inject('/health')).json())
  const board = async () => (await app.inject('/departures?stopId=A')).json()

  expect(await health()).toMatchObject({
    timetable: { lastDate: '2027-03-02', ended: false, droppedRecords: 1 },
    liveAvailable: false,
    feeds: { tripUpdates: { matchedShare: 0, ageSec: null } },
  })
  expect(await board()).toMatchObject({ liveAvailable: false, timetableEnded: false })
  expect(log()).toContain("stop_times.txt, line 601: the trip's times run backwards")
  expect(log()).toContain('Live data is unavailable')

  publish('new1', 't-0800')
  await context.live.refresh()
  expect(await health()).toMatchObject({
    liveAvailable: true,
    feeds: { tripUpdates: { matchedShare: 0.5, ageSec: 0 } },
  })
  expect(log()).not.toContain('The timetable has run out')

  advance(DAY_MS)
  await Promise.all([context.timetable.refresh(), context.live.refresh()])
  expect(await health()).toMatchObject({ timetable: { ended: true }, liveAvailable: false })
  expect(await board()).toMatchObject({ departures: [], timetableEnded: true })
  expect((await app.inject('/trains/lines')).json().timetableEnded).toBe(true)
  const body = { ...A_TO_B, departAt: undefined }
  expect((await app.inject({ method: 'POST', url: '/plan', body })).json().error.message).toMatch(
    /timetable/,
  )
  expect(log()).toContain('The timetable has run out')
})
