import { expect, onTestFinished, test, vi } from 'vitest'

import { startPhone } from './phone'

const TOP_UP = 'Open Halfpast to keep your alerts coming'

const bus = (...trips) => `
  route H20 headsign=City
    A B
    ${trips.join('\n')}`

const TRAMS = `
  route GLNELG tram headsign=City
    A     B     C
    06:10 06:30 06:50 every=10 until=09:10`

const times = (lines) => lines.map((line) => line.slice(0, 16))

test('a phone in Perth that stays offline fires in Adelaide time across the clock change', async () => {
  vi.stubEnv('TZ', 'Australia/Perth')
  onTestFinished(() => void vi.unstubAllEnvs())
  const phone = await startPhone(bus('08:20 08:40'), '2027-04-01 20:00')
  await phone.setAlert()
  phone.isOffline = true
  await phone.open('2027-04-04 12:00')
  phone.waitUntil('2027-04-05 12:00')

  expect(phone.fired()).toEqual([
    '2027-04-02 08:10 H20 to City leaves at 08:20',
    '2027-04-05 08:10 H20 to City leaves at 08:20',
  ])
  expect(phone.shown.map(({ fireAt }) => new Date(fireAt).toTimeString().slice(0, 5))).toEqual([
    '05:40',
    '06:40',
  ])
})

test.each([
  ['2027-04-03', '2027-04-04T08:10:00+09:30'],
  ['2027-10-02', '2027-10-03T08:10:00+10:30'],
])(
  'an alert set on %s fires at %s, when the clocks have just changed',
  async (saturday, instant) => {
    const phone = await startPhone(bus('08:20 08:40'), `${saturday} 20:00`)
    await phone.setAlert({ days: [0], windowStart: '08:00', windowEnd: '08:15' })
    phone.waitUntil(`${instant.slice(0, 10)} 23:00`)

    expect(phone.shown.map(({ fireAt }) => fireAt)).toEqual([Date.parse(instant)])
  },
)

test('a window across midnight belongs to the day on which it starts', async () => {
  const phone = await startPhone(
    bus('23:05 23:30', '23:40 23:59', '24:20 24:40', '00:50 01:10', '25:11 25:30'),
    '2027-03-04 12:00',
  )
  await phone.setAlert({ days: [5], windowStart: '23:00', windowEnd: '01:00' })
  phone.waitUntil('2027-03-08 12:00')

  expect(times(phone.fired())).toEqual(['2027-03-05 23:30', '2027-03-06 00:10', '2027-03-06 00:40'])
})

test('a public holiday follows its own timetable, offline too', async () => {
  const phone = await startPhone(
    `service work days=weekdays remove=2027-03-08
     service rest days=sun add=2027-03-08
     ${bus('08:00 08:20 service=work', '08:30 08:50 service=rest')}`,
    '2027-03-06 12:00',
  )
  await phone.setAlert()
  phone.waitUntil('2027-03-09 12:00')

  expect(times(phone.fired())).toEqual(['2027-03-08 08:20', '2027-03-09 07:50'])
})

test('a trip that calls twice is announced once, and every route of a line counts', async () => {
  const phone = await startPhone(
    `route GAWC train
       A B A C
       07:00 07:10 07:20 07:30
     route SALIS train
       A B
       08:00 08:10
     route BEL train
       A B
       08:30 08:40`,
    '2027-03-01 06:00',
  )
  await phone.setAlert({ routeId: 'GAWC' })
  await phone.open('06:55')
  phone.waitUntil('12:00')

  expect(times(phone.fired())).toEqual(['2027-03-01 06:50', '2027-03-01 07:50'])
})

test('the soonest reminders fill the phone, and the last slot asks for the app to be opened', async () => {
  const phone = await startPhone(TRAMS, '2027-02-28 20:00')
  await phone.setAlert()

  expect(phone.pending()).toHaveLength(60)
  expect(phone.pending()[0]).toBe('2027-03-01 06:00 Tram to City leaves at 06:10')
  expect(phone.pending().at(-1)).toBe(`2027-03-04 06:20 ${TOP_UP}`)

  phone.isOffline = true
  await phone.open('2027-03-03 20:00')
  phone.waitUntil('2027-03-06 00:00')
  expect(new Set(phone.fired()).size).toBe(95)
  expect(phone.fired().filter((line) => line.includes('Tram to City'))).toHaveLength(95)
})

test('other kinds of notification have room, and stay until local data is cleared', async () => {
  const phone = await startPhone(TRAMS, '2027-02-28 20:00')
  await phone.setAlert()
  for (const id of ['a', 'b', 'c', 'd'])
    await phone.notifier.schedule({ id, title: 'Get off' }, Date.now() + 60_000)
  await phone.check()
  expect(phone.pending()).toHaveLength(64)
  expect(phone.pending().slice(3, 5)).toEqual([
    '2027-02-28 20:01 Get off',
    '2027-03-01 06:00 Tram to City leaves at 06:10',
  ])

  await phone.app.clearLocalData(phone)
  expect(phone.pending()).toEqual([])
})

test('the limit is shared by all alerts', async () => {
  const phone = await startPhone(TRAMS, '2027-02-28 20:00')
  await phone.setAlert()
  await phone.setAlert({ stopId: 'B' })
  phone.waitUntil('2027-03-01 12:00')

  expect(phone.fired()).toHaveLength(19 + 17)
})

test('when the kept week runs out, the rider is told in place of the next reminder', async () => {
  const phone = await startPhone(bus('08:20 08:40'), '2027-03-05 20:00')
  await phone.setAlert()
  phone.waitUntil('2027-04-01 00:00')

  expect(phone.fired().slice(-2)).toEqual([
    '2027-03-12 08:10 H20 to City leaves at 08:20',
    `2027-03-15 06:00 ${TOP_UP}`,
  ])
})

test('when the published timetable ends within the week, the rider is told just as soon', async () => {
  const phone = await startPhone(
    `service ending days=weekdays to=2027-03-09 ${bus('08:20 08:40 service=ending')}`,
    '2027-03-05 20:00',
  )
  await phone.setAlert()
  phone.waitUntil('2027-03-10 06:30')
  phone.publish(bus('08:25 08:45'))
  await phone.open('06:31')
  phone.waitUntil('12:00')

  expect(phone.fired().slice(-3)).toEqual([
    '2027-03-09 08:10 H20 to City leaves at 08:20',
    `2027-03-10 06:00 ${TOP_UP}`,
    '2027-03-10 08:15 H20 to City leaves at 08:25',
  ])
})
