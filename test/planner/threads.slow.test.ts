import { planRequestSchema } from '@halfpast/contract/plan'
import { emptySnapshot } from '@halfpast/server/live/snapshot'
import { queryOf } from '@halfpast/server/planner/query'
import { createPlanner, MAX_PLANS_IN_HAND } from '@halfpast/server/planner/threads/planner'
import { afterAll, expect, test } from 'vitest'

import { timetableOf } from '../support/network'
import { secOf } from '../support/realtime'
import { lineOf, requestOf } from './planOn'

const viewWithBusAt = (time: string) => ({
  timetable: timetableOf(`route 1 days=tue \n A B \n ${time} 09:00`),
  snapshot: emptySnapshot(secOf('07:00')),
})
const view = viewWithBusAt('08:00')
const query = queryOf(
  view.timetable,
  planRequestSchema.parse(requestOf(view.timetable, 'A to B at 07:00')),
  0,
)
const linesOf = (json: string) => JSON.parse(json).itineraries.map(lineOf)

const planner = createPlanner(null, new URL('./dyingWorker.ts', import.meta.url))
afterAll(planner.close)
const planFor = (on, asked) =>
  planner.plan(on, asked, { sender: 'rider', signal: new AbortController().signal })

test('a thread that dies fails its own plan and no other', async () => {
  const fatal = { ...query, origin: { ...query.origin, name: 'Nowhere' } }
  const results = await Promise.allSettled(
    [fatal, query, fatal, query, query].map((asked) => planFor(view, asked)),
  )
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
    'rejected',
    'fulfilled',
    'fulfilled',
  ])
})

test('a full queue refuses at once, and takes plans again when it drains', async () => {
  const accepted = Array.from({ length: MAX_PLANS_IN_HAND }, () => planFor(view, query))
  await expect(planFor(view, query)).rejects.toMatchObject({
    kind: 'unavailable',
    code: 'planner_busy',
    retryAfterSec: 2,
  })
  await Promise.all(accepted)
  expect(linesOf(await planFor(view, query))).toEqual(['A 08:00 1 B 09:00'])
})

test('plans in hand finish on the old timetable when a new one arrives', async () => {
  const replies = await Promise.all(
    [view, view, view, viewWithBusAt('08:30')].map((each) => planFor(each, query)),
  )
  expect(replies.flatMap(linesOf).map((line) => line.slice(2, 7))).toEqual([
    '08:00',
    '08:00',
    '08:00',
    '08:30',
  ])
})
