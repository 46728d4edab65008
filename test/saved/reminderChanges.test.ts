import { expect, test, vi } from 'vitest'

import { startPhone } from './phone'

const bus = (...trips) => `
  stop A "Norwood"
  route H20 headsign=City days=weekdays
    A B C
    ${trips.join('\n')}`

const FIRST = '1001 08:20 08:40 08:50'
const SECOND = '1002 09:20 09:40 09:50'

const mondayWith = async (network, alert = {}) => {
  const phone = await startPhone(network, '2027-03-01 06:30')
  return [phone, await phone.setAlert(alert)]
}
const today = (lines) =>
  lines.filter((line) => line.startsWith('2027-03-01')).map((line) => line.slice(11))

test("a prediction moves the run's one notification, which fires once and spares tomorrow's", async () => {
  const [phone] = await mondayWith(bus(FIRST))
  for (const time of ['07:00', '07:30', '07:59']) await phone.open(time)
  expect(today(phone.pending())).toEqual(['08:10 H20 to City leaves at 08:20'])

  await phone.open('08:05', [{ tripId: '1001', stops: 'A 08:24' }])
  await phone.open('08:15', [{ tripId: '1001', stops: 'A 08:30' }])
  phone.waitUntil('2027-03-02 12:00')

  expect(phone.fired()).toEqual([
    '2027-03-01 08:14 H20 to City leaves at 08:24',
    '2027-03-02 08:10 H20 to City leaves at 08:20',
  ])
  expect(phone.shown[0]).toMatchObject({
    body: 'From Norwood, late 4 min.',
    path: '/trip/1001?date=2027-03-01&from=A',
  })
  expect(phone.app.useAlerts.getState().alerts[0].lastFiredTripId).toBe('1001')
})

test('a reminder moved into the past fires at once, and only once', async () => {
  const [phone] = await mondayWith(bus(FIRST))
  await phone.open('08:05', [{ tripId: '1001', stops: 'A 08:30' }])
  await phone.open('08:15', [{ tripId: '1001', stops: 'A 08:21' }])
  await phone.open('08:16', [{ tripId: '1001', stops: 'A 08:30' }])
  phone.waitUntil('12:00')

  expect(today(phone.fired())).toEqual(['08:15 H20 to City leaves at 08:21'])
})

test('a reminder for a service that turns out to have left is dropped', async () => {
  const [phone] = await mondayWith(bus(FIRST))
  await phone.open('08:05', [{ tripId: '1001', stops: 'A 08:38' }])
  await phone.open('08:25', [{ tripId: '1001', stops: 'A 08:22' }])
  phone.waitUntil('12:00')

  expect(phone.fired()).toEqual([])
})

test.each([
  ['loses its live data', [], 'H20 to City leaves at 08:20'],
  ['is cancelled', [{ cancelled: true, tripId: '1001' }], 'Cancelled: the 08:20 H20 to City'],
])('a late service that %s after it was due keeps its reminder', async (_, updates, title) => {
  const [phone] = await mondayWith(bus(FIRST))
  await phone.open('08:05', [{ tripId: '1001', stops: 'A 08:38' }])
  for (const time of ['08:22', '08:23']) await phone.open(time, updates)
  phone.waitUntil('12:00')

  expect(today(phone.fired())).toEqual([`08:22 ${title}`])
})

test('a trip renamed before its reminder still has exactly one', async () => {
  const [phone] = await mondayWith(bus(FIRST))
  phone.publish(bus('2001 08:20 08:40 08:50'))
  await phone.open('07:00')
  phone.waitUntil('12:00')

  expect(today(phone.fired())).toEqual(['08:10 H20 to City leaves at 08:20'])
  expect(phone.shown[0].path).toContain('/trip/2001')
})

test.each(['08:20', '08:21'])(
  'a trip renamed after its reminder, now due at %s, gets no second',
  async (due) => {
    const [phone] = await mondayWith(bus(FIRST))
    phone.publish(bus(`2001 ${due} 08:40 08:50`))
    await phone.open('08:12', [{ tripId: '2001', stops: 'A 08:25' }])
    phone.waitUntil('12:00')

    expect(today(phone.fired())).toEqual(['08:10 H20 to City leaves at 08:20'])
  },
)

test("a later trip that inherits a fired trip's id is still announced", async () => {
  const [phone] = await mondayWith(bus(FIRST, '1002 08:50 09:10 09:20'))
  phone.publish(bus('1000 08:20 08:40 08:50', '1001 08:50 09:10 09:20'))
  await phone.open('08:12', [{ tripId: '1000', stops: 'A 08:25' }])
  await phone.open('08:13', [{ tripId: '1000', stops: 'A 08:25' }])
  phone.waitUntil('12:00')

  expect(today(phone.fired())).toEqual([
    '08:10 H20 to City leaves at 08:20',
    '08:40 H20 to City leaves at 08:50',
  ])
})

test.each([
  [{ cancelled: true }, 'Cancelled'],
  [{ stops: 'A skip, B 08:40' }, 'Not stopping'],
])('a service with %o says so and names the next', async (update, words) => {
  const [phone] = await mondayWith(bus(FIRST, SECOND))
  await phone.open('08:00', [{ tripId: '1001', ...update }])
  phone.waitUntil('12:00')

  expect(today(phone.fired())).toEqual([`08:10 ${words}: the 08:20 H20 to City`])
  expect(phone.shown[0].body).toBe('The next one from Norwood leaves 09:20.')
})

test("services that skip the rider's stop are ignored, by timetable or live", async () => {
  const [phone] = await mondayWith(bus(FIRST, 'express 08:25 - 08:45', '1003 08:30 08:50 09:00'), {
    toStopId: 'B',
  })
  await phone.open('08:00', [{ tripId: '1001', stops: 'A 08:20, B skip, C 08:50' }])

  expect(today(phone.pending())).toEqual(['08:20 H20 to City leaves at 08:30'])
})

test('switching an alert off cancels it, and on again repeats nothing', async () => {
  const [phone, { id }] = await mondayWith(bus(FIRST))
  await phone.open('08:11', [{ tripId: '1001', stops: 'A 08:30' }])
  phone.app.patchAlert(id, { enabled: false })
  await phone.check()
  expect(phone.pending()).toEqual([])

  phone.isOffline = true
  phone.app.patchAlert(id, { enabled: true })
  await phone.check()
  expect(phone.pending()[0]).toBe('2027-03-02 08:10 H20 to City leaves at 08:20')
})

test('a due notification that the phone is slow to show is not cancelled', async () => {
  const [phone] = await mondayWith(bus(FIRST))
  vi.setSystemTime('2027-03-01T08:11:00+10:30')
  await phone.check()

  expect(today(phone.pending())).toEqual(['08:10 H20 to City leaves at 08:20'])
})

test('storage that cannot be read cancels nothing', async () => {
  const [phone] = await mondayWith(bus(FIRST))
  phone.disk.canRead = false
  await phone.open('07:00')

  expect(today(phone.pending())).toHaveLength(1)
})

test('nothing is scheduled without permission, and all once it is given', async () => {
  const phone = await startPhone(bus(FIRST), '2027-03-01 06:30')
  phone.permission = 'denied'
  await phone.setAlert()
  expect(phone.pending()).toEqual([])

  phone.permission = 'granted'
  await phone.open('07:00')
  expect(today(phone.pending())).toHaveLength(1)
})

test('a gateway is tried first, and the timetable fallback covers its failure', async () => {
  const phone = await startPhone(bus(FIRST), '2027-03-01 06:30')
  const schedule = vi.fn().mockRejectedValue(new Error('Unreachable'))
  phone.pushGateway = { register: async () => 'token', schedule }
  await phone.setAlert()

  expect(schedule.mock.calls[0][1]).toBe(Date.parse('2027-03-01T08:10:00+10:30'))
  expect(today(phone.pending())).toHaveLength(1)
})

test('a gateway is sent each reminder once, then only its changes and its withdrawal', async () => {
  const phone = await startPhone(bus(FIRST), '2027-03-01 06:30')
  const [schedule, cancel] = [vi.fn().mockResolvedValue(), vi.fn().mockResolvedValue()]
  phone.pushGateway = { register: async () => 'token', schedule, cancel }
  const { id } = await phone.setAlert()
  const ids = schedule.mock.calls.map(([message]) => message.id)
  expect([ids.length, phone.pending()]).toEqual([7, []])

  schedule.mockClear()
  await phone.check()
  await phone.open('07:00')
  await phone.open('08:05', [{ tripId: '1001', stops: 'A 08:24' }])
  expect(schedule.mock.calls).toMatchObject([
    [{ id: ids[0] }, Date.parse('2027-03-01T08:14:00+10:30')],
  ])

  phone.app.deleteAlert(id)
  await phone.check()
  await phone.check()
  expect(cancel).toHaveBeenCalledTimes(ids.length)
  expect(new Set(cancel.mock.calls.flat())).toEqual(new Set(ids))
})

test.each([
  [4, '08:14'],
  [-4, '08:06'],
])('a phone that is %i min fast reminds at its own %s, once, offline too', async (minutes, due) => {
  const phone = await startPhone(bus(FIRST), '2027-03-01 06:30')
  phone.clockAheadMs = minutes * 60_000
  await phone.setAlert()
  phone.isOffline = true
  for (const time of ['08:05', '08:08', '08:12', '08:15']) await phone.open(time)

  expect(today(phone.fired())).toEqual([`${due} H20 to City leaves at 08:20`])
})
