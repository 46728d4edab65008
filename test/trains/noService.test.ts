import { trainsBetween } from '@halfpast/server/trains/between'
import { allLines } from '@halfpast/server/trains/lineStatus'
import bindings from 'gtfs-realtime-bindings'
import { expect, test } from 'vitest'

import { momentOf } from './support'

const { NO_SERVICE } = bindings.transit_realtime.Alert.Effect

const under = async (alert, live) => {
  const alerts = [{ header: 'No trains', effect: NO_SERVICE, about: [{ routeType: 2 }], ...alert }]
  const moment = await momentOf({ ...live, alerts })
  return { ...trainsBetween(moment, 'ADL', 'MAW'), state: allLines(moment)[0].state }
}

test('a pair offers no train until an alert of no service ends', async () => {
  const pair = await under({ to: '09:00' }, { at: '08:02' })
  expect(pair).toMatchObject({ state: 'closed', noService: false })
  expect(pair.trains[0].tripId).toBe('out-0910')
})

test('before dawn, it does not lead with a withdrawn first train, and gives the alert', async () => {
  const pair = await under({ from: '05:00', to: '23:00' }, { at: '03:00' })
  expect(pair).toMatchObject({
    later: { tripId: 'out-0630', serviceDate: '2027-03-03' },
    warningIds: [pair.alerts[0].id],
  })
})

test('an alert with no end leaves nothing to offer', async () => {
  expect(await under({}, { at: '08:02' })).toMatchObject({
    trains: [],
    later: null,
    substitute: null,
    noService: true,
  })
})

test('a tracked train anywhere on the line contradicts it, for the line and the pair alike', async () => {
  const updates = ['in-0740', 'in-0750'].map((tripId) => ({ tripId, stops: 'ISL +0' }))
  const pair = await under({}, { at: '08:02', updates })
  expect(pair).toMatchObject({ state: 'on_time', noService: false })
  expect(pair.trains[0].tripId).toBe('out-0810')
})

test('an alert about one trip withdraws that one, whatever else is tracked', async () => {
  const pair = await under(
    { about: [{ trip: { tripId: 'out-0810' } }] },
    { at: '08:02', updates: [{ tripId: 'in-0750', stops: 'ISL +0' }] },
  )
  expect(pair.trains[0].tripId).toBe('out-0830')
})
