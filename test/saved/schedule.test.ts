import { DAY_MS } from '@halfpast/contract/time'
import { afterAll, expect, test } from 'vitest'

import { gtfsZipOf } from '../support/network'
import { startStack } from '../support/stack'
import { expectAgreement } from './agreement'
import { COMMUTE } from './commute'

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

test('with no route, a schedule holds every public one, and is sent whole only when it has changed', async ({
  onTestFinished,
}) => {
  const server = await startStack({ zip: await gtfsZipOf(COMMUTE) })
  onTestFinished(server.close)
  const { calls, edition, variants } = await server.get('/schedule?stopId=A&toStopId=B')
  const again = () => server.get(`/schedule?stopId=A&toStopId=B&have=${edition}`)

  expect(
    new Set(calls.map(({ rideSec, variant }) => `${variants[variant].route.name} ${rideSec / 60}`)),
  ).toEqual(new Set(['H20 20', 'H22 18']))
  expect((await server.get('/schedule?stopId=A&toStopId=B&routeId=S1')).calls).toHaveLength(1)
  expect((await server.get('/schedule?stopId=A')).error.message).toContain('routeId, toStopId')

  expect(await again()).toMatchObject({ calls: [], edition, variants: [] })
  await server.advance(DAY_MS)
  expect((await again()).calls).toHaveLength(calls.length)
})

test('a schedule gives the times that the board shows', () =>
  expectAgreement(stack, 'mawson-lakes'))
