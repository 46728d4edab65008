import { randomUUID } from 'node:crypto'

import { adelaideDate, clockTime } from '@halfpast/contract/time'
import { emptySnapshot } from '@halfpast/server/live/snapshot'
import { ridesFrom } from '@halfpast/server/schedule/rides'
import { scheduleOf } from '@halfpast/server/schedule/schedule'
import { onTestFinished, vi } from 'vitest'

import { timetableOf } from '../support/network'
import { secOf, snapshotOf } from '../support/realtime'
import { installStorage } from './phoneStorage'

const CAPACITY = 64

const lineOf = ({ fireAt, title }) => `${adelaideDate(fireAt)} ${clockTime(fireAt)} ${title}`

const loadApp = async () => {
  vi.resetModules()
  await import('@/translations/i18n')
  const { connectApi } = await import('@/api/client')
  connectApi('http://127.0.0.1')
  return {
    ...(await import('@/utils/alerts/departureAlert')),
    ...(await import('@/reminders/syncReminders')),
    ...(await import('@/reminders/clearLocalData')),
    ...(await import('@/stores/alerts')),
  }
}

/**
 * The app's reminder code on a simulated phone, asking the server's own schedule code. The phone
 * keeps only the notifications scheduled last, as iOS may. Moments are as in support/realtime.
 */
export const startPhone = async (network: string, at: string, stored = {}) => {
  vi.useFakeTimers({ toFake: ['Date'], now: secOf(at) * 1000 })
  onTestFinished(() => void vi.useRealTimers())

  let timetable = timetableOf(network)
  let snapshot = emptySnapshot(secOf(at))
  let pending = []

  const showDue = () => {
    phone.shown.push(...pending.filter(({ fireAt }) => fireAt <= Date.now()))
    phone.shown.sort((a, b) => a.fireAt - b.fireAt)
    pending = pending.filter(({ fireAt }) => fireAt > Date.now())
  }
  const notifier = {
    capacity: CAPACITY,
    permission: async () => phone.permission,
    pending: async () => pending,
    cancel: async (id) => {
      pending = pending.filter((each) => each.id !== id)
    },
    schedule: async (message, fireAt) => {
      pending = [...pending.filter(({ id }) => id !== message.id), { ...message, fireAt }].slice(
        -CAPACITY,
      )
      showDue()
    },
  }

  const disk = installStorage(stored)
  vi.stubGlobal('fetch', async ({ url }) => {
    if (phone.isOffline) throw new TypeError('Network request failed')
    const nowMs = Date.now() - phone.clockAheadMs
    const ride = Object.fromEntries(new URL(url).searchParams)
    return Response.json(scheduleOf(timetable, snapshot, ride, nowMs), {
      headers: { date: new Date(nowMs).toUTCString() },
    })
  })
  onTestFinished(() => void vi.unstubAllGlobals())

  const phone = {
    app: await loadApp(),
    disk,
    notifier,
    pushGateway: undefined,
    permission: 'granted',
    isOffline: false,
    /** Every moment here is by the phone's clock, which is this far ahead of the server's. */
    clockAheadMs: 0,
    shown: [],
    fired: () => phone.shown.map(lineOf),
    pending: () => pending.map(lineOf).toSorted(),
    waitUntil: (moment) => {
      vi.setSystemTime(secOf(moment, adelaideDate(Date.now())) * 1000)
      showDue()
    },
    check: () => phone.app.checkReminders(phone),
    /** Starts the app afresh at a moment, with only what it has stored. */
    open: async (moment, updates = []) => {
      phone.waitUntil(moment)
      snapshot = await snapshotOf(timetable, { at: Date.now(), updates })
      phone.app = await loadApp()
      await phone.check()
    },
    publish: (next) => {
      timetable = timetableOf(next)
    },
    /** Weekdays, the morning window and a lead of 10 at stop A, unless `fields` says otherwise. */
    setAlert: async (fields = {}) => {
      const [ride] = ridesFrom(timetable, { stopId: 'A', ...fields })
      const alert = {
        ...phone.app.NEW_ALERT,
        ...ride,
        id: randomUUID(),
        ...fields,
      }
      phone.app.putAlert(alert)
      await phone.check()
      return alert
    },
  }
  return phone
}
