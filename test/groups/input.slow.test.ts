import { once } from 'node:events'

import { afterAll, expect, test } from 'vitest'
import { WebSocket } from 'ws'

import { startReal } from './realServer'
import { groupOf, newRider, post } from './riders'

const server = await startReal()
afterAll(server.close)
const ann = await newRider(server)
const socketTo = (path) => new WebSocket(server.url.replace('http', 'ws') + path)

test.each([
  [{ text: ' g10 ' }, ['Blair Athol to Marion']],
  [{ text: 'MARION' }, ['Blair Athol to Marion']],
  [{ text: 'the gawler line' }, ['Gawler line', 'Gawler to Hewett']],
  [{ text: 'gawlor train' }, ['Gawler line']],
  [{ routeId: 'SALIS' }, ['Gawler line']],
  [
    { text: 'Modbury' },
    ['Paradise Interchange to Modbury North', 'Modbury High School to Modbury'],
  ],
  [{ text: '926' }, ['Modbury High School to Modbury', 'Mount Barker to Nairne']],
  [{ text: '492' }, []],
  [{ text: '' }, []],
])('searching for %j finds %j', async (search, names) => {
  const { body } = await ann.call('POST /groups/search', search)
  expect(body.matches.map(({ name }) => name)).toEqual(names)
})

test.each([
  ['POST /groups', { routeId: 'NOPE' }, '404 no_such_route'],
  ['GET /groups?routeId=%00', undefined, '400 invalid_request'],
  ['GET /groups/nope', undefined, '400 invalid_request'],
  ['GET /groups/00000000-0000-0000-0000-000000000001/posts', undefined, '404 no_such_group'],
  ['PUT /me/blocks/00000000-0000-0000-0000-000000000001', undefined, '404 no_such_user'],
  ['PATCH /me', { displayName: 'Fuck Off' }, '422 offensive'],
  ['PATCH /me', {}, 'ok'],
])('%s with %j gives %s', async (route, json, outcome) => {
  expect((await ann.call(route, json)).outcome).toBe(outcome)
})

test('a post that the word filter refuses does not start the wait', async () => {
  const id = await groupOf([ann])
  expect((await post(ann, id, 'Shit service')).outcome).toBe('422 offensive')
  expect((await post(ann, id, 'Poor service')).outcome).toBe('ok')
})

test('an empty body may be labelled as JSON', async () => {
  const headers = { authorization: `bearer ${ann.token}`, 'content-type': 'application/json' }
  const reply = await fetch(`${server.url}/groups/${await groupOf([ann])}/members`, {
    method: 'POST',
    headers,
  })
  expect(reply.status).toBe(200)
})

test.each([
  ['text that is not JSON', 'hello', 4400],
  ['an unknown channel', '{"type":"join","channel":"all","token":""}', 4400],
  ['too much', 'x'.repeat(2000), 1009],
])('a socket that sends %s is closed', async (_, message, code) => {
  const socket = socketTo('/ws')
  await once(socket, 'open')
  socket.send(message)
  expect((await once(socket, 'close'))[0]).toBe(code)
})

test('a socket to any other route is closed', async () => {
  const socket = socketTo('/health').on('error', () => {})
  await expect.poll(() => socket.readyState, { timeout: 15_000 }).toBe(WebSocket.CLOSED)
})
