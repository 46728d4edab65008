import { afterAll, expect, test } from 'vitest'

import { servicesOf } from '@/utils/alerts/services'

import { startStack } from '../support/stack'

const GOODWOOD = '6697'

const stack = await startStack()
afterAll(stack.close)

test('a station offers each line once for each direction', async () => {
  const { rides } = await stack.get('/schedule/rides?stopId=mawson-lakes&routeId=SALIS')

  expect(rides.map(({ stopId, routeId }) => `${stopId} ${routeId}`).toSorted()).toEqual([
    'mawson-lakes-in GAWC',
    'mawson-lakes-out GAWC',
  ])
})

test('a destination settles the direction', async () => {
  const { rides } = await stack.get('/schedule/rides?stopId=mawson-lakes&toStopId=6665')

  expect(rides).toMatchObject([
    { stopId: 'mawson-lakes-in', toStopId: '6665', route: { name: 'Gawler' } },
  ])
})

test('a stop that has left the timetable has no services, so its reminders stop', async () => {
  expect((await stack.get('/schedule?stopId=gone&routeId=G10')).calls).toEqual([])
  expect((await stack.get('/schedule/rides?stopId=gone')).error.code).toBe('not_found')
})

const expectAgreement = async (server, stationId) => {
  const { departures } = await server.get(`/departures?stopId=${stationId}`)
  expect(departures.some(({ realtime }) => realtime)).toBe(true)

  for (const {
    stopId,
    routeId,
    tripId,
    serviceDate,
    scheduledAt,
    expectedAt,
    headsign,
  } of departures) {
    const schedule = await server.get(`/schedule?stopId=${stopId}&routeId=${routeId}`)
    expect(
      servicesOf(schedule).find(
        (each) => each.tripId === tripId && each.serviceDate === serviceDate,
      ),
    ).toMatchObject({
      headsign,
      leavesAt: Date.parse(expectedAt ?? scheduledAt),
    })
  }
}

test('a schedule gives the times that the board shows', () =>
  expectAgreement(stack, 'mawson-lakes'))

test('so it does on the recorded feeds', async ({ skip, onTestFinished }) => {
  skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR is not set')
  const real = await startStack({
    at: '2026-10-21T14:43:10+10:30',
    data: process.env.REAL_DATA_DIR,
    feeds: 'recorded',
  })
  onTestFinished(real.close)
  await expectAgreement(real, GOODWOOD)
})
