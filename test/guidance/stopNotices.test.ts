import '@/translations/i18n'
import { rideKey } from '@halfpast/contract/rideTimes'
import { clockTime } from '@halfpast/contract/time'
import { expect, test } from 'vitest'

import { outlookOf } from '@/utils/guidance/outlook'
import { createNoticeKeeper, stopNoticesOf } from '@/utils/guidance/stopNotices'

import { after, boarded, bus, fix, time, timesOf, toWork, tram, withChange } from './journey'

const notices = (fixes, legs, times) => stopNoticesOf(outlookOf({}, after(fixes, legs), times))
const listed = (...args) =>
  notices(...args).map(({ fireAt, title }) => `${clockTime(fireAt)} ${title}`)

test('each stop to get off at has a notification, 3 minutes before its live time', () => {
  const [atC, atD] = ['08:13 Get off soon at Stop C', '08:27 Get off soon at Stop D']
  expect(listed([], withChange)).toEqual([atC, atD])
  expect(listed([fix(2200, 1000, '08:22')], withChange)).toEqual([atD])
  expect(listed([], [bus, { ...tram, stayAboard: true }])).toEqual([atD])
  expect(listed([], withChange, timesOf([tram, { disruption: 'cancelled' }]))).toEqual([atC])
  expect(notices(boarded, toWork, timesOf([bus, { lateMin: 4 }]))).toMatchObject([
    { body: 'Your H20 bus is due there at 08:20.', fireAt: Date.parse(time('08:17')) },
  ])
})

test('none comes before its ride leaves, or to a rider who is far away or was left behind', () => {
  expect(listed([], [{ ...bus, endAt: time('08:10') }])).toEqual(['08:08 Get off soon at Stop C'])
  expect(listed([fix(0, 27_000)], withChange)).toEqual([])
  expect(listed([fix(0, 0, '08:14')], withChange)).toEqual([])
})

test('a new timetable takes no notification from a rider who is on board', () => {
  const renamed = { rides: { [rideKey(bus)]: null } }
  expect(outlookOf({}, after(boarded), renamed).trouble).toBeNull()
  expect(listed(boarded, toWork, renamed)).toEqual(['08:13 Get off soon at Stop C'])
})

test('Guidance started partway announces no ride that is over', async () => {
  const titles = []
  const keep = createNoticeKeeper({
    pending: async () => [],
    schedule: async ({ title }) => titles.push(title),
  })
  await keep(notices([], withChange), Date.parse(time('08:22')))

  expect(titles).toEqual(['Get off soon at Stop D'])
})

test('five rides take no more than four of the phone’s notifications', () => {
  expect(
    notices(
      [],
      ['a', 'b', 'c', 'd', 'e'].map((tripId) => ({ ...bus, tripId })),
    ),
  ).toHaveLength(4)
})

test('a notification moves with its ride, comes once, and leaves reminders alone', async () => {
  const pending = new Map([
    ['reminder', Infinity],
    ['guidance from before a restart', Infinity],
  ])
  const shown = []
  const keep = createNoticeKeeper({
    cancel: async (id) => pending.delete(id),
    pending: async () => [...pending.keys()].map((id) => ({ id })),
    schedule: async ({ id }, fireAt) => pending.set(id, fireAt),
  })
  const learn = async (clock, lateMin) => {
    const now = Date.parse(time(clock))
    await keep(notices(boarded, toWork, timesOf([bus, { lateMin }])), now)
    for (const [id, fireAt] of pending) if (fireAt <= now && pending.delete(id)) shown.push(clock)
  }

  await learn('08:10', 0)
  await learn('08:12', 3)
  await learn('08:14', 3)
  expect(shown).toEqual([])
  await learn('08:15', 1)
  await learn('08:15', 3)
  await learn('08:17', 2)
  expect(shown).toEqual(['08:15'])

  await learn('08:17', 12)
  expect(pending.size).toBe(2)
  await keep([], Date.parse(time('08:18')))
  expect([...pending.keys()]).toEqual(['reminder'])
})
