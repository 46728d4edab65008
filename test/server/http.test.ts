import { gunzipSync, gzipSync } from 'node:zlib'

import { healthSchema } from '@halfpast/contract/health'
import { mapStopsReplySchema, routesReplySchema } from '@halfpast/contract/network'
import { afterAll, expect, test, vi } from 'vitest'

import { startStack } from '../support/stack'

vi.mock(import('node:zlib'), async (importOriginal) => {
  const zlib = await importOriginal()
  return { ...zlib, gzipSync: vi.fn<typeof gzipSync>(zlib.gzipSync) }
})

const stack = await startStack()
const { app } = stack
afterAll(stack.close)

test('/health gives the age of each feed', async () => {
  const { timetable, feeds } = healthSchema.parse(await stack.get('/health'))
  expect([timetable.ageSec, feeds.positions.ageSec, feeds.tripUpdates.ageSec]).toEqual([0, 0, 0])
})

test('a station is one stop on the map and among those nearby, and names its line once', async () => {
  const { stops } = mapStopsReplySchema.parse(await stack.get('/stops'))
  expect(stops.map(([id]) => id).filter((id) => /^ovingham(-in|-out)?$/.test(id))).toEqual([
    'ovingham',
  ])

  const station = await stack.get('/stops/ovingham')
  expect(station).toMatchObject({ mode: 'train', routes: [{ name: 'Gawler' }] })
  expect(await stack.get('/stops/ovingham-in')).toMatchObject({ stationId: 'ovingham' })
  expect((await stack.post('/stops/nearby', station)).stops[0]).toMatchObject(station)
})

test('far from the network nothing is nearby', async () => {
  expect(await stack.post('/stops/nearby', { lat: 90, lon: 0 })).toEqual({ stops: [] })
})

test('/routes lists routes under their own ids', async () => {
  const { routes } = routesReplySchema.parse(await stack.get('/routes'))
  expect(routes.find(({ id }) => id === 'GLNELG')).toMatchObject({ name: 'Tram', mode: 'tram' })
})

test('a live reply is cacheable, compressed on request, and sent again only once it changes', async () => {
  const url = '/departures?stopId=6665'
  const plain = await app.inject(url)
  expect(plain.headers).toMatchObject({
    'cache-control': 'public, max-age=5',
    vary: 'accept-encoding',
  })

  const zipped = await app.inject({ url, headers: { 'accept-encoding': 'br, gzip' } })
  expect(gunzipSync(zipped.rawPayload).toString()).toBe(plain.body)

  const headers = { 'if-none-match': plain.headers.etag! }
  expect(await app.inject({ url, headers })).toMatchObject({ statusCode: 304, body: '' })
  expect((await app.inject({ url: '/departures?stopId=belair', headers })).statusCode).toBe(200)
  await stack.advance(15_000)
  expect((await app.inject({ url, headers })).statusCode).toBe(200)
})

test('any other large reply is compressed on request', async () => {
  const request = {
    method: 'POST',
    url: '/stops/nearby',
    body: { lat: -34.925, lon: 138.6 },
  } as const
  const zipped = await app.inject({ ...request, headers: { 'accept-encoding': 'gzip' } })
  const plain = await app.inject({ ...request, headers: { 'accept-encoding': 'gzip;q=0' } })
  expect(gunzipSync(zipped.rawPayload).toString()).toBe(plain.body)
})

test('/openapi.json is built and compressed once, however often it is asked for', async () => {
  const described = vi.spyOn(app, 'swagger')
  vi.mocked(gzipSync).mockClear()
  const request = { url: '/openapi.json', headers: { 'accept-encoding': 'gzip' } }
  const replies = await Promise.all(Array.from({ length: 390 }, () => app.inject(request)))
  expect(JSON.parse(gunzipSync(replies.at(-1)!.rawPayload).toString()).info.title).toBe('Halfpast')
  expect(described).toHaveBeenCalledOnce()
  expect(gzipSync).toHaveBeenCalledOnce()
})

const post = (payload: string, type = 'application/json') =>
  ({ method: 'POST', url: '/stops/nearby', payload, headers: { 'content-type': type } }) as const

test.each([
  [404, 'not_found', { url: '/nothing' }],
  [404, 'not_found', { url: '/stops/nowhere' }],
  [400, 'bad_request', { url: '/stops/%zz' }],
  [400, 'bad_request', post('{')],
  [400, 'invalid_request', post('{"lat":"south"}')],
  [413, 'payload_too_large', post(' '.repeat(40_000))],
  [415, 'unsupported_media_type', post('<x/>', 'text/xml')],
])('a refusal is %i %s, in the one shape and never cached', async (status, code, request) => {
  const reply = await app.inject(request)
  expect([reply.statusCode, reply.headers['cache-control']]).toEqual([status, 'no-store'])
  expect(reply.json()).toEqual({ error: { code, message: expect.any(String) } })
})

const CITY = { lat: -34.92, lon: 138.6 }
const plan = (fields: object) => ({ origin: CITY, destination: CITY, ...fields })

test.each([
  ['/departures', undefined, 'The field “stopId” is missing.'],
  ['/departures?stopId=', undefined, 'The field “stopId” is empty.'],
  ['/departures?stopId=1&stopId=2', undefined, 'The field “stopId” must be text.'],
  ['/trips/1?date=today', undefined, 'The field “date” must be a date, like 2027-03-02.'],
  ['/trips/1?date=1999-03-02', undefined, 'Choose a date in the years 2000 to 2099.'],
  ['/plan', [], "The request's body must be a set of named fields."],
  ['/plan', plan({ origin: null }), 'The field “origin” is missing.'],
  ['/plan', plan({ origin: { lat: 'south' } }), 'The field “origin.lat” must be a number.'],
  ['/plan', plan({ origin: { lat: -91, lon: 0 } }), 'The field “origin.lat” must be at least -90.'],
  [
    '/plan',
    plan({ origin: { ...CITY, name: 'x'.repeat(301) } }),
    'The field “origin.name” must have at most 300 characters.',
  ],
  ['/plan', plan({ modeFilter: 'boat' }), 'The field “modeFilter” must be both or train or bus.'],
  ['/assistant/parse', { text: 'x'.repeat(501) }, 'Keep the question to 500 characters.'],
])('bad input to %s gets a plain sentence (%#)', async (url, body, message) => {
  const { error } = await (body ? stack.post(url, body) : stack.get(url))
  expect(error).toEqual({ code: 'invalid_request', message })
})

test('a page on another origin may send a session token', async () => {
  const { headers } = await app.inject({
    method: 'OPTIONS',
    url: '/me',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    },
  })
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
  })
})

test.each([
  ['GET', '/departures?stopId=6665'],
  ['GET', '/nothing'],
  ['GET', '/stops/%zz'],
  ['POST', '/plan'],
  ['OPTIONS', '/me'],
])("the reply to %s %s is dated by the server's own clock", async (method, path) => {
  const { headers } = await fetch(stack.url + path, { method })
  expect(headers.get('date')).toBe(new Date(stack.clock.now()).toUTCString())
})

test("a page on another origin may read a reply's date and age", async () => {
  const { headers } = await app.inject({ url: '/routes', headers: { origin: 'http://localhost' } })
  expect(headers['access-control-expose-headers']).toBe('date, age, retry-after')
})
