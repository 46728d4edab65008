import { expect, test, vi } from 'vitest'

import { installExpo } from './fakeExpo'
import { startPhone } from './phone'

const NETWORK = `
  route H20 headsign=City days=weekdays
         A     B
    1001 08:20 08:40`

const MESSAGE = { id: 'one', title: 'H20', body: 'From Norwood', path: '/trip/1001' }
const [SUCCESS, FAILED] = [1, 2]

const start = async (...platform) => {
  const system = installExpo(...platform)
  const phone = await startPhone(NETWORK, '2027-03-01 06:30')
  const { phoneNotifier } = await import('@/platform/phone/notifier')
  phone.notifier = phoneNotifier
  return { notifier: phoneNotifier, phone, system }
}

test.each(['ios', 'android'])(
  'on %s a reminder reads back as it was set, passes a Focus, and is replaced by its id',
  async (os) => {
    const { notifier, system } = await start(os)
    const fireAt = Date.now() + 120_000
    await notifier.schedule(MESSAGE, fireAt - 60_000)
    await notifier.schedule(MESSAGE, fireAt)

    expect(await notifier.pending()).toEqual([{ ...MESSAGE, fireAt }])
    expect(system.requests.get('one')).toMatchObject({
      content: { interruptionLevel: 'timeSensitive' },
      trigger: { date: fireAt },
    })

    await notifier.schedule(MESSAGE, Date.now() + 500)
    expect([system.shown.length, await notifier.pending()]).toEqual([1, []])
  },
)

test.each(['06:30', '08:09:59'])(
  'a reminder set at %s and shown a moment early is not shown again',
  async (setAt) => {
    const { phone, system } = await start('ios')
    phone.waitUntil(setAt)
    await phone.setAlert()
    phone.waitUntil('08:09:59')
    for (const [id, request] of system.requests) {
      if (request.trigger.date <= Date.now() + 1000 && system.requests.delete(id))
        system.shown.push(request)
    }
    await phone.check()

    expect(system.shown).toHaveLength(1)
  },
)

test('alarms that a force stop cancelled are set again, once for each opening', async () => {
  const { notifier, system } = await start('android')
  await notifier.schedule(MESSAGE, Date.now() + 60_000)
  await notifier.pending()
  system.alarms.clear()
  await notifier.pending()
  expect(system.alarms.size).toBe(0)

  for (const listener of system.onAppState) listener('active')
  await notifier.pending()
  expect([...system.alarms]).toEqual(['one'])
})

test('Android has a channel before it asks, and a refusal is final only when the system says so', async () => {
  const { notifier, system } = await start('android')
  expect(await notifier.requestPermission()).toBe('granted')

  system.permission = { granted: false, canAskAgain: true }
  expect(await notifier.permission()).toBe('undetermined')
  system.permission = { granted: false, canAskAgain: false }
  expect(await notifier.permission()).toBe('denied')
})

test.each([
  ['android', 34, ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']],
  ['android', 33, []],
  ['ios', 34, []],
])('%s %i opens %j for exact alarms', async (os, version, intents) => {
  const { notifier, system } = await start(os, version)
  await notifier.openAlarmSettings?.()

  expect(system.intents).toEqual(intents)
})

test('the tap that started the app is followed once, and later taps until the listener goes', async () => {
  const { notifier, system } = await start('ios')
  await notifier.schedule(MESSAGE, Date.now())
  const tap = { notification: { request: system.shown[0] } }
  const open = vi.fn()
  system.lastResponse = tap

  notifier.onOpen(open)()
  notifier.onOpen(open)
  expect(open.mock.calls).toEqual([['/trip/1001']])

  for (const listener of system.onTap) listener(tap)
  expect(open).toHaveBeenCalledTimes(2)
})

test('the background check moves a reminder with no screen, and fails without losing any', async () => {
  const { notifier, phone, system } = await start('ios')
  const reportCrash = vi.fn()
  await phone.setAlert()
  const { startBackgroundCheck } = await import('@/platform/phone/backgroundCheck')
  startBackgroundCheck({ notifier, reportCrash })
  const [run] = system.tasks.values()
  const titles = () => [...system.requests.values()].map(({ content }) => content.title)
  expect([...system.registered.values()]).toEqual([{ minimumInterval: 15 }])

  phone.publish(NETWORK.replace('08:20', '08:22'))
  phone.waitUntil('07:00')
  expect(await run()).toBe(SUCCESS)
  expect(titles().slice(0, -1)).toEqual(Array(6).fill('H20 to City leaves at 08:22'))

  phone.isOffline = true
  phone.waitUntil('07:15')
  expect([await run(), titles().length]).toEqual([FAILED, 7])
  expect(reportCrash).not.toHaveBeenCalled()

  system.permission = null
  expect([await run(), titles().length]).toEqual([FAILED, 7])
  expect(reportCrash).toHaveBeenCalledOnce()
})
