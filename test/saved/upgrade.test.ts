import { expect, test } from 'vitest'

import { COMMUTE } from './commute'
import sample from './commuterOfVersion1.json'
import { startPhone } from './phone'

// The storage of version 1.0's own preview at 07:56 on Monday 1 March 2027, on COMMUTE. Its rider
// saved Work and Beach, and set alerts on Work, twice on the tram, and on a bus home that is off.
const stored = (key) => JSON.parse(sample[key])
const PENDING = stored('preview.notifications.pending')

const upgraded = async () => {
  const phone = await startPhone(COMMUTE, '2027-03-01 07:57', sample)
  for (const { fireAt, ...message } of PENDING) await phone.notifier.schedule(message, fireAt)
  return phone
}

const WEEKDAY = [
  '06:20 Tram to Glenelg leaves at 06:30',
  '06:50 Tram to Glenelg leaves at 07:00',
  '06:55 H22 to City leaves at 07:05',
  '07:20 Tram to Glenelg leaves at 07:30',
  '07:50 Tram to Glenelg leaves at 08:00',
  '07:55 H22 to City leaves at 08:05',
  '08:20 Tram to Glenelg leaves at 08:30',
  '08:40 H22 to City leaves at 08:50',
  '08:50 Tram to Glenelg leaves at 09:00',
]

test('routes, alerts and their kept replies open whole, and outlast a start', async () => {
  const phone = await upgraded()
  const { useSavedRoutes } = await import('@/stores/savedRoutes')
  const { lastReply } = await import('@/api/offline/cache')
  const { savedPlanQuery } = await import('@/api/savedPlan')
  const { scheduleQuery } = await import('@/api/schedule')
  await (await import('@/reminders/schedules')).dropUnusedReplies()
  const [{ routes }, { alerts }] = [useSavedRoutes.getState(), phone.app.useAlerts.getState()]

  expect(routes).toEqual(
    stored('halfpast.store.savedRoutes').state.routes.map((route) => ({
      ...route,
      facing: { isReturn: false, settledAtMs: 0 },
      firstRide: { ...route.firstRide, anyRoute: false },
      isTurned: false,
    })),
  )
  expect(alerts).toEqual(
    stored('halfpast.store.alerts').state.alerts.map((alert) => ({
      ...alert,
      anyRoute: false,
      isReturn: false,
      serviceTime: null,
    })),
  )
  for (const query of [...routes.map(savedPlanQuery), ...alerts.map(scheduleQuery)]) {
    const { reply } = stored(`halfpast.kept.${query.queryKey.join('.')}`)
    expect(await lastReply(query)).toMatchObject({ reply })
  }
  expect(Object.fromEntries(phone.disk.items)).toEqual(sample)
})

test.each([false, true])(
  'no reminder is lost or doubled, and an old alert keeps its one route (offline: %s)',
  async (isOffline) => {
    const phone = await upgraded()
    phone.isOffline = isOffline
    // The delay puts the time of a reminder that version 1.0 has already given in the future again.
    await phone.open('07:58', [{ tripId: 'H22-0805', stops: 'A 08:15' }])
    const ids = (await phone.notifier.pending()).map(({ id }) => id)
    expect(ids).toEqual(
      expect.arrayContaining(
        PENDING.filter(({ title }) => title.startsWith('H22')).map(({ id }) => id),
      ),
    )
    await phone.open('2027-03-03 07:00')
    phone.waitUntil('2027-03-07 00:00')

    expect(phone.fired()).toEqual(
      [1, 2, 3, 4, 5].flatMap((day) => WEEKDAY.map((line) => `2027-03-0${day} ${line}`)).slice(6),
    )
  },
)

test('an old alert that is edited offline keeps its reminders, and gains the other routes online', async () => {
  const phone = await upgraded()
  phone.isOffline = true
  await phone.check()
  const alert = { ...phone.app.useAlerts.getState().alerts[0], anyRoute: true, leadMin: 5 }
  const buses = () => phone.pending().filter((line) => /^2027-03-01.* H2/.test(line))
  await (await import('@/reminders/schedules')).improviseSchedule(alert, [])
  phone.app.putAlert(alert)
  await phone.open('08:00')
  expect(buses()).toEqual(['2027-03-01 08:45 H22 to City leaves at 08:50'])

  phone.isOffline = false
  await phone.open('08:01')
  expect(buses()).toEqual([
    '2027-03-01 08:15 H20 to City leaves at 08:20',
    '2027-03-01 08:45 H22 to City leaves at 08:50',
  ])
})

test('an old alert that is edited offline keeps a delay that its route’s kept timetable lacks', async () => {
  const phone = await upgraded()
  await (await import('@/reminders/schedules')).renewRouteSchedules()
  await phone.open('08:30', [{ tripId: 'H22-0850', stops: 'A 08:54' }])
  phone.isOffline = true
  const alert = { ...phone.app.useAlerts.getState().alerts[0], anyRoute: true, leadMin: 5 }

  await (await import('@/reminders/schedules')).improviseSchedule(alert, [])
  phone.app.putAlert(alert)
  await phone.check()
  expect(phone.pending()).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^2027-03-01 08:49 H22/),
      '2027-03-02 08:15 H20 to City leaves at 08:20',
    ]),
  )
})
