import { DAY_MS, HOUR_MS } from '@halfpast/contract/time'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import keptByVersion1 from './keptByVersion1.json'
import { installStorage } from './phoneStorage'

const RIDE = { stopId: 'A', routeId: 'H20', toStopId: 'B' }
const WORK = { id: '5b0c2f0e-6a57-4f43-9d0b-0f6f5c1a7e01' }
const SCHEDULE = keptByVersion1['halfpast.kept.schedule.["A","H20","B"]']
const PLAN = keptByVersion1[`halfpast.kept.plan.${WORK.id}`]
const [BOARD, TRIP] = keptByVersion1['halfpast.replies'].clientState.queries.map(
  ({ state }) => state.data,
)

const start = async () => {
  vi.resetModules()
  return {
    ...(await import('@/api/offline/cache')),
    ...(await import('@/api/savedPlan')),
    ...(await import('@/api/queryClient')),
    ...(await import('@/api/schedule')),
    ...(await import('@/api/stops')),
    ...(await import('@/api/trip')),
  }
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: PLAN.keptAt + HOUR_MS }))
afterEach(() => void vi.useRealTimers())

test('the replies that the first release kept open whole, at every start', async () => {
  const disk = installStorage(keptByVersion1)

  for (let starts = 0; starts < 2; starts++) {
    const app = await start()
    for (const [query, reply] of [
      [app.scheduleQuery(RIDE), SCHEDULE.reply],
      [app.savedPlanQuery(WORK), PLAN.reply],
      [app.boardQuery('A'), BOARD],
      [app.tripQuery('1001'), TRIP],
    ]) {
      expect(await app.lastReply(query)).toMatchObject({ ageMs: HOUR_MS, reply })
    }
    expect(disk.items.has('halfpast.replies')).toBe(false)
  }
})

test('boards make way for newer ones and last a week, but what a saved route needs stays', async () => {
  const disk = installStorage(keptByVersion1)
  let app = await start()
  for (let stop = 0; stop < 60; stop++) {
    for (const id of [`stop ${stop}`, 'home']) await app.keepReply(app.boardQuery(id), BOARD)
  }
  const has = (...queries) =>
    Promise.all(queries.map(async (query) => (await app.lastReply(query)) !== null))

  app = await start()
  const boards = ['A', 'stop 20', 'stop 21', 'home'].map((id) => app.boardQuery(id))
  expect(await has(...boards)).toEqual([false, false, true, true])
  expect([...disk.items.keys()].filter((key) => key.includes('departures'))).toHaveLength(40)

  vi.setSystemTime(Date.now() + 8 * DAY_MS)
  app = await start()
  expect(
    await has(app.boardQuery('home'), app.scheduleQuery(RIDE), app.savedPlanQuery(WORK)),
  ).toEqual([false, true, true])
})

test("an answer is kept, and the phone's older copy never replaces it", async () => {
  const disk = installStorage(keptByVersion1)
  const app = await start()
  const query = app.boardQuery('A')
  const answer = Object.assign({}, BOARD, { departures: [] })
  await app.queryClient.fetchQuery({ ...query, queryFn: () => answer })

  expect((await app.lastReply(query)).reply.departures).toEqual([])
  await expect
    .poll(() => disk.items.get('halfpast.recent.departures.A'))
    .toContain('"departures":[]')
})

test('a damaged reply is only missing, and a full disk leaves the new one in memory', async () => {
  const disk = installStorage({
    'halfpast.replies': '{"clientS',
    [`halfpast.kept.plan.${WORK.id}`]: { ...PLAN, reply: {} },
  })
  disk.canWrite = false
  const app = await start()
  const query = app.savedPlanQuery(WORK)
  expect(await app.lastReply(query)).toBeNull()

  await app.keepReply(query, PLAN.reply)
  expect(await app.lastReply(query)).toEqual({ ageMs: 0, reply: PLAN.reply })
})

test('clearing leaves nothing, not even a reply that was being written', async () => {
  const disk = installStorage(keptByVersion1)
  const app = await start()
  await Promise.all([app.keepReply(app.boardQuery('B'), BOARD), app.clearReplies()])

  expect([...disk.items.keys()]).toEqual([])
})

test('a reply that comes again after clearing is not lost to the next', async () => {
  installStorage({})
  const app = await start()
  await app.keepReply(app.boardQuery('A'), BOARD)
  await app.clearReplies()
  for (const stopId of ['A', 'B']) await app.keepReply(app.boardQuery(stopId), BOARD)

  const restarted = await start()
  expect(await restarted.lastReply(restarted.boardQuery('A'))).toMatchObject({ reply: BOARD })
})
