import { randomUUID } from 'node:crypto'

import { emptySnapshot } from '@halfpast/server/live/snapshot'
import { scheduleOf } from '@halfpast/server/schedule/schedule'
import { expect, test } from 'vitest'

import { NEW_ALERT } from '@/utils/alerts/departureAlert'
import { alertOn, newAlert, subjectOfLeg } from '@/utils/alerts/subject'
import { remindersPerDay } from '@/utils/alerts/watched'

import { replyOn } from '../planner/planOn'
import { timetableOf } from '../support/network'
import { secOf } from '../support/realtime'
import { COMMUTE } from './commute'
import { startPhone } from './phone'

const EVENING = `
  stop B "Norwood"
  route H20 headsign=Paradise
         A     B     C
    1001 17:32 17:52 18:00
    1002 17:34 17:54 18:02
    1003 24:20 24:40 24:50
  route H22 headsign=Magill
         A     B
    2001 17:34 17:59`

const subjectAt = async (moment) =>
  subjectOfLeg((await replyOn(EVENING, `A to B at ${moment}`)).itineraries[0].legs[0])

const mondayWith1734 = async () => {
  const subject = await subjectAt('17:33')
  const phone = await startPhone(EVENING, '2027-03-01 12:00')
  await phone.setAlert(newAlert(randomUUID(), subject))
  return phone
}

test('an alert on a ride names whichever public route makes it', async () => {
  const phone = await startPhone(COMMUTE, '2027-03-01 07:30')
  await phone.setAlert({ anyRoute: true, routeId: 'H22', toStopId: 'B' })
  phone.waitUntil('12:00')

  expect(phone.fired()).toEqual([
    '2027-03-01 07:55 H22 to City leaves at 08:05',
    '2027-03-01 08:10 H20 to City leaves at 08:20',
    '2027-03-01 08:40 H22 to City leaves at 08:50',
  ])
})

test('an alert on one service follows it alone, through a long delay and a new timetable', async () => {
  const phone = await mondayWith1734()
  await phone.open('17:20', [{ tripId: '1002', stops: 'A 18:19' }])
  phone.waitUntil('20:00')
  phone.publish(EVENING.replace('1002 17:34', '9002 17:35'))
  await phone.open('2027-03-02 12:00')
  phone.waitUntil('23:00')

  expect(phone.fired()).toEqual([
    '2027-03-01 18:09 H20 to Paradise leaves at 18:19',
    '2027-03-02 17:25 H20 to Paradise leaves at 17:35',
  ])
})

test("it says when that service skips the rider's stop", async () => {
  const phone = await mondayWith1734()
  await phone.open('17:20', [{ tripId: '1002', stops: 'A 17:34, B skip, C 18:02' }])

  expect(phone.pending()[0]).toBe('2027-03-01 17:24 Not stopping at Norwood: the 17:34 H20')
})

test.each([
  ['2027-03-05 23:59', [1, 2, 3, 4, 5], '2027-03-06 00:10'],
  ['2027-03-06 17:33', [6, 0], '2027-03-06 17:24'],
])('the next service at %s takes the days %j, even offline', async (moment, days, first) => {
  const subject = await subjectAt(moment)
  const alert = newAlert(randomUUID(), subject)
  const phone = await startPhone(EVENING, `${moment.slice(0, 10)} 12:00`)
  phone.isOffline = true
  await (await import('@/reminders/schedules')).improviseSchedule(alert, [subject.service])
  await phone.setAlert(alert)

  expect(alert.days).toEqual(days)
  expect(phone.pending()).toEqual([
    expect.stringContaining(`${first} H20`),
    expect.stringContaining('Open Halfpast'),
  ])
})

test('the same thing opens the alert that is already set, and another service does not', async () => {
  const [subject, other] = [await subjectAt('17:33'), await subjectAt('17:00')]
  const [one, every] = [newAlert('one', subject), newAlert('every', { ride: subject.ride })]

  expect(alertOn([every, one], subject)).toBe(one)
  expect(alertOn([one, every], { ride: subject.ride })).toBe(every)
  expect(alertOn([one, every], other)).toBeUndefined()
})

test('the same settings make one alert, and alerts that overlap give one notification', async () => {
  const phone = await startPhone(COMMUTE, '2027-03-01 08:00')
  await phone.setAlert()
  await phone.setAlert()
  await phone.setAlert({ windowEnd: '08:30' })
  await phone.open('08:11', [{ tripId: 'H20-0820', stops: 'A 08:25' }])
  phone.waitUntil('12:00')

  expect(phone.app.useAlerts.getState().alerts).toHaveLength(2)
  expect(phone.fired()).toEqual(['2027-03-01 08:10 H20 to City leaves at 08:20'])
})

test.each([
  [{}, 5, 5],
  [{ days: [5, 6] }, 2, 5],
  [{ serviceTime: '08:05', days: [5, 6] }, 0, 1],
  [{ windowStart: '18:00', windowEnd: '07:00', days: [5] }, 1, 1],
  [{ windowStart: '21:00', windowEnd: '23:00' }, 0, 0],
])('an alert with %j gives %i to %i reminders a day', (fields, fewest, most) => {
  const [ride, nowSec] = [{ stopId: 'A', toStopId: 'B' }, secOf('08:00')]
  const schedule = scheduleOf(timetableOf(COMMUTE), emptySnapshot(nowSec), ride, nowSec * 1000)
  const alert = { ...NEW_ALERT, route: { name: 'H20' }, ...fields }

  expect(remindersPerDay(alert, schedule)).toEqual({ fewest, most })
})
