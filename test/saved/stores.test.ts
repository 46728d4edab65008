import { readdirSync, readFileSync } from 'node:fs'

import { expect, test, vi } from 'vitest'
import { z } from 'zod'

import { installStorage } from './phoneStorage'
import version1 from './storedByVersion1.json'

const ROUTES = 'halfpast.store.savedRoutes'
const [work, beach] = version1[ROUTES].state.routes
const gym = { ...work, id: '5b0c2f0e-6a57-4f43-9d0b-0f6f5c1a7e03', label: 'Gym' }

const start = async () => {
  vi.resetModules()
  const app = {
    ...(await import('@/stores/persisted')),
    ...(await import('@/stores/savedRoutes')),
    ...(await import('@/stores/alerts')),
    ...(await import('@/stores/issuedReminders')),
    ...(await import('@/stores/preferences')),
    ...(await import('@/stores/recentPlaces')),
    ...(await import('@/stores/stationPairs')),
    labels: () => app.useSavedRoutes.getState().routes.map(({ label }) => label),
  }
  await app.settleStores()
  return app
}

test('what the first release stored opens whole, and reading writes nothing', async () => {
  installStorage(version1).canWrite = false
  const app = await start()

  for (const store of [
    app.useSavedRoutes,
    app.useAlerts,
    app.useIssuedReminders,
    app.usePreferences,
    app.useRecentPlaces,
    app.useStationPairs,
  ]) {
    expect(store.getState()).toMatchObject(version1[`halfpast.store.${store.storeName}`].state)
  }
  expect(await app.settleStores()).toBe(true)
})

test('a damaged record loses no others, and outlasts later saves', async () => {
  const damaged = { ...work, origin: 'lost' }
  const disk = installStorage({ [ROUTES]: { version: 1, state: { routes: [damaged, beach] } } })
  ;(await start()).addRoute(gym)
  ;(await start()).moveRoute(gym.id, 0)

  expect((await start()).labels()).toEqual(['Gym', 'Beach'])
  expect(JSON.parse(disk.items.get(ROUTES)).setAside).toEqual([
    { version: 1, field: 'routes', value: damaged },
  ])
})

test('text that was cut off is kept beside what is saved next', async () => {
  const cut = JSON.stringify(version1[ROUTES]).slice(0, 300)
  const disk = installStorage({ [ROUTES]: cut })
  ;(await start()).addRoute(gym)

  expect((await start()).labels()).toEqual(['Gym'])
  expect(JSON.parse(disk.items.get(ROUTES)).setAside[0].value).toBe(cut)
})

test("a later release's fields survive a save by this one", async () => {
  const disk = installStorage({
    [ROUTES]: { version: 2, state: { routes: [{ ...work, icon: 'briefcase' }] } },
  })
  const app = await start()
  app.addRoute(gym)

  expect(app.labels()).toEqual(['Work', 'Gym'])
  expect(disk.items.get(ROUTES)).toContain('briefcase')
})

test('a change made before the store is read waits, and lands on the migrated state', async () => {
  const disk = installStorage({ 'halfpast.store.notes': { version: 1, state: { note: 'old' } } })
  const { createPersistedStore, settleStores } = await start()
  const stored = () => JSON.parse(disk.items.get('halfpast.store.notes'))

  createPersistedStore({
    name: 'notes',
    schema: z.object({ notes: z.array(z.string()).default([]) }),
    migrations: [({ note }) => ({ notes: [note] })],
  }).change(({ notes }) => notes.push('new'))
  expect(stored().state).toEqual({ note: 'old' })

  await settleStores()
  expect(stored()).toEqual({ version: 2, state: { notes: ['old', 'new'] }, setAside: [] })
})

test('a store that cannot be read is not written over, and catches up when it can be', async () => {
  const disk = installStorage(version1)
  disk.canRead = false
  const app = await start()
  app.addRoute(gym)

  expect(await app.settleStores()).toBe(false)
  expect(JSON.parse(disk.items.get(ROUTES))).toEqual(version1[ROUTES])

  disk.canRead = true
  expect(await app.settleStores()).toBe(true)
  expect((await start()).labels()).toEqual(['Work', 'Beach', 'Gym'])
})

test('an early change on a fresh install is applied once', async () => {
  const disk = installStorage()
  disk.canRead = false
  const app = await start()
  app.addRoute(gym)
  disk.canRead = true
  await app.settleStores()

  expect(app.labels()).toEqual(['Gym'])
})

test('a failed save is reported, and is made on a retry', async () => {
  const disk = installStorage()
  const app = await start()
  disk.canWrite = false
  app.addRoute(gym)
  expect(await app.settleStores()).toBe(false)

  disk.canWrite = true
  expect(await app.settleStores()).toBe(true)
  expect((await start()).labels()).toEqual(['Gym'])
})

test('deleting a route takes its alerts, and undoing puts both back in place', async () => {
  installStorage(version1)
  const app = await start()
  const before = { alerts: app.useAlerts.getState(), routes: app.useSavedRoutes.getState() }

  const deleted = app.deleteRoute(app.useSavedRoutes.getState().routes[0])
  expect([app.labels(), app.useAlerts.getState().alerts]).toEqual([['Beach'], []])

  app.restoreRoute(deleted)
  expect(app.useSavedRoutes.getState()).toEqual(before.routes)
  expect(app.useAlerts.getState()).toEqual(before.alerts)
})

test.each([
  [
    [0, 0, 0],
    [0, 1, 2],
  ],
  [
    [0, 0, 0],
    [2, 0, 1],
  ],
  [
    [1, 1, 0],
    [1, 2, 0],
  ],
  [
    [2, 0],
    [0, 1],
  ],
])('routes deleted at %j and undone in the order %j return to their places', async (at, order) => {
  installStorage(version1)
  const app = await start()
  app.addRoute(gym)
  for (const index of at) app.deleteRoute(app.useSavedRoutes.getState().routes[index])
  const { deleted } = app.useDeletedRoutes.getState()
  for (const index of order) app.restoreRoute(deleted[index])

  expect(app.labels()).toEqual(['Work', 'Beach', 'Gym'])
  expect(app.useDeletedRoutes.getState().deleted).toEqual([])
})

test('clearing empties every store, also one that was never loaded', async () => {
  const disk = installStorage({ ...version1, 'halfpast.store.unloaded': 'Norwood' })
  const app = await start()
  const typed = (await import('@/stores/memory')).createMemoryStore({ text: '' })
  typed.setState({ text: 'Norwood' })
  await app.clearStores()

  expect(typed.getState()).toEqual({ text: '' })
  expect(app.usePreferences.getState()).toMatchObject({ voice: true, units: 'metric' })
  expect([...disk.items.values()].join()).not.toMatch(/Norwood|1001/)
})

test('nothing but the session keeps data where clearing would miss it', () => {
  const source = new URL('../../app/src/', import.meta.url)
  const keepers = readdirSync(source, { recursive: true }).filter(
    (file) =>
      /\.tsx?$/.test(file) &&
      /from '(zustand(\/vanilla)?|@react-native-async-storage.*)'/.test(
        readFileSync(new URL(file, source), 'utf8'),
      ),
  )

  expect(new Set(keepers)).toEqual(
    new Set([
      'api/offline/storage.ts',
      'api/offline/version1.ts',
      'stores/memory.ts',
      'stores/persisted.ts',
      'stores/session.ts',
    ]),
  )
})
